import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { hasErrorCode } from '@/domain/errors';
import { useOpenedLink } from '@/hooks/queries/openedLinkQuery';

import { SharedModelView } from './shared/SharedModelView';

const SKELETON_HEIGHTS = [300, 56, 88];
const STATE_ICONS = { preparing: Hourglass, failed: FileX, ended: Unlink };

export function SharedModelScreen({ slug }: { slug: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: link, error, refetch } = useOpenedLink(slug);

  if (link?.state === 'ready') return <SharedModelView key={slug} link={link} />;

  const state = hasErrorCode(error, 'not_found') ? 'ended' : link?.state;
  return (
    <Screen>
      {state && (
        <EmptyState
          icon={STATE_ICONS[state]}
          title={t(`links.shared.${state}Title`)}
          message={t(`links.shared.${state}Message`)}
        >
          <Button
            label={t('common.close')}
            variant="secondary"
            onPress={() => {
              navigation.goBack();
            }}
          />
        </EmptyState>
      )}
      {!state && error && (
        <ErrorState
          title={t('links.shared.loadFailed')}
          error={error}
          onRetry={() => void refetch()}
        />
      )}
      {!state && !error && <SkeletonGroup heights={SKELETON_HEIGHTS} />}
    </Screen>
  );
}
