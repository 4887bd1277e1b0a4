import { millisecondsInHour } from 'date-fns/constants';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

const HOURS_PER_DAY = 24;

type TimeRemaining =
  | { kind: 'none' }
  | { kind: 'underOneHour' }
  | { kind: 'daysAndHours'; days: number; hours: number };

/** Rounds to the nearest hour, so that a link created seconds ago for 7 days has 7d 0h left. */
export function computeTimeRemaining(expiresAt: string, serverTimeMs: number): TimeRemaining {
  const remainingMs = differenceInMilliseconds(expiresAt, serverTimeMs);
  if (remainingMs <= 0) return { kind: 'none' };
  if (remainingMs < millisecondsInHour) return { kind: 'underOneHour' };

  const totalHours = differenceInHours(expiresAt, serverTimeMs, { roundingMethod: 'round' });
  return {
    kind: 'daysAndHours',
    days: Math.floor(totalHours / HOURS_PER_DAY),
    hours: totalHours % HOURS_PER_DAY,
  };
}
