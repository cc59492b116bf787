export { ReviewFormScreen as default } from '../features/community/index.ts';
