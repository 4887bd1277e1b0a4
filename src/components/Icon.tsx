import type { LucideIcon } from 'lucide-react-native';

import type { ColorRole } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorRole;
  size?: number;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, color = 'textPrimary', size = 20, isFilled }: IconProps) {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      strokeWidth={1.8}
    />
  );
}
