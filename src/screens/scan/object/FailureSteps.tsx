import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import type { ObjectScanEvent } from '@/domain/scan/objectScanFlow';
import { MIN_CAPTURE_COUNT, RETENTION_DAYS } from '@/domain/scan/scanSession';
import { useStores } from '@/hooks/useAppContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';

interface FailureProps {
  error: unknown;
  dispatch: (event: ObjectScanEvent) => void;
}

/** A capture cannot be continued, but its photos may be enough for a model. */
export function CaptureFailure({
  error,
  captureCount,
  dispatch,
}: FailureProps & { captureCount: number }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const canBuild = captureCount >= MIN_CAPTURE_COUNT;

  return (
    <Screen>
      <EmptyState
        icon={VideoOff}
        title={t('scan.object.captureFailed')}
        message={getErrorMessage(error)}
      >
        {canBuild && (
          <Button
            label={t('scan.object.usePhotos', { count: captureCount })}
            onPress={() => {
              dispatch({ type: 'process' });
            }}
          />
        )}
        <Button
          label={t('scan.object.startOver')}
          variant={canBuild ? 'secondary' : 'primary'}
          onPress={() => {
            dispatch({ type: 'restart' });
          }}
        />
      </EmptyState>
    </Screen>
  );
}

export function ProcessingFailure({
  error,
  sessionId,
  dispatch,
}: FailureProps & { sessionId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const session = useStore(useStores().scanSessions, ({ records }) => records.get(sessionId));

  if (!session) {
    return (
      <Screen>
        <EmptyState
          icon={ImageOff}
          title={t('scan.object.missingTitle')}
          message={t('scan.object.missingMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <EmptyState
        icon={ImageOff}
        title={t('scan.object.failed.title')}
        message={getErrorMessage(error)}
      >
        <Notice message={t('scan.object.failed.kept', { count: RETENTION_DAYS })} />
        <Button
          label={t('common.retry')}
          onPress={() => {
            dispatch({ type: 'process' });
          }}
        />
        <Button
          label={t('scan.object.failed.later')}
          variant="secondary"
          onPress={() => {
            navigation.goBack();
          }}
        />
      </EmptyState>
    </Screen>
  );
}
