import {
  CM_PER_FOOT,
  CM_PER_METER,
  formatSize,
  MM_PER_CM,
  type LengthUnit,
  type SizeCm,
} from '../length';
import { getLargestSideCm } from '../modelFile/modelUnit';

const MIN_LARGE_SIDE_CM = 1000;
const MAX_SMALL_SIDE_CM = 1;

/** Like `formatSize`, but uses m, ft or mm where cm or inches would be hard to picture. */
export function formatReadableSize(sizeCm: SizeCm, unit: LengthUnit): string {
  const largestSideCm = getLargestSideCm(sizeCm);
  if (largestSideCm < MAX_SMALL_SIDE_CM) return formatSides(sizeCm, 1 / MM_PER_CM, 'mm');
  if (largestSideCm < MIN_LARGE_SIDE_CM) return formatSize(sizeCm, unit);
  return unit === 'cm'
    ? formatSides(sizeCm, CM_PER_METER, 'm')
    : formatSides(sizeCm, CM_PER_FOOT, 'ft');
}

function formatSides({ widthCm, depthCm, heightCm }: SizeCm, cmPerUnit: number, symbol: string) {
  const sides = [widthCm, depthCm, heightCm].map((sideCm) =>
    Number((sideCm / cmPerUnit).toPrecision(3)),
  );
  return `${sides.join(' × ')} ${symbol}`;
}
