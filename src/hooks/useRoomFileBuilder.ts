import { useCallback } from 'react';

import type { EngineJobOptions } from '@/services/modelEngine';
import {
  buildRoomFile,
  type RoomFile,
  type RoomFileRequest,
} from '@/stores/library/roomFileBuilder';

import { useServices, useStores } from './useAppContext';

/** Returns the function that writes a plan's furnished room as a GLB or USDZ. */
export function useRoomFileBuilder() {
  const { modelEngine } = useServices();
  const { models, modelFiles } = useStores();
  return useCallback(
    (request: RoomFileRequest, options?: EngineJobOptions): Promise<RoomFile> =>
      buildRoomFile({ models, modelFiles, modelEngine }, request, options),
    [models, modelFiles, modelEngine],
  );
}
