import { format } from 'date-fns/format';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ErrorNotice } from '@/components/ErrorNotice';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useRevokeApiKey } from '@/hooks/queries/apiKeyQueries';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';
import type { ApiKey } from '@/services/api/types';

export function ApiKeyRow({ apiKey: { id, name, prefix, lastUsedAt } }: { apiKey: ApiKey }) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const revocation = useRevokeApiKey();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet() {
    setIsConfirming(false);
    revocation.reset();
  }

  function revokeKey() {
    revocation.mutate(id, {
      onSuccess() {
        closeSheet();
        toast.showSuccess(t('account.apiKeys.revoked'));
      },
    });
  }

  return (
    <>
      <ListRow
        icon={KeyRound}
        label={name}
        description={
          lastUsedAt
            ? t('account.apiKeys.lastUsed', { prefix, date: format(lastUsedAt, 'PP') })
            : t('account.apiKeys.neverUsed', { prefix })
        }
        trailing={
          <IconButton
            icon={Trash}
            label={t('account.apiKeys.revokeLabel', { name })}
            variant="plain"
            color="danger"
            isDisabled={!isOnline}
            onPress={() => {
              setIsConfirming(true);
            }}
          />
        }
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('account.apiKeys.revokeTitle', { name })}
        message={t('account.apiKeys.revokeMessage')}
        confirmLabel={t('account.apiKeys.revokeConfirm')}
        isDestructive
        isLoading={revocation.isPending}
        onClose={closeSheet}
        onConfirm={revokeKey}
      >
        <ErrorNotice error={revocation.error} />
      </ConfirmSheet>
    </>
  );
}
