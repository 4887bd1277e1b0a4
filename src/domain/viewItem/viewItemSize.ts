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
const PRESETS: Record<LengthUnit, Record<ViewMode, readonly [PresetSides, ...PresetSides[]]>> = {
  cm: {
    rug: [
      [160, 230],
      [200, 300],
      [120, 170],
      [80, 250],
      [250, 350],
    ],
    clock: [
      [30, 30],
      [25, 25],
      [40, 40],
      [60, 60],
      [80, 80],
    ],
    painting: [
      [50, 70],
      [30, 40],
      [70, 100],
      [60, 60],
      [120, 80],
    ],
  },
  in: {
    rug: [
      [60, 96],
      [96, 120],
      [48, 72],
      [30, 96],
      [108, 144],
    ],
    clock: [
      [12, 12],
      [10, 10],
      [16, 16],
      [24, 24],
      [30, 30],
    ],
    painting: [
      [18, 24],
      [11, 14],
      [24, 36],
      [24, 24],
      [48, 32],
    ],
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
