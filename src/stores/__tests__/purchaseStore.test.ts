import { waitFor } from '@testing-library/react-native';

import { createMemoryServer } from '../../../dev/memory-server/memoryServer';
import { createScenarioStore } from '../../../dev/scenario';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { createConnectivityStore } from '../connectivityStore';
import { createPurchaseStore, DELIVERY_RETRY_DELAY_MS } from '../purchaseStore';
import { createQueryClient } from '../queryClient';
import { createSessionStore } from '../sessionStore';

const EMAIL = 'buyer@example.test';
const PASSWORD = 'correct horse battery';
const PURCHASE_ROUTE = 'POST /billing/purchases';

const stopFunctions = [];

afterEach(() => {
  for (const stop of stopFunctions.splice(0)) stop();
  jest.useRealTimers();
});

async function setUpPurchases(purchaseOutcome = 'success') {
  const scenario = createScenarioStore({ purchaseOutcome });
  const server = createMemoryServer();
  const services = createTestServices({ scenario, server });
  const session = createSessionStore(services);
  const connectivity = createConnectivityStore(services);
  stopFunctions.push(connectivity.getState().start());
  await session.getState().signUp({ email: EMAIL, password: PASSWORD });

  const createStore = () =>
    createPurchaseStore({ ...services, connectivity, session, queryClient: createQueryClient() });
  const store = createStore();
  return {
    scenario,
    server,
    session,
    createStore,
    billing: services.billing,
    ...store.getState(),
    start: () => stopFunctions.push(store.getState().start()),
    getStatus: () => store.getState().status,
    getServerPlanId: () => server.getAccount(EMAIL).user.planId,
  };
}

describe('a purchase', () => {
  it.each([
    ['success', { kind: 'succeeded', planId: 'pro' }, 'pro'],
    ['cancel', { kind: 'cancelled' }, 'free'],
    ['failure', { kind: 'failed', reason: 'store' }, 'free'],
    ['delayed', { kind: 'awaitingApproval', planId: 'pro' }, 'free'],
  ])('with the outcome %s ends in %j', async (outcome, status, planId) => {
    const { purchasePlan, getStatus, getServerPlanId } = await setUpPurchases(outcome);

    await purchasePlan('pro');

    expect([getStatus(), getServerPlanId()]).toEqual([status, planId]);
  });

  it('is finished once the server has recorded it', async () => {
    const { purchasePlan, billing } = await setUpPurchases();

    await purchasePlan('pro');

    expect(await billing.getUnfinishedPurchases()).toEqual([]);
  });

  it('ignores a second tap while the first is running', async () => {
    const { purchasePlan, getServerPlanId } = await setUpPurchases();

    await Promise.all([purchasePlan('pro'), purchasePlan('business')]);

    expect(getServerPlanId()).toBe('pro');
  });

  it('succeeds by itself when the store approves it later', async () => {
    const { start, purchasePlan, billing, getStatus } = await setUpPurchases('delayed');
    start();
    await purchasePlan('business');

    billing.approvePendingPurchase();

    await waitFor(() => expect(getStatus()).toEqual({ kind: 'succeeded', planId: 'business' }));
  });
});

describe('a purchase completed while the server is unreachable', () => {
  it('stays unfinished and awaits delivery', async () => {
    const { scenario, purchasePlan, billing, getStatus } = await setUpPurchases();
    scenario.setState({ isOnline: false });

    await purchasePlan('pro');

    expect(getStatus()).toEqual({ kind: 'awaitingDelivery', planId: 'pro' });
    expect(await billing.getUnfinishedPurchases()).toHaveLength(1);
  });

  it('is delivered when the connection returns', async () => {
    const { start, scenario, purchasePlan, getStatus } = await setUpPurchases();
    start();
    scenario.setState({ isOnline: false });
    await purchasePlan('pro');

    scenario.setState({ isOnline: true });

    await waitFor(() => expect(getStatus()).toEqual({ kind: 'succeeded', planId: 'pro' }));
  });

  it('is delivered at the next launch', async () => {
    const { server, purchasePlan, createStore, getServerPlanId } = await setUpPurchases();
    server.failRequests(PURCHASE_ROUTE, 500, 1);
    await purchasePlan('pro');

    stopFunctions.push(createStore().getState().start());

    await waitFor(() => expect(getServerPlanId()).toBe('pro'));
  });

  it('is sent again a minute after a server error', async () => {
    const { start, server, purchasePlan, getServerPlanId } = await setUpPurchases();
    jest.useFakeTimers();
    start();
    await jest.advanceTimersByTimeAsync(0);
    server.failRequests(PURCHASE_ROUTE, 500, 1);
    await Promise.all([purchasePlan('pro'), jest.advanceTimersByTimeAsync(1000)]);
    expect(getServerPlanId()).toBe('free');

    await jest.advanceTimersByTimeAsync(DELIVERY_RETRY_DELAY_MS);

    await waitFor(() => expect(getServerPlanId()).toBe('pro'));
  });
});

describe('restoring', () => {
  it('reports that there is nothing to restore', async () => {
    const { restorePurchases, getStatus } = await setUpPurchases();

    await restorePurchases();

    expect(getStatus()).toEqual({ kind: 'nothingToRestore' });
  });

  it("grants the store's active purchase", async () => {
    const { billing, session, restorePurchases, getStatus } = await setUpPurchases();
    await billing.purchase('business', session.getState().ownerId);

    await restorePurchases();

    expect(getStatus()).toEqual({ kind: 'restored', planId: 'business' });
  });

  it('reports a purchase that belongs to another account', async () => {
    const { purchasePlan, session, restorePurchases, getStatus } = await setUpPurchases();
    await purchasePlan('pro');
    await session.getState().signUp({ email: 'other@example.test', password: PASSWORD });

    await restorePurchases();

    expect(getStatus()).toEqual({ kind: 'failed', reason: 'otherAccount' });
  });
});
