import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useEffectEvent, useReducer, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CameraHint } from '@/components/CameraHint';
import {
  INITIAL_ROOM_SCAN,
  isRoomScanBusy,
  reduceRoomScan,
  type RoomScanFlow,
} from '@/domain/scan/roomScanFlow';
import { ScanError } from '@/domain/scan/scanError';
import { useServices } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import type { RoomCaptureViewHandle } from '@/services/roomCapture';

import { CameraLayout } from '../CameraLayout';
import { DiscardGuard } from '../DiscardGuard';
import type { PlanDraft } from '../planDraft';
import { RoomControls } from './RoomControls';
import { useDraftBuilder } from './useDraftBuilder';
import { useScanBackups } from './useScanBackups';

/** The camera stays mounted through a failure, so that all rooms share one coordinate frame. */
export function RoomCaptureStep({ onDone }: { onDone: (draft: PlanDraft) => void }) {
  const { idGenerator, roomCapture } = useServices();
  const { showError } = useToast();
  const { saveBackup, deleteBackup } = useScanBackups();
  const buildDraft = useDraftBuilder();
  const [scanId] = useState(idGenerator.createId);
  const viewRef = useRef<RoomCaptureViewHandle>(null);
  const [flow, dispatch] = useReducer(reduceRoomScan, INITIAL_ROOM_SCAN);
  const { step, rooms, counts } = flow;

  function reportFailure(error: unknown): void {
    dispatch({ type: 'fail', error });
  }

  // A failed backup must not stop the scan, whose rooms are still in memory.
  const backUpRooms = useEffectEvent(() => void saveBackup({ id: scanId, rooms }).catch(showError));
  useEffect(() => {
    if (rooms.length > 0) backUpRooms();
  }, [rooms]);

  const enterStep = useEffectEvent((nextStep: RoomScanFlow['step']) => {
    if (nextStep === 'merging') buildDraft({ id: scanId, rooms }).then(onDone, reportFailure);
    if (nextStep === 'finishingRoom' || nextStep === 'finishingLastRoom') {
      viewRef.current?.finishRoom().catch(reportFailure);
    }
  });
  useEffect(() => {
    enterStep(step);
  }, [step]);

  return (
    <>
      <CameraLayout
        feed={
          <roomCapture.RoomCaptureView
            ref={viewRef}
            style={StyleSheet.absoluteFill}
            onCountsChange={(nextCounts) => {
              dispatch({ type: 'setCounts', counts: nextCounts });
            }}
            onInstructionChange={({ instruction }) => {
              dispatch({ type: 'setInstruction', instruction });
            }}
            onRoomCaptured={({ json }) => {
              dispatch({ type: 'addRoom', json });
            }}
            onCaptureError={({ code, message }) => {
              reportFailure(new ScanError(code, message));
            }}
          />
        }
        hint={step !== 'failed' && <RoomHint flow={flow} />}
      >
        <RoomControls
          flow={flow}
          dispatch={dispatch}
          onStartRoom={() => {
            dispatch({ type: 'startRoom' });
            viewRef.current?.startRoom().catch(reportFailure);
          }}
        />
      </CameraLayout>
      <DiscardGuard
        hasWork={rooms.length > 0 || (step !== 'failed' && counts.wallCount > 0)}
        onDiscard={() => void deleteBackup(scanId).catch(showError)}
      />
    </>
  );
}

function RoomHint({ flow }: { flow: RoomScanFlow }) {
  const { t } = useTranslation();
  const isScanning = flow.step === 'scanning';
  const idleHint = isRoomScanBusy(flow) ? 'building' : 'between_rooms';
  return (
    <CameraHint
      message={t(`scan.room.hints.${isScanning ? flow.instruction : idleHint}`)}
      icon={ScanLine}
      isWarning={isScanning && flow.instruction !== 'normal'}
    />
  );
}
