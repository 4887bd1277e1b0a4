import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useAppContext';
import { durationMs, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  success: { icon: CircleCheck, color: 'success', visibleMs: 3500 },
  info: { icon: Info, color: 'info', visibleMs: 5000 },
  error: { icon: CircleAlert, color: 'danger', visibleMs: 7000 },
} as const;
const ACTION_VISIBLE_MS = 7000;
const HEADER_HEIGHT = 60;

/** Shows the current toast below the header, clear of the keyboard and pinned buttons. Taps pass through. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toasts } = useStores();
  const toast = useStore(toasts, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => {
        toasts.setState({ toast: null });
      },
      toast.action ? ACTION_VISIBLE_MS : TONES[toast.tone].visibleMs,
    );
    return () => {
      clearTimeout(timer);
    };
  }, [toast, toasts]);

  if (!toast) return null;
  const { message, tone, action } = toast;

  return (
    <Animated.View
      key={message}
      entering={FadeInUp.duration(durationMs.medium)}
      style={[styles.toast, { top: insets.top + HEADER_HEIGHT }]}
    >
      <View role="status" style={styles.body}>
        <Icon icon={TONES[tone].icon} color={TONES[tone].color} />
        <Text variant="bodyStrong" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Button
          label={action.label}
          variant="ghost"
          isCompact
          onPress={() => {
            toasts.setState({ toast: null });
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${colors.shadow}`,
    pointerEvents: 'box-none',
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
