import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { ApiError } from '../http/api-error.js';
import { MAX_EXPIRY_DAYS, type UpdateLinkRequest } from './link.schemas.js';
import type { LinkRow, LinkState } from './links.repository.js';

const HOURS_PER_DAY = 24;

/** Returns the link's state after `request`. The caller checks the plan's limits. */
export function applyLinkAction(link: LinkRow, request: UpdateLinkRequest): LinkState {
  if (link.status === 'revoked') throw new ApiError('link_revoked', `Link ${link.id} is revoked`);
  const hasEnded = link.status === 'expired' || link.status === 'limit_reached';
  // The owner of an ended link cannot see that it is paused, so renewing it also clears the pause.
  const renewedLink = { ...link, isPaused: link.isPaused && !hasEnded };

  switch (request.action) {
    case 'pause':
    case 'resume':
      if (hasEnded)
        throw new ApiError(
          'link_ended',
          `Cannot ${request.action} a link with status ${link.status}`,
        );
      return { ...link, isPaused: request.action === 'pause' };
    case 'extend':
      return { ...renewedLink, expiresAt: computeExtendedExpiry(link, request.expiryDays) };
    case 'raise_limit':
      if (request.viewLimit < link.viewLimit) {
        throw new ApiError('view_limit_too_low', `viewLimit must be at least ${link.viewLimit}`);
      }
      return { ...renewedLink, viewLimit: request.viewLimit };
    case 'set_buy_url':
      return { ...link, buyUrl: request.buyUrl };
  }
}

function computeExtendedExpiry({ expiresAt, serverTime }: LinkRow, expiryDays: number): string {
  const extendedExpiry = addHours(max([expiresAt, serverTime]), expiryDays * HOURS_PER_DAY);
  return min([extendedExpiry, addHours(serverTime, MAX_EXPIRY_DAYS * HOURS_PER_DAY)]).toISOString();
}
