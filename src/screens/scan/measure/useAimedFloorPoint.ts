import { useEffect, useState, type RefObject } from 'react';

import type { ScreenPoint, Vector3 } from '@/domain/ar/geometry';
import { computeFloorDistanceCm, findFloorPoint } from '@/domain/scan/measureFlow';
import type { ArViewHandle } from '@/services/ar';

const POLL_INTERVAL_MS = 80;
const MIN_MOVEMENT_CM = 0.1;

/** Follows the floor point under the reticle. The camera moves without events, so this polls. */
export function useAimedFloorPoint(
  viewRef: RefObject<ArViewHandle | null>,
  { x, y }: ScreenPoint,
): Vector3 | null {
  const [aimedPoint, setAimedPoint] = useState<Vector3 | null>(null);

  useEffect(() => {
    let isActive = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function raycastFloor(): Promise<void> {
      const hit = await viewRef.current?.raycastSurface({ x, y }).catch(() => null);
      if (!isActive) return;
      const point = findFloorPoint(hit ?? null);
      setAimedPoint((previous) =>
        previous && point && computeFloorDistanceCm(previous, point) < MIN_MOVEMENT_CM
          ? previous
          : point,
      );
      timer = setTimeout(() => void raycastFloor(), POLL_INTERVAL_MS);
    }

    void raycastFloor();
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [viewRef, x, y]);

  return aimedPoint;
}
