import { premiumUntil } from './entitlement.ts';

export { selectIsPremium, useIsPremium } from './entitlement.ts';
export { PaywallSheet } from './paywall-sheet.tsx';
export { PremiumRow } from './premium-row.tsx';
export { PremiumScreen } from './premium-screen.tsx';
export { useEntitlementRefresh } from './use-entitlement-refresh.ts';

export const premiumCollections = [premiumUntil.collection];
