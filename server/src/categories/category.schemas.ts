import { z } from 'zod';
import {
  clientTimestampSchema,
  createNameSchema,
  idSchema,
  timestampSchema,
} from '../http/common.schemas.js';
import { createPageSchema } from '../http/pagination.js';

const colorSchema = z.enum(['clay', 'amber', 'moss', 'teal', 'sky', 'plum', 'rose', 'stone']);

export const categorySchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    name: z.string(),
    color: colorSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Category' });

export const categoryPageSchema = createPageSchema('CategoryPage', categorySchema);

export const saveCategorySchema = z
  .object({ name: createNameSchema(30), color: colorSchema, updatedAt: clientTimestampSchema })
  .meta({ id: 'SaveCategoryRequest' });

export type Category = z.infer<typeof categorySchema>;
export type SaveCategoryRequest = z.infer<typeof saveCategorySchema>;
