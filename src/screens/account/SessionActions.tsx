import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ErrorNotice } from '@/components/ErrorNotice';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';

export function SessionActions({ hasSubscription }: { hasSubscription: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);

  function closeSheet() {
    setOpenSheet(null);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={LogOut}
          label={t('account.signOut.action')}
          trailing={null}
          onPress={() => {
            setOpenSheet('signOut');
          }}
        />
        <ListRow
          icon={Trash}
          label={t('account.deleteAccount.action')}
          isDestructive
          isDisabled={!isOnline}
          onPress={() => {
            setOpenSheet('deleteAccount');
          }}
        />
      </ListGroup>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && (
        <DeleteAccountSheet hasSubscription={hasSubscription} onClose={closeSheet} />
      )}
    </>
  );
}

function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { session, sync } = useStores();
  const pendingCount = useStore(sync, (state) => state.pendingCount);
  const signOut = useMutation({ mutationFn: session.getState().signOut });

  return (
    <ConfirmSheet
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.signOut.confirm')}
      isLoading={signOut.isPending}
      onClose={onClose}
      onConfirm={() => {
        signOut.mutate();
      }}
    >
      {pendingCount > 0 && (
        <Notice tone="warning" message={t('account.signOut.unsynced', { count: pendingCount })} />
      )}
      <ErrorNotice error={signOut.error} />
    </ConfirmSheet>
  );
}

function DeleteAccountSheet({
  hasSubscription,
  onClose,
}: {
  hasSubscription: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const toast = useToast();
  const { billing } = useServices();
  const { localData, session } = useStores();
  const deletion = useMutation({
    mutationFn: session.getState().deleteAccount,
    // Signing out has closed this sheet by now, so the outcome is reported by a toast.
    onSuccess: (accountId) =>
      localData
        .getState()
        .deleteAccountData(accountId)
        .then(() => {
          toast.showSuccess(t('account.deleteAccount.done'));
        }, toast.showError),
  });

  function manageSubscription() {
    onClose();
    billing.manageSubscription().catch(toast.showError);
  }

  return (
    <ConfirmSheet
      title={t('account.deleteAccount.title')}
      message={t('account.deleteAccount.message')}
      confirmLabel={t('account.deleteAccount.confirm')}
      isDestructive
      isLoading={deletion.isPending}
      onClose={onClose}
      onConfirm={() => {
        deletion.mutate();
      }}
    >
      {hasSubscription && (
        <Notice
          tone="warning"
          message={t('account.deleteAccount.subscription')}
          action={{ label: t('account.plans.manage'), onPress: manageSubscription }}
        />
      )}
      <ErrorNotice error={deletion.error} />
    </ConfirmSheet>
  );
}
