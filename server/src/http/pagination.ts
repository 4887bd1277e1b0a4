import { z } from 'zod';
import { idSchema } from './common.schemas.js';

export const PAGE_SIZE = 50;

export const idCursorQuerySchema = z.object({ cursor: idSchema.optional() });

export const numericCursorSchema = z
  .string()
  .regex(/^\d{1,15}$/, 'Expected a cursor from an earlier response')
  .transform(Number);

export type IdCursorQuery = z.infer<typeof idCursorQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(id: string, itemSchema: ItemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id });
}

/** `rows` is the result of a query with `LIMIT PAGE_SIZE + 1`; the extra row means another page. */
export function createPage<Item>(rows: Item[], getCursor: (item: Item) => string): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  return { items, nextCursor: rows.length > PAGE_SIZE && lastItem ? getCursor(lastItem) : null };
}
