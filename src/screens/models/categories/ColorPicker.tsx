import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { CATEGORY_COLORS, type CategoryColor } from '@/domain/category/category';
import { CATEGORY_COLOR_VALUES } from '@/theme/categoryColors';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

interface ColorPickerProps {
  value: CategoryColor;
  onChange: (color: CategoryColor) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="textSecondary" aria-hidden>
        {t('models.categories.color')}
      </Text>
      <View role="radiogroup" aria-label={t('models.categories.color')} style={styles.swatches}>
        {CATEGORY_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            label={t(`models.categories.colors.${color}`)}
            aria-checked={color === value}
            onPress={() => {
              onChange(color);
            }}
            style={[styles.swatch, { backgroundColor: CATEGORY_COLOR_VALUES[color] }]}
          >
            {color === value && <Icon icon={Check} color="onAccent" size={22} />}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  swatch: {
    flexBasis: '21%',
    flexGrow: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
});
