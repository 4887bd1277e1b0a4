import { z } from 'zod';
import { createNameSchema, idSchema, timestampSchema } from '../http/common.schemas.js';
import { createPageSchema } from '../http/pagination.js';

const apiKeySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    prefix: z.string().describe('The first characters of the key, to tell keys apart.'),
    lastUsedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ApiKey' });

export const apiKeyPageSchema = createPageSchema('ApiKeyPage', apiKeySchema);

export const createApiKeySchema = z
  .object({ name: createNameSchema(60) })
  .meta({ id: 'CreateApiKeyRequest' });

export const createdApiKeySchema = apiKeySchema
  .extend({ key: z.string().describe('Returned only here. Send it as a Bearer token.') })
  .meta({ id: 'CreatedApiKey' });

export type ApiKey = z.infer<typeof apiKeySchema>;
export type CreateApiKeyRequest = z.infer<typeof createApiKeySchema>;
export type CreatedApiKey = z.infer<typeof createdApiKeySchema>;
