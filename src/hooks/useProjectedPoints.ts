import { useEffect, useState } from 'react';

import type { ScreenPoint, Vector3 } from '@/domain/ar/geometry';
import type { ArViewHandle } from '@/services/ar';

const POLL_INTERVAL_MS = 16;

/**
 * Follows `positions` on screen, with null for one behind the camera. The camera moves without
 * events, so this polls. Both arguments must keep their identity while they are unchanged.
 */
export function useProjectedPoints(
  getView: () => ArViewHandle | null,
  positions: readonly Vector3[],
): (ScreenPoint | null)[] {
  const [points, setPoints] = useState<(ScreenPoint | null)[]>([]);

  useEffect(() => {
    let isActive = true;
    let previousJson = '';
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function projectPositions(): Promise<void> {
      // A failed projection hides the points until the next one succeeds.
      const nextPoints = await getView()
        ?.projectPoints([...positions])
        .catch(() => []);
      if (!isActive) return;
      const json = JSON.stringify(nextPoints);
      if (json !== previousJson) setPoints(nextPoints ?? []);
      previousJson = json;
      timer = setTimeout(() => void projectPositions(), POLL_INTERVAL_MS);
    }

    void projectPositions();
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [getView, positions]);

  return points;
}
