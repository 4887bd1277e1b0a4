import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ArSessionErrorCode } from '@/services/ar';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ArSessionErrorScreenProps {
  code: ArSessionErrorCode;
  onRetry: () => void;
  /** A button for going on without AR. */
  alternative?: ReactNode;
}

export function ArSessionErrorScreen({ code, onRetry, alternative }: ArSessionErrorScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={VideoOff}
        title={t('ar.sessionError.title')}
        message={t(`ar.sessionError.${code}`)}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
        {alternative}
      </EmptyState>
    </Screen>
  );
}
