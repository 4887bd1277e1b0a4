import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';

import { getUprightAngleDeg } from '@/domain/roomPlan/drawing/labels';
import type { Footprint } from '@/domain/roomPlan/footprint';
import { getDirectionAtAngle } from '@/domain/roomPlan/geometry/point';
import type { Placement } from '@/domain/roomPlan/roomPlan';
import { toScreenPoint, type Viewport } from '@/domain/roomPlan/viewport';
import { PLAN_COLORS } from '@/theme/planColors';
import { fontFamily } from '@/theme/tokens';

import { useTopView, type PictureSource } from './useTopView';

/** A mirror or a painting is almost flat from above, and must still be visible. */
const MIN_SIDE_PT = 2;
const MIN_NAMED_SIZE_PT = { width: 34, height: 14 };
const SHADOW_OFFSET_CM = 3;

interface PlacementPictureProps {
  placement: Placement;
  viewport: Viewport;
  /** Whether a model with no picture yet may be downloaded and rendered. */
  shouldRender: boolean;
  /** For an item dragged from the tray, which has no model yet. */
  source?: PictureSource | null;
}

/** Returns the style that lays a view over `box` on screen. */
export function getBoxStyle(box: Footprint, viewport: Viewport) {
  const center = toScreenPoint(viewport, box);
  const width = Math.max(MIN_SIDE_PT, box.widthCm * viewport.pointsPerCm);
  const height = Math.max(MIN_SIDE_PT, box.depthCm * viewport.pointsPerCm);
  return {
    position: 'absolute',
    left: center.x - width / 2,
    top: center.y - height / 2,
    width,
    height,
    transform: [{ rotate: `${box.rotationDeg}deg` }],
  } satisfies ViewStyle;
}

/** The model from above at its true footprint, or a named outline while there is no picture. */
export const PlacementPicture = memo(function PlacementPicture(props: PlacementPictureProps) {
  const { placement, viewport, shouldRender } = props;
  const topView = useTopView(placement.modelId, shouldRender);
  const source = props.source ?? topView;
  const boxStyle = getBoxStyle(placement, viewport);

  if (source === null) {
    const hasSpaceForName =
      boxStyle.width >= MIN_NAMED_SIZE_PT.width && boxStyle.height >= MIN_NAMED_SIZE_PT.height;
    const uprightDeg = getUprightAngleDeg(getDirectionAtAngle(placement.rotationDeg));
    const rotate = `${uprightDeg - placement.rotationDeg}deg`;
    return (
      <View style={[boxStyle, styles.outline]}>
        {hasSpaceForName && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.name, { transform: [{ rotate }] }]}
          >
            {placement.name}
          </Text>
        )}
      </View>
    );
  }

  const imageProps = { source, alt: '', accessibilityLabel: '', contentFit: 'fill' } as const;
  const shadowCenter = { x: placement.x + SHADOW_OFFSET_CM / 2, y: placement.y + SHADOW_OFFSET_CM };
  return (
    <>
      {placement.kind !== 'rug' && (
        <Image
          {...imageProps}
          tintColor={PLAN_COLORS.wall}
          style={[getBoxStyle({ ...placement, ...shadowCenter }, viewport), styles.shadow]}
        />
      )}
      <Image {...imageProps} style={boxStyle} />
    </>
  );
});

const styles = StyleSheet.create({
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 3,
    borderWidth: 1,
    borderColor: PLAN_COLORS.line,
    backgroundColor: PLAN_COLORS.footprint,
  },
  name: {
    maxWidth: '100%',
    paddingHorizontal: 2,
    fontFamily: fontFamily.sans,
    fontSize: 11,
    color: PLAN_COLORS.textSecondary,
  },
  shadow: { opacity: 0.22 },
});
