import { useNavigation } from '@react-navigation/native';
import Box from 'lucide-react-native/icons/box';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { useAccount } from '@/hooks/queries/accountQueries';
import { useIsSignedIn } from '@/hooks/queries/useAccountQuery';
import { useStores } from '@/hooks/useAppContext';
import { useIsGuestMigrationPending } from '@/hooks/useIsGuestMigrationPending';
import type { RootNavigation } from '@/navigation/routes';

import { AccountRequired } from './AccountRequired';
import { CreateLinkForm } from './create/CreateLinkForm';

const SKELETON_HEIGHTS = [200, 76, 140, 76];

export function CreateLinkScreen({ modelIds = [] }: { modelIds?: string[] }) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const account = useAccount();
  const { status, records } = useStore(useStores().models);
  // A guest who signs up here gets the same models, once they have moved to the account.
  const isMigrating = useIsGuestMigrationPending();
  const areModelsLoaded = status !== 'loading' && !isMigrating;

  function renderPlaceholder() {
    if (!isSignedIn) return <AccountRequired />;
    if (areModelsLoaded && records.size === 0) return <NoModels />;
    if (!account.error) return <SkeletonGroup heights={SKELETON_HEIGHTS} />;
    return (
      <ErrorState
        title={t('account.loadFailed')}
        error={account.error}
        onRetry={() => void account.refetch()}
      />
    );
  }

  if (!account.data || !areModelsLoaded || records.size === 0) {
    return <Screen title={t('links.createLink')}>{renderPlaceholder()}</Screen>;
  }
  const candidateIds = records.size === 1 ? [...records.keys()] : modelIds;
  return (
    <CreateLinkForm
      account={account.data}
      initialModelIds={candidateIds.filter((id) => records.has(id))}
    />
  );
}

function NoModels() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <EmptyState
      icon={Box}
      title={t('links.create.noModelsTitle')}
      message={t('links.create.noModelsMessage')}
    >
      <Button
        label={t('links.create.openModels')}
        onPress={() => {
          navigation.popTo('Tabs', { screen: 'Models' });
        }}
      />
    </EmptyState>
  );
}
