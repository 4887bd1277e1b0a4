import { useMemo } from 'react';

import { computeOutlineEdges, type ScreenSegment } from '@/domain/ar/outline';
import type { ArPlacement } from '@/domain/ar/placement';
import { useProjectedPoints } from '@/hooks/useProjectedPoints';

import type { ArController } from './arController';

interface ProjectedEdge extends ScreenSegment {
  lengthCm: number | null;
}

/** Follows the outline of `placement` on screen. */
export function useProjectedEdges(
  controller: ArController,
  placement: ArPlacement,
): ProjectedEdge[] {
  const edges = useMemo(() => computeOutlineEdges(placement), [placement]);
  const positions = useMemo(() => edges.flatMap(({ start, end }) => [start, end]), [edges]);
  const points = useProjectedPoints(controller.getView, positions);

  return edges.flatMap(({ lengthCm }, index) => {
    const [start, end] = points.slice(2 * index);
    return start && end ? [{ start, end, lengthCm }] : [];
  });
}
