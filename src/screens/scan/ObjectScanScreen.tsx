import ScanLine from 'lucide-react-native/icons/scan-line';
import { useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraPermissionGate } from '@/components/CameraPermissionGate';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { reduceObjectScan, type ObjectScanFlow } from '@/domain/scan/objectScanFlow';
import { useCaptureSupport } from '@/hooks/useCaptureSupport';

import { CaptureFailure, ProcessingFailure } from './object/FailureSteps';
import { ObjectCaptureStep } from './object/ObjectCaptureStep';
import { ObjectTips } from './object/ObjectTips';
import { ProcessingStep } from './object/ProcessingStep';

export function ObjectScanScreen({ retrySessionId }: { retrySessionId?: string }) {
  const { t } = useTranslation();
  const isSupported = useCaptureSupport('objectCapture');
  const [flow, dispatch] = useReducer(reduceObjectScan, retrySessionId, createInitialFlow);

  if (isSupported === undefined) return <Screen>{null}</Screen>;
  if (!isSupported) {
    return (
      <Screen>
        <EmptyState
          icon={ScanLine}
          title={t('scan.object.unsupportedTitle')}
          message={t('scan.object.unsupported')}
        />
      </Screen>
    );
  }

  switch (flow.step) {
    case 'tips':
      return (
        <CameraPermissionGate reason={t('scan.object.cameraReason')}>
          <ObjectTips
            onStart={(sessionId) => {
              dispatch({ type: 'start', sessionId });
            }}
          />
        </CameraPermissionGate>
      );
    case 'capturing':
      return <ObjectCaptureStep flow={flow} dispatch={dispatch} />;
    case 'captureFailed':
      return (
        <CaptureFailure error={flow.error} captureCount={flow.captureCount} dispatch={dispatch} />
      );
    case 'processing':
      return (
        <ProcessingStep
          sessionId={flow.sessionId}
          onFail={(error) => {
            dispatch({ type: 'fail', error });
          }}
        />
      );
    case 'processingFailed':
      return (
        <ProcessingFailure error={flow.error} sessionId={flow.sessionId} dispatch={dispatch} />
      );
  }
}

function createInitialFlow(sessionId: string | undefined): ObjectScanFlow {
  return sessionId === undefined ? { step: 'tips' } : { step: 'processing', sessionId };
}
