import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';

import { Skeleton } from './Skeleton';

/** Stands in for a column of cards, one for each of `heights`. */
export function SkeletonGroup({ heights }: { heights: readonly number[] }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.group}>
      {heights.map((height, index) => (
        <Skeleton key={index} style={[styles.card, { height }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  card: { borderRadius: radius.card },
});
