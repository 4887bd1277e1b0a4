import { View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Text } from './Text';

/** The brand motif: a hairline with end ticks and a label. */
export function DimensionLine({ label, style }: { label: string; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <View style={styles.tick} />
      <View style={styles.line} />
      <Text
        variant="captionStrong"
        color="accentText"
        isCentered
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
      <View style={styles.line} />
      <View style={styles.tick} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  tick: { width: 1, height: 11, backgroundColor: colors.accentText },
  line: { flex: 1, minWidth: spacing.sm, height: 1, backgroundColor: colors.accentText },
  label: { flexShrink: 1, paddingHorizontal: spacing.sm },
}));
