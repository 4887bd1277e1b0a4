import { useCallback, useMemo, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import {
  addVectors,
  scaleVector,
  subtractVectors,
  type ScreenPoint,
  type Vector3,
} from '@/domain/ar/geometry';
import { useProjectedPoints } from '@/hooks/useProjectedPoints';
import type { ArViewHandle } from '@/services/ar';
import { useTheme } from '@/theme/useTheme';

interface MeasureOverlayProps {
  viewRef: RefObject<ArViewHandle | null>;
  corners: readonly Vector3[];
  reticle: ScreenPoint;
  isOnTarget: boolean;
}

/** A wall is drawn in pieces, so that it stays visible when one end is behind the camera. */
const PIECES_PER_WALL = 8;

/** The measured walls, the line from the last corner to the reticle, and the reticle. */
export function MeasureOverlay({ viewRef, corners, reticle, isOnTarget }: MeasureOverlayProps) {
  const { colors } = useTheme();
  const positions = useMemo(() => subdividePath(corners), [corners]);
  const getView = useCallback(() => viewRef.current, [viewRef]);
  const points = useProjectedPoints(getView, positions);
  const lastCorner = points.at(-1);

  return (
    <Svg aria-hidden width="100%" height="100%" style={styles.layer}>
      <G stroke={colors.textPrimary} strokeWidth={3} strokeLinecap="round" fill="none">
        {points.map((start, index) => {
          const end = points[index + 1];
          return (
            start &&
            end && (
              <Line
                key={index}
                stroke={colors.accent}
                strokeWidth={4}
                x1={start.x}
                y1={start.y}
                x2={end.x}
                y2={end.y}
              />
            )
          );
        })}
        {lastCorner && isOnTarget && (
          <Line
            x1={lastCorner.x}
            y1={lastCorner.y}
            x2={reticle.x}
            y2={reticle.y}
            stroke={colors.accent}
            strokeWidth={4}
            strokeDasharray="6 9"
          />
        )}
        {points.map(
          (point, index) =>
            point &&
            index % PIECES_PER_WALL === 0 && (
              <Circle key={index} cx={point.x} cy={point.y} r={7} fill={colors.accent} />
            ),
        )}
        <Circle cx={reticle.x} cy={reticle.y} r={22} stroke={colors.overlay} strokeWidth={5} />
        <Circle
          cx={reticle.x}
          cy={reticle.y}
          r={22}
          strokeWidth={2.5}
          strokeDasharray={isOnTarget ? undefined : '3 8'}
        />
        <Circle
          cx={reticle.x}
          cy={reticle.y}
          r={3}
          stroke={colors.overlay}
          strokeWidth={1.5}
          fill={colors.textPrimary}
        />
      </G>
    </Svg>
  );
}

function subdividePath(corners: readonly Vector3[]): Vector3[] {
  return corners.flatMap((start, index) => {
    const end = corners[index + 1];
    if (!end) return [start];
    return Array.from({ length: PIECES_PER_WALL }, (_, piece) =>
      addVectors(start, scaleVector(subtractVectors(end, start), piece / PIECES_PER_WALL)),
    );
  });
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
