import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useTheme } from '@/theme/useTheme';

const SIZE = 200;
const TICK_COUNT = 60;

/** A dial of ticks around a percentage. `fraction` is from 0 to 1. */
export function ProgressRing({ label, fraction }: { label: string; fraction: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const percent = Math.floor(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.ring}
    >
      <Svg aria-hidden width={SIZE} height={SIZE} viewBox="-100 -100 200 200" style={styles.dial}>
        {Array.from({ length: TICK_COUNT }, (_, index) => {
          const isFilled = index < fraction * TICK_COUNT;
          return (
            <Line
              key={index}
              y1={-97}
              y2={isFilled ? -78 : -87}
              transform={`rotate(${(360 * index) / TICK_COUNT})`}
              stroke={isFilled ? colors.accent : colors.borderStrong}
              strokeWidth={3}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
      <Text variant="display" maxFontSizeMultiplier={1.5}>
        {t('scan.object.processing.percent', { percent })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  dial: { position: 'absolute' },
});
