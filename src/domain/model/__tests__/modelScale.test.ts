import fc from 'fast-check';

import { parseScaleInput } from '../modelScale';

const SIZE = { widthCm: 80, heightCm: 90, depthCm: 70 };

it.each([
  ['widthCm', '160', 2],
  ['heightCm', '0,45 m', 0.5],
  ['depthCm', '7', 0.1],
  ['percent', '150', 1.5],
  ['percent', ' 12,5 % ', 0.125],
  ['percent', '1000', 10],
])('reads %s "%s" as scale %d', (field, text, expectedScale) => {
  expect(parseScaleInput({ field, text }, SIZE, 'cm').scale).toBeCloseTo(expectedScale, 10);
});

it('reads a bare number in the display unit', () => {
  const sizeCm = { ...SIZE, widthCm: 25.4 };

  expect(parseScaleInput({ field: 'widthCm', text: '20' }, sizeCm, 'in').scale).toBeCloseTo(2);
});

it.each([
  ['widthCm', ''],
  ['widthCm', 'wide'],
  ['percent', '2 m'],
  ['percent', "6'"],
])('reports %s "%s" as unreadable', (field, text) => {
  expect(parseScaleInput({ field, text }, SIZE, 'cm')).toEqual({ error: 'unreadable' });
});

it.each(['7.9', '801'])('reports width "%s" as out of range', (text) => {
  expect(parseScaleInput({ field: 'widthCm', text }, SIZE, 'cm')).toEqual({
    error: 'out_of_range',
  });
});

it('yields no scale outside 0.1 to 10 for any text, even for a side of 0', () => {
  const text = fc.oneof(fc.string(), fc.nat(2000).map(String));
  fc.assert(
    fc.property(text, fc.constantFrom('widthCm', 'heightCm', 'percent'), (text, field) => {
      const result = parseScaleInput({ field, text }, { ...SIZE, heightCm: 0 }, 'cm');
      return 'error' in result || (result.scale >= 0.1 && result.scale <= 10);
    }),
    { seed: 1 },
  );
});
