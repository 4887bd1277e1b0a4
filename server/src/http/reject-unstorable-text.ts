/** A JSON reviver. PostgreSQL cannot store NUL or an unpaired surrogate, and zod accepts both. */
export function rejectUnstorableText(key: string, value: unknown): unknown {
  if (!isStorable(key) || (typeof value === 'string' && !isStorable(value))) {
    throw new SyntaxError(
      `${JSON.stringify(key)} contains a NUL character or an unpaired surrogate`,
    );
  }
  return value;
}

function isStorable(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}
