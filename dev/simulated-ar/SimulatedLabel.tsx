import type { CSSProperties } from 'react';

import { COLORS } from '@/theme/colors';
import { fontFamily } from '@/theme/tokens';

/** Sits on the left edge, where no camera screen has a control. */
export function SimulatedLabel({ text }: { text: string }) {
  return <div style={LABEL_STYLE}>{text}</div>;
}

const LABEL_STYLE: CSSProperties = {
  position: 'absolute',
  left: 0,
  top: '42%',
  padding: '8px 2px',
  borderRadius: '6px 0 0 6px',
  writingMode: 'vertical-rl',
  transform: 'translateY(-50%) rotate(180deg)',
  whiteSpace: 'nowrap',
  font: `11px ${fontFamily.sansStrong}, sans-serif`,
  color: COLORS.dark.textPrimary,
  background: COLORS.dark.overlay,
};
