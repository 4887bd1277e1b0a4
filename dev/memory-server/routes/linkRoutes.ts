import { millisecondsInDay } from 'date-fns/constants';

import { computeExtendedExpiry, MAX_VIEW_LIMIT, MIN_VIEW_LIMIT } from '@/domain/link/linkRules';

import { countActiveLinks, getLinkStatus, toLinkResponse } from '../links';
import { createPage, HttpError, requireFound, type Routes, type Schemas } from '../route';
import {
  createId,
  getTimeMs,
  getTimestamp,
  SUBSCRIPTION_PLANS,
  type AccountRecord,
  type LinkRecord,
  type ServerState,
} from '../state';
import { findLiveValue } from '../syncedRecords';

const CHART_DAY_COUNT = 30;

export const linkRoutes: Routes = {
  'GET /links': ({ state, authenticate, query }) => {
    const account = authenticate();
    const links = account.links
      .filter(({ modelId }) => modelId === (query.modelId ?? modelId))
      .map((link) => toLinkResponse(state, account, link));
    return { status: 200, body: createPage(links, query.cursor) };
  },

  'POST /links': ({ state, authenticate, body }) => {
    const [link] = createLinks(state, authenticate(), { ...body, modelIds: [body.modelId] });
    return { status: 201, body: requireFound(link) };
  },

  'POST /links/batch': ({ state, authenticate, body }) => ({
    status: 201,
    body: { items: createLinks(state, authenticate(), body) },
  }),

  'PATCH /links/{id}': ({ state, authenticate, params, body }) => {
    const account = authenticate();
    const stored = getLink(account, params.id);
    const link = applyAction(state, stored, body);
    const links = account.links.map((other) => (other === stored ? link : other));

    const isRenewal = body.action === 'extend' || body.action === 'raise_limit';
    if (isRenewal) assertViewLimit(account, link.viewLimit);
    if (
      getLinkStatus(state, link) === 'active' &&
      (isRenewal || getLinkStatus(state, stored) !== 'active')
    ) {
      assertActiveLinkLimit(state, account, links);
    }
    account.links = links;
    return { status: 200, body: toLinkResponse(state, account, link) };
  },

  'POST /links/{id}/revoke': ({ state, authenticate, params }) => {
    const account = authenticate();
    const link = getLink(account, params.id);
    link.isRevoked = true;
    return { status: 200, body: toLinkResponse(state, account, link) };
  },

  'GET /links/{id}/views': ({ state, authenticate, params }) => {
    const { viewCountsByDate } = getLink(authenticate(), params.id);
    const items = Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
      const date = getTimestamp(state, (index + 1 - CHART_DAY_COUNT) * millisecondsInDay).slice(
        0,
        10,
      );
      return { date, viewCount: viewCountsByDate[date] ?? 0 };
    });
    return { status: 200, body: { items } };
  },
};

function getLink(account: AccountRecord, linkId: string): LinkRecord {
  return requireFound(account.links.find(({ id }) => id === linkId));
}

function createLinks(
  state: ServerState,
  account: AccountRecord,
  request: Schemas['CreateLinksRequest'],
) {
  const newLinks = request.modelIds.map((modelId): LinkRecord => {
    const model = requireFound(findLiveValue(account.models, modelId));
    if (model.fileVersion === 0) throw new HttpError(409, 'model_not_uploaded');
    assertViewLimit(account, request.viewLimit);
    return {
      id: createId(),
      slug: createId().slice(-10),
      modelId,
      viewLimit: request.viewLimit,
      viewCount: 0,
      buyUrl: requireHttpsUrl(request.buyUrl ?? null),
      expiresAt: getTimestamp(state, request.expiryDays * millisecondsInDay),
      createdAt: getTimestamp(state),
      isPaused: false,
      isRevoked: false,
      viewCountsByDate: {},
      visitTimesByVisitorId: new Map(),
    };
  });

  const links = [...[...newLinks].reverse(), ...account.links];
  assertActiveLinkLimit(state, account, links);
  account.links = links;
  return newLinks.map((link) => toLinkResponse(state, account, link));
}

function applyAction(
  state: ServerState,
  link: LinkRecord,
  request: Schemas['UpdateLinkRequest'],
): LinkRecord {
  const status = getLinkStatus(state, link);
  if (status === 'revoked') throw new HttpError(409, 'link_revoked');
  const hasEnded = status === 'expired' || status === 'limit_reached';
  const renewedLink = { ...link, isPaused: link.isPaused && !hasEnded };

  switch (request.action) {
    case 'pause':
    case 'resume':
      if (hasEnded) throw new HttpError(409, 'link_ended');
      return { ...link, isPaused: request.action === 'pause' };
    case 'extend': {
      const expiry = computeExtendedExpiry(link.expiresAt, request.expiryDays, getTimeMs(state));
      return { ...renewedLink, expiresAt: expiry.toISOString() };
    }
    case 'raise_limit':
      if (request.viewLimit < link.viewLimit) throw new HttpError(400, 'view_limit_too_low');
      return { ...renewedLink, viewLimit: request.viewLimit };
    case 'set_buy_url':
      return { ...link, buyUrl: requireHttpsUrl(request.buyUrl) };
  }
}

function requireHttpsUrl(url: string | null): string | null {
  if (url !== null && !url.startsWith('https://')) throw new HttpError(400, 'invalid_request');
  return url;
}

function assertViewLimit({ user }: AccountRecord, viewLimit: number): void {
  if (viewLimit < MIN_VIEW_LIMIT || viewLimit > MAX_VIEW_LIMIT)
    throw new HttpError(400, 'invalid_request');
  if (viewLimit > SUBSCRIPTION_PLANS[user.planId].maxViewsPerLink) {
    throw new HttpError(403, 'plan_limit', 'views_per_link');
  }
}

function assertActiveLinkLimit(
  state: ServerState,
  { user }: AccountRecord,
  links: LinkRecord[],
): void {
  if (countActiveLinks(state, links) > SUBSCRIPTION_PLANS[user.planId].maxActiveLinks) {
    throw new HttpError(403, 'plan_limit', 'active_links');
  }
}
