import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { computePlanBounds } from '@/domain/roomPlan/drawing/planDrawing';
import { drawStructure } from '@/domain/roomPlan/drawing/structureLayers';
import { getMidpoint } from '@/domain/roomPlan/geometry/segment';
import type { PlanLayout, Wall } from '@/domain/roomPlan/roomPlan';
import type { FloorTopology } from '@/domain/roomPlan/rooms';
import {
  fitViewport,
  getVisibleBounds,
  toScreenPoint,
  type ScreenSize,
} from '@/domain/roomPlan/viewport';
import { getWallSegment } from '@/domain/roomPlan/walls';
import { GridShapes } from '@/screens/room-plans/drawing/GridShapes';
import { PlanSvg } from '@/screens/room-plans/drawing/PlanSvg';
import { FloorShapes, WallShapes } from '@/screens/room-plans/drawing/StructureShapes';
import { PLAN_COLORS } from '@/theme/planColors';
import { radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

interface ReviewDrawingProps {
  /** Fixes the view, so that it stays still while walls are removed. */
  originalLayout: PlanLayout;
  layout: PlanLayout;
  topology: FloorTopology;
  /** Each gets a marker with its number, counted from 1. */
  markedWalls: readonly Wall[];
}

const HEIGHT_FRACTION = 0.34;
const INSETS = { top: 20, bottom: 20, horizontal: 20 };
const MARKER_SIZE = 24;

export function ReviewDrawing({
  originalLayout,
  layout,
  topology,
  markedWalls,
}: ReviewDrawingProps) {
  const styles = useStyles();
  const height = useWindowDimensions().height * HEIGHT_FRACTION;
  const [size, setSize] = useState<ScreenSize | null>(null);
  const layers = useMemo(() => drawStructure(layout, topology), [layout, topology]);
  const planBounds = useMemo(() => computePlanBounds(originalLayout), [originalLayout]);
  const viewport = size && planBounds && fitViewport(planBounds, size, INSETS);
  const window = viewport && { viewport, bounds: getVisibleBounds(viewport, size) };

  return (
    <View
      aria-hidden
      style={[styles.paper, { height }]}
      onLayout={(event) => {
        setSize(event.nativeEvent.layout);
      }}
    >
      {window && (
        <>
          <PlanSvg window={window}>
            <GridShapes window={window} unit="cm" />
            <FloorShapes
              layers={layers}
              detectedObjects={layout.detectedObjects}
              pointsPerCm={viewport.pointsPerCm}
            />
            <WallShapes layers={layers} pointsPerCm={viewport.pointsPerCm} />
          </PlanSvg>
          {markedWalls.map((wall, index) => {
            const { x, y } = toScreenPoint(viewport, getMidpoint(getWallSegment(wall)));
            return (
              <View key={wall.id} style={[styles.marker, { left: x, top: y }]}>
                <Text variant="captionStrong" color="onAccent" allowFontScaling={false}>
                  {index + 1}
                </Text>
              </View>
            );
          })}
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  paper: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: PLAN_COLORS.paper,
    pointerEvents: 'none',
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
