import fc from 'fast-check';

import { modelNameSchema } from '../model';
import { deriveModelName, toFileName } from '../modelName';
import { getOpenedFileName } from '../openedFileUrl';

describe('deriveModelName', () => {
  it.each([
    ['oak_chair.GLB', 'oak chair'],
    ['Sofa v1.2.usdz.zip', 'Sofa v1.2'],
    ['.glb', 'Fallback'],
  ])('names "%s" "%s"', (fileName, expectedName) => {
    expect(deriveModelName(fileName, 'Fallback')).toBe(expectedName);
  });

  it('returns a valid, well-formed name for any file name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 120, size: 'max' }), (fileName) => {
        const name = deriveModelName(fileName, 'Fallback');
        return modelNameSchema.safeParse(name).success && name.isWellFormed();
      }),
      { seed: 1 },
    );
  });
});

it.each([
  ['Oak chair', 'Oak chair.glb'],
  ['../50% off: a/b', '50 off a b.glb'],
  ['...', 'model.glb'],
])('toFileName turns "%s" into "%s"', (name, expectedFileName) => {
  expect(toFileName(name, 'glb')).toBe(expectedFileName);
});

it.each([
  ['file:///Documents/Inbox/Oak%20chair.usdz', 'Oak chair.usdz'],
  ['content://documents/document/primary%3ADownload%2Fchair.glb', 'chair.glb'],
  ['file:///100%.glb', '100%.glb'],
  ['https://example.com/v/abc', null],
])('getOpenedFileName reads %s', (url, expectedName) => {
  expect(getOpenedFileName(url)).toBe(expectedName);
});
