import { useTranslation } from 'react-i18next';

import { ModelEngineError } from '@/domain/modelFile/modelEngineError';
import { useErrorMessage } from '@/hooks/useErrorMessage';

/** Returns a function that explains why a model file was not read, and what to do about it. */
export function useFileErrorText(): (error: unknown) => { title: string; message: string } {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (error) => {
    if (
      !(error instanceof ModelEngineError) ||
      error.code === 'cancelled' ||
      error.code === 'engine_failed'
    ) {
      return { title: t('models.import.failed'), message: getErrorMessage(error) };
    }
    return {
      title: t(`models.fileErrors.${error.code}.title`),
      message: error.lossCause
        ? t(`models.lossCauses.${error.lossCause}`)
        : t(`models.fileErrors.${error.code}.message`),
    };
  };
}
