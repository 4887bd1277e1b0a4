import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useServices } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { spacing } from '@/theme/tokens';

interface CopyableTextProps {
  text: string;
  copyLabel: string;
  copiedMessage: string;
  /** Without it, `text` is a URL, shown without its scheme so that it fits one line. */
  isCode?: boolean;
}

export function CopyableText({ text, copyLabel, copiedMessage, isCode }: CopyableTextProps) {
  const { clipboard } = useServices();
  const toast = useToast();

  return (
    <Card style={styles.card}>
      <Text
        selectable
        variant={isCode ? 'caption' : 'bodyStrong'}
        color={isCode ? 'textSecondary' : 'textPrimary'}
        numberOfLines={3}
        style={styles.text}
      >
        {isCode ? text : text.replace(/^https:\/\//, '')}
      </Text>
      <IconButton
        icon={Copy}
        label={copyLabel}
        onPress={() => {
          clipboard.copyText(text).then(() => {
            toast.showSuccess(copiedMessage);
          }, toast.showError);
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  text: { flex: 1, minWidth: 0 },
});
