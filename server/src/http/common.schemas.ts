import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime();

/** A client's timestamp, converted to UTC and clamped so that a fast clock cannot win every write. */
export const clientTimestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(Math.max(0, Math.min(Date.parse(text), Date.now()))).toISOString());

export function createNameSchema(maxLength: number) {
  return z.string().trim().min(1).max(maxLength);
}
