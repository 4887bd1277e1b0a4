import { formatViewItemSize, getSizePresets, parseSide } from '../viewItemSize';

it.each([
  ['1', 'cm', { sideCm: 1 }],
  ['1000', 'cm', { sideCm: 1000 }],
  [' 2,5 m ', 'cm', { sideCm: 250 }],
  ["5'", 'in', { sideCm: 152.4 }],
  ['0.9', 'cm', { error: 'out_of_range' }],
  ['1001', 'cm', { error: 'out_of_range' }],
  ['400', 'in', { error: 'out_of_range' }],
  ['', 'cm', { error: 'not_a_length' }],
  ['wide', 'cm', { error: 'not_a_length' }],
])('parses %j in %s', (text, unit, expected) => {
  expect(parseSide(text, unit)).toEqual(expected);
});

it('offers whole inches to a user of inches', () => {
  expect(formatViewItemSize('rug', getSizePresets('rug', 'in')[0], 'in')).toBe('60 × 96 in');
});
