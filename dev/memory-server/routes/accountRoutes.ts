import { millisecondsInDay } from 'date-fns/constants';

import { countActiveLinks } from '../links';
import { createPage, HttpError, requireFound, type Routes } from '../route';
import { createId, getTimestamp, SUBSCRIPTION_PLANS } from '../state';
import { listLiveValues } from '../syncedRecords';

const SUBSCRIPTION_PERIOD_MS = 30 * millisecondsInDay;

export const accountRoutes: Routes = {
  'GET /health': () => ({ status: 200, body: { status: 'ok' } }),

  'GET /plans': () => ({ status: 200, body: createPage(Object.values(SUBSCRIPTION_PLANS)) }),

  'GET /account': ({ state, authenticate }) => {
    const { user, subscription, models, links, filesByModelId } = authenticate();
    const files = [...filesByModelId.values()].flatMap((modelFiles) => Object.values(modelFiles));
    const usage = {
      cloudModelCount: listLiveValues(models).length,
      activeLinkCount: countActiveLinks(state, links),
      storageBytes: files.reduce((sum, bytes) => sum + bytes.length, 0),
    };
    return {
      status: 200,
      body: { user, plan: SUBSCRIPTION_PLANS[user.planId], usage, subscription },
    };
  },

  'DELETE /account': ({ state, authenticate }) => {
    state.accounts.delete(authenticate().user.id);
    return { status: 204 };
  },

  'POST /billing/purchases': ({ state, authenticate, body }) => {
    const account = authenticate();
    const [prefix, planId, userId] = body.receipt.split(':');
    if (prefix !== 'fake' || (planId !== 'pro' && planId !== 'business')) {
      throw new HttpError(400, 'purchase_invalid');
    }
    if (userId !== account.user.id) throw new HttpError(409, 'purchase_owned_by_another_account');

    const subscription = {
      store: body.store,
      expiresAt: getTimestamp(state, SUBSCRIPTION_PERIOD_MS),
      willRenew: true,
    };
    account.user.planId = planId;
    account.subscription = subscription;
    return { status: 200, body: { planId, ...subscription } };
  },

  'GET /api-keys': ({ authenticate }) => ({
    status: 200,
    body: createPage(authenticate().apiKeys),
  }),

  'POST /api-keys': ({ state, authenticate, body }) => {
    const { user, apiKeys } = authenticate();
    if (user.planId !== 'business') throw new HttpError(403, 'plan_limit', 'api_keys');

    const key = `rw_${(createId() + createId()).replaceAll('-', '')}`;
    const apiKey = {
      id: createId(),
      name: body.name,
      prefix: key.slice(0, 10),
      lastUsedAt: null,
      createdAt: getTimestamp(state),
    };
    apiKeys.unshift(apiKey);
    return { status: 201, body: { ...apiKey, key } };
  },

  'DELETE /api-keys/{id}': ({ authenticate, params }) => {
    const account = authenticate();
    const revokedKey = requireFound(account.apiKeys.find(({ id }) => id === params.id));
    account.apiKeys = account.apiKeys.filter((apiKey) => apiKey !== revokedKey);
    return { status: 204 };
  },
};
