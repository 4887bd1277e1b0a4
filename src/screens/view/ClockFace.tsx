import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

const HOUR_ANGLES_DEG = Array.from({ length: 12 }, (_, hour) => hour * 30);
/** Ten past ten, as on the model. */
const HANDS = [
  { angleDeg: 305, length: 24, width: 3 },
  { angleDeg: 60, length: 35, width: 2 },
];

/** The rim, hour marks and hands, drawn over the clock's picture. */
export function ClockFace({ diameter }: { diameter: number }) {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={diameter}
      height={diameter}
      viewBox="-50 -50 100 100"
      style={StyleSheet.absoluteFill}
    >
      <G stroke={colors.onModelBackdrop} strokeLinecap="round">
        <Circle r={48} fill="none" strokeWidth={4} />
        {HOUR_ANGLES_DEG.map((angleDeg) => (
          <Line
            key={angleDeg}
            y1={-42}
            y2={-38}
            strokeWidth={1.4}
            transform={`rotate(${angleDeg})`}
          />
        ))}
        {HANDS.map(({ angleDeg, length, width }) => (
          <Line
            key={angleDeg}
            y1={4}
            y2={-length}
            strokeWidth={width}
            transform={`rotate(${angleDeg})`}
          />
        ))}
        <Circle r={2} fill={colors.accent} />
      </G>
    </Svg>
  );
}
