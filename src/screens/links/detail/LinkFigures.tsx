import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { Link } from '@/services/api/types';
import { spacing } from '@/theme/tokens';

import { describeLink } from '../linkDisplay';

export function LinkFigures({ link, serverTimeMs }: { link: Link; serverTimeMs: number }) {
  const { t } = useTranslation();
  const { hasTimeLeft, timeText, meterTone } = describeLink(link, serverTimeMs, t);
  const { viewCount, viewLimit, expiresAt } = link;

  return (
    <View style={styles.row}>
      <Card style={styles.figure}>
        <Text variant="captionStrong" color="textSecondary">
          {t('links.viewsMeter')}
        </Text>
        <Text variant="heading">{t('links.detail.viewsFigure', { viewCount, viewLimit })}</Text>
        <View style={styles.meter}>
          <ProgressBar
            label={t('links.viewsMeter')}
            fraction={viewCount / viewLimit}
            tone={meterTone}
          />
        </View>
      </Card>
      <Card style={styles.figure}>
        <Text variant="captionStrong" color="textSecondary">
          {t('links.detail.timeRemaining')}
        </Text>
        <Text variant="heading">{timeText}</Text>
        {hasTimeLeft && (
          <Text variant="caption" color="textSecondary">
            {t('links.detail.endsOn', { date: format(expiresAt, 'MMM d, p') })}
          </Text>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  figure: { flexGrow: 1, minWidth: '46%', gap: 2, paddingVertical: spacing.md },
  meter: { minHeight: 18, justifyContent: 'center' },
});
