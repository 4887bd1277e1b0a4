import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { radius } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

const HEIGHT_FRACTION = 0.22;

/** How to move the phone: around an object, or along the walls of a room. */
export function ScanIllustration({ subject }: { subject: 'object' | 'room' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const height = useWindowDimensions().height * HEIGHT_FRACTION;

  return (
    <View aria-hidden style={styles.card}>
      <Svg width="100%" height={height} viewBox="0 0 320 180">
        <G
          stroke={colors.onModelBackdrop}
          strokeWidth={2}
          strokeLinejoin="round"
          strokeLinecap="round"
          fill="none"
        >
          {subject === 'object' ? <ObjectScene /> : <RoomScene />}
          <Rect
            transform="translate(240 104)"
            width={30}
            height={54}
            rx={7}
            fill={colors.onModelBackdrop}
          />
          <Circle cx={255} cy={131} r={7} stroke={colors.accent} />
        </G>
      </Svg>
    </View>
  );
}

function ObjectScene() {
  const { colors } = useTheme();
  return (
    <>
      <Ellipse cx={160} cy={126} rx={112} ry={34} strokeWidth={1.5} strokeDasharray="2 7" />
      <Path d="M48 126a112 34 0 0 0 186 25.5" stroke={colors.accent} strokeWidth={4} />
      <Path d="M246 112 196 40v84Z" stroke="none" fill={colors.accent} fillOpacity={0.18} />
      <Path d="M131 116l-4 18M189 116l4 18" strokeWidth={3} />
      <Rect
        transform="translate(130 34)"
        width={60}
        height={66}
        rx={16}
        fill={colors.qrBackground}
      />
      <Rect
        transform="translate(128 92)"
        width={64}
        height={24}
        rx={6}
        fill={colors.qrBackground}
      />
      <Rect
        transform="translate(116 72)"
        width={18}
        height={44}
        rx={9}
        fill={colors.qrBackground}
      />
      <Rect
        transform="translate(186 72)"
        width={18}
        height={44}
        rx={9}
        fill={colors.qrBackground}
      />
      <Path d="M98 34v100M93 34h10M93 134h10" strokeWidth={1} />
    </>
  );
}

function RoomScene() {
  const { colors } = useTheme();
  return (
    <>
      <Path d="M62 126 150 92l88 34-88 38Z" strokeWidth={1.5} strokeDasharray="2 7" />
      <Path d="M62 126V52l88-34v74Z" fill={colors.qrBackground} />
      <Path d="M150 18l88 34v74l-88-34Z" fill={colors.qrBackground} fillOpacity={0.6} />
      <Path d="M86 116V66l24-9v50" />
      <Path d="M174 46l40 15v32l-40-15ZM194 54v31" />
      <Path d="M246 116 150 18v74Z" stroke="none" fill={colors.accent} fillOpacity={0.18} />
      <Path d="M62 126 150 92V18" stroke={colors.accent} strokeWidth={4} />
      <Path d="M46 52v74M41 52h10M41 126h10" strokeWidth={1} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.modelBackdrop },
}));
