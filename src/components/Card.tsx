import { View, type ViewProps } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

/** `isFlush` drops the padding, for a picture or for `ListRow`s. */
export function Card({ isFlush = false, style, ...props }: ViewProps & { isFlush?: boolean }) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, !isFlush && styles.padded, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
}));
