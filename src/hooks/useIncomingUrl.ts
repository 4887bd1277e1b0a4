import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useAppContext';

/** Calls `onUrl` with the URL that launched the app and with each later one. Use it at the root. */
export function useIncomingUrl(onUrl: (url: string) => void): void {
  const { linking } = useServices();
  const handleUrl = useEffectEvent(onUrl);

  useEffect(() => {
    void linking.getInitialUrl().then((url) => {
      if (url !== null) handleUrl(url);
    });
    return linking.subscribe((url) => {
      handleUrl(url);
    });
  }, [linking]);
}
