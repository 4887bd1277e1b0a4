import { useMemo } from 'react';

import type { Toast } from '@/stores/toastStore';

import { useStores } from './useAppContext';
import { useErrorMessage } from './useErrorMessage';

export function useToast() {
  const { toasts } = useStores();
  const getErrorMessage = useErrorMessage();

  return useMemo(
    () => ({
      showSuccess: (message: string, action?: Toast['action']) => {
        toasts.setState({ toast: { message, tone: 'success', action } });
      },
      showInfo: (message: string, action?: Toast['action']) => {
        toasts.setState({ toast: { message, tone: 'info', action } });
      },
      /** Takes a thrown value, so that it can be passed to `catch` directly. */
      showError: (error: unknown) => {
        toasts.setState({ toast: { message: getErrorMessage(error), tone: 'error' } });
      },
    }),
    [toasts, getErrorMessage],
  );
}
