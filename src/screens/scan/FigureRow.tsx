import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';

/** Large figures over their captions, each read as one phrase. */
export function FigureRow({ figures }: { figures: readonly { value: string; label: string }[] }) {
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }, index) => (
        <View
          key={index}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={styles.figure}
        >
          <Text variant="title" maxFontSizeMultiplier={1.4}>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1, alignItems: 'center', minWidth: 56 },
});
