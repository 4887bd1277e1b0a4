import { useMutation } from '@tanstack/react-query';
import { differenceInDays } from 'date-fns/differenceInDays';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { hasErrorCode } from '@/domain/errors';
import { useExtendLink } from '@/hooks/queries/linkQueries';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';
import type { Link } from '@/services/api/types';

import { useServerTimeMs } from '../useServerTime';

const WARNING_DAY_COUNT = 14;
const EXTENSION_DAY_COUNT = 90;

/** Warns that printed tags end with their links, and offers to extend those that end soon. */
export function ExpiryNotice({ links }: { links: readonly Link[] }) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const serverTimeMs = useServerTimeMs();
  const { mutateAsync: extendLink } = useExtendLink(EXTENSION_DAY_COUNT);
  const endingLinks = links.filter(
    ({ expiresAt }) => differenceInDays(expiresAt, serverTimeMs) < WARNING_DAY_COUNT,
  );

  const extension = useMutation({
    async mutationFn() {
      for (const { id } of endingLinks) await extendLink(id);
      toast.showSuccess(t('links.tags.extended', { count: endingLinks.length }));
    },
    onError(error) {
      if (!hasErrorCode(error, 'plan_limit')) toast.showError(error);
    },
  });

  if (endingLinks.length === 0) return null;
  const extendAction = {
    label: t('links.tags.extend', { dayCount: EXTENSION_DAY_COUNT }),
    onPress: () => extension.mutate(),
  };
  return (
    <Notice
      tone="warning"
      message={t('links.tags.ending', { count: endingLinks.length, dayCount: WARNING_DAY_COUNT })}
      action={isOnline && !extension.isPending ? extendAction : undefined}
    />
  );
}
