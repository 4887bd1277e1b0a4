import type { Model } from '@/domain/model/model';

import { toThumbnailChange } from '../library/modelFileCache';
import type { RetryTracker } from './retryTracker';
import type { SyncContext } from './syncContext';

/** About two screens of cards. Each batch re-sorts and re-renders the list once. */
const BATCH_SIZE = 24;

const getRetryKey = ({ fileId }: Model) => `thumbnail/${fileId}`;

/** Downloads the missing thumbnails, newest model first, as the list shows them. */
export async function downloadThumbnails(
  { collections, modelFiles, signal }: SyncContext,
  retries: RetryTracker,
  canRun: () => boolean,
): Promise<void> {
  const { store, entries } = collections.models;
  const models = [...store.getState().records.values()]
    .filter((model) => model.isThumbnailUploaded && model.thumbnailPath === null)
    .filter((model) => retries.isDue(getRetryKey(model)))
    .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));

  function recordFailure(model: Model, error: unknown): void {
    retries.recordFailure(getRetryKey(model), error);
  }

  for (let start = 0; start < models.length; start += BATCH_SIZE) {
    const downloadedModels: Model[] = [];
    for (const model of models.slice(start, start + BATCH_SIZE)) {
      if (!canRun()) break;
      try {
        await modelFiles.getThumbnailPath(model, { signal });
        downloadedModels.push(model);
      } catch (error) {
        recordFailure(model, error);
      }
    }
    await entries.changeAll(downloadedModels.map(toThumbnailChange)).catch((error: unknown) => {
      for (const model of downloadedModels) recordFailure(model, error);
    });
  }
}
