import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { Text } from '@/components/Text';
import { findVisibleMidpoint } from '@/domain/ar/outline';
import type { ArPlacement } from '@/domain/ar/placement';
import { formatLength } from '@/domain/length';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import type { ArController } from './arController';
import { useProjectedEdges } from './useProjectedEdges';

interface SelectionOutlineProps {
  controller: ArController;
  placement: ArPlacement;
  hasLabels: boolean;
}

const LABEL_BOX = { width: 120, height: 40 };
const LABEL_MARGIN = 36;

export function SelectionOutline({ controller, placement, hasLabels }: SelectionOutlineProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const unit = useLengthUnit();
  const { width, height } = useWindowDimensions();
  const edges = useProjectedEdges(controller, placement);
  const labelArea = {
    left: LABEL_MARGIN,
    top: LABEL_MARGIN,
    right: width - LABEL_MARGIN,
    bottom: height - LABEL_MARGIN,
  };

  return (
    <View style={styles.layer}>
      <Svg aria-hidden width={width} height={height}>
        {edges.map(({ start, end, lengthCm }, index) => {
          const isDimension = hasLabels && lengthCm !== null;
          return (
            <G key={index} fill={colors.textPrimary}>
              <Line
                x1={start.x}
                y1={start.y}
                x2={end.x}
                y2={end.y}
                stroke={colors.textPrimary}
                strokeWidth={isDimension ? 2 : 1.5}
                strokeDasharray={isDimension ? undefined : '5 5'}
              />
              {isDimension && <Circle cx={start.x} cy={start.y} r={4} />}
              {isDimension && <Circle cx={end.x} cy={end.y} r={4} />}
            </G>
          );
        })}
      </Svg>
      {edges.map((edge, index) => {
        const center = findVisibleMidpoint(edge, labelArea);
        if (!hasLabels || edge.lengthCm === null || !center) return null;
        const position = {
          left: center.x - LABEL_BOX.width / 2,
          top: center.y - LABEL_BOX.height / 2,
        };
        return (
          <View key={index} style={[styles.labelBox, position]}>
            <View style={styles.label}>
              <Text variant="captionStrong" color="background" maxFontSizeMultiplier={1.5}>
                {formatLength(edge.lengthCm, unit)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  labelBox: { ...LABEL_BOX, position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.textPrimary,
  },
}));
