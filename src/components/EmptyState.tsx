import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { EmptyStateDrawing } from './EmptyStateDrawing';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

const COMPACT_WINDOW_HEIGHT = 700;

/** Fills its scroll view with a drawing, a title, one sentence and actions. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={styles.container}>
      <View style={isCompact && styles.compactDrawing}>
        <EmptyStateDrawing icon={icon} />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text variant="bodyLarge" color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  compactDrawing: { transform: [{ scale: 0.72 }], marginVertical: -26 },
  message: { maxWidth: 320 },
  actions: { width: '100%', maxWidth: 320, gap: spacing.md, marginTop: spacing.lg },
});
