import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { MessageScreen } from '@/components/MessageScreen';
import { Text } from '@/components/Text';
import { RETENTION_DAYS } from '@/domain/scan/scanSession';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import type { RootNavigation } from '@/navigation/routes';
import type { ProcessingProgress } from '@/stores/scanSessionStore';
import { spacing } from '@/theme/tokens';

import { ProgressRing } from './ProgressRing';

interface ProcessingStepProps {
  sessionId: string;
  onFail: (error: unknown) => void;
}

/** Builds the model while it is mounted: leaving the screen cancels, and keeps the captures. */
export function ProcessingStep({ sessionId, onFail }: ProcessingStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { haptics } = useServices();
  const { scanSessions, models } = useStores();
  const { showInfo, showSuccess } = useToast();
  const [progress, setProgress] = useState<ProcessingProgress>({ stage: 'preparing', fraction: 0 });
  const stageName = t(`scan.object.processing.stages.${progress.stage}`);

  const buildModel = useEffectEvent(async (signal: AbortSignal) => {
    const scans = [...models.getState().records.values()].filter(({ source }) => source === 'scan');
    const modelName = t('scan.object.defaultName', { number: scans.length + 1 });
    try {
      const options = { modelName, signal, onProgress: setProgress };
      const model = await scanSessions.getState().processSession(sessionId, options);
      haptics.play('success');
      showSuccess(t('scan.object.saved'));
      if (!signal.aborted) navigation.replace('ModelDetail', { modelId: model.id });
    } catch (error) {
      if (signal.aborted)
        showInfo(t('scan.object.processing.cancelled', { count: RETENTION_DAYS }));
      else onFail(error);
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void buildModel(controller.signal);
    return () => {
      controller.abort();
    };
  }, []);

  return (
    <MessageScreen>
      <View style={styles.content}>
        <ProgressRing label={stageName} fraction={progress.fraction} />
        <Text role="heading" variant="title" isCentered style={styles.title}>
          {t('scan.object.processing.title')}
        </Text>
        <Text aria-live="polite" variant="overline" color="accentText" isCentered>
          {stageName}
        </Text>
        <Text variant="bodyLarge" color="textSecondary" isCentered style={styles.message}>
          {t('scan.object.processing.message')}
        </Text>
      </View>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={() => {
          navigation.goBack();
        }}
      />
    </MessageScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xl,
  },
  title: { marginTop: spacing.xl },
  message: { maxWidth: 320 },
});
