import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';

import type { PlanAnnotations } from '@/domain/roomPlan/drawing/annotations';
import { sortByStacking } from '@/domain/roomPlan/drawing/planDrawing';
import { drawStructure } from '@/domain/roomPlan/drawing/structureLayers';
import type { Point } from '@/domain/roomPlan/geometry/point';
import { findRoomAt, type FloorTopology } from '@/domain/roomPlan/rooms';
import { PLAN_COLORS } from '@/theme/planColors';

import { GridShapes } from '../../drawing/GridShapes';
import { PlacementPicture } from '../../drawing/PlacementPicture';
import { PlanSvg, Shapes, type PlanWindow } from '../../drawing/PlanSvg';
import { FloorShapes, WallShapes } from '../../drawing/StructureShapes';
import { useEditorState } from '../editorContext';
import { LabelLayer } from './LabelLayer';

const OPEN_END_RADIUS_PT = 6;

interface PlanLayersProps {
  window: PlanWindow;
  annotations: PlanAnnotations;
}

/** The saved plan. It renders when a drag starts and ends, and on no frame between. */
export const PlanLayers = memo(function PlanLayers({ window, annotations }: PlanLayersProps) {
  const layout = useEditorState((state) => state.layout);
  const topology = useEditorState((state) => state.topology);
  const unit = useEditorState((state) => state.unit);
  const draggedPlacementId = useEditorState(({ draft }) =>
    draft?.target.kind === 'placement' ? draft.target.id : null,
  );
  const isReshaping = useEditorState(
    ({ draft, tool }) => tool === 'select' && draft !== null && draft.target.kind !== 'placement',
  );
  const layers = useMemo(() => drawStructure(layout, topology), [layout, topology]);
  const { viewport } = window;
  const { pointsPerCm } = viewport;

  return (
    <>
      <PlanSvg window={window}>
        <GridShapes window={window} unit={unit} />
        <FloorShapes
          layers={layers}
          detectedObjects={layout.detectedObjects}
          pointsPerCm={pointsPerCm}
        />
      </PlanSvg>
      {sortByStacking(layout.placements)
        .filter((placement) => placement.id !== draggedPlacementId)
        .map((placement) => (
          <PlacementPicture
            key={placement.id}
            placement={placement}
            viewport={viewport}
            shouldRender
          />
        ))}
      <View style={[StyleSheet.absoluteFill, isReshaping && styles.faded]}>
        <PlanSvg window={window}>
          <WallShapes layers={layers} pointsPerCm={pointsPerCm} />
          <Shapes
            shapes={annotations.dimensionLines}
            pointsPerCm={pointsPerCm}
            stroke={PLAN_COLORS.line}
            strokeWidthPt={0.8}
          />
          {listUnenclosedEnds(topology).map(({ x, y }, index) => (
            <Circle
              key={index}
              testID="open-end"
              cx={x}
              cy={y}
              r={OPEN_END_RADIUS_PT / pointsPerCm}
              fill={PLAN_COLORS.footprint}
              stroke={PLAN_COLORS.danger}
              strokeWidth={2.5 / pointsPerCm}
            />
          ))}
        </PlanSvg>
        <LabelLayer
          labels={annotations.labels}
          placements={layout.placements}
          viewport={viewport}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  faded: { opacity: 0.3 },
});

/** A partition that ends inside a closed room is not a gap in the outline. */
function listUnenclosedEnds({ openEnds, rooms }: FloorTopology): Point[] {
  return openEnds.filter((end) => !findRoomAt(rooms, end));
}
