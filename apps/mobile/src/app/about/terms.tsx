export { TermsScreen as default } from '../../features/about/index.ts';
