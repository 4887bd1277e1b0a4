import Slider from '@react-native-community/slider';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { MAX_USER_SCALE, MIN_USER_SCALE } from '@/domain/ar/placement';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

interface ScalePanelProps {
  userScale: number;
  onChange: (userScale: number) => void;
}

/** The slider is logarithmic, which puts 100% in its middle. */
export function ScalePanel({ userScale, onChange }: ScalePanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const percentText = t('ar.percent', { percent: Math.round(userScale * 100) });

  return (
    <View style={styles.panel}>
      <Text variant="bodyLargeStrong" maxFontSizeMultiplier={1.5} style={styles.percent}>
        {percentText}
      </Text>
      <Slider
        // The native slider ignores `aria-*` props.
        accessibilityLabel={t('ar.scale')}
        accessibilityValue={{ text: percentText }}
        aria-valuenow={Math.round(userScale * 100)}
        aria-valuetext={percentText}
        value={Math.log2(userScale)}
        minimumValue={Math.log2(MIN_USER_SCALE)}
        maximumValue={Math.log2(MAX_USER_SCALE)}
        onValueChange={(exponent) => {
          onChange(2 ** exponent);
        }}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.textSecondary}
        thumbTintColor={colors.textPrimary}
        style={styles.slider}
      />
      <IconButton
        icon={RotateCcw}
        label={t('ar.resetScale')}
        variant="plain"
        isDisabled={userScale === 1}
        onPress={() => {
          onChange(1);
        }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.overlay,
  },
  percent: { minWidth: 46 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
}));
