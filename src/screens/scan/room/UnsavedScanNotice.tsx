import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useToast } from '@/hooks/useToast';

import type { PlanDraft } from '../planDraft';
import { useDraftBuilder } from './useDraftBuilder';
import { useScanBackups, type ScanBackup } from './useScanBackups';

/** Offers the rooms of a scan that the app's termination interrupted. */
export function UnsavedScanNotice({ onRecovered }: { onRecovered: (draft: PlanDraft) => void }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { findBackup, deleteBackup } = useScanBackups();
  const buildDraft = useDraftBuilder();
  const { data: backup, refetch } = useQuery({
    queryKey: ['scanBackup'],
    queryFn: findBackup,
    gcTime: 0,
  });
  const recovery = useMutation({
    mutationFn: buildDraft,
    onSuccess: onRecovered,
    // The conversion is deterministic, so these rooms can never become a plan.
    async onError(error, { id }: ScanBackup) {
      showError(error);
      await deleteBackup(id);
      await refetch();
    },
  });

  if (!backup) return null;
  const reviewAction = {
    label: t('scan.room.unsaved.review'),
    onPress: () => recovery.mutate(backup),
  };
  return (
    <Notice
      tone="warning"
      title={t('scan.room.unsaved.title')}
      message={
        recovery.isPending
          ? t('scan.room.hints.building')
          : t('scan.room.unsaved.message', { count: backup.rooms.length })
      }
      action={recovery.isPending ? undefined : reviewAction}
    />
  );
}
