import type { Model } from '@/domain/model/model';
import { MODEL_FORMATS, type ModelFormat } from '@/domain/modelFile/modelFormat';
import { CACHE_DIRECTORY, type FileStorage } from '@/services/fileStorage';

import { getOwnerDirectory } from '../records/owner';

export type FileKey = Pick<Model, 'id' | 'ownerId' | 'fileId'>;

export function getModelFilesDirectory(ownerId: string): string {
  return `${getOwnerDirectory(ownerId)}/model-files`;
}

export function getCacheDirectory(ownerId: string): string {
  return `${CACHE_DIRECTORY}/${getModelFilesDirectory(ownerId)}`;
}

/** Holds one imported original and its pictures, so a replaced file leaves no stale picture. */
export function getFileDirectory({ id, ownerId, fileId }: FileKey): string {
  // An API client chooses its own `fileId`, which may hold any character and repeat across models.
  const fileName = fileId.replace(
    /[^\w-]/g,
    (character) => `.${character.charCodeAt(0).toString(16)}`,
  );
  return `${getModelFilesDirectory(ownerId)}/${id}_${fileName}`;
}

/** Holds the download and the conversions of one original. It may be deleted at any time. */
export function getModelCacheDirectory(model: FileKey): string {
  return `${CACHE_DIRECTORY}/${getFileDirectory(model)}`;
}

export async function deleteModelFiles(fileStorage: FileStorage, model: FileKey): Promise<void> {
  await fileStorage.delete(getFileDirectory(model));
  await fileStorage.delete(getModelCacheDirectory(model));
}

export function getDownloadPath(model: Model): string {
  return `${getModelCacheDirectory(model)}/original.${model.format}`;
}

export function getOriginalPath(model: FileKey & Pick<Model, 'format'>): string {
  return `${getFileDirectory(model)}/original.${model.format}`;
}

export function getThumbnailPath(model: FileKey): string {
  return `${getFileDirectory(model)}/thumbnail.jpg`;
}

export function getTopViewPath(model: FileKey): string {
  return `${getFileDirectory(model)}/top-view.png`;
}

export function getDerivedPath(model: Model, format: ModelFormat): string {
  return `${getModelCacheDirectory(model)}/derived-from-${model.fileUnit}.${format}`;
}

/** Returns the stored originals of a model whose record cannot be read. */
export async function findOriginalPaths(
  fileStorage: FileStorage,
  { id, ownerId }: Pick<Model, 'id' | 'ownerId'>,
): Promise<string[]> {
  const directory = getModelFilesDirectory(ownerId);
  const paths: string[] = [];
  for (const name of await fileStorage.listNames(directory)) {
    if (!name.startsWith(`${id}_`)) continue;
    for (const format of MODEL_FORMATS) {
      const path = `${directory}/${name}/original.${format}`;
      if (await fileStorage.exists(path)) paths.push(path);
    }
  }
  return paths;
}
