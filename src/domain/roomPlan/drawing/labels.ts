import { getFootprintCorners, type Footprint } from '../footprint';
import { computeBounds, doBoundsOverlap, type Bounds } from '../geometry/bounds';
import { getAngleDeg, normalizeAngleDeg, type Point } from '../geometry/point';

export type LabelRole = 'dimension' | 'roomName' | 'roomArea' | 'placement' | 'detectedObject';

/**
 * One line of text centered on (x, y). Its footprint, in plan centimeters, includes padding and
 * overlaps no other label's. `rotationDeg` is always upright.
 */
export interface PlanLabel extends Footprint {
  role: LabelRole;
  /** The id of the wall, placement or detected object, or the room's index. */
  targetId: string;
  text: string;
  fontSizePt: number;
}

const FONT_SIZES_PT: Record<LabelRole, number> = {
  dimension: 12,
  roomName: 13,
  roomArea: 12,
  placement: 10,
  detectedObject: 10,
};
const LINE_HEIGHT_EM = 1.4;
const PADDING_EM = 0.8;
const NARROW_GLYPH_EM = 0.52;
const CAPITAL_GLYPH_EM = 0.7;
const WIDE_GLYPH_EM = 1.1;
const FIRST_WIDE_CODE_POINT = 0x2e80;
const MIN_TRUNCATED_LENGTH = 4;
/** A wall a few degrees off vertical still reads from the bottom up, like its neighbors. */
const MAX_UPRIGHT_DEG = 85;

export type LabelContent = Pick<PlanLabel, 'role' | 'targetId' | 'text'>;

export function createLabel(
  content: LabelContent,
  pose: Pick<Footprint, 'x' | 'y' | 'rotationDeg'>,
  pointsPerCm: number,
): PlanLabel {
  const fontSizePt = FONT_SIZES_PT[content.role];
  return {
    ...content,
    fontSizePt,
    x: pose.x,
    y: pose.y,
    rotationDeg: pose.rotationDeg,
    widthCm: estimateLabelWidthPt(content.text, content.role) / pointsPerCm,
    depthCm: (fontSizePt * LINE_HEIGHT_EM) / pointsPerCm,
  };
}

export function getUprightAngleDeg(direction: Point): number {
  const angleDeg = normalizeAngleDeg(getAngleDeg(direction)) % 180;
  return angleDeg > MAX_UPRIGHT_DEG ? angleDeg - 180 : angleDeg;
}

/** Shortens `text` with an ellipsis to fit `maxWidthPt`, or returns null when too little fits. */
export function truncateLabelText(
  text: string,
  role: LabelRole,
  maxWidthPt: number,
): string | null {
  if (estimateLabelWidthPt(text, role) <= maxWidthPt) return text;
  const glyphs = Array.from(text);
  for (let length = glyphs.length - 1; length >= MIN_TRUNCATED_LENGTH; length--) {
    const truncatedText = `${glyphs.slice(0, length).join('').trimEnd()}…`;
    if (estimateLabelWidthPt(truncatedText, role) <= maxWidthPt) return truncatedText;
  }
  return null;
}

function estimateLabelWidthPt(text: string, role: LabelRole): number {
  return estimateTextWidthEm(text) * FONT_SIZES_PT[role];
}

/** Includes padding. Fonts differ between screen, PDF and CAD, so it errs on the wide side. */
export function estimateTextWidthEm(text: string): number {
  return Array.from(text).reduce((sum, glyph) => sum + getGlyphWidthEm(glyph), PADDING_EM);
}

function getGlyphWidthEm(glyph: string): number {
  if ((glyph.codePointAt(0) ?? 0) >= FIRST_WIDE_CODE_POINT) return WIDE_GLYPH_EM;
  return glyph === glyph.toLowerCase() ? NARROW_GLYPH_EM : CAPITAL_GLYPH_EM;
}

export interface LabelSet {
  labels: readonly PlanLabel[];
  /** Adds all of `labels`, or none when one overlaps an earlier label. Returns whether it did. */
  tryAdd: (labels: readonly PlanLabel[]) => boolean;
}

export function createLabelSet(): LabelSet {
  const labels: PlanLabel[] = [];
  const occupiedBounds: Bounds[] = [];
  return {
    labels,
    tryAdd(candidates) {
      const candidateBounds = candidates.map((label) => computeBounds(getFootprintCorners(label)));
      const isBlocked = candidateBounds.some((bounds) =>
        occupiedBounds.some((occupied) => doBoundsOverlap(bounds, occupied)),
      );
      if (isBlocked) return false;
      labels.push(...candidates);
      occupiedBounds.push(...candidateBounds);
      return true;
    },
  };
}
