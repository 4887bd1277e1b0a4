import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

const WIDTH = 200;
const HEIGHT = 176;
const SHEET = { x: 34, y: 8, size: 132 };
const GRID_STEP = 22;
const GLYPH_SIZE = 84;

const GRID_PATH = [1, 2, 3, 4, 5]
  .map((index) => index * GRID_STEP)
  .map(
    (offset) =>
      `M${SHEET.x + offset} ${SHEET.y}v${SHEET.size}M${SHEET.x} ${SHEET.y + offset}h${SHEET.size}`,
  )
  .join('');
const WIDTH_LINE_PATH = 'M34 152v12m0-6h132m0-6v12';
const HEIGHT_LINE_PATH = 'M178 8h12m-6 0v132m-6 0h12';

/** Draws `icon` as a sketch on graph paper, measured by two dimension lines. */
export function EmptyStateDrawing({ icon: Glyph }: { icon: LucideIcon }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect
          transform={`translate(${SHEET.x} ${SHEET.y})`}
          width={SHEET.size}
          height={SHEET.size}
          rx={6}
          fill={colors.surface}
          stroke={colors.border}
        />
        <Path d={GRID_PATH} stroke={colors.border} strokeWidth={0.75} />
        <Path
          d={WIDTH_LINE_PATH + HEIGHT_LINE_PATH}
          stroke={colors.accentText}
          strokeWidth={1.25}
        />
      </Svg>
      <View style={styles.glyph}>
        <Glyph size={GLYPH_SIZE} color={colors.textPrimary} strokeWidth={0.6} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { width: WIDTH, height: HEIGHT },
  glyph: {
    position: 'absolute',
    left: SHEET.x + (SHEET.size - GLYPH_SIZE) / 2,
    top: SHEET.y + (SHEET.size - GLYPH_SIZE) / 2,
  },
});
