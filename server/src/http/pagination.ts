import { z } from 'zod';
import { idSchema } from './common.schemas.js';

export const PAGE_SIZE = 200;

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

/** Reads one row more than `pageSize`, which shows whether another page follows. */
export async function readPage<Item>(
  readRows: (limit: number) => Promise<Item[]>,
  getCursor: (item: Item) => string,
  pageSize = PAGE_SIZE,
): Promise<Page<Item>> {
  const rows = await readRows(pageSize + 1);
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  return { items, nextCursor: rows.length > pageSize && lastItem ? getCursor(lastItem) : null };
}
