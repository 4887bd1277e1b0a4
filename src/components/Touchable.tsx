import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useServices } from '@/hooks/useAppContext';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  label: string;
  /** What the control shows besides `label`. A screen reader does not read its children. */
  details?: readonly (string | undefined)[];
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { duration: 220, dampingRatio: 0.7 };
const DISABLED_OPACITY = 0.45;

/** The base of every control: a label, a haptic tick, and a spring that reduced motion skips. */
export function Touchable({ label, details, onPress, style, disabled, ...props }: TouchableProps) {
  const { haptics } = useServices();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.03 * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      accessibilityValue={{ text: details?.filter(Boolean).join(', ') }}
      disabled={disabled}
      {...props}
      onPressIn={() => {
        pressProgress.set(withSpring(1, PRESS_SPRING));
      }}
      onPressOut={() => {
        pressProgress.set(withSpring(0, PRESS_SPRING));
      }}
      onPress={() => {
        haptics.play('selection');
        onPress();
      }}
      style={[style, pressStyle]}
    />
  );
}
