import { zodResolver } from '@hookform/resolvers/zod';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { hasErrorCode } from '@/domain/errors';
import { computeExtendedExpiry, MAX_VIEW_LIMIT, type ExpiryDays } from '@/domain/link/linkRules';
import { useAccount } from '@/hooks/queries/accountQueries';
import { useChangeLink, useRevokeLink } from '@/hooks/queries/linkQueries';
import { useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { ReplaceFileSheet } from '@/screens/models/import/ReplaceFileSheet';
import type { Link } from '@/services/api/types';

import { LinkErrorNotice } from '../LinkErrorNotice';
import { BuyUrlField, ExpiryField, ViewLimitField } from '../LinkFields';
import { createBuyUrlSchema, createViewLimitSchema } from '../linkSchemas';
import { useServerTimeMs } from '../useServerTime';

interface LinkSheetProps {
  link: Link;
  onClose: () => void;
}

export const LINK_SHEETS = {
  extend: ExtendSheet,
  raiseLimit: RaiseLimitSheet,
  buyButton: BuyButtonSheet,
  replaceFile: ReplaceModelFileSheet,
  revoke: RevokeSheet,
};

export type LinkSheetName = keyof typeof LINK_SHEETS;

/** Closes the sheet on success, and on a plan limit, where the upgrade sheet takes its place. */
function useSheetCallbacks(onClose: () => void) {
  const toast = useToast();
  return (successMessage: string) => ({
    onSuccess() {
      toast.showSuccess(successMessage);
      onClose();
    },
    onError(error: Error) {
      if (hasErrorCode(error, 'plan_limit')) onClose();
    },
  });
}

function ExtendSheet({ link, onClose }: LinkSheetProps) {
  const { t } = useTranslation();
  const change = useChangeLink(link.id);
  const createCallbacks = useSheetCallbacks(onClose);
  const planMaxViews = useAccount().data?.plan.maxViewsPerLink ?? MAX_VIEW_LIMIT;
  const [expiryDays, setExpiryDays] = useState<ExpiryDays>(7);
  const expiry = computeExtendedExpiry(link.expiresAt, expiryDays, useServerTimeMs());

  return (
    <ConfirmSheet
      title={t('links.actions.extendTitle')}
      confirmLabel={t('links.actions.extendConfirm')}
      isLoading={change.isPending}
      onClose={onClose}
      onConfirm={() => {
        change.mutate(
          { action: 'extend', expiryDays },
          createCallbacks(t('links.actions.extended')),
        );
      }}
    >
      <ExpiryField
        label={t('links.actions.extendBy')}
        value={expiryDays}
        onChange={setExpiryDays}
      />
      <Text color="textSecondary">
        {t('links.actions.extendResult', { date: format(expiry, 'PP') })}
      </Text>
      {link.viewLimit > planMaxViews && (
        <Notice
          tone="warning"
          message={t('links.actions.extendAbovePlan', { viewLimit: link.viewLimit })}
        />
      )}
      <LinkErrorNotice error={change.error} />
    </ConfirmSheet>
  );
}

function RaiseLimitSheet({ link, onClose }: LinkSheetProps) {
  const { t } = useTranslation();
  const { upgradePrompt } = useStores();
  const planMax = useAccount().data?.plan.maxViewsPerLink ?? MAX_VIEW_LIMIT;
  const change = useChangeLink(link.id);
  const createCallbacks = useSheetCallbacks(onClose);
  const min = link.viewLimit + 1;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ viewLimit: createViewLimitSchema(t, min) })),
    defaultValues: { viewLimit: String(Math.max(min, Math.min(link.viewLimit * 2, planMax))) },
  });
  const submitForm = handleSubmit(({ viewLimit }) => {
    change.mutate(
      { action: 'raise_limit', viewLimit },
      createCallbacks(t('links.actions.limitRaised')),
    );
  });

  return (
    <ConfirmSheet
      title={t('links.actions.raiseLimit')}
      message={t('links.actions.raiseLimitMessage', {
        viewCount: link.viewCount,
        viewLimit: link.viewLimit,
      })}
      confirmLabel={t('links.actions.raiseLimitConfirm')}
      isLoading={change.isPending}
      onClose={onClose}
      onConfirm={() => void submitForm()}
    >
      <ViewLimitField
        control={control}
        name="viewLimit"
        min={min}
        planMax={planMax}
        onLockedPress={() => {
          onClose();
          upgradePrompt.getState().open('views_per_link');
        }}
      />
      <LinkErrorNotice error={change.error} />
    </ConfirmSheet>
  );
}

function BuyButtonSheet({ link, onClose }: LinkSheetProps) {
  const { t } = useTranslation();
  const change = useChangeLink(link.id);
  const createCallbacks = useSheetCallbacks(onClose);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ buyUrl: createBuyUrlSchema(t) })),
    defaultValues: { buyUrl: link.buyUrl ?? '' },
  });
  const submitForm = handleSubmit(({ buyUrl }) => {
    const message = t(buyUrl ? 'links.actions.buyButtonSaved' : 'links.actions.buyButtonRemoved');
    change.mutate({ action: 'set_buy_url', buyUrl }, createCallbacks(message));
  });

  return (
    <ConfirmSheet
      title={t('links.actions.buyButton')}
      message={link.buyUrl ? t('links.actions.buyButtonMessage') : undefined}
      confirmLabel={t('common.save')}
      isLoading={change.isPending}
      onClose={onClose}
      onConfirm={() => void submitForm()}
    >
      <BuyUrlField control={control} name="buyUrl" />
      <LinkErrorNotice error={change.error} />
    </ConfirmSheet>
  );
}

function ReplaceModelFileSheet({ link, onClose }: LinkSheetProps) {
  return <ReplaceFileSheet modelId={link.modelId} onClose={onClose} />;
}

function RevokeSheet({ link, onClose }: LinkSheetProps) {
  const { t } = useTranslation();
  const revocation = useRevokeLink();
  const createCallbacks = useSheetCallbacks(onClose);

  return (
    <ConfirmSheet
      title={t('links.actions.revokeTitle')}
      message={t('links.actions.revokeMessage')}
      confirmLabel={t('links.actions.revokeConfirm')}
      isDestructive
      isLoading={revocation.isPending}
      onClose={onClose}
      onConfirm={() => {
        revocation.mutate(link.id, createCallbacks(t('links.actions.revoked')));
      }}
    >
      <LinkErrorNotice error={revocation.error} />
    </ConfirmSheet>
  );
}
