import { z } from 'zod';
import type { JobDefinition } from '../jobs/job-definition.js';

/** Enqueued whenever a model that has a GLB gets a new `share_revision`. */
export const DERIVE_SHARE_FILES_JOB: JobDefinition<{ modelId: string }> = {
  name: 'derive_share_files',
  payloadSchema: z.object({ modelId: z.guid() }),
  maxAttempts: 5,
};

/** Added to the job's priority value while the model has no link, as no visitor is waiting for it. */
export const UNLINKED_PRIORITY_OFFSET = 10_000;

export function getDerivationJobKey(modelId: string): string {
  return `${DERIVE_SHARE_FILES_JOB.name}:${modelId}`;
}
