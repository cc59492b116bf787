import { createFakePurchaseVerifier } from '../../../../../dev/server/purchase-verifier.ts';
import { createTestServer } from '../../../test/test-server.ts';
import { createSignedInUser } from '../../../test/test-users.ts';
import { refreshSubscriptions } from './refresh-subscriptions.ts';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const verifier = createFakePurchaseVerifier();
const { app, dependencies } = await createTestServer({ purchaseVerifiers: { apple: verifier } });

function getFutureDate(offsetMs) {
  return new Date(dependencies.clock.getCurrentDate().getTime() + offsetMs);
}

function createPurchase({ expiresAt = getFutureDate(DAY_MS), buyerUserId = '' } = {}) {
  const id = crypto.randomUUID();
  return { id, expiresAt, token: `fake:${id}:${expiresAt.getTime()}:${buyerUserId}` };
}

async function redeem({ headers }, token, store = 'apple') {
  return (await app.inject({ method: 'POST', url: '/purchases', headers, body: { store, token } })).json();
}

async function getUser({ headers }) {
  return (await app.inject({ url: '/auth/session', headers })).json().user;
}

async function createSubscriber() {
  const account = await createSignedInUser(dependencies);
  const purchase = createPurchase();
  await redeem(account, purchase.token);
  return { account, purchase, storeSubscription: verifier.subscriptions.get(purchase.id) };
}

test('a verified purchase sets premiumUntil', async () => {
  const { account, purchase } = await createSubscriber();

  expect(await getUser(account)).toMatchObject({
    isPremium: true,
    premiumUntil: purchase.expiresAt.toISOString(),
  });
});

test.each([
  ['a forged purchase', 'purchase_invalid', async () => ['forged']],
  [
    'an expired purchase',
    'purchase_expired',
    async () => [createPurchase({ expiresAt: getFutureDate(-1) }).token],
  ],
  [
    'a purchase that another account redeemed',
    'purchase_in_use',
    async () => [(await createSubscriber()).purchase.token],
  ],
  [
    'a purchase that another account bought',
    'purchase_in_use',
    async () => [createPurchase({ buyerUserId: (await createSignedInUser(dependencies)).id }).token],
  ],
  [
    'a purchase of a store without credentials',
    'store_unavailable',
    async () => [createPurchase().token, 'google'],
  ],
])('%s grants nothing', async (_description, expectedCode, createArguments) => {
  const account = await createSignedInUser(dependencies);

  const body = await redeem(account, ...(await createArguments()));

  expect(body.error.code).toBe(expectedCode);
  expect((await getUser(account)).isPremium).toBe(false);
});

test('a guest cannot redeem a purchase', async () => {
  expect((await redeem({}, createPurchase().token)).error.code).toBe('unauthenticated');
});

test('of two accounts that redeem one purchase at once, one gets it', async () => {
  const accounts = [await createSignedInUser(dependencies), await createSignedInUser(dependencies)];
  const { token } = createPurchase();

  const bodies = await Promise.all(accounts.map((account) => redeem(account, token)));

  expect(bodies.filter(({ premiumUntil }) => premiumUntil)).toHaveLength(1);
});

test('the purchase of a deleted account can be redeemed again', async () => {
  const { account, purchase } = await createSubscriber();
  await app.inject({ method: 'DELETE', url: '/account', headers: account.headers });

  const body = await redeem(await createSignedInUser(dependencies), purchase.token);

  expect(body.premiumUntil).toBe(purchase.expiresAt.toISOString());
});

test('a subscription that a change of plan replaces ends', async () => {
  const { account, purchase } = await createSubscriber();
  const replacement = createPurchase();
  verifier.subscriptions.set(replacement.id, { ...replacement, buyerUserId: null, replacedId: purchase.id });

  await redeem(await createSignedInUser(dependencies), replacement.token);

  expect((await getUser(account)).isPremium).toBe(false);
});

test('a renewal is picked up after the expiry', async () => {
  const { account, storeSubscription } = await createSubscriber();
  storeSubscription.expiresAt = getFutureDate(30 * DAY_MS);
  dependencies.clock.advance(DAY_MS);

  await refreshSubscriptions(dependencies);

  expect((await getUser(account)).premiumUntil).toBe(storeSubscription.expiresAt.toISOString());
});

test('a refund is picked up within 6 hours', async () => {
  const { account, storeSubscription } = await createSubscriber();
  storeSubscription.expiresAt = null;
  dependencies.clock.advance(6 * HOUR_MS);

  await refreshSubscriptions(dependencies);

  expect((await getUser(account)).isPremium).toBe(false);
});

test('an unreachable store takes nothing away', async () => {
  const { account } = await createSubscriber();
  const failingVerifier = { findSubscription: () => Promise.reject(new Error('timeout')) };
  dependencies.clock.advance(6 * HOUR_MS);

  await refreshSubscriptions({ ...dependencies, purchaseVerifiers: { apple: failingVerifier } });

  expect((await getUser(account)).isPremium).toBe(true);
});
