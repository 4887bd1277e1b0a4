import { useNavigation } from '@react-navigation/native';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import type { Model } from '@/domain/model/model';
import { hasModelPlacement } from '@/domain/roomPlan/modelPlacements';
import { useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { GUEST_OWNER_ID } from '@/stores/sessionStore';

export function DeleteModelSheet({ model, onClose }: { model: Model; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { models, roomPlans } = useStores();
  const toast = useToast();
  const plans = useStore(roomPlans, (state) => state.records);
  const affectedPlans = [...plans.values()].filter((plan) => hasModelPlacement(plan, model.id));
  const isGuest = model.ownerId === GUEST_OWNER_ID;

  async function deleteModel() {
    onClose();
    navigation.goBack();
    await models.getState().deleteModel(model.id);
    toast.showSuccess(t('models.delete.deleted'));
  }

  return (
    <ConfirmSheet
      title={t('models.delete.title', { name: model.name })}
      message={t(isGuest ? 'models.delete.guestMessage' : 'models.delete.accountMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={() => void deleteModel().catch(toast.showError)}
      onClose={onClose}
    >
      {affectedPlans.length > 0 && (
        <Section title={t('models.delete.plans', { count: affectedPlans.length })}>
          <ListGroup>
            {affectedPlans.map(({ id, name }) => (
              <ListRow key={id} icon={DraftingCompass} label={name} />
            ))}
          </ListGroup>
        </Section>
      )}
    </ConfirmSheet>
  );
}
