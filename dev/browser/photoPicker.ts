import { createDevicePhotoPicker } from '@/services/device/photoPicker';
import type { PhotoPicker } from '@/services/photoPicker';

import type { ScenarioStore } from '../scenario';

/** expo-image-picker opens the browser's file dialog; the scenario adds the denied state. */
export function createBrowserPhotoPicker({ scenario }: { scenario: ScenarioStore }): PhotoPicker {
  const filePicker = createDevicePhotoPicker();
  return {
    pickPhoto: () =>
      scenario.getState().photoPermission === 'denied'
        ? Promise.resolve({ status: 'denied' })
        : filePicker.pickPhoto(),
  };
}
