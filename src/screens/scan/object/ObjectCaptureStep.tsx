import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CameraHint } from '@/components/CameraHint';
import {
  getCaptureHint,
  mustFinishCapture,
  type CaptureStep,
  type ObjectScanEvent,
} from '@/domain/scan/objectScanFlow';
import { ScanError, type CaptureErrorEvent } from '@/domain/scan/scanError';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import type { ObjectCaptureViewHandle } from '@/services/objectCapture';
import { getCaptureDirectories } from '@/stores/scanSessionStore';

import { CameraLayout } from '../CameraLayout';
import { DiscardGuard } from '../DiscardGuard';
import { CaptureControls, type CaptureCommand } from './CaptureControls';

interface ObjectCaptureStepProps {
  flow: CaptureStep;
  dispatch: (event: ObjectScanEvent) => void;
}

export function ObjectCaptureStep({ flow, dispatch }: ObjectCaptureStepProps) {
  const { t } = useTranslation();
  const { objectCapture, haptics } = useServices();
  const { scanSessions } = useStores();
  const { showError } = useToast();
  const viewRef = useRef<ObjectCaptureViewHandle>(null);
  const { sessionId, status } = flow;
  const { hint, isWarning } = getCaptureHint(flow);

  async function sendCommand(view: ObjectCaptureViewHandle, command: CaptureCommand) {
    switch (command) {
      case 'startDetecting':
        if (!(await view.startDetecting())) dispatch({ type: 'failDetection' });
        return;
      case 'nextPass':
      case 'flipPass':
        await view.beginPass(command === 'flipPass');
        dispatch({ type: 'beginPass' });
        return;
      default:
        await view[command]();
    }
  }

  function runCommand(command: CaptureCommand): void {
    if (viewRef.current) sendCommand(viewRef.current, command).catch(showError);
  }

  function handleCaptureError({ code, message }: CaptureErrorEvent): void {
    dispatch({ type: 'fail', error: new ScanError(code, message) });
    scanSessions.getState().failCapture(sessionId, code).catch(showError);
  }

  const isAtLimit = mustFinishCapture(status);
  const finishCapture = useEffectEvent(() => {
    runCommand('finish');
  });
  useEffect(() => {
    if (isAtLimit) finishCapture();
  }, [isAtLimit]);

  useEffect(() => {
    if (status.isPassComplete) haptics.play('success');
  }, [status.isPassComplete, haptics]);

  return (
    <>
      <CameraLayout
        feed={
          <objectCapture.ObjectCaptureView
            ref={viewRef}
            style={StyleSheet.absoluteFill}
            directories={getCaptureDirectories(sessionId)}
            onStatusChange={(nextStatus) => {
              dispatch({ type: 'setStatus', status: nextStatus });
            }}
            onCaptureError={handleCaptureError}
          />
        }
        hint={
          <CameraHint
            message={t(`scan.object.hints.${hint}`)}
            icon={ScanLine}
            isWarning={isWarning}
          />
        }
      >
        <CaptureControls flow={flow} onCommand={runCommand} />
      </CameraLayout>
      <DiscardGuard
        hasWork={status.captureCount > 0}
        onDiscard={() => void scanSessions.getState().discardSession(sessionId).catch(showError)}
      />
    </>
  );
}
