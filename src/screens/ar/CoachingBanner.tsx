import type { LucideIcon } from 'lucide-react-native';
import Hand from 'lucide-react-native/icons/hand';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import Pointer from 'lucide-react-native/icons/pointer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Coaching } from '@/domain/ar/coaching';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

const ICONS: Record<Coaching['step'], LucideIcon> = {
  tracking_lost: TriangleAlert,
  no_surface: TriangleAlert,
  wrong_surface: TriangleAlert,
  find_surface: ScanLine,
  tap_to_place: Pointer,
  adjust: Hand,
  loading: Hourglass,
  empty: Plus,
};

export function CoachingBanner({ coaching }: { coaching: Coaching }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const icon = ICONS[coaching.step];
  const isWarning = icon === TriangleAlert;
  const message =
    'mount' in coaching
      ? t(`ar.coaching.${coaching.step}.${coaching.mount}`)
      : t(`ar.coaching.${coaching.step}`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View role="status" style={[styles.banner, isWarning && styles.warning]}>
      <View>
        <Icon icon={icon} color={isWarning ? 'background' : 'textPrimary'} size={16} />
      </View>
      <Text
        variant="bodyStrong"
        color={isWarning ? 'background' : 'textPrimary'}
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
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
