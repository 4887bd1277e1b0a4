import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { spacing } from '@/theme/tokens';

import type { LoadState } from './useArItemLoader';

interface LoadStatusCardProps {
  state: Exclude<LoadState, { status: 'idle' }>;
  onRetry: () => void;
  onCancel: () => void;
}

export function LoadStatusCard({ state, onRetry, onCancel }: LoadStatusCardProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t(state.status === 'loading' ? 'ar.preparing' : 'ar.loadFailed')}
      </Text>
      {state.status === 'loading' ? (
        <ProgressBar label={t('ar.preparing')} fraction={state.fraction} />
      ) : (
        <Text role="alert" color="textSecondary">
          {getErrorMessage(state.error)}
        </Text>
      )}
      <View style={styles.actions}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={onCancel}
          style={styles.action}
        />
        {state.status === 'failed' && (
          <Button label={t('common.retry')} onPress={onRetry} style={styles.action} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  action: { flex: 1 },
});
