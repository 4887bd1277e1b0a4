import type { FileStorage } from '@/services/fileStorage';
import type { ModelEngine } from '@/services/modelEngine';
import type { SampleFiles } from '@/services/sampleFiles';

import type { ScenarioStore } from '../scenario';
import { createSimulatedAr } from '../simulated-ar/createSimulatedAr';
import { createSimulatedObjectCapture } from './createSimulatedObjectCapture';
import { createSimulatedRoomCapture } from './createSimulatedRoomCapture';

/** Both scanners in the simulated room, for the browser and for a phone without LiDAR. */
export function createSimulatedScanners(options: {
  scenario: ScenarioStore;
  fileStorage: FileStorage;
  modelEngine: ModelEngine;
  sampleFiles: SampleFiles;
}) {
  const dependencies = { ...options, ar: createSimulatedAr(options) };
  return {
    objectCapture: createSimulatedObjectCapture(dependencies),
    roomCapture: createSimulatedRoomCapture(dependencies),
  };
}
