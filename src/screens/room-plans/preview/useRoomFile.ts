import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { RoomPlan } from '@/domain/roomPlan/roomPlan';
import { useServices } from '@/hooks/useAppContext';
import { useRoomFileBuilder } from '@/hooks/useRoomFileBuilder';
import { TEMPORARY_DIRECTORY } from '@/services/fileStorage';

const PREVIEW_DIRECTORY = `${TEMPORARY_DIRECTORY}/room-preview`;

/** Builds the plan's room as a GLB, and again when the plan changes. Leaving cancels the build. */
export function useRoomFile(plan: RoomPlan) {
  const { fileStorage, idGenerator } = useServices();
  const buildRoomFile = useRoomFileBuilder();
  const [progress, setProgress] = useState(0);

  const query = useQuery({
    queryKey: [
      'roomFile',
      plan.id,
      plan.walls,
      plan.openings,
      plan.placements,
      plan.detectedObjects,
    ],
    gcTime: 0,
    async queryFn({ signal }) {
      setProgress(0);
      // Only one preview is open at a time, so earlier files are unused.
      await fileStorage.delete(PREVIEW_DIRECTORY);
      const outputPath = `${PREVIEW_DIRECTORY}/${idGenerator.createId()}.glb`;
      return buildRoomFile(
        { plan, format: 'glb', outputPath },
        { signal, onProgress: setProgress },
      );
    },
  });
  return {
    roomFile: query.isFetching ? undefined : query.data,
    error: query.isFetching ? null : query.error,
    progress,
    rebuild: () => void query.refetch(),
  };
}
