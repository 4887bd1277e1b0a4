import { strToU8 } from 'fflate';

import type { FileStorage } from '@/services/fileStorage';
import { createSampleFiles, type SampleFiles } from '@/services/sampleFiles';

import { createGlb } from '../factories/glb';

/** Jest bundles no assets, so the model is a box of the sample's size and an image is a label. */
export function createFakeSampleFiles({ fileStorage }: { fileStorage: FileStorage }): SampleFiles {
  return createSampleFiles({
    fileStorage,
    copyAsset: (sample, assetName, path) =>
      fileStorage.writeBytes(
        path,
        assetName === 'model' ? createGlb(sample.sizeCm) : strToU8(`${sample.id} ${assetName}`),
      ),
  });
}
