import { escapeMarkup } from '@/domain/escapeMarkup';
import { getTrueSizeCm } from '@/domain/model/model';

import { requireFound, type Schemas } from './route';
import {
  getTimestamp,
  SERVER_URL,
  type AccountRecord,
  type LinkRecord,
  type ServerState,
} from './state';

export function getLinkStatus(state: ServerState, link: LinkRecord): Schemas['LinkStatus'] {
  if (link.isRevoked) return 'revoked';
  if (link.expiresAt <= getTimestamp(state)) return 'expired';
  if (link.viewCount >= link.viewLimit) return 'limit_reached';
  return link.isPaused ? 'paused' : 'active';
}

export function countActiveLinks(state: ServerState, links: LinkRecord[]): number {
  return links.filter((link) => getLinkStatus(state, link) === 'active').length;
}

export function toLinkResponse(
  state: ServerState,
  account: AccountRecord,
  link: LinkRecord,
): Schemas['Link'] {
  const { id, slug, modelId, viewLimit, viewCount, buyUrl, expiresAt, createdAt } = link;
  const model = requireFound(account.models.get(modelId)).value;
  const url = `${SERVER_URL}/v/${slug}`;
  const label = escapeMarkup(`View ${model.name} in your space`);

  return {
    ...{ id, slug, modelId, viewLimit, viewCount, buyUrl, expiresAt, createdAt, url },
    ...getTrueSizeCm(model),
    ownerId: account.user.id,
    status: getLinkStatus(state, link),
    embedSnippet: [
      `<iframe src="${url}" title="${label}" loading="lazy" allow="xr-spatial-tracking" width="100%" height="560" style="border:0"></iframe>`,
      `<p><a href="${url}" target="_blank" rel="noopener">${label}</a></p>`,
    ].join('\n'),
    modelName: model.name,
    thumbnailUrl: model.hasThumbnail ? `${SERVER_URL}/models/${modelId}/thumbnail` : null,
    shareState: model.shareState,
    shareFailureCode: model.shareFailureCode,
    serverTime: getTimestamp(state),
  };
}
