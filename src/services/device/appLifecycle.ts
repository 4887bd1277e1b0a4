import { AppState } from 'react-native';

import type { AppLifecycle } from '../appLifecycle';

export function createDeviceAppLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        // iOS reports 'inactive' under system prompts, while the app is still on screen.
        if (state !== 'inactive') listener(state === 'active');
      });
      return () => {
        subscription.remove();
      };
    },
  };
}
