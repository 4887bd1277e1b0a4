import { z } from 'zod';
import {
  clientTimestampSchema,
  createNameSchema,
  idSchema,
  timestampSchema,
} from '../http/common.schemas.js';
import { createPageSchema } from '../http/pagination.js';

export const MAX_MODEL_FILE_BYTES = 200 * 1024 * 1024;
export const NO_POSITIVE_SIDE_MESSAGE = 'One of widthCm, heightCm and depthCm must be above 0';
const MIN_NONZERO_SIDE_CM = 1e-9;
const MAX_SIDE_CM = 100_000_000;

const referenceSchema = z.string().min(1).max(100);
// A flat model's side can be rounding noise, which underflows in PostgreSQL when it is scaled.
const sideSchema = z
  .number()
  .min(0)
  .max(MAX_SIDE_CM)
  .overwrite((side) => (side < MIN_NONZERO_SIDE_CM ? 0 : side))
  .describe('Excludes `scale`.');
// A category's id is stored in lower case, so a reference to it has to be too.
const categoryIdSchema = referenceSchema.overwrite((id) => idSchema.safeParse(id).data ?? id);
const formatSchema = z.enum(['glb', 'usdz']);
const sourceSchema = z.enum(['scan', 'import', 'sample']);

const detailsSchema = z.object({
  name: createNameSchema(60),
  categoryId: categoryIdSchema.nullable(),
  kind: z.enum(['rug', 'chair', 'table', 'room', 'other']),
  notes: z.string().max(500),
});

const sizeSchema = z.object({
  fileUnit: z
    .enum(['m', 'cm', 'mm', 'in'])
    .describe("The unit chosen for the file's coordinates. The sides include it."),
  widthCm: sideSchema,
  heightCm: sideSchema,
  depthCm: sideSchema,
  scale: z.number().min(0.1).max(10),
});

const fileDescriptionSchema = sizeSchema.extend({
  fileId: referenceSchema.describe('Identifies the content of the original file.'),
  format: formatSchema,
  byteLength: z.int().min(1).max(MAX_MODEL_FILE_BYTES),
});

export const shareStateShape = {
  shareState: z
    .enum(['preparing', 'ready', 'failed'])
    .describe('Whether the files for the share page have been derived.'),
  shareFailureCode: z.string().nullable().describe('The reason, when `shareState` is `failed`.'),
};

export const modelSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    source: sourceSchema,
    sampleId: z.string().nullable(),
    ...detailsSchema.shape,
    ...fileDescriptionSchema.shape,
    fileVersion: z.int().describe('0 until the file is uploaded; increases when it is replaced.'),
    thumbnailVersion: z.int().describe('Increases with each new thumbnail.'),
    hasThumbnail: z.boolean(),
    hasGlb: z.boolean().describe('A converted GLB is stored beside the original.'),
    needsGlb: z
      .boolean()
      .describe('The server cannot decode the original and has no converted GLB.'),
    ...shareStateShape,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Model' });

export const modelPageSchema = createPageSchema('ModelPage', modelSchema);

export const createModelSchema = z
  .object({
    id: idSchema,
    source: sourceSchema,
    sampleId: referenceSchema.nullish(),
    ...detailsSchema.partial({ categoryId: true, kind: true, notes: true }).shape,
    ...fileDescriptionSchema.partial({ fileId: true, fileUnit: true }).shape,
    createdAt: clientTimestampSchema.optional(),
    updatedAt: clientTimestampSchema,
  })
  .refine(hasPositiveSide, NO_POSITIVE_SIDE_MESSAGE)
  .meta({ id: 'CreateModelRequest' });

export const createdModelSchema = z
  .object({
    model: modelSchema,
    uploadUrl: z.string().describe('PUT the file here, with the same Authorization header.'),
  })
  .meta({ id: 'CreatedModel' });

export const updateModelSchema = z
  .object({
    ...detailsSchema.shape,
    ...sizeSchema.shape,
    fileId: referenceSchema.describe(
      'The file that the sides and `scale` describe. They are ignored if it was replaced.',
    ),
    updatedAt: clientTimestampSchema.describe(
      'Defaults to now. An edit older than the stored one is ignored.',
    ),
  })
  .partial()
  .meta({ id: 'UpdateModelRequest' });

export const fileQuerySchema = z.object({
  fileId: referenceSchema
    .optional()
    .describe('Fails with `stale_file` when the model has another file by now.'),
});

export type Model = z.infer<typeof modelSchema>;
export type ModelSize = z.infer<typeof sizeSchema>;
export type ModelFormat = z.infer<typeof formatSchema>;
export type FileDescription = z.infer<typeof fileDescriptionSchema>;
export type CreateModelRequest = z.infer<typeof createModelSchema>;
export type CreatedModel = z.infer<typeof createdModelSchema>;
export type UpdateModelRequest = z.infer<typeof updateModelSchema>;
export type FileQuery = z.infer<typeof fileQuerySchema>;

/** A flat model has one side of 0, but a model with no extent cannot be scaled. */
export function hasPositiveSide(size: {
  widthCm: number;
  heightCm: number;
  depthCm: number;
}): boolean {
  return Math.max(size.widthCm, size.heightCm, size.depthCm) > 0;
}
