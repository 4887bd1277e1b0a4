import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { typography, type TextVariant } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

/** As on iOS, large type grows less than body text, so that one word still fits a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
  heading: 1.6,
};

export function Text({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
      style={[typography[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
