import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { getDefaultScale, type ArItem } from '@/domain/ar/arItem';
import {
  formatLength,
  formatLengthValue,
  formatSize,
  scaleSize,
  type LengthUnit,
} from '@/domain/length';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

export function SizePill({ item, userScale }: { item: ArItem; userScale: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unit = useLengthUnit();

  function describeSize(): string {
    if (item.kind === 'tabletopRoom') {
      const ratio = Number((1 / (getDefaultScale(item) * userScale)).toPrecision(2));
      return t('ar.tabletopSize', { ratio, size: formatItemSize(item, 1, unit) });
    }
    const size = formatItemSize(item, userScale, unit);
    return userScale === 1
      ? t('ar.trueSize', { size })
      : t('ar.scaledSize', { percent: Math.round(userScale * 100), size });
  }

  return (
    <View style={styles.pill}>
      <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.5} isCentered>
        {item.name}
      </Text>
      <Text
        variant="captionStrong"
        color={userScale === 1 ? 'textPrimary' : 'warning'}
        maxFontSizeMultiplier={1.5}
        isCentered
      >
        {describeSize()}
      </Text>
    </View>
  );
}

/** A rug or wall item is sold by two sides, so its thickness is left out. */
function formatItemSize({ kind, trueSizeCm }: ArItem, scale: number, unit: LengthUnit): string {
  const sizeCm = scaleSize(trueSizeCm, scale);
  if (kind !== 'rug' && kind !== 'wallItem') return formatSize(sizeCm, unit);
  const secondSideCm = kind === 'rug' ? sizeCm.depthCm : sizeCm.heightCm;
  return `${formatLengthValue(sizeCm.widthCm, unit)} × ${formatLength(secondSideCm, unit)}`;
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.page,
    paddingVertical: 6,
    borderRadius: radius.sheet,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
}));
