import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime();

export const offsetTimestampSchema = z.iso.datetime({
  offset: true,
  error: 'Expected a timestamp such as 2025-01-31T12:00:00Z or 2025-01-31T14:00:00+02:00',
});

/** A client's timestamp, converted to UTC and clamped so that a fast clock cannot win every write. */
export const clientTimestampSchema = offsetTimestampSchema.transform((text) =>
  new Date(Math.max(0, Math.min(Date.parse(text), Date.now()))).toISOString(),
);

/** `maxLength` is in code points. Accents are composed first, as macOS file names have them apart. */
export function createNameSchema(maxLength: number) {
  return z.string().trim().normalize().min(1).max(maxLength);
}
