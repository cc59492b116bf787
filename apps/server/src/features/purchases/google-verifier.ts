import { isPremiumProduct } from '@alpha-gal/api';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';

import type { PurchaseVerifier, StoreSubscription } from '../../purchase-verifier.ts';

/** A cancelled subscription gives access until it expires. */
const STATES_WITH_ACCESS = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
/** A malformed, unknown or long-expired token. */
const REFUSAL_STATUSES = [400, 404, 410];

export function createGoogleVerifier(
  publisher: androidpublisher_v3.Androidpublisher,
  packageName: string,
): PurchaseVerifier {
  async function findSubscription(token: string): Promise<StoreSubscription | null> {
    const { status, data } = await publisher.purchases.subscriptionsv2.get(
      { packageName, token },
      { validateStatus: (code) => code === 200 || REFUSAL_STATUSES.includes(code) },
    );
    const lineItem =
      status === 200 ? data.lineItems?.find(({ productId }) => isPremiumProduct(productId)) : undefined;
    if (!lineItem) return null;

    const hasAccess = STATES_WITH_ACCESS.includes(data.subscriptionState ?? '');
    return {
      id: token,
      expiresAt: hasAccess && lineItem.expiryTime ? new Date(lineItem.expiryTime) : null,
      buyerUserId: data.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      replacedId: data.linkedPurchaseToken ?? undefined,
    };
  }
  return { verifyPurchase: findSubscription, findSubscription };
}
