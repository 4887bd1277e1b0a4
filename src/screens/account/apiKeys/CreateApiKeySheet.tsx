import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ErrorNotice } from '@/components/ErrorNotice';
import { FormField } from '@/components/FormField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCreateApiKey } from '@/hooks/queries/apiKeyQueries';
import { useServices } from '@/hooks/useAppContext';

const MAX_NAME_LENGTH = 60;

export function CreateApiKeySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const creation = useCreateApiKey();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ name: z.string().trim().min(1, t('account.apiKeys.nameMissing')) }),
    ),
    defaultValues: { name: '' },
  });
  const submitForm = handleSubmit(({ name }) => {
    creation.mutate(name);
  });

  if (creation.data) return <CreatedKeySheet apiKey={creation.data.key} onClose={onClose} />;
  return (
    <ConfirmSheet
      title={t('account.apiKeys.createTitle')}
      confirmLabel={t('account.apiKeys.createConfirm')}
      isLoading={creation.isPending}
      onClose={onClose}
      onConfirm={() => void submitForm()}
    >
      <FormField
        control={control}
        name="name"
        label={t('account.apiKeys.name')}
        hint={t('account.apiKeys.nameHint')}
        maxLength={MAX_NAME_LENGTH}
      />
      <ErrorNotice error={creation.error} />
    </ConfirmSheet>
  );
}

function CreatedKeySheet({ apiKey, onClose }: { apiKey: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const copy = useMutation({ mutationFn: () => clipboard.copyText(apiKey) });

  return (
    <Sheet
      title={t('account.apiKeys.createdTitle')}
      message={t('account.apiKeys.createdMessage')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t(copy.isSuccess ? 'account.apiKeys.copied' : 'account.apiKeys.copy')}
            icon={copy.isSuccess ? Check : Copy}
            onPress={() => {
              copy.mutate();
            }}
          />
          <Button label={t('common.done')} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Card>
        <Text selectable variant="bodyStrong">
          {apiKey}
        </Text>
      </Card>
      <ErrorNotice error={copy.error} />
    </Sheet>
  );
}
