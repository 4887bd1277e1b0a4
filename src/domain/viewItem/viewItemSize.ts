import {
  CM_PER_INCH,
  formatLength,
  formatLengthValue,
  parseLengthCm,
  type LengthUnit,
} from '../length';
import { viewItemSideSchema, type ViewItemSize, type ViewMode } from './viewItem';

export type SideResult = { sideCm: number } | { error: 'not_a_length' | 'out_of_range' };

type PresetSides = readonly [width: number, height: number];

/** Sizes that shops sell, in each unit's own round numbers. */
// prettier-ignore
const PRESETS: Record<LengthUnit, Record<ViewMode, readonly [PresetSides, ...PresetSides[]]>> = {
  cm: {
    rug: [[160, 230], [200, 300], [250, 350], [120, 170], [80, 250]],
    clock: [[30, 30], [40, 40], [50, 50], [60, 60], [80, 80]],
    painting: [[50, 70], [70, 100], [120, 80], [60, 60], [30, 40]],
  },
  in: {
    rug: [[60, 96], [96, 120], [108, 144], [48, 72], [30, 96]],
    clock: [[12, 12], [16, 16], [20, 20], [24, 24], [30, 30]],
    painting: [[18, 24], [24, 36], [48, 32], [24, 24], [11, 14]],
  },
};

/** The first preset is the default size. */
export function getSizePresets(
  mode: ViewMode,
  unit: LengthUnit,
): [ViewItemSize, ...ViewItemSize[]] {
  const cmPerUnit = unit === 'cm' ? 1 : CM_PER_INCH;
  const toSize = ([width, height]: PresetSides) => ({
    widthCm: width * cmPerUnit,
    heightCm: height * cmPerUnit,
  });
  const [defaultSides, ...otherSides] = PRESETS[unit][mode];
  return [toSize(defaultSides), ...otherSides.map(toSize)];
}

export function parseSide(text: string, unit: LengthUnit): SideResult {
  const sideCm = parseLengthCm(text, unit);
  if (sideCm === null) return { error: 'not_a_length' };
  return viewItemSideSchema.safeParse(sideCm).success ? { sideCm } : { error: 'out_of_range' };
}

/** Returns `200 × 300 cm`, or `Ø 30 cm` for a clock. */
export function formatViewItemSize(mode: ViewMode, size: ViewItemSize, unit: LengthUnit): string {
  return mode === 'clock'
    ? `Ø ${formatLength(size.widthCm, unit)}`
    : `${formatLengthValue(size.widthCm, unit)} × ${formatLength(size.heightCm, unit)}`;
}
