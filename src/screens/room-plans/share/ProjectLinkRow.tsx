import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ListRow';
import { findModelByOrigin } from '@/domain/model/model';
import { useLinks } from '@/hooks/queries/linkQueries';
import { useIsSignedIn } from '@/hooks/queries/useAccountQuery';
import { useStores } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useIsOnline';

interface ProjectLinkRowProps {
  roomPlanId: string;
  /** Receives the ID of the room's existing link, if it has one. */
  onShare: (linkId?: string) => void;
  onClose: () => void;
}

export function ProjectLinkRow({ roomPlanId, onShare, onClose }: ProjectLinkRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const model = useStore(useStores().models, ({ records }) =>
    findModelByOrigin(records, roomPlanId),
  );
  const link = useLinks().data?.find(
    ({ modelId, status }) => modelId === model?.id && status !== 'revoked',
  );

  function getDescription(): string {
    if (!isOnline) return t('fit.share.linkNeedsNetwork');
    if (!isSignedIn) return t('fit.share.linkNeedsAccount');
    return t(link ? 'fit.share.linkUpdates' : 'fit.share.hints.link');
  }

  function handlePress() {
    if (isSignedIn) {
      onShare(link?.id);
      return;
    }
    onClose();
    navigation.navigate('SignUp');
  }

  return (
    <ListRow
      icon={QrCode}
      label={t('fit.share.formats.link')}
      description={getDescription()}
      isDisabled={!isOnline}
      onPress={handlePress}
    />
  );
}
