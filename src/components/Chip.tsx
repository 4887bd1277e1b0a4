import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit for a chip that is an action instead of a choice. */
  isSelected?: boolean;
  icon?: LucideIcon;
  dotColor?: string;
  isDisabled?: boolean;
}

export function Chip({ label, onPress, isSelected, icon, dotColor, isDisabled }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'textPrimary';

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {dotColor !== undefined && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text variant="bodyStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls from screen edge to screen edge, inside the page margin. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: 280, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.textPrimary },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.page },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
