export { PaywallSheet } from './paywall-sheet.tsx';
