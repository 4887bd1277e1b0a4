import { millisecondsInMinute } from 'date-fns/constants';

import { escapeMarkup } from '@/domain/escapeMarkup';
import { getTrueSizeCm } from '@/domain/model/model';

import { getLinkStatus } from '../links';
import { HttpError, requireFound, type Routes, type Schemas } from '../route';
import { createId, getTimeMs, getTimestamp, SERVER_URL, type ServerState } from '../state';

const VISIT_DURATION_MS = 30 * millisecondsInMinute;

export const shareRoutes: Routes = {
  'POST /v/{slug}/open': ({ state, params, body }) => ({
    status: 200,
    body: openLink(state, params.slug, body.visitorId),
  }),

  // The page has text only, and every request is a new browser. The viewer is the real server's.
  'GET /v/{slug}': ({ state, params }) => {
    const opened = openLink(state, params.slug, createId());
    const heading = {
      ready: opened.state === 'ready' ? escapeMarkup(opened.name) : '',
      preparing: 'Preparing this model',
      failed: 'This model can’t be shown',
      ended: 'This link is no longer available',
    }[opened.state];
    const status = opened.state === 'ended' ? 410 : 200;
    return new Response(`<h1>${heading}</h1>`, {
      status,
      headers: { 'Content-Type': 'text/html' },
    });
  },

  // Nothing is derived: both model formats are the uploaded GLB.
  'GET /v/{slug}/files/{fileName}': ({ state, params }) => {
    const { account, link } = findLink(state, params.slug);
    const files = account.filesByModelId.get(link.modelId);
    const isPoster = params.fileName.startsWith('poster');
    return new Response(requireFound(isPoster ? files?.thumbnail : (files?.glb ?? files?.file)));
  },
};

function findLink(state: ServerState, slug: string) {
  for (const account of state.accounts.values()) {
    const link = account.links.find((candidate) => candidate.slug === slug);
    if (link) return { account, link };
  }
  throw new HttpError(404, 'not_found');
}

function openLink(state: ServerState, slug: string, visitorId: string): Schemas['OpenedLink'] {
  const { account, link } = findLink(state, slug);
  const status = getLinkStatus(state, link);
  const visitTimeMs = link.visitTimesByVisitorId.get(visitorId) ?? -Infinity;
  const isCounted = getTimeMs(state) - visitTimeMs < VISIT_DURATION_MS;
  const hasTakenLastView = status === 'limit_reached' && isCounted && !link.isPaused;
  if (status !== 'active' && !hasTakenLastView) return { state: 'ended', reason: status };

  const model = requireFound(account.models.get(link.modelId)).value;
  if (model.shareState !== 'ready') return { state: model.shareState };

  if (!isCounted) {
    const date = getTimestamp(state).slice(0, 10);
    link.viewCount += 1;
    link.viewCountsByDate[date] = (link.viewCountsByDate[date] ?? 0) + 1;
    link.visitTimesByVisitorId.set(visitorId, getTimeMs(state));
  }

  const filesUrl = `${SERVER_URL}/v/${slug}/files`;
  return {
    state: 'ready',
    name: model.name,
    ...getTrueSizeCm(model),
    buyUrl: link.buyUrl,
    glbUrl: `${filesUrl}/model.glb`,
    usdzUrl: `${filesUrl}/model.usdz`,
    posterUrl: `${filesUrl}/poster.jpg`,
  };
}
