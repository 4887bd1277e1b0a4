import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

interface PanelFrameProps {
  title: string;
  summary: string;
  onDone: () => void;
  /** A row of buttons. */
  children: ReactNode;
}

export function PanelFrame({ title, summary, onDone, children }: PanelFrameProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <View aria-live="polite" style={styles.texts}>
          <Text variant="bodyLargeStrong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {summary}
          </Text>
        </View>
        <Button label={t('common.done')} variant="ghost" isCompact onPress={onDone} />
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1 },
  actions: { minHeight: 60, flexDirection: 'row', gap: 6, paddingHorizontal: spacing.md },
});
