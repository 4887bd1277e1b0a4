import { formatReadableSize } from '../readableSize';

it.each([
  [80, 'cm', '80 × 40 × 20 cm'],
  [8000, 'cm', '80 × 40 × 20 m'],
  [3048, 'in', '100 × 50 × 25 ft'],
  [0.08, 'cm', '0.8 × 0.4 × 0.2 mm'],
])('formats a width of %d cm for unit %s', (widthCm, unit, expectedText) => {
  const sizeCm = { widthCm, depthCm: widthCm / 2, heightCm: widthCm / 4 };

  expect(formatReadableSize(sizeCm, unit)).toBe(expectedText);
});
