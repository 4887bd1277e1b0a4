import { useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

const PULSE_MS = 900;

/** A pulsing block. `style` gives it the shape of the content that is loading. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return <Animated.View aria-hidden style={[styles.block, style, pulseStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  block: { borderRadius: radius.small, backgroundColor: colors.surfaceRaised },
}));
