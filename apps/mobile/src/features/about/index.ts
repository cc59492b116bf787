export { CreditsScreen, PrivacyScreen, TermsScreen } from './about-screens.tsx';
export { AboutSection } from './about-section.tsx';
