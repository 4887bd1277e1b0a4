import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { formatRoomsArea } from '@/domain/roomPlan/drawing/annotations';
import { deleteWall } from '@/domain/roomPlan/edit/wallEdits';
import { MAX_PLAN_NAME_LENGTH } from '@/domain/roomPlan/roomPlan';
import { buildFloorTopology, sumRoomAreasM2 } from '@/domain/roomPlan/rooms';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import type { CreatedPlan } from '@/screens/room-plans/list/NewPlanSheet';

import { DiscardGuard } from '../DiscardGuard';
import { FigureRow } from '../FigureRow';
import type { PlanDraft } from '../planDraft';
import { useScanBackups } from '../room/useScanBackups';
import { useCountFigures } from '../useCountFigures';
import { OpenSides } from './OpenSides';
import { ReviewDrawing } from './ReviewDrawing';

interface ReviewStepProps {
  draft: PlanDraft;
  onCreated: (plan: CreatedPlan) => void;
}

/** Shows the new plan, asks about its virtual walls and its name, and saves it. */
export function ReviewStep({ draft, onCreated }: ReviewStepProps) {
  const { t } = useTranslation();
  const { idGenerator } = useServices();
  const { roomPlans } = useStores();
  const { deleteBackup } = useScanBackups();
  const unit = useLengthUnit();
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const [name, setName] = useState('');
  const [defaultName] = useState(
    () =>
      draft.name ??
      t('roomPlans.create.defaultName', { number: roomPlans.getState().records.size + 1 }),
  );

  const layout = useMemo(
    () => removedIds.reduce((current, id) => deleteWall(current, id), draft.layout),
    [draft, removedIds],
  );
  const topology = useMemo(() => buildFloorTopology(layout), [layout]);
  const virtualWalls = draft.layout.walls.filter(({ kind }) => kind === 'virtual');
  const countFigures = useCountFigures({
    wallCount: draft.layout.walls.length - virtualWalls.length,
    doorCount: layout.openings.filter(({ kind }) => kind === 'door').length,
    windowCount: layout.openings.filter(({ kind }) => kind === 'window').length,
  });
  const areaFigure = { value: formatRoomsArea(topology.rooms, unit), label: t('scan.review.area') };

  // A backup that cannot be deleted is only offered again.
  async function discardBackup(): Promise<void> {
    if (draft.backupId !== undefined) await Promise.allSettled([deleteBackup(draft.backupId)]);
  }

  const saving = useMutation({
    async mutationFn() {
      const plan = { id: idGenerator.createId(), name: name.trim() || defaultName, unit };
      const areaM2 = sumRoomAreasM2(topology.rooms);
      await roomPlans.getState().saveRoomPlan({ ...plan, ...layout, areaM2 });
      await discardBackup();
      return { id: plan.id, areaM2 };
    },
  });

  // This runs after the render in which the guard below lets the screen go.
  const savedPlan = saving.data;
  const reportPlan = useEffectEvent(onCreated);
  useEffect(() => {
    if (savedPlan) reportPlan(savedPlan);
  }, [savedPlan]);

  return (
    <Screen
      title={t('scan.review.title')}
      footer={
        <>
          <ErrorNotice error={saving.error} />
          <Button
            label={t('scan.review.save')}
            isLoading={saving.isPending || saving.isSuccess}
            onPress={() => {
              saving.mutate();
            }}
          />
        </>
      }
    >
      {draft.hasMergeFailed && (
        <Notice
          tone="warning"
          title={t('scan.review.mergeFailedTitle')}
          message={t('scan.review.mergeFailedMessage')}
        />
      )}
      <ReviewDrawing
        originalLayout={draft.layout}
        layout={layout}
        topology={topology}
        markedWalls={virtualWalls}
      />
      <FigureRow figures={[areaFigure, ...countFigures]} />
      {virtualWalls.length > 0 && (
        <OpenSides virtualWalls={virtualWalls} removedIds={removedIds} onChange={setRemovedIds} />
      )}
      <TextField
        label={t('roomPlans.name')}
        value={name}
        placeholder={defaultName}
        maxLength={MAX_PLAN_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={setName}
      />
      <DiscardGuard
        hasWork={!saving.isSuccess}
        message={t('scan.review.discardMessage')}
        onDiscard={() => void discardBackup()}
      />
    </Screen>
  );
}
