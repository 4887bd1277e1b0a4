import { millisecondsInDay } from 'date-fns/constants';
import { isAfter } from 'date-fns/isAfter';

import { computeTimeRemaining } from './timeRemaining';

export const LINK_STATUSES = ['active', 'paused', 'expired', 'limit_reached', 'revoked'] as const;
export const EXPIRY_DAY_OPTIONS = [1, 7, 30, 90] as const;
export const MIN_VIEW_LIMIT = 10;
export const MAX_VIEW_LIMIT = 10_000;

const MAX_EXPIRY_DAYS = 90;
const FEW_VIEWS_LEFT_FRACTION = 0.9;

export type LinkStatus = (typeof LINK_STATUSES)[number];
export type ExpiryDays = (typeof EXPIRY_DAY_OPTIONS)[number];

export interface LinkLimits {
  status: LinkStatus;
  expiresAt: string;
  viewCount: number;
  viewLimit: number;
}

/** The server computes the status, but a link can expire after it was last fetched. */
export function getCurrentStatus(link: LinkLimits, serverTimeMs: number): LinkStatus {
  const hasExpired = !isAfter(link.expiresAt, serverTimeMs);
  return hasExpired && link.status !== 'revoked' ? 'expired' : link.status;
}

/** Returns what is about to end an active link: less than a day, or its last tenth of views. */
export function getEndingCause(link: LinkLimits, serverTimeMs: number): 'time' | 'views' | null {
  if (getCurrentStatus(link, serverTimeMs) !== 'active') return null;
  if (link.viewCount >= link.viewLimit * FEW_VIEWS_LEFT_FRACTION) return 'views';

  const remaining = computeTimeRemaining(link.expiresAt, serverTimeMs);
  return remaining.kind === 'daysAndHours' && remaining.days > 0 ? null : 'time';
}

/** Adds `expiryDays` to the later of now and `expiresAt`, up to 90 days from now. */
export function computeExtendedExpiry(
  expiresAt: string,
  expiryDays: number,
  serverTimeMs: number,
): Date {
  const extendedMs = Math.max(Date.parse(expiresAt), serverTimeMs) + expiryDays * millisecondsInDay;
  return new Date(Math.min(extendedMs, serverTimeMs + MAX_EXPIRY_DAYS * millisecondsInDay));
}
