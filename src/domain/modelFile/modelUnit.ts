import type { SizeCm } from '../length';

export const MODEL_UNITS = ['m', 'cm', 'mm', 'in'] as const;

/** The length that one coordinate unit of a model file stands for. */
export type ModelUnit = (typeof MODEL_UNITS)[number];

/** The `unitFactor` of each unit: the factor from the size read in meters to the real size. */
export const UNIT_FACTORS: Readonly<Record<ModelUnit, number>> = {
  m: 1,
  cm: 0.01,
  mm: 0.001,
  in: 0.0254,
};

const MIN_PLAUSIBLE_SIDE_CM = 1;
export const MAX_PLAUSIBLE_SIDE_CM = 2000;
const MAX_SUGGESTED_SIDE_CM = 600;
const SUGGESTION_ORDER = ['m', 'cm', 'mm'] as const;

export function getLargestSideCm({ widthCm, heightCm, depthCm }: SizeCm): number {
  return Math.max(widthCm, heightCm, depthCm);
}

/** Whether the user must choose a unit for a file whose `sizeCm` was read in meters. */
export function isUnitConfirmationRequired(model: {
  sizeCm: SizeCm;
  hasDeclaredUnit: boolean;
}): boolean {
  const largestSideCm = getLargestSideCm(model.sizeCm);
  return (
    !model.hasDeclaredUnit ||
    largestSideCm > MAX_PLAUSIBLE_SIDE_CM ||
    largestSideCm < MIN_PLAUSIBLE_SIDE_CM
  );
}

/** Returns the first of m, cm and mm that makes `sizeCm` at most 6 m, or null when none does. */
export function suggestModelUnit(sizeCm: SizeCm): ModelUnit | null {
  const largestSideCm = getLargestSideCm(sizeCm);
  return (
    SUGGESTION_ORDER.find((unit) => largestSideCm * UNIT_FACTORS[unit] <= MAX_SUGGESTED_SIDE_CM) ??
    null
  );
}
