import { addEventListener, getInitialURL, openSettings, openURL } from 'expo-linking';

import type { Linking } from '../linking';

export function createDeviceLinking(): Linking {
  return {
    getInitialUrl: getInitialURL,
    subscribe(listener) {
      const subscription = addEventListener('url', ({ url }) => {
        listener(url);
      });
      return () => {
        subscription.remove();
      };
    },
    async openUrl(url) {
      await openURL(url);
    },
    openSettings,
  };
}
