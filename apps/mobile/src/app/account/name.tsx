export { DisplayNameScreen as default } from '../../features/account/index.ts';
