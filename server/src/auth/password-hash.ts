import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose accented letters, so passwords are normalized first.
const UNICODE_FORM = 'NFKC';

/** Uses the library's defaults: Argon2id with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize(UNICODE_FORM));
}
