import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../keepAwake';

export function createDeviceKeepAwake(): KeepAwake {
  let lockCount = 0;
  return {
    acquire() {
      lockCount += 1;
      const tag = `roomwright-${lockCount}`;
      const activation = activateKeepAwakeAsync(tag);
      // Work goes on when the lock fails: the screen then only dims at its usual time.
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    },
  };
}
