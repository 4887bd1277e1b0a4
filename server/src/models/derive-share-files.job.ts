import { z } from 'zod';
import type { JobDefinition } from '../jobs/job-definition.js';

/** Enqueued whenever a model that has a GLB gets a new `share_revision`. */
export const DERIVE_SHARE_FILES_JOB: JobDefinition<{ modelId: string }> = {
  name: 'derive_share_files',
  payloadSchema: z.object({ modelId: z.guid() }),
  maxAttempts: 5,
};
