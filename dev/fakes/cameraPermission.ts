import type { CameraPermission } from '@/services/cameraPermission';

import type { ScenarioStore } from '../scenario';

export function createFakeCameraPermission({
  scenario,
}: {
  scenario: ScenarioStore;
}): CameraPermission {
  const hasAccess = () => Promise.resolve(scenario.getState().cameraPermission === 'granted');
  return { hasAccess, requestAccess: hasAccess };
}
