import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Link2 from 'lucide-react-native/icons/link-2';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { EXPIRY_DAY_OPTIONS, MIN_VIEW_LIMIT, type ExpiryDays } from '@/domain/link/linkRules';
import { useCreateLinks } from '@/hooks/queries/linkQueries';
import { useStores } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';
import type { RootNavigation } from '@/navigation/routes';
import type { Account, Link } from '@/services/api/types';

import { LinkErrorNotice } from '../LinkErrorNotice';
import { BuyUrlField, ExpiryField, ViewLimitField } from '../LinkFields';
import { createBuyUrlSchema, createViewLimitSchema } from '../linkSchemas';
import { ModelPicker } from './ModelPicker';
import { UploadStatus } from './UploadStatus';
import { useModelUploads } from './useModelUploads';

const DEFAULT_EXPIRY_DAYS: ExpiryDays = 7;

interface CreateLinkFormProps {
  initialModelIds: string[];
  account: Account;
}

export function CreateLinkForm({ initialModelIds, account: { plan, usage } }: CreateLinkFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { upgradePrompt } = useStores();
  const uploads = useModelUploads();
  const creation = useCreateLinks();

  const { control, handleSubmit, resetField } = useForm({
    resolver: zodResolver(createFormSchema(t)),
    defaultValues: {
      modelIds: initialModelIds,
      expiryDays: DEFAULT_EXPIRY_DAYS,
      viewLimit: String(plan.maxViewsPerLink),
      buyUrl: '',
    },
  });
  const models = useController({ control, name: 'modelIds' });
  const expiry = useController({ control, name: 'expiryDays' });
  const linkCount = Math.max(models.field.value.length, 1);

  function showLinks(links: Link[]) {
    const [link, ...otherLinks] = links;
    if (link && otherLinks.length === 0) {
      // No toast: it would cover the new link's status and the top of its QR code.
      navigation.replace('LinkDetail', { linkId: link.id });
      return;
    }
    toast.showSuccess(t('links.create.done', { count: links.length }));
    navigation.replace('ShelfTags', { linkIds: links.map(({ id }) => id) });
  }

  function submitForm() {
    // The field is hidden for several models, and a hidden field must not fail validation.
    if (linkCount > 1) resetField('buyUrl');
    creation.reset();
    void handleSubmit((newLinks) => {
      // More links than the plan ever allows: nothing is uploaded for a request that must fail.
      if (linkCount > plan.maxActiveLinks) {
        upgradePrompt.getState().open('active_links');
        return;
      }
      uploads.uploadModels(newLinks.modelIds, {
        onSuccess() {
          creation.mutate(newLinks, { onSuccess: showLinks });
        },
      });
    })();
  }

  return (
    <Screen
      title={t('links.createLink')}
      footer={
        uploads.progress ? (
          <UploadStatus progress={uploads.progress} onCancel={uploads.cancelUploads} />
        ) : (
          <>
            <OfflineBanner message={t('links.offline')} />
            {isOnline && <LinkErrorNotice error={uploads.error ?? creation.error} />}
            <Button
              label={t('links.create.submit', { count: linkCount })}
              icon={Link2}
              isDisabled={!isOnline}
              isLoading={uploads.isPending || creation.isPending}
              onPress={submitForm}
            />
          </>
        )
      }
    >
      {usage.activeLinkCount + linkCount > plan.maxActiveLinks && !creation.isSuccess && (
        <Notice
          message={t('links.create.activeLinks', {
            used: usage.activeLinkCount,
            count: plan.maxActiveLinks,
          })}
        />
      )}
      <ModelPicker
        selectedIds={models.field.value}
        error={models.fieldState.error?.message}
        onChange={models.field.onChange}
      />
      <ExpiryField
        label={t('links.create.expiry')}
        value={expiry.field.value}
        onChange={expiry.field.onChange}
      />
      <ViewLimitField
        control={control}
        name="viewLimit"
        min={MIN_VIEW_LIMIT}
        planMax={plan.maxViewsPerLink}
        onLockedPress={() => {
          upgradePrompt.getState().open('views_per_link');
        }}
      />
      {linkCount === 1 && <BuyUrlField control={control} name="buyUrl" />}
    </Screen>
  );
}

function createFormSchema(t: TFunction) {
  return z.object({
    modelIds: z.array(z.string()).min(1, t('links.create.modelsMissing')),
    expiryDays: z.literal(EXPIRY_DAY_OPTIONS),
    viewLimit: createViewLimitSchema(t, MIN_VIEW_LIMIT),
    buyUrl: createBuyUrlSchema(t),
  });
}
