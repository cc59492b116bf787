import { premiumUntil } from './entitlement.ts';

export { selectIsPremium, useIsPremium } from './entitlement.ts';
export { PaywallSheet } from './paywall-sheet.tsx';

export const premiumCollections = [premiumUntil.collection];
