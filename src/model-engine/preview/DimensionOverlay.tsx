import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { useFonts } from 'expo-font';
import type { CSSProperties } from 'react';
import { Vector2 } from 'three';

import type { DimensionLine, DimensionName } from './dimensionLines';

const TICK_HALF_LENGTH_PX = 5;
/** A line seen end-on, or along a side of zero length, has no room for its label. */
const MIN_LINE_LENGTH_PX = 14;
const LABEL_OFFSET_PX = 16;
/** Half of the widest label, which keeps it inside the view. */
const LABEL_MARGIN_PX = 40;
/** A row of buttons and a label's height. */
const HEADER_CLEARANCE_PX = 88;
// The backdrop is the same in both themes, so these are too.
const INK_COLOR = '#3A2518';
const LINE_COLOR = '#6B5740';
const LABEL_COLOR = '#FFFDF9';

interface DimensionOverlayProps {
  lines: readonly DimensionLine[];
  labels: Record<DimensionName, string>;
}

export function DimensionOverlay({ lines, labels }: DimensionOverlayProps) {
  // A WebView does not see the fonts that React Native has loaded.
  useFonts({ SourceSans3_600SemiBold });
  const visibleLines = lines.filter(
    ({ name, start, end }) => name === 'height' || start.distanceTo(end) > MIN_LINE_LENGTH_PX,
  );
  return (
    <div style={styles.overlay} aria-hidden>
      <svg width="100%" height="100%">
        <path d={visibleLines.map(createLinePath).join('')} stroke={LINE_COLOR} fill="none" />
      </svg>
      {visibleLines.map((line) => (
        <span key={line.name} style={{ ...styles.label, ...getLabelPosition(line) }}>
          {labels[line.name]}
        </span>
      ))}
    </div>
  );
}

function createLinePath({ start, end }: DimensionLine): string {
  const tick = new Vector2(start.y - end.y, end.x - start.x).setLength(TICK_HALF_LENGTH_PX);
  const createSegment = (from: Vector2, to: Vector2) =>
    `M${from.toArray().join()}L${to.toArray().join()}`;
  const createTick = (point: Vector2) =>
    createSegment(point.clone().add(tick), point.clone().sub(tick));
  return createSegment(start, end) + createTick(start) + createTick(end);
}

/**
 * The height label sits above its line and the others below theirs, clear of the model. Near the
 * top of the view, where a screen has its buttons, the height label slides down its line instead.
 */
function getLabelPosition({ name, start, end }: DimensionLine): CSSProperties {
  const middle = start.clone().lerp(end, 0.5);
  const x = name === 'height' ? end.x : middle.x;
  const y =
    name === 'height'
      ? Math.max(end.y - LABEL_OFFSET_PX, HEADER_CLEARANCE_PX)
      : middle.y + LABEL_OFFSET_PX;
  const margin = `${LABEL_MARGIN_PX}px`;
  return { left: `clamp(${margin}, ${x}px, 100% - ${margin})`, top: y };
}

const styles = {
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none', userSelect: 'none' },
  label: {
    position: 'absolute',
    transform: 'translate(-50%, -50%)',
    padding: '3px 8px',
    borderRadius: 12,
    background: LABEL_COLOR,
    boxShadow: '0 1px 3px rgb(58 37 24 / 0.18)',
    color: INK_COLOR,
    font: '13px/16px SourceSans3_600SemiBold, system-ui, sans-serif',
    whiteSpace: 'nowrap',
  },
} satisfies Record<string, CSSProperties>;
