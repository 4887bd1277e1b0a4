import type { LengthUnit } from '@/domain/length';
import { createLine } from '@/domain/roomPlan/drawing/shapes';
import { getGridStepCm } from '@/domain/roomPlan/edit/snapPoint';
import { PLAN_COLORS } from '@/theme/planColors';

import { Shapes, type PlanWindow } from './PlanSvg';

/** The lines that drawing snaps to. */
export function GridShapes({ window, unit }: { window: PlanWindow; unit: LengthUnit }) {
  const { pointsPerCm } = window.viewport;
  const { minX, minY, maxX, maxY } = window.bounds;
  const stepCm = getGridStepCm({ pointsPerCm, unit });
  const shapes = [
    ...listMultiples(stepCm, minX, maxX).map((x) => createLine({ x, y: minY }, { x, y: maxY })),
    ...listMultiples(stepCm, minY, maxY).map((y) => createLine({ x: minX, y }, { x: maxX, y })),
  ];
  return <Shapes shapes={shapes} pointsPerCm={pointsPerCm} stroke={PLAN_COLORS.gridLine} />;
}

function listMultiples(step: number, min: number, max: number): number[] {
  const firstIndex = Math.ceil(min / step);
  const length = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}
