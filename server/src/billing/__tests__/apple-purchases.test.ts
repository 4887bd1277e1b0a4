import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createLink, createUser, type TestUser } from '../../../test/support/factories.js';
import { startTestServer, type TestServer } from '../../../test/support/test-server.js';
import { BillingService } from '../billing.service.js';
import {
  APP_APPLE_ID,
  createAppStore,
  createRoot,
  createTransaction,
  DAY_MS,
} from './app-store.js';

const root = await createRoot();
const appStore = await createAppStore(root);
let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await startTestServer({
    environment: {
      APP_STORE_ROOT_CERTIFICATE: root.certificate.toString('pem'),
      APP_STORE_APP_ID: String(APP_APPLE_ID),
    },
  });
});
beforeEach(async () => {
  user = await createUser(server);
});
afterAll(() => server.close());

function redeemReceipt(buyer: TestUser, receipt: string) {
  return buyer.http.post('/billing/purchases').send({ store: 'apple', receipt });
}

async function redeemTransaction(buyer: TestUser, transaction: object) {
  return redeemReceipt(buyer, await appStore.signPayload(transaction));
}

async function sendNotification(transaction: object, renewal = {}, data = {}) {
  const signedPayload = await appStore.signNotification(transaction, renewal, data);
  return server.http.post('/billing/apple/notifications').send({ signedPayload });
}

async function getPlanId({ id }: TestUser): Promise<string> {
  return (await server.database.queryOne('SELECT plan_id FROM users WHERE id = $1', [id])).plan_id;
}

describe('a signed transaction', () => {
  it('grants its plan until it expires', async () => {
    const transaction = createTransaction(user.id);

    const response = await redeemTransaction(user, transaction);

    expect(response.body).toEqual({
      planId: 'pro',
      store: 'apple',
      expiresAt: new Date(transaction.expiresDate).toISOString(),
      willRenew: null,
    });
    expect(await getPlanId(user)).toBe('pro');
  });

  it('can be delivered twice', async () => {
    const receipt = await appStore.signPayload(createTransaction(user.id));
    await redeemReceipt(user, receipt);

    expect((await redeemReceipt(user, receipt)).body.planId).toBe('pro');
  });

  it.each([
    ['expired', { expiresDate: Date.now() - 1000 }, 'purchase_inactive'],
    ['refunded', { revocationDate: Date.now() }, 'purchase_inactive'],
    ['superseded by an upgrade', { isUpgraded: true }, 'purchase_inactive'],
    ['from another app', { bundleId: 'com.example.other' }, 'purchase_invalid'],
    ['from the sandbox', { environment: 'Sandbox' }, 'purchase_invalid'],
    ['for an unknown product', { productId: 'constructor' }, 'purchase_invalid'],
  ])('grants nothing when it is %s', async (_description, overrides, code) => {
    const response = await redeemTransaction(user, createTransaction(user.id, overrides));

    expect(response.body.code).toBe(code);
    expect(await getPlanId(user)).toBe('free');
  });
});

describe('a forged transaction', () => {
  it.each([
    ['another root', async () => createAppStore(await createRoot())],
    ['a leaf that is not for the App Store', () => createAppStore(root, { leaf: { oid: '' } })],
    ['an unmarked intermediate', () => createAppStore(root, { intermediate: { oid: '' } })],
    [
      'an intermediate that is no CA',
      () => createAppStore(root, { intermediate: { isCa: false } }),
    ],
    [
      'an expired leaf',
      () => createAppStore(root, { leaf: { notAfter: new Date(Date.now() - DAY_MS) } }),
    ],
  ])('is refused when signed with %s', async (_description, createSigner) => {
    const receipt = await (await createSigner()).signPayload(createTransaction(user.id));

    expect((await redeemReceipt(user, receipt)).body.code).toBe('purchase_invalid');
  });

  it('is refused when its payload was edited', async () => {
    const [header, , signature] = (await appStore.signPayload(createTransaction(user.id))).split(
      '.',
    );
    const business = createTransaction(user.id, { productId: 'app.roomwright.business' });
    const [, payload] = (await appStore.signPayload(business)).split('.');

    const response = await redeemReceipt(user, [header, payload, signature].join('.'));

    expect(response.body.code).toBe('purchase_invalid');
  });

  it("is refused when it is the dev fake's receipt", async () => {
    expect((await redeemReceipt(user, `fake:pro:${user.id}:1`)).body.code).toBe('purchase_invalid');
  });
});

describe('ownership', () => {
  it('refuses a receipt that names another account', async () => {
    const otherUser = await createUser(server);

    const response = await redeemTransaction(otherUser, createTransaction(user.id));

    expect(response.body.code).toBe('purchase_owned_by_another_account');
    expect(await getPlanId(otherUser)).toBe('free');
  });

  it('gives a receipt that names no account to exactly one of its concurrent claimants', async () => {
    const claimants = [user, await createUser(server), await createUser(server)];
    const receipt = await appStore.signPayload(createTransaction(undefined));

    await Promise.all(claimants.map((claimant) => redeemReceipt(claimant, receipt)));

    expect((await Promise.all(claimants.map(getPlanId))).sort()).toEqual(['free', 'free', 'pro']);
  });

  it('moves a subscription that was bought again from another account', async () => {
    const otherUser = await createUser(server);
    const transaction = createTransaction(user.id);
    await redeemTransaction(user, transaction);

    await redeemTransaction(otherUser, {
      ...transaction,
      appAccountToken: otherUser.id,
      purchaseDate: Date.now(),
    });

    expect([await getPlanId(user), await getPlanId(otherUser)]).toEqual(['free', 'pro']);
  });

  it('lets a new account restore the purchase of a deleted one', async () => {
    const receipt = await appStore.signPayload(createTransaction(user.id));
    await redeemReceipt(user, receipt);
    await user.http.delete('/account').expect(204);

    expect((await redeemReceipt(await createUser(server), receipt)).body.planId).toBe('pro');
  });
});

describe('a notification', () => {
  it('grants a purchase that the app never delivered', async () => {
    await sendNotification(createTransaction(user.id));

    expect(await getPlanId(user)).toBe('pro');
  });

  it('ends the plan on a refund', async () => {
    const transaction = createTransaction(user.id);
    await redeemTransaction(user, transaction);

    await sendNotification({ ...transaction, revocationDate: Date.now() });

    expect(await getPlanId(user)).toBe('free');
  });

  it('makes a replay of the receipt from before the refund useless', async () => {
    const transaction = createTransaction(user.id);
    const receipt = await appStore.signPayload(transaction);
    await sendNotification({ ...transaction, revocationDate: Date.now() });

    expect((await redeemReceipt(user, receipt)).body.code).toBe('purchase_inactive');
  });

  it('keeps the plan when it concerns an earlier period', async () => {
    const transaction = createTransaction(user.id);
    await redeemTransaction(user, transaction);

    await sendNotification({
      ...transaction,
      purchaseDate: Date.now() - 31 * DAY_MS,
      expiresDate: Date.now() - DAY_MS,
    });

    expect(await getPlanId(user)).toBe('pro');
  });

  it('keeps the plan during a billing grace period', async () => {
    const transaction = createTransaction(user.id, { expiresDate: Date.now() - 1000 });
    await sendNotification(transaction, { gracePeriodExpiresDate: Date.now() + DAY_MS });

    expect((await redeemTransaction(user, transaction)).body.planId).toBe('pro');
  });

  it('is refused for another app', async () => {
    const response = await sendNotification(createTransaction(user.id), {}, { appAppleId: 1 });

    expect(response.status).toBe(400);
  });

  it('is acknowledged when it holds no transaction', async () => {
    const signedPayload = await appStore.signPayload({ notificationType: 'TEST' });

    const response = await server.http.post('/billing/apple/notifications').send({ signedPayload });

    expect(response.status).toBe(204);
  });
});

describe('a lapsed subscription', () => {
  async function lapseSubscription() {
    const statements = [
      'UPDATE purchases SET expires_at = now() WHERE user_id = $1',
      'UPDATE users SET subscription_expires_at = now() WHERE id = $1',
    ];
    for (const statement of statements) await server.database.query(statement, [user.id]);
    await server.app.get(BillingService).refreshSubscriptions();
  }

  it('returns the account to the free plan', async () => {
    await redeemTransaction(user, createTransaction(user.id));

    await lapseSubscription();

    expect(await getPlanId(user)).toBe('free');
  });

  it('leaves links above the free limit active', async () => {
    await redeemTransaction(user, createTransaction(user.id));
    await createLink(user);
    await createLink(user);

    await lapseSubscription();

    const { body } = await user.http.get('/links');
    expect(body.items.map((link: any) => link.status)).toEqual(['active', 'active']);
  });
});

it('refuses a purchase from a store that is not configured', async () => {
  const response = await user.http
    .post('/billing/purchases')
    .send({ store: 'google', receipt: 'token' });

  expect([response.status, response.body.code]).toEqual([503, 'billing_unavailable']);
});
