import { useEffect, useState } from 'react';

import { computeOutlineEdges, type ScreenSegment } from '@/domain/ar/outline';
import type { ArPlacement } from '@/domain/ar/placement';

import type { ArController } from './arController';

export interface ProjectedEdge extends ScreenSegment {
  lengthCm: number | null;
}

const POLL_INTERVAL_MS = 16;

/** Follows the outline of `placement` on screen. The camera moves without events, so this polls. */
export function useProjectedEdges(
  controller: ArController,
  placement: ArPlacement,
): ProjectedEdge[] {
  const [projectedEdges, setProjectedEdges] = useState<ProjectedEdge[]>([]);

  useEffect(() => {
    const edges = computeOutlineEdges(placement);
    const positions = edges.flatMap(({ start, end }) => [start, end]);
    let isActive = true;
    let previousJson = '';
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function projectEdges(): Promise<void> {
      // A failed projection hides the outline until the next one succeeds.
      const points = await controller
        .getView()
        .projectPoints(positions)
        .catch(() => []);
      if (!isActive) return;

      const json = JSON.stringify(points);
      if (json !== previousJson) {
        previousJson = json;
        setProjectedEdges(
          edges.flatMap(({ lengthCm }, index) => {
            const [start, end] = points.slice(2 * index);
            return start && end ? [{ start, end, lengthCm }] : [];
          }),
        );
      }
      timer = setTimeout(() => void projectEdges(), POLL_INTERVAL_MS);
    }

    void projectEdges();
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [controller, placement]);

  return projectedEdges;
}
