import type { LucideIcon } from 'lucide-react-native';

import type { ColorRole } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radius } from '@/theme/tokens';
import { ColorSchemeContext, createThemedStyles, useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `overlay` is for a camera feed or a picture. */
  variant?: 'raised' | 'plain' | 'accent' | 'overlay';
  color?: ColorRole;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color = variant === 'accent' ? 'onAccent' : 'textPrimary',
  isFilled,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  const { scheme } = useTheme();

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[variant]]}
    >
      <ColorSchemeContext value={variant === 'overlay' ? 'dark' : scheme}>
        <Icon icon={icon} color={color} size={22} isFilled={isFilled} />
      </ColorSchemeContext>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.surfaceRaised },
  plain: {},
  accent: { backgroundColor: colors.accent },
  overlay: { backgroundColor: colors.overlay },
}));
