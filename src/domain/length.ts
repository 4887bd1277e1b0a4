export type LengthUnit = 'cm' | 'in';

export interface SizeCm {
  widthCm: number;
  heightCm: number;
  depthCm: number;
}

export const MM_PER_CM = 10;
export const CM_PER_METER = 100;
export const CM_PER_INCH = 2.54;
export const CM_PER_FOOT = 30.48;
const SQUARE_FEET_PER_M2 = (CM_PER_METER / CM_PER_FOOT) ** 2;

/** Ordered from the largest unit to the smallest, which is the order of a compound length. */
const UNITS = [
  { spelling: /^(m|met(er|re)s?)$/, cm: CM_PER_METER, minorCm: 1 },
  { spelling: /^('|ft|foot|feet)$/, cm: CM_PER_FOOT, minorCm: CM_PER_INCH },
  { spelling: /^("|in|inch|inches)$/, cm: CM_PER_INCH },
  { spelling: /^(cm|centimet(er|re)s?)$/, cm: 1 },
  { spelling: /^(mm|millimet(er|re)s?)$/, cm: 0.1 },
];

/** A power, as in `20 m²`, and not a numerator. Normalization would make it a plain digit. */
const EXPONENT = /[¹²³⁰⁴-⁹](?![¹²³⁰⁴-⁹]*[/⁄])/;
/** `1 m 5` is 105 cm to some people and 150 cm to others, and `1 m 200` is in millimeters. */
const AMBIGUOUS_METER_PART = /\d *(m|met(er|re)s?) *(\d|\d{3,})$/;
const QUANTITY = /^(?:(?:(\d+)[ -]+)?(\d+)\/(\d+)|([\d.,]+)) *(?:(['"]|[a-z]+)(?:, |\.)?)?[ -]*/;

/**
 * Returns the length in `text` in centimeters, or null when it is not one non-negative length.
 * A bare number is in `unit`. Accepts `412,5`, `4.1 m`, `1 m 20`, `6½` and `12' 6 1/2"`.
 */
export function parseLengthCm(text: string, unit: LengthUnit): number | null {
  let remainder = normalizeTypedText(text);
  if (EXPONENT.test(text) || AMBIGUOUS_METER_PART.test(remainder)) return null;
  let bareUnitCm: number | undefined = unit === 'cm' ? 1 : CM_PER_INCH;
  let previousUnitCm = Infinity;
  let totalCm = 0;

  do {
    const match = QUANTITY.exec(remainder);
    if (!match) return null;
    const [matchedText, whole = '0', numerator, denominator, decimal, spelling] = match;
    const value =
      decimal === undefined
        ? Number(whole) + parseFraction(Number(numerator), Number(denominator))
        : parseDecimal(decimal, spelling ?? unit);
    const namedUnit = UNITS.find((candidate) => candidate.spelling.test(spelling ?? ''));
    const unitCm = spelling === undefined ? bareUnitCm : namedUnit?.cm;
    if (unitCm === undefined || unitCm >= previousUnitCm || !Number.isFinite(value)) return null;

    remainder = remainder.slice(matchedText.length);
    if (spelling === undefined && remainder !== '') return null;
    totalCm += value * unitCm;
    previousUnitCm = unitCm;
    bareUnitCm = namedUnit?.minorCm;
  } while (remainder !== '');

  return roundTo(totalCm, 6);
}

/** Maps smart punctuation, vulgar fractions, and full-width and Arabic digits to ASCII. */
function normalizeTypedText(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]|[¹²³⁰⁴-⁹]+/g, ' $&')
    .replace(/[’‘′´`]/g, "'")
    .replace(/[”“„″]|''/g, '"')
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/⁄/g, '/')
    .replace(/[‐–—]/g, '-')
    .replace(/[\u200b-\u200f]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^ ?\d{1,3}( \d{3}\b(?!\/))+/, (digits) => digits.replace(/ /g, ''))
    .trim()
    .toLowerCase();
}

/**
 * `1,200` and `1.200` are 1200 or 1.2 by locale. Nobody measures to a thousandth of a millimeter or
 * types a kilometer in meters, so those units decide it; for centimeters the result is NaN.
 */
function parseDecimal(text: string, unitSpelling: string): number {
  if (/^\d{1,3}(,\d{3})+\.\d+$/.test(text)) return Number(text.replace(/,/g, ''));
  if (/^\d{1,3}(\.\d{3})+,\d+$/.test(text))
    return Number(text.replace(/\./g, '').replace(',', '.'));

  const hasThousandsPattern = /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
  if (hasThousandsPattern && /^(mm|milli)/.test(unitSpelling))
    return Number(text.replace(/\D/, ''));
  if (hasThousandsPattern && /^c/.test(unitSpelling)) return NaN;
  if (hasThousandsPattern && /^["i]/.test(unitSpelling) && text.includes(',')) return NaN;
  return Number(text.replace(',', '.'));
}

/** `121/2` is 12 1/2 without its space far more often than it is 60.5, so the result is NaN. */
function parseFraction(numerator: number, denominator: number): number {
  return numerator < denominator ? numerator / denominator : NaN;
}

function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

function convertFromCm(lengthCm: number, unit: LengthUnit): number {
  return unit === 'cm' ? lengthCm : lengthCm / CM_PER_INCH;
}

/** Returns the number alone, to one decimal: the initial text of a length field. */
export function formatLengthValue(lengthCm: number, unit: LengthUnit): string {
  return String(roundTo(convertFromCm(lengthCm, unit), 1));
}

/** Returns `412.5 cm` or `162.4 in`. */
export function formatLength(lengthCm: number, unit: LengthUnit): string {
  return `${formatLengthValue(lengthCm, unit)} ${unit}`;
}

/** Returns width × depth × height, as in `82 × 78 × 85 cm`. Sides under 10 keep one decimal. */
export function formatSize({ widthCm, depthCm, heightCm }: SizeCm, unit: LengthUnit): string {
  const sides = [widthCm, depthCm, heightCm]
    .map((sideCm) => convertFromCm(sideCm, unit))
    .map((side) => roundTo(side, side < 10 ? 1 : 0));
  return `${sides.join(' × ')} ${unit}`;
}

export const AREA_UNITS: Record<LengthUnit, string> = { cm: 'm²', in: 'ft²' };

export function convertAreaFromM2(areaM2: number, unit: LengthUnit): number {
  return unit === 'cm' ? areaM2 : areaM2 * SQUARE_FEET_PER_M2;
}

/** Returns `20.0 m²` or `215.3 ft²`, and a dash when there is no area. */
export function formatArea(areaM2: number | null, unit: LengthUnit): string {
  if (areaM2 === null) return '—';
  return `${convertAreaFromM2(areaM2, unit).toFixed(1)} ${AREA_UNITS[unit]}`;
}

export function scaleSize({ widthCm, heightCm, depthCm }: SizeCm, factor: number): SizeCm {
  return { widthCm: widthCm * factor, heightCm: heightCm * factor, depthCm: depthCm * factor };
}
