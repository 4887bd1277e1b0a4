import { clamp } from '../clamp';
import { parseLengthCm, type LengthUnit, type SizeCm } from '../length';
import { MAX_MODEL_SCALE, MIN_MODEL_SCALE } from './model';

/** A field that determines the scale: one side as a length, or the scale itself as a percentage. */
export type ScaleField = keyof SizeCm | 'percent';

export interface ScaleInput {
  field: ScaleField;
  text: string;
}

type ScaleResult = { scale: number } | { error: 'unreadable' | 'out_of_range' };

/** Absorbs floating-point error when the typed side is exactly at a limit. */
const SCALE_TOLERANCE = 1e-9;

/** Returns the scale that gives a model of `sizeCm` the typed side or percentage. */
export function parseScaleInput(input: ScaleInput, sizeCm: SizeCm, unit: LengthUnit): ScaleResult {
  const value =
    input.field === 'percent' ? parsePercent(input.text) : parseLengthCm(input.text, unit);
  if (value === null) return { error: 'unreadable' };

  const scale = value / (input.field === 'percent' ? 100 : sizeCm[input.field]);
  const clampedScale = clamp(scale, MIN_MODEL_SCALE, MAX_MODEL_SCALE);
  return Math.abs(scale - clampedScale) <= SCALE_TOLERANCE
    ? { scale: clampedScale }
    : { error: 'out_of_range' };
}

function parsePercent(text: string): number | null {
  const numberText = text.normalize('NFKC').replace('%', '').trim();
  // Without letters or quotes it names no unit, so the length parser reads it as a plain number.
  return /^[\p{N}\p{P}\s]+$/u.test(numberText) && !/['"‘’“”′]/.test(numberText)
    ? parseLengthCm(numberText, 'cm')
    : null;
}
