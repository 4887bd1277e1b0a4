import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { TabScreen, TabScrollView } from '@/components/TabScreen';
import { useLinks } from '@/hooks/queries/linkQueries';
import { useIsSignedIn } from '@/hooks/queries/useAccountQuery';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/theme/useTheme';

import { AccountRequired } from './AccountRequired';
import { LinkList } from './list/LinkList';
import { LinkListSkeleton } from './list/LinkListSkeleton';

export function LinksScreen() {
  const { t } = useTranslation();
  if (useIsSignedIn()) return <AccountLinks />;
  return (
    <TabScreen title={t('common.tabs.Links')} offlineMessage={t('links.offline')}>
      <TabScrollView>
        <AccountRequired />
      </TabScrollView>
    </TabScreen>
  );
}

function AccountLinks() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: links, error, refetch } = useLinks();
  // Only a pull shows the spinner: the refresh every minute is silent.
  const pull = useMutation({ mutationFn: () => refetch() });

  function refreshLinks() {
    pull.mutate();
  }

  function openCreateLink() {
    navigation.navigate('CreateLink');
  }

  const refreshControl = (
    <RefreshControl
      refreshing={pull.isPending}
      onRefresh={refreshLinks}
      tintColor={colors.textSecondary}
    />
  );

  if (links && links.length > 0) {
    return (
      <TabScreen
        title={t('common.tabs.Links')}
        offlineMessage={t('links.offline')}
        actions={
          <>
            <IconButton
              icon={Printer}
              label={t('links.tags.open')}
              onPress={() => {
                navigation.navigate('ShelfTags');
              }}
            />
            <IconButton
              icon={Plus}
              label={t('links.createLink')}
              variant={isOnline ? 'accent' : 'raised'}
              isDisabled={!isOnline}
              onPress={openCreateLink}
            />
          </>
        }
      >
        <LinkList
          links={links}
          notice={
            isOnline && error && <Notice tone="warning" message={t('links.list.refreshFailed')} />
          }
          refreshControl={refreshControl}
        />
      </TabScreen>
    );
  }

  // Offline with no known links, the banner and the disabled button say more than an error would.
  const isEmpty = links !== undefined || !isOnline;
  return (
    <TabScreen title={t('common.tabs.Links')} offlineMessage={t('links.offline')}>
      <TabScrollView refreshControl={refreshControl}>
        {isEmpty && (
          <EmptyState
            icon={QrCode}
            title={t(links ? 'links.list.emptyTitle' : 'links.list.offlineTitle')}
            message={t(links ? 'links.list.emptyMessage' : 'links.list.offlineMessage')}
          >
            <Button
              label={t('links.createLink')}
              icon={Plus}
              isDisabled={!isOnline}
              onPress={openCreateLink}
            />
          </EmptyState>
        )}
        {!isEmpty && error && (
          <ErrorState title={t('links.list.loadFailed')} error={error} onRetry={refreshLinks} />
        )}
        {!isEmpty && !error && <LinkListSkeleton />}
      </TabScrollView>
    </TabScreen>
  );
}
