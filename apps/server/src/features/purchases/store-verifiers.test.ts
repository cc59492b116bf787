import {
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { androidpublisher } from '@googleapis/androidpublisher';
import Fastify from 'fastify';

import { createAppleVerifier } from './apple-verifier.ts';
import { createStoreVerifiers } from './create-store-verifiers.ts';
import { createGoogleVerifier } from './google-verifier.ts';

const BUNDLE_ID = 'app.sample';
const EXPIRY = new Date('2027-02-10T00:00:00Z');

test('without credentials, no store has a verifier', () => {
  expect(createStoreVerifiers({ APP_BUNDLE_ID: BUNDLE_ID })).toEqual({});
});

test('incomplete App Store credentials name what is missing', () => {
  expect(() => createStoreVerifiers({ APP_BUNDLE_ID: BUNDLE_ID, APPLE_KEY_ID: 'key' })).toThrow(
    /APPLE_ISSUER_ID/,
  );
});

describe('the App Store', () => {
  const transaction = {
    originalTransactionId: '1',
    productId: 'premium_monthly',
    expiresDate: EXPIRY.getTime(),
  };

  function createEnvironment(status, overrides = {}) {
    const lastTransaction = {
      originalTransactionId: '1',
      status,
      signedTransactionInfo: 'signed',
      signedRenewalInfo: 'signed',
    };
    return {
      client: {
        getAllSubscriptionStatuses: async () => ({ data: [{ lastTransactions: [lastTransaction] }] }),
      },
      verifier: {
        verifyAndDecodeTransaction: async () => ({ ...transaction, ...overrides }),
        verifyAndDecodeRenewalInfo: async () => ({ gracePeriodExpiresDate: EXPIRY.getTime() + 1 }),
      },
    };
  }

  function createFailingEnvironment(status) {
    return {
      verifier: { verifyAndDecodeTransaction: () => Promise.reject(new VerificationException(status)) },
    };
  }

  test.each([
    ['active', Status.ACTIVE, EXPIRY],
    ['in its grace period', Status.BILLING_GRACE_PERIOD, new Date(EXPIRY.getTime() + 1)],
    ['refunded', Status.REVOKED, null],
  ])('a subscription that is %s has the matching expiry', async (_description, status, expectedExpiry) => {
    const subscription = await createAppleVerifier([createEnvironment(status)]).verifyPurchase('signed');

    expect(subscription.expiresAt).toEqual(expectedExpiry);
  });

  test('another product is refused', async () => {
    const verifier = createAppleVerifier([createEnvironment(Status.ACTIVE, { productId: 'other' })]);

    expect(await verifier.verifyPurchase('signed')).toBeNull();
  });

  test('Apple’s own verifier refuses an unsigned transaction', async () => {
    const segments = [{ alg: 'none' }, { ...transaction, bundleId: BUNDLE_ID, environment: 'Sandbox' }];
    const token = `${segments.map((segment) => Buffer.from(JSON.stringify(segment)).toString('base64url')).join('.')}.`;
    const environment = {
      ...createEnvironment(Status.ACTIVE),
      verifier: new SignedDataVerifier([], false, Environment.SANDBOX, BUNDLE_ID),
    };

    expect(await createAppleVerifier([environment]).verifyPurchase(token)).toBeNull();
  });

  test('a sandbox purchase is tried in the next environment', async () => {
    const environments = [
      createFailingEnvironment(VerificationStatus.INVALID_ENVIRONMENT),
      createEnvironment(Status.ACTIVE),
    ];

    expect(await createAppleVerifier(environments).verifyPurchase('signed')).toMatchObject({ id: '1' });
  });

  test('an outage is not taken for a refusal', async () => {
    const verifier = createAppleVerifier([
      createFailingEnvironment(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE),
    ]);

    await expect(verifier.verifyPurchase('signed')).rejects.toBeInstanceOf(VerificationException);
  });
});

describe('Google Play', async () => {
  // The token is the subscription state to answer with, or an HTTP status.
  const server = Fastify().get(
    '/androidpublisher/v3/applications/app.sample/purchases/subscriptionsv2/tokens/:token',
    ({ params: { token } }, reply) =>
      reply.status(Number(token) || 200).send({
        subscriptionState: `SUBSCRIPTION_STATE_${token}`,
        lineItems: [{ productId: 'premium_yearly', expiryTime: EXPIRY.toISOString() }],
      }),
  );
  const rootUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  const verifier = createGoogleVerifier(
    androidpublisher({ version: 'v3', rootUrl, noProxy: [rootUrl] }),
    BUNDLE_ID,
  );
  afterAll(() => server.close());

  test.each([
    ['ACTIVE', EXPIRY],
    ['CANCELED', EXPIRY],
    ['PENDING', null],
    ['ON_HOLD', null],
  ])('a subscription in state %s has the matching expiry', async (state, expectedExpiry) => {
    expect((await verifier.verifyPurchase(state)).expiresAt).toEqual(expectedExpiry);
  });

  test('an unknown token is refused', async () => {
    expect(await verifier.verifyPurchase('404')).toBeNull();
  });

  test('rejected credentials are not taken for a refusal', async () => {
    await expect(verifier.verifyPurchase('403')).rejects.toMatchObject({ status: 403 });
  });
});
