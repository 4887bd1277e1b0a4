import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

interface CameraHintProps {
  message: string;
  /** A warning shows its own icon instead. */
  icon: LucideIcon;
  isWarning: boolean;
}

/** The one instruction over a camera feed. Screen readers hear each change. */
export function CameraHint({ message, icon, isWarning }: CameraHintProps) {
  const styles = useStyles();
  const color = isWarning ? 'background' : 'textPrimary';
  useAnnouncement(message);

  return (
    <View role="status" style={[styles.banner, isWarning && styles.warning]}>
      <View>
        <Icon icon={isWarning ? TriangleAlert : icon} color={color} size={18} />
      </View>
      <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.overlay,
  },
  warning: { backgroundColor: colors.warning },
  message: { flexShrink: 1 },
}));
