import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatLengthValue, type SizeCm } from '@/domain/length';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { spacing } from '@/theme/tokens';

import { Card } from './Card';
import { DimensionLine } from './DimensionLine';
import { Text } from './Text';

/** Width, depth and height as three large figures. */
export function SizeFigures({ sizeCm }: { sizeCm: SizeCm }) {
  const { t } = useTranslation();
  const unit = useLengthUnit();
  const sides = [
    { label: t('common.width'), lengthCm: sizeCm.widthCm },
    { label: t('common.depth'), lengthCm: sizeCm.depthCm },
    { label: t('common.height'), lengthCm: sizeCm.heightCm },
  ];

  return (
    <Card style={styles.card}>
      {sides.map(({ label, lengthCm }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="heading" isCentered>
            {formatLengthValue(lengthCm, unit)}
            <Text variant="caption" color="textSecondary">
              {` ${unit}`}
            </Text>
          </Text>
          <DimensionLine label={label} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.lg },
  figure: { flex: 1, gap: spacing.xs },
});
