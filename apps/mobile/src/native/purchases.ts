import { isPremiumProduct, PREMIUM_PRODUCT_IDS, type PremiumPeriod } from '@alpha-gal/api';
import { getPeriodEnd } from '@alpha-gal/domain';
import { noop } from 'es-toolkit';
import Constants from 'expo-constants';
import * as Iap from 'expo-iap';

import type { ActivePurchase, PurchaseOutcome, Purchases } from '../services/purchases.ts';

const PERIODS: PremiumPeriod[] = ['yearly', 'monthly'];

export function createPurchases(): Purchases {
  let connection: Promise<unknown> | undefined;

  function connectStore(): Promise<unknown> {
    connection ??= Iap.initConnection().catch((error: unknown) => {
      connection = undefined;
      throw error;
    });
    return connection;
  }

  async function fetchProducts(): Promise<Iap.ProductSubscription[]> {
    await connectStore();
    const products = await Iap.fetchProducts({ skus: Object.values(PREMIUM_PRODUCT_IDS), type: 'subs' });
    return (products ?? []) as Iap.ProductSubscription[];
  }

  return {
    async getPlans() {
      const products = await fetchProducts();
      return PERIODS.flatMap((period) => {
        const product = products.find(({ id }) => id === PREMIUM_PRODUCT_IDS[period]);
        return product ? { period, price: findBasePlan(product)?.displayPrice ?? product.displayPrice } : [];
      });
    },

    async purchase(period, userId) {
      const sku = PREMIUM_PRODUCT_IDS[period];
      const product = (await fetchProducts()).find(({ id }) => id === sku);
      const offerToken = product && findBasePlan(product)?.offerTokenAndroid;
      return requestSubscription(sku, {
        apple: { sku, appAccountToken: userId },
        google: {
          skus: [sku],
          obfuscatedAccountId: userId,
          subscriptionOffers: offerToken ? [{ sku, offerToken }] : null,
        },
      });
    },

    async getActivePurchases() {
      await connectStore();
      const purchases = (await Iap.getAvailablePurchases()).filter(isPaidPremium);
      // Google refunds a purchase that is not acknowledged within 3 days, as after a kill during payment.
      for (const purchase of purchases) {
        if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === false)
          finishPurchase(purchase);
      }
      return purchases.map(toActivePurchase);
    },

    async restore() {
      await connectStore();
      await Iap.restorePurchases();
    },

    async openManagement() {
      await connectStore();
      const [purchase] = (await Iap.getAvailablePurchases()).filter(isPaidPremium);
      await Iap.deepLinkToSubscriptions({
        packageNameAndroid: Constants.expoConfig?.android?.package,
        skuAndroid: purchase?.productId ?? PREMIUM_PRODUCT_IDS.yearly,
      });
    },

    subscribe(listener) {
      const subscription = Iap.purchaseUpdatedListener((purchase) => {
        if (!isPaidPremium(purchase)) return;
        finishPurchase(purchase);
        listener();
      });
      return () => subscription.remove();
    },
  };
}

/** The store reports the result as an event, not through the request's promise. */
async function requestSubscription(
  sku: string,
  request: Iap.RequestSubscriptionPropsByPlatforms,
): Promise<PurchaseOutcome> {
  const { promise, resolve, reject } = Promise.withResolvers<PurchaseOutcome>();

  function handleError(error: { code?: Iap.ErrorCode }): void {
    if (error.code === Iap.ErrorCode.UserCancelled) resolve('cancelled');
    else if (error.code === Iap.ErrorCode.DeferredPayment || error.code === Iap.ErrorCode.Pending)
      resolve('pending');
    else if (error.code === Iap.ErrorCode.AlreadyOwned) resolve('purchased');
    else reject(error);
  }

  const subscriptions = [
    Iap.purchaseErrorListener(handleError),
    Iap.purchaseUpdatedListener(({ productId, purchaseState }) => {
      if (productId === sku) resolve(purchaseState === 'purchased' ? 'purchased' : 'pending');
    }),
  ];
  Iap.requestPurchase({ type: 'subs', request }).catch(handleError);
  try {
    return await promise;
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}

/** Google lists trials and discounts as offers with several phases; the base plan has one. */
function findBasePlan(product: Iap.ProductSubscription): Iap.SubscriptionOffer | undefined {
  return product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

function isPaidPremium(purchase: Iap.Purchase): boolean {
  const isSuspended = 'isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid === true;
  return isPremiumProduct(purchase.productId) && purchase.purchaseState === 'purchased' && !isSuspended;
}

/** After a failure, the store delivers the purchase again at the next launch. */
function finishPurchase(purchase: Iap.Purchase): void {
  Iap.finishTransaction({ purchase, isConsumable: false }).catch(noop);
}

function toActivePurchase(purchase: Iap.Purchase): ActivePurchase {
  const token = purchase.purchaseToken ?? '';
  if (purchase.store === 'apple') {
    const { expirationDateIOS, renewalInfoIOS } = purchase as Iap.PurchaseIOS;
    const expiryTime = Math.max(expirationDateIOS ?? 0, renewalInfoIOS?.gracePeriodExpirationDate ?? 0);
    return { store: 'apple', token, expiresAt: new Date(expiryTime) };
  }
  // Google tells a device that a subscription is active, but not until when.
  const monthCount = purchase.productId === PREMIUM_PRODUCT_IDS.yearly ? 12 : 1;
  return {
    store: 'google',
    token,
    expiresAt: getPeriodEnd(new Date(purchase.transactionDate), monthCount, new Date()),
  };
}
