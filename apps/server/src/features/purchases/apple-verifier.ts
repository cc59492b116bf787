import { isPremiumProduct } from '@alpha-gal/api';
import {
  APIException,
  type AppStoreServerAPIClient,
  type SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';

import type { PurchaseVerifier, StoreSubscription } from '../../purchase-verifier.ts';

export type AppleEnvironment = {
  client: Pick<AppStoreServerAPIClient, 'getAllSubscriptionStatuses'>;
  verifier: Pick<SignedDataVerifier, 'verifyAndDecodeTransaction' | 'verifyAndDecodeRenewalInfo'>;
};

/** Tries each environment in turn, since App Review buys in the sandbox from the production app. */
export function createAppleVerifier(environments: AppleEnvironment[]): PurchaseVerifier {
  async function findInEnvironments(
    find: (environment: AppleEnvironment) => Promise<StoreSubscription | null>,
  ): Promise<StoreSubscription | null> {
    for (const environment of environments) {
      try {
        return await find(environment);
      } catch (error) {
        if (!isRefusal(error)) throw error;
      }
    }
    return null;
  }

  return {
    // A signed transaction stays valid after a refund, so it only names the subscription to look up.
    verifyPurchase: (token) =>
      findInEnvironments(async (environment) => {
        const { originalTransactionId } = await environment.verifier.verifyAndDecodeTransaction(token);
        return originalTransactionId ? fetchSubscription(environment, originalTransactionId) : null;
      }),
    findSubscription: (id) => findInEnvironments((environment) => fetchSubscription(environment, id)),
  };
}

async function fetchSubscription(
  { client, verifier }: AppleEnvironment,
  id: string,
): Promise<StoreSubscription | null> {
  const { data = [] } = await client.getAllSubscriptionStatuses(id);
  const latest = data
    .flatMap((group) => group.lastTransactions ?? [])
    .find(({ originalTransactionId }) => originalTransactionId === id);
  if (!latest?.signedTransactionInfo) return null;

  const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
  if (!isPremiumProduct(transaction.productId)) return null;

  let expiryTime: number | undefined;
  if (latest.status === Status.ACTIVE) {
    expiryTime = transaction.expiresDate;
  } else if (latest.status === Status.BILLING_GRACE_PERIOD && latest.signedRenewalInfo) {
    expiryTime = (await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo)).gracePeriodExpiresDate;
  }
  return {
    id,
    expiresAt: expiryTime ? new Date(expiryTime) : null,
    buyerUserId: transaction.appAccountToken?.toLowerCase() ?? null,
  };
}

function isRefusal(error: unknown): boolean {
  if (error instanceof VerificationException)
    return error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  return error instanceof APIException && error.httpStatusCode === 404;
}
