import { StyleSheet, Text, View } from 'react-native';

import type { Clearance } from '@/domain/fit/clearances';
import { formatLength, type LengthUnit } from '@/domain/length';
import { createLabel } from '@/domain/roomPlan/drawing/labels';
import { createLine } from '@/domain/roomPlan/drawing/shapes';
import { getMidpoint } from '@/domain/roomPlan/geometry/segment';
import { PLAN_COLORS } from '@/theme/planColors';
import { fontFamily, radius } from '@/theme/tokens';

import { getBoxStyle } from '../drawing/PlacementPicture';
import { PlanSvg, Shapes, type PlanWindow } from '../drawing/PlanSvg';

/** A side that is closer than this is against the wall. */
const MIN_DISTANCE_CM = 1;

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
        const text = formatLength(gap.distanceCm, unit);
        const pose = { ...getMidpoint(gap), rotationDeg: 0 };
        const label = createLabel(
          { role: 'dimension', targetId: gap.side, text },
          pose,
          viewport.pointsPerCm,
        );
        return (
          <View key={gap.side} style={[getBoxStyle(label, viewport), styles.pill]}>
            <Text
              allowFontScaling={false}
              numberOfLines={1}
              style={[styles.text, { fontSize: label.fontSizePt }]}
            >
              {text}
            </Text>
          </View>
        );
      })}
    </>
  );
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
