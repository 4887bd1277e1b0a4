import {
  addEventListener,
  clearInitialURL,
  getInitialURL,
  getLinkingURL,
  openSettings,
  openURL,
} from 'expo-linking';

import type { Linking } from '../linking';

export function createDeviceLinking(): Linking {
  return {
    // `getLinkingURL` also has a URL that arrived after the launch, before any listener existed.
    getInitialUrl: async () => getLinkingURL() ?? getInitialURL(),
    subscribe(listener) {
      const subscription = addEventListener('url', ({ url }) => {
        listener(url);
      });
      return () => {
        subscription.remove();
        // Android mounts the app again in the same process, which must not reopen a handled URL.
        clearInitialURL();
      };
    },
    async openUrl(url) {
      await openURL(url);
    },
    openSettings,
  };
}
