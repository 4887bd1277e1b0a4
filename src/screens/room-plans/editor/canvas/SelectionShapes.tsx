import { Circle, Path } from 'react-native-svg';

import { createLine } from '@/domain/roomPlan/drawing/shapes';
import {
  drawFootprint,
  drawOpeningSymbol,
  drawRoom,
} from '@/domain/roomPlan/drawing/structureLayers';
import { getHandles, type SelectedItem } from '@/domain/roomPlan/edit/selection';
import { transformFromBox } from '@/domain/roomPlan/footprint';
import type { Point } from '@/domain/roomPlan/geometry/point';
import { getWallEnds } from '@/domain/roomPlan/walls';
import { PLAN_COLORS } from '@/theme/planColors';

import { Shapes } from '../../drawing/PlanSvg';

const HANDLE_RADIUS_PT = 7;
const ROTATION_HANDLE_RADIUS_PT = 13;
/** A clockwise arrow around the origin, in points. */
const ROTATION_GLYPH = 'M5.5 1.5A5.7 5.7 0 1 1 4.6 -3.4M5.6 -6.6V-2.8H1.8';

interface SelectionShapesProps {
  item: SelectedItem;
  pointsPerCm: number;
}

export function SelectionShapes({ item, pointsPerCm }: SelectionShapesProps) {
  return (
    <>
      <Highlight item={item} pointsPerCm={pointsPerCm} />
      {getHandles(item, pointsPerCm).map(({ point }, index) =>
        item.kind === 'placement' ? (
          <RotationHandle
            key={index}
            point={point}
            base={transformFromBox(item.placement, { x: 0, y: item.placement.depthCm / 2 })}
            pointsPerCm={pointsPerCm}
          />
        ) : (
          <PointHandle key={index} point={point} pointsPerCm={pointsPerCm} />
        ),
      )}
    </>
  );
}

function Highlight({ item, pointsPerCm }: SelectionShapesProps) {
  const outline = { pointsPerCm, stroke: PLAN_COLORS.selection, strokeWidthPt: 2 };
  const fill = PLAN_COLORS.selectionFill;
  switch (item.kind) {
    case 'wall':
      return (
        <Shapes {...outline} shapes={[createLine(...getWallEnds(item.wall))]} strokeWidthPt={6} />
      );
    case 'opening':
      return <Shapes {...outline} shapes={drawOpeningSymbol(item)} />;
    case 'placement':
      // The light edge keeps the outline visible over a rug of any color.
      return (
        <>
          <Shapes
            {...outline}
            shapes={[drawFootprint(item.placement)]}
            stroke={PLAN_COLORS.onSelection}
            strokeWidthPt={4.5}
          />
          <Shapes {...outline} shapes={[drawFootprint(item.placement)]} />
        </>
      );
    case 'detectedObject':
      return <Shapes {...outline} shapes={[drawFootprint(item.object)]} fill={fill} />;
    case 'room':
      return <Shapes {...outline} shapes={[drawRoom(item.room)]} fill={fill} />;
    case 'corner':
      return null;
  }
}

export function PointHandle({ point, pointsPerCm }: { point: Point; pointsPerCm: number }) {
  return (
    <Circle
      cx={point.x}
      cy={point.y}
      r={HANDLE_RADIUS_PT / pointsPerCm}
      fill={PLAN_COLORS.onSelection}
      stroke={PLAN_COLORS.selection}
      strokeWidth={3 / pointsPerCm}
    />
  );
}

function RotationHandle({
  point,
  base,
  pointsPerCm,
}: {
  point: Point;
  base: Point;
  pointsPerCm: number;
}) {
  return (
    <>
      <Shapes
        shapes={[createLine(base, point)]}
        pointsPerCm={pointsPerCm}
        stroke={PLAN_COLORS.selection}
        strokeWidthPt={1.5}
      />
      <Circle
        cx={point.x}
        cy={point.y}
        r={ROTATION_HANDLE_RADIUS_PT / pointsPerCm}
        fill={PLAN_COLORS.wall}
        stroke={PLAN_COLORS.onSelection}
        strokeWidth={2 / pointsPerCm}
      />
      <Path
        d={ROTATION_GLYPH}
        transform={`translate(${point.x} ${point.y}) scale(${1 / pointsPerCm})`}
        fill="none"
        stroke={PLAN_COLORS.onSelection}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
