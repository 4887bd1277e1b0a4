import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Gauge from 'lucide-react-native/icons/gauge';

import type { Tone } from '@/components/tone';
import { getCurrentStatus, getEndingCause, type LinkStatus } from '@/domain/link/linkRules';
import { computeTimeRemaining } from '@/domain/link/timeRemaining';
import type { Link } from '@/services/api/types';

export const STATUS_APPEARANCES: Record<LinkStatus, { tone: Tone; icon: LucideIcon }> = {
  active: { tone: 'success', icon: CircleCheck },
  paused: { tone: 'info', icon: CirclePause },
  expired: { tone: 'warning', icon: CalendarX },
  limit_reached: { tone: 'warning', icon: Gauge },
  revoked: { tone: 'neutral', icon: Ban },
};

/** Returns what the list and the detail screen both show about `link` at `serverTimeMs`. */
export function describeLink(link: Link, serverTimeMs: number, t: TFunction) {
  const status = getCurrentStatus(link, serverTimeMs);
  const endingCause = getEndingCause(link, serverTimeMs);
  const remaining = computeTimeRemaining(link.expiresAt, serverTimeMs);
  const hasTimeLeft = status !== 'revoked' && remaining.kind !== 'none';

  let timeText: string = t('links.timeRemaining.none');
  if (hasTimeLeft) {
    timeText =
      remaining.kind === 'daysAndHours'
        ? t('links.timeRemaining.daysAndHours', remaining)
        : t('links.timeRemaining.underOneHour');
  }

  let meterTone: Tone = status === 'active' ? 'accent' : 'neutral';
  if (status === 'limit_reached' || endingCause === 'views') meterTone = 'warning';

  return { status, endingCause, hasTimeLeft, timeText, meterTone };
}
