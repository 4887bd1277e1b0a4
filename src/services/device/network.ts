import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../network';

export function createDeviceNetwork(): Network {
  // The server can be reachable on a network with no internet, so only the link state counts, and
  // NetInfo's own probe of a third-party host is turned off.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => {
        listener(isConnected !== false);
      }),
  };
}
