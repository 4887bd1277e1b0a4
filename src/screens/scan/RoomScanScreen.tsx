import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CameraPermissionGate } from '@/components/CameraPermissionGate';
import type { RootNavigation } from '@/navigation/routes';
import type { CreatedPlan } from '@/screens/room-plans/list/NewPlanSheet';

import { MeasureStep } from './measure/MeasureStep';
import type { PlanDraft } from './planDraft';
import { ReviewStep } from './review/ReviewStep';
import { RoomCaptureStep } from './room/RoomCaptureStep';
import { RoomScanIntro } from './room/RoomScanIntro';

/** Makes a plan by scanning, by measuring or from a file. Each way ends in the same review. */
export function RoomScanScreen({ isForFitCheck = false }: { isForFitCheck?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const [method, setMethod] = useState<'room' | 'measure' | null>(null);
  const [draft, setDraft] = useState<PlanDraft | null>(null);

  function handleCreated({ id, areaM2 }: CreatedPlan) {
    if (isForFitCheck && areaM2 !== null) navigation.goBack();
    else navigation.replace('PlanEditor', { roomPlanId: id });
  }

  if (draft) return <ReviewStep draft={draft} onCreated={handleCreated} />;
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
        onCreated={handleCreated}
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
