import { z } from 'zod';

/** A surrogate pair, which is captured, or else a NUL or half of a pair. */
const UNSTORABLE_CHARACTER = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;

/**
 * Text that users type or paste. It drops the characters that the server refuses, such as the half
 * of an emoji that a field's length limit leaves, since a record that held one would never sync.
 */
export const storableTextSchema = z
  .string()
  .overwrite((text) => text.replace(UNSTORABLE_CHARACTER, '$1'));
