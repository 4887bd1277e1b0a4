import { useEffect, useState } from 'react';

import { useStores } from './useAppContext';

/** Restores the stores, and runs their background work until the app unmounts. */
export function useStartup() {
  const stores = useStores();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  useEffect(() => {
    if (status === 'ready') return stores.start();
    if (status === 'failed') return;
    stores.restore().then(
      () => {
        setStatus('ready');
      },
      (error: unknown) => {
        console.error('Restoring the stores failed', error);
        setStatus('failed');
      },
    );
  }, [status, stores]);

  return {
    status,
    retry: () => {
      setStatus('loading');
    },
  };
}
