import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../../../test/support/factories.js';
import { startTestServer, type TestServer } from '../../../test/support/test-server.js';
import { BillingService } from '../billing.service.js';
import { startPlayStore } from './play-store.js';

const NEXT_MONTH = new Date(Date.now() + 30 * 86_400_000).toISOString();
const playStore = await startPlayStore();
let server: TestServer;
let user: TestUser;
let token: string;

beforeAll(async () => {
  const purchaseVerifiers = { apple: null, google: playStore.verifier };
  server = await startTestServer({ dependencies: { purchaseVerifiers } });
});
beforeEach(async () => {
  user = await createUser(server);
  token = randomUUID();
});
afterAll(async () => {
  await server.close();
  playStore.close();
});

function createSubscription({ state = 'ACTIVE', planId = 'pro', expiryTime = NEXT_MONTH } = {}) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    startTime: '2025-01-01T00:00:00Z',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: user.id },
    lineItems: [
      {
        productId: `app.roomwright.${planId}`,
        expiryTime,
        autoRenewingPlan: { autoRenewEnabled: state !== 'CANCELED' },
      },
    ],
  };
}

function redeemSubscription(subscription: object | number, receipt = token, buyer = user) {
  playStore.subscriptions.set(receipt, subscription);
  return buyer.http.post('/billing/purchases').send({ store: 'google', receipt });
}

function getUserRow() {
  return server.database.queryOne('SELECT * FROM users WHERE id = $1', [user.id]);
}

it('grants the plan of an active subscription', async () => {
  const response = await redeemSubscription(createSubscription({ planId: 'business' }));

  expect(response.body).toEqual({
    planId: 'business',
    store: 'google',
    expiresAt: NEXT_MONTH,
    willRenew: true,
  });
});

it('keeps the plan of a cancelled subscription until it expires', async () => {
  const response = await redeemSubscription(createSubscription({ state: 'CANCELED' }));

  expect(response.body).toMatchObject({ planId: 'pro', willRenew: false });
});

it.each(['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED'])(
  'grants nothing in state %s',
  async (state) => {
    const response = await redeemSubscription(createSubscription({ state }));

    expect(response.body.code).toBe('purchase_inactive');
  },
);

it('refuses a token that Google does not know', async () => {
  expect((await redeemSubscription(400)).body.code).toBe('purchase_invalid');
});

it('refuses a token that is not one path segment', async () => {
  playStore.subscriptions.set(token, createSubscription());

  expect((await redeemSubscription(400, `x/../${token}`)).body.code).toBe('purchase_invalid');
});

it('asks the app to retry when Google fails', async () => {
  expect((await redeemSubscription(500)).status).toBe(503);
});

it("refuses another account's token", async () => {
  const response = await redeemSubscription(createSubscription(), token, await createUser(server));

  expect(response.body.code).toBe('purchase_owned_by_another_account');
});

it('retires the token that a plan change replaced', async () => {
  await redeemSubscription(createSubscription({ planId: 'business' }));

  const downgrade = { ...createSubscription(), linkedPurchaseToken: token };

  expect((await redeemSubscription(downgrade, randomUUID())).body.planId).toBe('pro');
});

it('keeps the current plan while a downgrade is deferred', async () => {
  const subscription: any = createSubscription({ planId: 'business' });
  subscription.lineItems.unshift({ productId: 'app.roomwright.pro' });

  expect((await redeemSubscription(subscription)).body.planId).toBe('business');
});

describe('the scheduled lookup', () => {
  async function refreshTo(subscription: object | number) {
    await redeemSubscription(createSubscription());
    playStore.subscriptions.set(token, subscription);
    await server.database.query(
      `UPDATE purchases SET signed_at = now() - interval '7 hours' WHERE purchase_id = $1`,
      [token],
    );
    await server.app.get(BillingService).refreshSubscriptions();
  }

  it('records a renewal', async () => {
    const expiryTime = new Date(Date.now() + 60 * 86_400_000).toISOString();

    await refreshTo(createSubscription({ expiryTime }));

    expect((await getUserRow()).subscription_expires_at).toBe(expiryTime);
  });

  it('ends the plan after a refund', async () => {
    await refreshTo(createSubscription({ state: 'EXPIRED' }));

    expect((await getUserRow()).plan_id).toBe('free');
  });

  it('keeps the plan while Google fails', async () => {
    await refreshTo(503);

    expect((await getUserRow()).plan_id).toBe('pro');
  });
});
