import { isUnitConfirmationRequired, suggestModelUnit } from '../modelUnit';

const createSize = (widthCm) => ({ widthCm, heightCm: widthCm / 2, depthCm: 0 });

it.each([
  [0.99, true],
  [1, false],
  [2000, false],
  [2001, true],
])('for a largest side of %d cm, requires a unit: %s', (widthCm, expected) => {
  const model = { sizeCm: createSize(widthCm), hasDeclaredUnit: true };

  expect(isUnitConfirmationRequired(model)).toBe(expected);
});

it('requires a unit for a plausible size when the file declares none', () => {
  expect(isUnitConfirmationRequired({ sizeCm: createSize(80), hasDeclaredUnit: false })).toBe(true);
});

it.each([
  [600, 'm'],
  [601, 'cm'],
  [60_000, 'cm'],
  [168_649, 'mm'],
  [600_001, null],
])('for a largest side of %d cm, suggests %s', (widthCm, expected) => {
  expect(suggestModelUnit(createSize(widthCm))).toBe(expected);
});
