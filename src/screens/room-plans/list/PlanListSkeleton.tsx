import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/theme/tokens';

import { CARD_DRAWING_HEIGHT } from './PlanCard';

const CARD_COUNT = 2;

export function PlanListSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} isFlush>
          <Skeleton style={styles.drawing} />
          <View style={styles.caption}>
            <Skeleton style={styles.name} />
            <Skeleton style={styles.details} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  drawing: { height: CARD_DRAWING_HEIGHT, borderRadius: 0 },
  caption: { gap: spacing.sm, padding: spacing.lg },
  name: { width: '45%', height: 16 },
  details: { width: '60%', height: 12 },
});
