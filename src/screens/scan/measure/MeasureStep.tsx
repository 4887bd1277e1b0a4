import Crosshair from 'lucide-react-native/icons/crosshair';
import { useEffect, useEffectEvent, useReducer, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ArSessionErrorScreen } from '@/components/ArSessionErrorScreen';
import { CameraHint } from '@/components/CameraHint';
import type { TrackingState } from '@/domain/ar/session';
import {
  createMeasuredLayout,
  getMeasureHint,
  INITIAL_MEASUREMENT,
  reduceMeasurement,
} from '@/domain/scan/measureFlow';
import { useServices } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import type { ArEntity, ArSessionErrorCode, ArViewHandle } from '@/services/ar';

import { CameraLayout } from '../CameraLayout';
import { DiscardGuard } from '../DiscardGuard';
import type { PlanDraft } from '../planDraft';
import { MeasureControls } from './MeasureControls';
import { MeasureOverlay } from './MeasureOverlay';
import { useAimedFloorPoint } from './useAimedFloorPoint';

interface MeasureStepProps {
  onDone: (draft: PlanDraft) => void;
}

const NO_ENTITIES: readonly ArEntity[] = [];
const REJECTION_DURATION_MS = 3000;
const ignoreEvent = () => undefined;

/** A new AR session has a new origin, so a restart also forgets the corners. */
export function MeasureStep({ onDone }: MeasureStepProps) {
  const [errorCode, setErrorCode] = useState<ArSessionErrorCode | null>(null);
  if (errorCode === null) return <MeasureSession onDone={onDone} onSessionError={setErrorCode} />;

  return (
    <ArSessionErrorScreen
      code={errorCode}
      onRetry={() => {
        setErrorCode(null);
      }}
    />
  );
}

function MeasureSession({
  onDone,
  onSessionError,
}: MeasureStepProps & { onSessionError: (code: ArSessionErrorCode) => void }) {
  const { t } = useTranslation();
  const { ar, haptics, idGenerator } = useServices();
  const { showError } = useToast();
  const { width, height } = useWindowDimensions();
  const viewRef = useRef<ArViewHandle>(null);
  const [measurement, dispatch] = useReducer(reduceMeasurement, INITIAL_MEASUREMENT);
  const [tracking, setTracking] = useState<TrackingState>('initializing');
  const reticle = { x: width / 2, y: height / 2 };
  const aimedPoint = useAimedFloorPoint(viewRef, reticle);
  const { corners, isClosed } = measurement;
  const { hint, isWarning } = getMeasureHint(measurement, tracking, aimedPoint !== null);

  async function addCorner(): Promise<void> {
    const hit = (await viewRef.current?.raycastSurface(reticle)) ?? null;
    haptics.play('medium');
    dispatch({ type: 'addCorner', hit });
  }

  const finishMeasuring = useEffectEvent(() => {
    onDone({ layout: createMeasuredLayout(corners, idGenerator.createId) });
  });
  useEffect(() => {
    if (isClosed) finishMeasuring();
  }, [isClosed]);

  useEffect(() => {
    if (measurement.rejection === null) return;
    const timer = setTimeout(() => {
      dispatch({ type: 'clearRejection' });
    }, REJECTION_DURATION_MS);
    return () => {
      clearTimeout(timer);
    };
  }, [measurement]);

  return (
    <>
      <CameraLayout
        feed={
          <>
            <ar.ArView
              ref={viewRef}
              style={StyleSheet.absoluteFill}
              entities={NO_ENTITIES}
              reticleSurface="none"
              onTrackingChange={({ state }) => {
                setTracking(state);
              }}
              onReticleChange={ignoreEvent}
              onEntityLoad={ignoreEvent}
              onSessionError={({ code }) => {
                onSessionError(code);
              }}
            />
            <MeasureOverlay
              viewRef={viewRef}
              corners={corners}
              reticle={reticle}
              isOnTarget={aimedPoint !== null}
            />
          </>
        }
        hint={
          <CameraHint
            message={t(`scan.measure.hints.${hint}`)}
            icon={Crosshair}
            isWarning={isWarning}
          />
        }
      >
        <MeasureControls
          corners={corners}
          aimedPoint={aimedPoint}
          dispatch={dispatch}
          onAddCorner={() => void addCorner().catch(showError)}
        />
      </CameraLayout>
      <DiscardGuard hasWork={corners.length > 0} />
    </>
  );
}
