import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { radius, spacing } from '@/theme/tokens';

const ROW_COUNT = 4;

export function LinkListSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      <Skeleton style={styles.filters} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton style={styles.thumbnail} />
          <View style={styles.details}>
            <Skeleton style={styles.name} />
            <Skeleton style={styles.badge} />
            <Skeleton style={styles.meter} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  filters: { width: '60%', height: 36, marginVertical: spacing.xs, borderRadius: radius.pill },
  card: { flexDirection: 'row', padding: spacing.md },
  thumbnail: { width: 88, height: 88, borderRadius: radius.button },
  details: { flex: 1, gap: spacing.sm },
  name: { width: '70%', height: 18 },
  badge: { width: 72, height: 22, borderRadius: radius.pill },
  meter: { height: 6, marginTop: 'auto' },
});
