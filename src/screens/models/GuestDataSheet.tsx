import Box from 'lucide-react-native/icons/box';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { useStores } from '@/hooks/useAppContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToast } from '@/hooks/useToast';

/** Asks after a sign-in whether the guest's work moves to the account, and reports a failed move. */
export function GuestDataSheet() {
  const { t } = useTranslation();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const { guestMigration, moveGuestData, keepGuestData } = useStore(useStores().localData);
  const [isConfirmed, setIsConfirmed] = useState(false);

  // The move after a sign-up needs no question, so it runs without the sheet.
  if (guestMigration.status === 'idle' || (guestMigration.status === 'moving' && !isConfirmed)) {
    return null;
  }
  const { modelCount, roomPlanCount, otherCount } = guestMigration.counts;

  async function confirmMove() {
    setIsConfirmed(true);
    await moveGuestData();
    setIsConfirmed(false);
  }

  return (
    <ConfirmSheet
      title={t('models.guestData.title')}
      message={t('models.guestData.message')}
      confirmLabel={t('models.guestData.move')}
      cancelLabel={t('models.guestData.keep')}
      isLoading={isConfirmed}
      onConfirm={() => void confirmMove()}
      onClose={() => {
        if (!isConfirmed) keepGuestData().catch(toast.showError);
      }}
    >
      <ListGroup>
        {modelCount > 0 && <ListRow icon={Box} label={t('models.count', { count: modelCount })} />}
        {roomPlanCount > 0 && (
          <ListRow
            icon={DraftingCompass}
            label={t('models.guestData.roomPlans', { count: roomPlanCount })}
          />
        )}
        {otherCount > 0 && (
          <ListRow icon={Star} label={t('models.guestData.others', { count: otherCount })} />
        )}
      </ListGroup>
      {guestMigration.status === 'failed' && (
        <Notice
          tone="danger"
          message={t('models.guestData.failed', { cause: getErrorMessage(guestMigration.error) })}
        />
      )}
    </ConfirmSheet>
  );
}
