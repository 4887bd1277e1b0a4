import fc from 'fast-check';

import { formatArea, formatLength, formatSize, parseLengthCm } from '../length';

describe('parseLengthCm', () => {
  it.each([
    ['412', 412],
    ['412,5', 412.5],
    ['412.', 412],
    ['.5', 0.5],
    ['  412.5 CM ', 412.5],
    ['4.1 m', 410],
    ['4,125m', 412.5],
    ['1 m 20', 120],
    ['1m 20cm', 120],
    ['4125 mm', 412.5],
    ['4,125 mm', 412.5],
    ['1\u202f200', 1200],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['４１２', 412],
    ['٤١٢٫٥', 412.5],
    [`12' 6 1/2"`, 382.27],
    ['12’ 6½”', 382.27],
    [`12'-6 1/2''`, 382.27],
    ['12 ft. 6 in.', 381],
    [`12'6`, 381],
    ['3 feet', 91.44],
    ['12 feet, 6 inches', 381],
    ['6¹⁄₂"', 16.51],
    ['1 m 05', 105],
    ['1 m 5 cm', 105],
  ])('reads %j as %d cm', (text, expectedCm) => {
    expect(parseLengthCm(text, 'cm')).toBe(expectedCm);
  });

  it.each([
    ['10', 25.4],
    ['6 1/2', 16.51],
    ['6.125', 15.5575],
    ['30 cm', 30],
  ])('reads %j as %d cm when the field unit is inches', (text, expectedCm) => {
    expect(parseLengthCm(text, 'in')).toBe(expectedCm);
  });

  it.each([
    '',
    ' ',
    '.',
    'abc',
    '-5',
    '1e3',
    '4 5',
    '1.2.3',
    '1/0',
    '5 kg',
    '20 cm 1 m',
    '200x300',
  ])('returns null for %j', (text) => {
    expect(parseLengthCm(text, 'cm')).toBeNull();
  });

  it.each(['1,200', '1.200 cm'])('returns null for the locale-dependent %j', (text) => {
    expect(parseLengthCm(text, 'cm')).toBeNull();
  });

  it.each(['20 m²', '4²', '121/2"', '1 m 5', '2m400', '2.5 100'])(
    'returns null for the ambiguous %j',
    (text) => {
      expect(parseLengthCm(text, 'cm')).toBeNull();
    },
  );

  it('reads a tape measurement in any common notation', () => {
    const notations = fc.tuple(
      fc.constantFrom(`'`, `' `, '’', `'-`, ' ft ', 'ft. ', ' feet, '),
      fc.constantFrom(' ', '-'),
      fc.constantFrom('', '"', '”', `''`, ' in', ' inches'),
    );
    const parts = fc.tuple(fc.nat(300), fc.nat(11), fc.integer({ min: 1, max: 15 }));
    fc.assert(
      fc.property(parts, notations, ([feet, inches, sixteenths], [footMark, gap, inchMark]) => {
        const text = `${feet}${footMark}${inches}${gap}${sixteenths}/16${inchMark}`;
        expect(parseLengthCm(text, 'cm')).toBeCloseTo(
          (feet * 12 + inches + sixteenths / 16) * 2.54,
          5,
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('reads back any formatted length within its rounding', () => {
    const lengths = fc.double({ min: 0, max: 100_000, noNaN: true });
    fc.assert(
      fc.property(lengths, fc.constantFrom('cm', 'in'), (lengthCm, unit) => {
        const parsedCm = parseLengthCm(formatLength(lengthCm, unit), 'cm');
        expect(Math.abs(parsedCm - lengthCm)).toBeLessThan(0.13);
      }),
      { seed: 1 },
    );
  });

  it('returns null or a finite non-negative number for any text', () => {
    const typedText = fc.string({ unit: fc.constantFrom(...`0129 .,/-'"mcinft½`) });
    fc.assert(
      fc.property(typedText, (text) => {
        const parsedCm = parseLengthCm(text, 'cm');
        return parsedCm === null || (Number.isFinite(parsedCm) && parsedCm >= 0);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('formatSize', () => {
  it('orders the sides as width, depth, height', () => {
    expect(formatSize({ widthCm: 82.4, depthCm: 78, heightCm: 85 }, 'cm')).toBe('82 × 78 × 85 cm');
  });

  it('keeps one decimal on a side under 10', () => {
    expect(formatSize({ widthCm: 200, depthCm: 300, heightCm: 1.2 }, 'cm')).toBe(
      '200 × 300 × 1.2 cm',
    );
  });
});

describe('formatArea', () => {
  it.each([
    [20, 'cm', '20.0 m²'],
    [20, 'in', '215.3 ft²'],
    [null, 'cm', '—'],
  ])('formats %p in %s as %s', (areaM2, unit, expected) => {
    expect(formatArea(areaM2, unit)).toBe(expected);
  });
});
