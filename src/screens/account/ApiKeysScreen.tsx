import BookOpen from 'lucide-react-native/icons/book-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ListGroup } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/queries/accountQueries';
import { useApiKeys } from '@/hooks/queries/apiKeyQueries';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';

import { ApiKeyRow } from './apiKeys/ApiKeyRow';
import { CreateApiKeySheet } from './apiKeys/CreateApiKeySheet';

const SKELETON_HEIGHTS = [44, 64, 64];

export function ApiKeysScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { api, linking } = useServices();
  const { upgradePrompt } = useStores();
  const { data: apiKeys, error, refetch } = useApiKeys();
  const planId = useAccount().data?.plan.id;
  const isLocked = planId !== undefined && planId !== 'business';
  const [isCreating, setIsCreating] = useState(false);

  function startCreating() {
    if (isLocked) upgradePrompt.getState().open('api_keys');
    else setIsCreating(true);
  }

  return (
    <Screen
      title={t('account.apiKeys.title')}
      footer={
        apiKeys && (
          <>
            <Button
              label={t('account.apiKeys.create')}
              icon={Plus}
              isDisabled={!isOnline}
              onPress={startCreating}
            />
            <Button
              label={t('account.apiKeys.reference')}
              icon={BookOpen}
              variant="ghost"
              isCompact
              onPress={() => void linking.openUrl(`${api.baseUrl}/docs`).catch(toast.showError)}
            />
          </>
        )
      }
    >
      <OfflineBanner message={t('account.apiKeys.offline')} />
      {!apiKeys && !error && <SkeletonGroup heights={SKELETON_HEIGHTS} />}
      {!apiKeys && error && (
        <ErrorState
          title={t('account.apiKeys.loadFailed')}
          error={error}
          onRetry={() => void refetch()}
        />
      )}
      {apiKeys?.length === 0 && (
        <EmptyState
          icon={KeyRound}
          title={t('account.apiKeys.emptyTitle')}
          message={t('account.apiKeys.intro')}
        />
      )}
      {apiKeys && apiKeys.length > 0 && (
        <>
          <Text color="textSecondary">{t('account.apiKeys.intro')}</Text>
          {isLocked && <Notice tone="warning" message={t('account.apiKeys.locked')} />}
          <ListGroup>
            {apiKeys.map((apiKey) => (
              <ApiKeyRow key={apiKey.id} apiKey={apiKey} />
            ))}
          </ListGroup>
        </>
      )}
      {isCreating && (
        <CreateApiKeySheet
          onClose={() => {
            setIsCreating(false);
          }}
        />
      )}
    </Screen>
  );
}
