import type { Sample } from '@/domain/sample/sample';

import { TEMPORARY_DIRECTORY, type FileStorage } from './fileStorage';

/**
 * Copies bundled sample assets into `FileStorage`. Each method returns a path that is shared by all
 * callers and valid until the next launch: copy the file to keep it, and never move or delete it.
 */
export interface SampleFiles {
  getModelPath(sample: Sample): Promise<string>;
  getThumbnailPath(sample: Sample): Promise<string>;
  getTopViewPath(sample: Sample): Promise<string>;
}

type SampleAssetName = keyof Sample['assets'];

interface SampleFilesDependencies {
  fileStorage: FileStorage;
  copyAsset: (sample: Sample, assetName: SampleAssetName, path: string) => Promise<void>;
}

const FILE_EXTENSIONS = { model: 'glb', thumbnail: 'jpg', topView: 'png' } as const;

export function createSampleFiles({
  fileStorage,
  copyAsset,
}: SampleFilesDependencies): SampleFiles {
  const pendingCopies = new Map<string, Promise<void>>();

  async function copyIfMissing(sample: Sample, assetName: SampleAssetName, path: string) {
    if (await fileStorage.exists(path)) return;
    // A copy that fails midway must not leave a truncated file at `path`.
    const partialPath = `${path}.partial`;
    await copyAsset(sample, assetName, partialPath);
    await fileStorage.move(partialPath, path);
  }

  async function getPath(sample: Sample, assetName: SampleAssetName): Promise<string> {
    const fileName = `${sample.id}-${sample.revision}.${FILE_EXTENSIONS[assetName]}`;
    const path = `${TEMPORARY_DIRECTORY}/samples/${fileName}`;
    const copy =
      pendingCopies.get(path) ??
      copyIfMissing(sample, assetName, path).finally(() => pendingCopies.delete(path));
    pendingCopies.set(path, copy);
    await copy;
    return path;
  }

  return {
    getModelPath: (sample) => getPath(sample, 'model'),
    getThumbnailPath: (sample) => getPath(sample, 'thumbnail'),
    getTopViewPath: (sample) => getPath(sample, 'topView'),
  };
}
