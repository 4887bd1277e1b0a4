import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Link } from '@/services/api/types';
import { spacing } from '@/theme/tokens';

import { LinkBadges } from '../LinkBadges';
import { describeLink } from '../linkDisplay';
import { LinkThumbnail } from '../LinkThumbnail';

export function LinkRow({ link, serverTimeMs }: { link: Link; serverTimeMs: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, endingCause, hasTimeLeft, timeText, meterTone } = describeLink(
    link,
    serverTimeMs,
    t,
  );
  const viewsText = t('links.views', { viewCount: link.viewCount, viewLimit: link.viewLimit });
  const remainingText = hasTimeLeft ? t('links.timeLeft', { time: timeText }) : timeText;

  return (
    <Touchable
      label={[link.modelName, t(`links.status.${status}`), viewsText, remainingText].join(', ')}
      accessibilityHint={endingCause ? t(`links.ending.${endingCause}`) : undefined}
      onPress={() => {
        navigation.navigate('LinkDetail', { linkId: link.id });
      }}
      style={styles.row}
    >
      <Card style={styles.card}>
        <LinkThumbnail modelId={link.modelId} width={88} />
        <View style={styles.details}>
          <Text variant="bodyLargeStrong" numberOfLines={2}>
            {link.modelName}
          </Text>
          <LinkBadges link={link} serverTimeMs={serverTimeMs} />
          <View style={styles.figures}>
            <Text variant="caption" color="textSecondary">
              {viewsText}
            </Text>
            <Text variant="caption" color={endingCause === 'time' ? 'warning' : 'textSecondary'}>
              {remainingText}
            </Text>
          </View>
          <ProgressBar
            label={t('links.viewsMeter')}
            fraction={link.viewCount / link.viewLimit}
            tone={meterTone}
          />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: 2,
  },
});
