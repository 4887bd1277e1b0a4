import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { Text } from '@/components/Text';
import { useDailyViews } from '@/hooks/queries/linkQueries';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

const PLOT_HEIGHT = 88;
const MIN_BAR_HEIGHT = 3;
const CARD_HEIGHT = 190;

export function ViewsChart({ linkId }: { linkId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useDailyViews(linkId);
  const days = data?.items ?? [];
  const [firstDay] = days;

  if (!firstDay) {
    if (!error) return <SkeletonGroup heights={[CARD_HEIGHT]} />;
    const retry = { label: t('common.retry'), onPress: () => void refetch() };
    return <Notice message={t('links.chart.unavailable')} action={isOnline ? retry : undefined} />;
  }

  const totalCount = days.reduce((sum, day) => sum + day.viewCount, 0);
  const peakDay = days.reduce((peak, day) => (day.viewCount >= peak.viewCount ? day : peak));
  const hasViews = totalCount > 0;

  return (
    <Card accessible tabIndex={0}>
      <View>
        <Text variant="bodyLargeStrong">
          {hasViews ? t('links.chart.total', { count: totalCount }) : t('links.chart.empty')}
        </Text>
        {hasViews && (
          <Text variant="caption" color="textSecondary">
            {t('links.chart.peak', { count: peakDay.viewCount, date: formatDay(peakDay.date) })}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.chart}>
        <View style={styles.plot}>
          {days.map(({ date, viewCount }) => (
            <View
              key={date}
              style={[
                styles.bar,
                viewCount > 0 && styles.filledBar,
                viewCount > 0 && { height: (viewCount / peakDay.viewCount) * PLOT_HEIGHT },
              ]}
            />
          ))}
        </View>
        <View style={styles.axis}>
          {[firstDay, days.at(-1) ?? firstDay].map(({ date }, index) => (
            <Text key={index} variant="caption" color="textSecondary">
              {formatDay(date)}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}

/** `parseISO` reads a bare date as local time, so the label is the same day in every time zone. */
function formatDay(date: string): string {
  return format(parseISO(date), 'MMM d');
}

const useStyles = createThemedStyles((colors) => ({
  chart: { gap: spacing.xs },
  plot: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, minHeight: MIN_BAR_HEIGHT, borderRadius: 2, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.accent },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
