import { z } from 'zod';

import { scaleSize, type SizeCm } from '../length';
import { MODEL_FORMATS } from '../modelFile/modelFormat';
import { MODEL_UNITS, UNIT_FACTORS, type ModelUnit } from '../modelFile/modelUnit';
import { storableTextSchema } from '../storableText';

export const MAX_MODEL_NAME_LENGTH = 60;
export const MAX_MODEL_NOTES_LENGTH = 500;
export const MIN_MODEL_SCALE = 0.1;
export const MAX_MODEL_SCALE = 10;

export const modelNameSchema = storableTextSchema.trim().min(1).max(MAX_MODEL_NAME_LENGTH);
export const modelNotesSchema = storableTextSchema.max(MAX_MODEL_NOTES_LENGTH);
const modelScaleSchema = z.number().min(MIN_MODEL_SCALE).max(MAX_MODEL_SCALE);

export const modelSchema = z.object({
  id: z.string().min(1),
  ownerId: z.string().min(1),
  name: modelNameSchema,
  /** May name a deleted category, which means no category. */
  categoryId: z.string().nullable(),
  source: z.enum(['scan', 'import', 'sample']),
  /**
   * How the model shares floor space: a chair slides under a table, anything stands on a rug.
   * A room is a furnished plan that was saved for a link.
   */
  kind: z.enum(['rug', 'chair', 'table', 'room', 'other']),
  /** The sample, favorite rug or room plan that the model was made from. */
  sampleId: z.string().nullable(),
  notes: modelNotesSchema,

  /** Identifies immutable file content. Replacing the file assigns a new one. */
  fileId: z.string().min(1),
  isFileUploaded: z.boolean(),
  isThumbnailUploaded: z.boolean(),
  format: z.enum(MODEL_FORMATS),
  byteLength: z.number().int().positive(),
  /** The unit chosen for the file's coordinates. The three sides already include it. */
  fileUnit: z.enum(MODEL_UNITS),
  /** The sides exclude `scale`. A flat model has a side of 0. */
  widthCm: z.number().nonnegative(),
  heightCm: z.number().nonnegative(),
  depthCm: z.number().nonnegative(),
  scale: modelScaleSchema,
  /** Local to this phone. Null until the thumbnail of a pulled model is downloaded. */
  thumbnailPath: z.string().nullable(),

  createdAt: z.iso.datetime({ offset: true }),
  updatedAt: z.iso.datetime({ offset: true }),
});

export type Model = z.infer<typeof modelSchema>;
export type ModelEdits = Partial<
  Pick<Model, 'name' | 'categoryId' | 'notes' | 'scale' | 'fileUnit'>
>;

/** Returns the model that was made from the sample, favorite rug or room plan `originId`. */
export function findModelByOrigin(
  models: ReadonlyMap<string, Model>,
  originId: string,
): Model | undefined {
  return [...models.values()].find(({ sampleId }) => sampleId === originId);
}

/** Returns the size in the real world: the stored sides times `scale`. */
export function getTrueSizeCm(model: SizeCm & Pick<Model, 'scale'>): SizeCm {
  return scaleSize(model, model.scale);
}

/** Returns the sides, without `scale`, that `model` has when its file is read in `fileUnit`. */
export function getSizeInUnit(model: SizeCm & Pick<Model, 'fileUnit'>, fileUnit: ModelUnit) {
  return scaleSize(model, UNIT_FACTORS[fileUnit] / UNIT_FACTORS[model.fileUnit]);
}

export function applyModelEdits(model: Model, edits: ModelEdits): Model {
  return { ...model, ...edits, ...getSizeInUnit(model, edits.fileUnit ?? model.fileUnit) };
}
