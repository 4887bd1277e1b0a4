import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileUp from 'lucide-react-native/icons/file-up';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { hasErrorCode } from '@/domain/errors';
import { MAX_VIEW_LIMIT, type LinkStatus } from '@/domain/link/linkRules';
import { useAccount } from '@/hooks/queries/accountQueries';
import { useChangeLink } from '@/hooks/queries/linkQueries';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';
import type { Link } from '@/services/api/types';

import { useShelfTagExport } from '../tags/useShelfTagExport';
import type { LinkSheetName } from './LinkSheets';

interface LinkAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  description?: string;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

/** Returns the action that a link in `status` most needs, and the list of its other actions. */
export function useLinkActions(
  link: Link,
  status: LinkStatus,
  openSheet: (name: LinkSheetName) => void,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { sharing } = useServices();
  const { models, upgradePrompt } = useStores();
  const hasModel = useStore(models, ({ records }) => records.has(link.modelId));
  const planMaxViews = useAccount().data?.plan.maxViewsPerLink ?? MAX_VIEW_LIMIT;
  const change = useChangeLink(link.id);
  const tagExport = useShelfTagExport();
  const isDisabled = !useIsOnline() || change.isPending;

  const createPauseAction = (action: 'pause' | 'resume'): LinkAction => ({
    label: t(`links.actions.${action}`),
    icon: action === 'pause' ? Pause : Play,
    isDisabled,
    onPress() {
      change.mutate(
        { action },
        {
          onSuccess() {
            toast.showSuccess(t(`links.actions.${action}d`));
          },
          onError(error) {
            if (!hasErrorCode(error, 'plan_limit')) toast.showError(error);
          },
        },
      );
    },
  });
  const createSheetAction = (name: LinkSheetName, icon: LucideIcon): LinkAction => ({
    label: t(`links.actions.${name}`),
    icon,
    isDisabled,
    onPress() {
      if (name === 'raiseLimit' && link.viewLimit >= planMaxViews)
        upgradePrompt.getState().open('views_per_link');
      else openSheet(name);
    },
  });

  const extend = createSheetAction('extend', CalendarPlus);
  const raiseLimit = link.viewLimit < MAX_VIEW_LIMIT && createSheetAction('raiseLimit', TrendingUp);
  const share: LinkAction = {
    label: t('links.detail.shareLink'),
    icon: Share,
    onPress: () => void sharing.shareText(link.url).catch(toast.showError),
  };
  const createNew = hasModel && {
    label: t('links.detail.createNew'),
    icon: Plus,
    isDisabled,
    onPress() {
      navigation.navigate('CreateLink', { modelIds: [link.modelId] });
    },
  };
  const primaryAction: LinkAction | false = {
    active: share,
    paused: createPauseAction('resume'),
    expired: extend,
    limit_reached: raiseLimit || createNew,
    revoked: createNew,
  }[status];

  const candidates: (LinkAction | false)[] = [
    status === 'active' && createPauseAction('pause'),
    extend,
    raiseLimit,
    {
      ...createSheetAction('buyButton', ShoppingBag),
      description: link.buyUrl ?? t('links.actions.buyButtonOff'),
    },
    {
      label: t('links.actions.printTag'),
      icon: Printer,
      isDisabled: tagExport.isPending,
      onPress() {
        tagExport.mutate([link]);
      },
    },
    hasModel && {
      ...createSheetAction('replaceFile', FileUp),
      description: t('links.actions.replaceFileHint'),
    },
    { ...createSheetAction('revoke', Ban), isDestructive: true },
  ];

  const otherActions = candidates
    .filter((action) => action !== false)
    .filter((action) => action !== primaryAction);
  return { primaryAction, otherActions };
}
