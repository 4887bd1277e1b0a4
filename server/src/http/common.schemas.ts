import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime();

/** A client's timestamp, converted to UTC and clamped so that a fast clock cannot win every write. */
export const clientTimestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(Math.max(0, Math.min(Date.parse(text), Date.now()))).toISOString());

/** Counts code points, so that an emoji is one character. */
export function createNameSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1)
    .refine(
      (name) => Array.from(name).length <= maxLength,
      `Too big: expected at most ${maxLength} characters`,
    )
    .meta({ maxLength });
}
