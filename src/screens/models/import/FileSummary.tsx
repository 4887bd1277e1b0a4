import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Thumbnail } from '@/components/Thumbnail';
import { spacing } from '@/theme/tokens';

interface FileSummaryProps {
  name: string;
  description: string;
  thumbnail?: { uri: string } | null;
  children?: ReactNode;
}

/** Names the file that a sheet is about. */
export function FileSummary({ name, description, thumbnail = null, children }: FileSummaryProps) {
  return (
    <View style={styles.row}>
      <Thumbnail source={thumbnail} style={styles.thumbnail} />
      <View style={styles.texts}>
        <Text variant="bodyLargeStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text color="textSecondary">{description}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  thumbnail: { width: 72 },
  texts: { flex: 1, gap: spacing.xs },
});
