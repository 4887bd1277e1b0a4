import { drawFootprint, type StructureLayers } from '@/domain/roomPlan/drawing/structureLayers';
import type { DetectedObject } from '@/domain/roomPlan/roomPlan';
import { PLAN_COLORS, ROOM_TINTS } from '@/theme/planColors';

import { Shapes } from './PlanSvg';

interface StructureShapesProps {
  layers: StructureLayers;
  pointsPerCm: number;
}

/** What lies under the furniture. */
export function FloorShapes({
  layers,
  detectedObjects,
  pointsPerCm,
}: StructureShapesProps & { detectedObjects: readonly DetectedObject[] }) {
  return (
    <>
      {ROOM_TINTS.map((tint, tintIndex) => (
        <Shapes
          key={tint}
          shapes={layers.rooms.filter((_, index) => index % ROOM_TINTS.length === tintIndex)}
          pointsPerCm={pointsPerCm}
          fill={tint}
        />
      ))}
      <Shapes
        shapes={layers.thresholds}
        pointsPerCm={pointsPerCm}
        fill={PLAN_COLORS.threshold}
        stroke={PLAN_COLORS.line}
        strokeWidthPt={0.4}
      />
      <Shapes shapes={layers.columns} pointsPerCm={pointsPerCm} fill={PLAN_COLORS.column} />
      <Shapes
        shapes={detectedObjects.map(drawFootprint)}
        pointsPerCm={pointsPerCm}
        fill={PLAN_COLORS.detectedObject}
        stroke={PLAN_COLORS.line}
        dashPt={3}
      />
    </>
  );
}

/** What lies over the furniture. */
export function WallShapes({ layers, pointsPerCm }: StructureShapesProps) {
  const scale = { pointsPerCm };
  return (
    <>
      <Shapes {...scale} shapes={layers.doorSwings} stroke={PLAN_COLORS.line} strokeWidthPt={0.8} />
      <Shapes {...scale} shapes={layers.doorLeaves} stroke={PLAN_COLORS.wall} strokeWidthPt={1.6} />
      <Shapes
        {...scale}
        shapes={layers.windows}
        fill={PLAN_COLORS.window}
        stroke={PLAN_COLORS.windowLine}
        strokeWidthPt={0.8}
      />
      <Shapes
        {...scale}
        shapes={layers.virtualWalls}
        stroke={PLAN_COLORS.line}
        strokeWidthPt={2}
        dashPt={6}
      />
      <Shapes
        {...scale}
        shapes={layers.walls}
        fill={PLAN_COLORS.wall}
        stroke={PLAN_COLORS.wall}
        strokeWidthPt={0.8}
      />
    </>
  );
}
