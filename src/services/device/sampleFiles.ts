import { Asset } from 'expo-asset';

import type { FileStorage } from '../fileStorage';
import { createSampleFiles, type SampleFiles } from '../sampleFiles';

export function createDeviceSampleFiles({
  fileStorage,
}: {
  fileStorage: FileStorage;
}): SampleFiles {
  return createSampleFiles({
    fileStorage,
    async copyAsset(sample, assetName, path) {
      // In an Android release, `fromModule` marks an image as downloaded and gives its drawable
      // name as `localUri`. A new `Asset` has no such mark, so it is extracted to a real file.
      const { name, type, hash, uri } = Asset.fromModule(sample.assets[assetName]);
      const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
      await fileStorage.copyFromUri(localUri ?? uri, path);
    },
  });
}
