import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState icon={Unplug} title={title} message={getErrorMessage(error)}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
