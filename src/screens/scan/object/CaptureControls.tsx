import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { canFinishCapture, type CaptureStep } from '@/domain/scan/objectScanFlow';
import { MAX_CAPTURE_COUNT, MIN_CAPTURE_COUNT } from '@/domain/scan/scanSession';
import { spacing } from '@/theme/tokens';

import { ButtonRow } from '../ButtonRow';

export type CaptureCommand =
  'startDetecting' | 'resetDetection' | 'startCapturing' | 'nextPass' | 'flipPass' | 'finish';

interface CaptureControlsProps {
  flow: CaptureStep;
  onCommand: (command: CaptureCommand) => void;
}

export function CaptureControls({ flow, onCommand }: CaptureControlsProps) {
  const { t } = useTranslation();
  const { status } = flow;
  const bindCommand = (command: CaptureCommand) => () => {
    onCommand(command);
  };

  if (status.state === 'initializing' || status.state === 'ready') {
    return (
      <Button
        label={t('scan.object.continue')}
        isLoading={status.state === 'initializing'}
        onPress={bindCommand('startDetecting')}
      />
    );
  }

  if (status.state === 'detecting') {
    return (
      <ButtonRow>
        <Button
          label={t('scan.object.resetBox')}
          variant="secondary"
          onPress={bindCommand('resetDetection')}
        />
        <Button label={t('scan.object.startCapture')} onPress={bindCommand('startCapturing')} />
      </ButtonRow>
    );
  }

  return (
    <>
      <CaptureCounter captureCount={status.captureCount} passNumber={flow.passNumber} />
      {status.state === 'capturing' && status.isPassComplete && (
        <ButtonRow>
          <Button
            label={t('scan.object.nextPass')}
            variant="secondary"
            isCompact
            onPress={bindCommand('nextPass')}
          />
          {status.isFlippable && (
            <Button
              label={t('scan.object.flipPass')}
              variant="secondary"
              isCompact
              onPress={bindCommand('flipPass')}
            />
          )}
        </ButtonRow>
      )}
      <Button
        label={t('scan.object.finish')}
        isDisabled={!canFinishCapture(status)}
        isLoading={status.state === 'finishing'}
        onPress={bindCommand('finish')}
      />
    </>
  );
}

function CaptureCounter({
  captureCount,
  passNumber,
}: {
  captureCount: number;
  passNumber: number;
}) {
  const { t } = useTranslation();
  const counts = { count: Math.min(captureCount, MAX_CAPTURE_COUNT), max: MAX_CAPTURE_COUNT };
  const missingCount = MIN_CAPTURE_COUNT - captureCount;

  return (
    <View style={styles.counter}>
      <View style={styles.texts}>
        <Text variant="title" maxFontSizeMultiplier={1.4}>
          {t('scan.object.counter', counts)}
        </Text>
        <Text color="textSecondary" maxFontSizeMultiplier={1.4}>
          {missingCount > 0
            ? t('scan.object.photosNeeded', { count: missingCount })
            : t('scan.object.pass', { number: passNumber })}
        </Text>
      </View>
      <ProgressBar
        label={t('scan.object.counterLabel', counts)}
        fraction={counts.count / counts.max}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
