import { View } from 'react-native';

import { clamp } from '@/domain/clamp';
import { radius } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { TONE_COLORS, type Tone } from './tone';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  const backgroundColor = tone === 'accent' ? colors.accent : colors[TONE_COLORS[tone]];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
