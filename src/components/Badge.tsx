import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tone';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  dotColor?: string;
}

export function Badge({ label, tone = 'neutral', icon, dotColor }: BadgeProps) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      {dotColor !== undefined && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      {icon && <Icon icon={icon} color={TONE_COLORS[tone]} size={14} />}
      <Text
        variant="captionStrong"
        color={TONE_COLORS[tone]}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  label: { flexShrink: 1 },
}));
