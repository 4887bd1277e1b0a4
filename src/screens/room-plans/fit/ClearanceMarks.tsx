import { StyleSheet, Text, View } from 'react-native';

import type { Clearance } from '@/domain/fit/clearances';
import { formatLength, type LengthUnit } from '@/domain/length';
import { createLabel, type PlanLabel } from '@/domain/roomPlan/drawing/labels';
import { createLine } from '@/domain/roomPlan/drawing/shapes';
import { computeFootprintHalfExtent } from '@/domain/roomPlan/footprint';
import { getDirection, offsetPoint } from '@/domain/roomPlan/geometry/point';
import { PLAN_COLORS } from '@/theme/planColors';
import { fontFamily, radius } from '@/theme/tokens';

import { getBoxStyle } from '../drawing/PlacementPicture';
import { PlanSvg, Shapes, type PlanWindow } from '../drawing/PlanSvg';

/** A side that is closer than this is against the wall. */
const MIN_DISTANCE_CM = 1;
const LABEL_INSET_PT = 5;

interface ClearanceMarksProps {
  clearances: readonly Clearance[];
  unit: LengthUnit;
  window: PlanWindow;
}

export function ClearanceMarks({ clearances, unit, window }: ClearanceMarksProps) {
  const { viewport } = window;
  const gaps = clearances.filter(({ distanceCm }) => distanceCm >= MIN_DISTANCE_CM);

  return (
    <>
      <PlanSvg window={window}>
        <Shapes
          shapes={gaps.map(({ start, end }) => createLine(start, end))}
          pointsPerCm={viewport.pointsPerCm}
          stroke={PLAN_COLORS.windowLine}
          strokeWidthPt={1.2}
          dashPt={3}
        />
      </PlanSvg>
      {gaps.map((gap) => {
        const label = createGapLabel(gap, unit, viewport.pointsPerCm);
        return (
          <View key={gap.side} style={[getBoxStyle(label, viewport), styles.pill]}>
            <Text
              allowFontScaling={false}
              numberOfLines={1}
              style={[styles.text, { fontSize: label.fontSizePt }]}
            >
              {label.text}
            </Text>
          </View>
        );
      })}
    </>
  );
}

/** Sits at the far end of its gap, clear of the item and its handles, or past it when it is short. */
function createGapLabel(gap: Clearance, unit: LengthUnit, pointsPerCm: number): PlanLabel {
  const content = {
    role: 'dimension',
    targetId: gap.side,
    text: formatLength(gap.distanceCm, unit),
  } as const;
  const label = createLabel(content, { ...gap.end, rotationDeg: 0 }, pointsPerCm);
  const direction = getDirection(gap.start, gap.end);
  const insetCm = computeFootprintHalfExtent(label, direction) + LABEL_INSET_PT / pointsPerCm;
  return {
    ...label,
    ...offsetPoint(gap.end, direction, gap.distanceCm > 2 * insetCm ? -insetCm : insetCm),
  };
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: PLAN_COLORS.windowLine,
  },
  text: { fontFamily: fontFamily.sansStrong, color: PLAN_COLORS.onSelection },
});
