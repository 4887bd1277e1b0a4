/**
 * An expected failure. Callers branch on `code` and screens translate it; `message` is technical
 * text for logs and is never shown.
 */
export class CodedError<Code extends string = string> extends Error {
  constructor(
    readonly code: Code,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'CodedError';
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof CodedError && error.code === code;
}
