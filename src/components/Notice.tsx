import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, TONE_SURFACES, type Tone } from './tone';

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
  const backgroundColor = useTheme().colors[TONE_SURFACES[tone]];
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);

  return (
    <View
      role={isError ? 'alert' : 'status'}
      aria-live={isError ? undefined : 'polite'}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon icon={icon ?? TONE_ICONS[tone] ?? Info} color={TONE_COLORS[tone]} />
      <View style={styles.texts}>
        {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
        <Text color={title === undefined ? 'textPrimary' : 'textSecondary'}>{message}</Text>
        {action && <Button {...action} variant="ghost" isCompact style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.button,
  },
  texts: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.md,
    marginBottom: -spacing.sm,
    marginTop: -spacing.xs,
  },
});
