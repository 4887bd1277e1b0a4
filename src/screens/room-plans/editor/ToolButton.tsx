import type { LucideIcon } from 'lucide-react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ColorRole } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

export interface ToolButtonProps {
  icon: LucideIcon;
  label: string;
  /** The visible text, when there is no space for `label`. */
  caption?: string;
  variant?: 'plain' | 'raised' | 'danger' | 'accent';
  /** Omit for a button that is an action instead of a choice. */
  isSelected?: boolean;
  onPress: () => void;
}

const CONTENT_COLORS = {
  plain: 'textPrimary',
  raised: 'textPrimary',
  danger: 'danger',
  accent: 'onAccent',
} satisfies Record<string, ColorRole>;

/** An icon over a caption. Buttons in a row share its width. */
export function ToolButton({
  icon,
  label,
  caption = label,
  variant = 'plain',
  isSelected,
  onPress,
}: ToolButtonProps) {
  const styles = useStyles();
  const color = isSelected ? 'background' : CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.button, styles[variant], isSelected && styles.selected]}
    >
      <Icon icon={icon} color={color} />
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.caption}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radius.button,
  },
  plain: {},
  raised: { backgroundColor: colors.surfaceRaised },
  danger: { backgroundColor: colors.surfaceRaised },
  accent: { backgroundColor: colors.accent },
  selected: { backgroundColor: colors.textPrimary },
  caption: { fontSize: 12, lineHeight: 16 },
}));
