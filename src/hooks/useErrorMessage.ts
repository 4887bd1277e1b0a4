import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { CodedError } from '@/domain/errors';
import { isTranslatedErrorCode } from '@/i18n/resources';

/** Returns the one translator from a thrown value to the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      const code: unknown = error instanceof CodedError ? error.code : undefined;
      return t(`errors.${isTranslatedErrorCode(code) ? code : 'unknown'}`);
    },
    [t],
  );
}
