import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { formatSvgPath, type PlanShape } from '@/domain/roomPlan/drawing/shapes';
import type { Bounds } from '@/domain/roomPlan/geometry/bounds';
import { toScreenPoint, type Viewport } from '@/domain/roomPlan/viewport';

/** Where a layer is drawn: `bounds` of the plan, placed on screen by `viewport`. */
export interface PlanWindow {
  viewport: Viewport;
  bounds: Bounds;
}

/** An SVG whose user units are plan centimeters. */
export function PlanSvg({ window, children }: { window: PlanWindow; children: ReactNode }) {
  const { viewport, bounds } = window;
  const widthCm = bounds.maxX - bounds.minX;
  const heightCm = bounds.maxY - bounds.minY;
  const corner = toScreenPoint(viewport, { x: bounds.minX, y: bounds.minY });
  return (
    <Svg
      // react-native-svg truncates a numeric size, which would shift the layers against each other.
      width={Math.round(widthCm * viewport.pointsPerCm)}
      height={Math.round(heightCm * viewport.pointsPerCm)}
      viewBox={[bounds.minX, bounds.minY, widthCm, heightCm].join(' ')}
      style={[styles.svg, { left: corner.x, top: corner.y }]}
    >
      {children}
    </Svg>
  );
}

interface ShapesProps {
  shapes: readonly PlanShape[];
  pointsPerCm: number;
  fill?: string;
  stroke?: string;
  strokeWidthPt?: number;
  dashPt?: number;
}

/** Draws `shapes` as one path, with a stroke that keeps its width on screen at any zoom. */
export function Shapes(props: ShapesProps) {
  const { shapes, pointsPerCm, fill = 'none', stroke, strokeWidthPt = 1, dashPt } = props;
  const path = useMemo(() => formatSvgPath(shapes), [shapes]);
  if (shapes.length === 0) return null;
  return (
    <Path
      d={path}
      fill={fill}
      stroke={stroke}
      strokeWidth={strokeWidthPt / pointsPerCm}
      strokeLinecap={dashPt === undefined ? 'round' : 'butt'}
      strokeLinejoin="round"
      strokeDasharray={
        dashPt === undefined ? undefined : [dashPt / pointsPerCm, (dashPt * 0.7) / pointsPerCm]
      }
    />
  );
}

const styles = StyleSheet.create({
  svg: { position: 'absolute' },
});
