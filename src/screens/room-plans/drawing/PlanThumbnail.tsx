import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { computePlanBounds, sortByStacking } from '@/domain/roomPlan/drawing/planDrawing';
import { drawStructure } from '@/domain/roomPlan/drawing/structureLayers';
import type { Bounds } from '@/domain/roomPlan/geometry/bounds';
import type { PlanLayout } from '@/domain/roomPlan/roomPlan';
import type { FloorTopology } from '@/domain/roomPlan/rooms';
import { fitViewport, getVisibleBounds, type ScreenSize } from '@/domain/roomPlan/viewport';
import { PLAN_COLORS } from '@/theme/planColors';

import { GridShapes } from './GridShapes';
import { PlacementPicture } from './PlacementPicture';
import { PlanSvg, type PlanWindow } from './PlanSvg';
import { FloorShapes, WallShapes } from './StructureShapes';

const INSETS = { top: 14, bottom: 14, horizontal: 14 };

interface PlanThumbnailProps {
  layout: PlanLayout;
  topology: FloorTopology;
  /** The part of the plan to fill the view with. Defaults to the whole plan. */
  focusBounds?: Bounds;
  /** Gives the size. */
  style: StyleProp<ViewStyle>;
  /** Returns views to draw above the walls. */
  renderOverlay?: (window: PlanWindow) => ReactNode;
  /** Centered over the drawing. */
  children?: ReactNode;
}

/** A plan on paper, without labels. */
export function PlanThumbnail({
  layout,
  topology,
  focusBounds,
  style,
  renderOverlay,
  children,
}: PlanThumbnailProps) {
  const [size, setSize] = useState<ScreenSize | null>(null);
  const layers = useMemo(() => drawStructure(layout, topology), [layout, topology]);
  const window = useMemo(() => {
    const planBounds = focusBounds ?? computePlanBounds(layout);
    if (!size || !planBounds) return null;
    const viewport = fitViewport(planBounds, size, INSETS);
    return { viewport, bounds: getVisibleBounds(viewport, size) };
  }, [focusBounds, layout, size]);

  return (
    <View
      aria-hidden
      style={[styles.paper, style]}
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
              pointsPerCm={window.viewport.pointsPerCm}
            />
          </PlanSvg>
          {sortByStacking(layout.placements).map((placement) => (
            <PlacementPicture
              key={placement.id}
              placement={placement}
              viewport={window.viewport}
              shouldRender={false}
            />
          ))}
          <PlanSvg window={window}>
            <WallShapes layers={layers} pointsPerCm={window.viewport.pointsPerCm} />
          </PlanSvg>
          {renderOverlay?.(window)}
        </>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: PLAN_COLORS.paper,
    pointerEvents: 'none',
  },
});
