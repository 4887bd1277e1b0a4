import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tone';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

const TONE_ICONS: Partial<Record<Tone, LucideIcon>> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/** An inline message that stays on screen while its cause lasts. */
export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps) {
  const styles = useStyles();
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={styles.notice}>
      <Icon icon={icon ?? TONE_ICONS[tone] ?? Info} color={TONE_COLORS[tone]} />
      <View style={styles.texts}>
        {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
        <Text color={title === undefined ? 'textPrimary' : 'textSecondary'}>{message}</Text>
        {action && <Button {...action} variant="ghost" isCompact style={styles.action} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.md,
    marginBottom: -spacing.sm,
    marginTop: -spacing.xs,
  },
}));
