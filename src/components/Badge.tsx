import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, TONE_SURFACES, type Tone } from './tone';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  dotColor?: string;
}

export function Badge({ label, tone = 'neutral', icon, dotColor }: BadgeProps) {
  const backgroundColor = useTheme().colors[TONE_SURFACES[tone]];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {dotColor !== undefined && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      {icon && <Icon icon={icon} color={TONE_COLORS[tone]} size={14} />}
      <Text
        variant="captionStrong"
        color={TONE_COLORS[tone]}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
