import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationMs, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { KeyboardAvoidingFrame } from './KeyboardAvoidingFrame';
import { SheetLayer } from './SheetLayer';
import { Text } from './Text';

export interface SheetProps {
  /** Defaults to true, for a sheet that its parent mounts only while it is open. */
  isVisible?: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
}

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 90;
const SPRING = { duration: durationMs.medium, dampingRatio: 1 };

/** A bottom sheet. Its content is unmounted while it is closed, so each opening starts afresh. */
export function Sheet({ isVisible = true, ...props }: SheetProps) {
  if (!isVisible) return null;
  return (
    <SheetLayer label={props.title} onRequestClose={props.onClose}>
      <SheetPanel {...props} />
    </SheetLayer>
  );
}

function SheetPanel({ title, message, onClose, children, footer }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withSpring(0, SPRING));
    opacity.set(withTiming(1, { duration: durationMs.fast }));
  }, [offset, opacity]);

  // The frame learns of the keyboard only when it opens, so one that is open would cover the sheet.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  const dismissGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => {
      offset.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY }) => {
      offset.set(withSpring(0, SPRING));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <Animated.View style={[styles.root, fadeStyle]} onAccessibilityEscape={onClose}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingFrame style={[styles.frame, { paddingTop: insets.top + spacing.lg }]}>
        <Animated.View
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }, slideStyle]}
        >
          <GestureDetector gesture={dismissGesture}>
            <View collapsable={false}>
              <View style={styles.grabber} />
              <View style={styles.header}>
                <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
                  {title}
                </Text>
                <IconButton
                  icon={X}
                  label={t('common.close')}
                  variant="plain"
                  color="textSecondary"
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          <FormScrollView bounces={false} contentContainerStyle={styles.content}>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
            {children}
          </FormScrollView>
          {footer !== undefined && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingFrame>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.page,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.page },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingTop: spacing.page },
}));
