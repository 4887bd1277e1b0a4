import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

const SHAPES = [
  { shape: 'blank', path: 'M6 36V6H30M36 6h0M42 6h0M48 6h0' },
  { shape: 'rectangle', path: 'M6 6H50V36H6Z' },
  { shape: 'lShape', path: 'M6 6H31V19H50V36H6Z' },
] as const;

export type PlanShapeName = (typeof SHAPES)[number]['shape'];

interface ShapePickerProps {
  value: PlanShapeName;
  onChange: (shape: PlanShapeName) => void;
}

export function ShapePicker({ value, onChange }: ShapePickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={t('roomPlans.create.shape')} style={styles.row}>
      {SHAPES.map(({ shape, path }) => {
        const isSelected = shape === value;
        const label = t(`roomPlans.create.shapes.${shape}`);
        return (
          <Touchable
            key={shape}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => {
              onChange(shape);
            }}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Svg aria-hidden width={56} height={42}>
              <Path
                d={path}
                fill="none"
                stroke={isSelected ? colors.accentText : colors.textSecondary}
                strokeWidth={3}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
            <Text
              variant="bodyStrong"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentText },
}));
