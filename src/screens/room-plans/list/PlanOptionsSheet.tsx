import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ErrorNotice } from '@/components/ErrorNotice';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { truncateText } from '@/domain/model/modelName';
import { MAX_PLAN_NAME_LENGTH, type RoomPlan } from '@/domain/roomPlan/roomPlan';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';

import { RenamePlanSheet } from '../forms/RenamePlanSheet';
import { ProjectShareSheet } from '../share/ProjectShareSheet';

interface PlanSheetProps {
  plan: RoomPlan;
  onClose: () => void;
}

export function PlanOptionsSheet({ plan, onClose }: PlanSheetProps) {
  const { t } = useTranslation();
  const { idGenerator } = useServices();
  const { roomPlans } = useStores();
  const { showSuccess, showError } = useToast();
  const [step, setStep] = useState<'menu' | 'share' | 'rename' | 'delete'>('menu');

  async function duplicatePlan() {
    onClose();
    const maxLength = MAX_PLAN_NAME_LENGTH - t('roomPlans.list.copyName', { name: '' }).length;
    const name = t('roomPlans.list.copyName', { name: truncateText(plan.name, maxLength) });
    await roomPlans.getState().saveRoomPlan({ ...plan, id: idGenerator.createId(), name });
    showSuccess(t('roomPlans.list.duplicated'));
  }

  if (step === 'share') return <ProjectShareSheet plan={plan} onClose={onClose} />;
  if (step === 'rename') return <RenamePlanSheet plan={plan} onClose={onClose} />;
  if (step === 'delete') return <DeletePlanSheet plan={plan} onClose={onClose} />;
  return (
    <Sheet title={plan.name} onClose={onClose}>
      <ListGroup>
        <ListRow icon={Share} label={t('fit.share.title')} onPress={() => setStep('share')} />
        <ListRow
          icon={Pencil}
          label={t('roomPlans.list.rename')}
          onPress={() => {
            setStep('rename');
          }}
        />
        <ListRow
          icon={Copy}
          label={t('roomPlans.list.duplicate')}
          trailing={null}
          onPress={() => void duplicatePlan().catch(showError)}
        />
        <ListRow
          icon={Trash}
          label={t('common.delete')}
          isDestructive
          onPress={() => {
            setStep('delete');
          }}
        />
      </ListGroup>
    </Sheet>
  );
}

function DeletePlanSheet({ plan, onClose }: PlanSheetProps) {
  const { t } = useTranslation();
  const { roomPlans } = useStores();
  const { showSuccess } = useToast();
  const deletion = useMutation({
    mutationFn: () => roomPlans.getState().deleteRoomPlan(plan.id),
    onSuccess() {
      onClose();
      showSuccess(t('roomPlans.list.deleted'));
    },
  });

  return (
    <ConfirmSheet
      title={t('roomPlans.list.deleteTitle', { name: plan.name })}
      message={t('roomPlans.list.deleteMessage')}
      confirmLabel={t('roomPlans.list.deletePlan')}
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={() => {
        deletion.mutate();
      }}
      onClose={onClose}
    >
      <ErrorNotice error={deletion.error} />
    </ConfirmSheet>
  );
}
