import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CameraPermissionGate } from '@/components/CameraPermissionGate';

import { MeasureStep } from './measure/MeasureStep';
import type { PlanDraft } from './planDraft';
import { ReviewStep } from './review/ReviewStep';
import { RoomCaptureStep } from './room/RoomCaptureStep';
import { RoomScanIntro } from './room/RoomScanIntro';

/** Makes a plan by scanning, by measuring or from a file. Each way ends in the same review. */
export function RoomScanScreen() {
  const { t } = useTranslation();
  const [method, setMethod] = useState<'room' | 'measure' | null>(null);
  const [draft, setDraft] = useState<PlanDraft | null>(null);

  if (draft) return <ReviewStep draft={draft} />;
  if (method === null) {
    return (
      <RoomScanIntro
        onScan={() => {
          setMethod('room');
        }}
        onMeasure={() => {
          setMethod('measure');
        }}
        onImported={setDraft}
      />
    );
  }

  return (
    <CameraPermissionGate
      reason={t(`scan.${method}.cameraReason`)}
      alternative={
        <Button
          label={t('scan.room.otherWays')}
          variant="secondary"
          onPress={() => {
            setMethod(null);
          }}
        />
      }
    >
      {method === 'room' ? (
        <RoomCaptureStep onDone={setDraft} />
      ) : (
        <MeasureStep onDone={setDraft} />
      )}
    </CameraPermissionGate>
  );
}
