import { createUsdz } from '../../../../dev/factories/glb';
import { unpackUsdz } from '../usdzPackage';

it('returns the entries by name', () => {
  expect(Object.keys(unpackUsdz(createUsdz()))).toEqual(['model.usda']);
});

it('reports a package cut at any length as truncated', () => {
  const usdz = createUsdz();

  for (let length = 40; length < usdz.length; length++) {
    expect(() => unpackUsdz(usdz.slice(0, length))).toThrow(
      expect.objectContaining({ code: 'file_truncated' }),
    );
  }
});

it('refuses a package that declares gigabytes of content before unpacking it', () => {
  const usdz = Buffer.from(createUsdz());
  const unpackedSizeOffset = usdz.indexOf('PK\x01\x02') + 24;
  usdz.writeUInt32LE(2_000_000_000, unpackedSizeOffset);

  expect(() => unpackUsdz(usdz)).toThrow(expect.objectContaining({ code: 'file_too_large' }));
});
