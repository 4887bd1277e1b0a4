import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { PlanLabel } from '@/domain/roomPlan/drawing/labels';
import { computeFootprintDistance } from '@/domain/roomPlan/footprint';
import type { Placement } from '@/domain/roomPlan/roomPlan';
import type { Viewport } from '@/domain/roomPlan/viewport';
import { PLAN_COLORS } from '@/theme/planColors';
import { fontFamily, radius } from '@/theme/tokens';

import { getBoxStyle } from '../../drawing/PlacementPicture';

interface LabelLayerProps {
  labels: readonly PlanLabel[];
  placements: readonly Placement[];
  viewport: Viewport;
}

/** Leaves out the names of placements, which show their picture or name themselves. */
export const LabelLayer = memo(function LabelLayer({
  labels,
  placements,
  viewport,
}: LabelLayerProps) {
  const needsBackground = (label: PlanLabel) =>
    label.role === 'dimension' ||
    placements.some((placement) => computeFootprintDistance(placement, label) < label.depthCm / 2);

  return labels
    .filter((label) => label.role !== 'placement')
    .map((label) => (
      <View
        key={`${label.role}-${label.targetId}`}
        style={[getBoxStyle(label, viewport), styles.box, needsBackground(label) && styles.pill]}
      >
        {/* The layout that keeps labels apart assumes this size, and zooming enlarges the plan. */}
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles[label.role], { fontSize: label.fontSizePt }]}
        >
          {label.text}
        </Text>
      </View>
    ));
});

const secondaryText = { fontFamily: fontFamily.sans, color: PLAN_COLORS.textSecondary };

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  pill: {
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: PLAN_COLORS.labelBorder,
    backgroundColor: PLAN_COLORS.footprint,
  },
  dimension: { fontFamily: fontFamily.sansStrong, color: PLAN_COLORS.text },
  roomName: { fontFamily: fontFamily.sansStrong, color: PLAN_COLORS.text },
  roomArea: secondaryText,
  detectedObject: secondaryText,
  placement: secondaryText,
});
