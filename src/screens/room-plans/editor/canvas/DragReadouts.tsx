import { StyleSheet, Text, View } from 'react-native';

import { clamp } from '@/domain/clamp';
import { formatLength } from '@/domain/length';
import { findById } from '@/domain/roomPlan/byId';
import { type Point } from '@/domain/roomPlan/geometry/point';
import { getMidpoint } from '@/domain/roomPlan/geometry/segment';
import type { Wall } from '@/domain/roomPlan/roomPlan';
import { toScreenPoint } from '@/domain/roomPlan/viewport';
import { getPointOnWall, getWallLengthCm, getWallSegment } from '@/domain/roomPlan/walls';
import type { Draft } from '@/stores/planEditor/planEditorStore';
import { PLAN_COLORS } from '@/theme/planColors';
import { fontFamily, radius, spacing } from '@/theme/tokens';

import type { PlanWindow } from '../../drawing/PlanSvg';
import { useEditorState, useLiveItem } from '../editorContext';

/** Clears the thumb that is dragging. */
const ABOVE_FINGER_PT = 64;
const FRAME = { width: 160, height: 36 };
const EDGE_MARGIN_PT = { x: 48, y: 20 };
const MAX_WALL_READOUTS = 8;

interface DragReadoutsProps {
  draft: Draft;
  changedWalls: readonly Wall[];
  window: PlanWindow;
}

/** The measurements that the drag is changing: the main one above the finger, others in place. */
export function DragReadouts({ draft, changedWalls, window }: DragReadoutsProps) {
  const item = useLiveItem();
  const unit = useEditorState((state) => state.unit);
  const tool = useEditorState((state) => state.tool);
  const savedPlacements = useEditorState((state) => state.layout.placements);
  const y = draft.touchPoint.y - ABOVE_FINGER_PT / window.viewport.pointsPerCm;
  const main = { point: { x: draft.touchPoint.x, y }, window, isMain: true };

  if (item?.kind === 'placement') {
    const { id, x, rotationDeg } = item.placement;
    const saved = findById(savedPlacements, id);
    const isTurning = saved?.x === x && saved.rotationDeg !== rotationDeg;
    return isTurning && <Readout {...main} text={`${Math.round(rotationDeg)}°`} />;
  }
  if (item?.kind === 'opening') {
    const { wall, opening } = item;
    const lengthCm = getWallLengthCm(wall);
    const afterCm = lengthCm - opening.offsetCm - opening.widthCm;
    return (
      <>
        <Readout
          window={window}
          point={getPointOnWall(wall, opening.offsetCm / 2)}
          text={formatLength(opening.offsetCm, unit)}
        />
        <Readout
          window={window}
          point={getPointOnWall(wall, lengthCm - afterCm / 2)}
          text={formatLength(afterCm, unit)}
        />
        <Readout {...main} text={formatLength(opening.widthCm, unit)} />
      </>
    );
  }
  return changedWalls.slice(0, MAX_WALL_READOUTS).map((wall) => {
    const text = formatLength(getWallLengthCm(wall), unit);
    return tool === 'wall' ? (
      <Readout key={wall.id} {...main} text={text} />
    ) : (
      <Readout
        key={wall.id}
        window={window}
        point={getMidpoint(getWallSegment(wall))}
        text={text}
      />
    );
  });
}

function Readout(props: { text: string; point: Point; window: PlanWindow; isMain?: boolean }) {
  const { text, point, window, isMain } = props;
  const { x, y } = toScreenPoint(window.viewport, point);
  const screenEnd = toScreenPoint(window.viewport, {
    x: window.bounds.maxX,
    y: window.bounds.maxY,
  });
  const left = clamp(x, EDGE_MARGIN_PT.x, screenEnd.x - EDGE_MARGIN_PT.x) - FRAME.width / 2;
  const top = clamp(y, EDGE_MARGIN_PT.y, screenEnd.y - EDGE_MARGIN_PT.y) - FRAME.height / 2;
  return (
    <View style={[styles.frame, { left, top }]}>
      <View style={[styles.pill, isMain && styles.mainPill]}>
        <Text allowFontScaling={false} style={[styles.text, isMain && styles.mainText]}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...FRAME, position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: PLAN_COLORS.selection,
  },
  mainPill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    backgroundColor: PLAN_COLORS.wall,
  },
  text: { fontFamily: fontFamily.sansStrong, fontSize: 13, color: PLAN_COLORS.onSelection },
  mainText: { fontSize: 17 },
});
