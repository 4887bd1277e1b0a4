import { createHmac, timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { type Config, InjectConfig } from '../config/config.js';
import { deriveKey } from '../config/derive-key.js';

export const FILE_TOKEN_LIFETIME_MS = 30 * 60_000;

/** Signs the path segment that gives an admitted visitor one revision of a link's share files. */
@Injectable()
export class FileTokenSigner {
  private readonly key: Buffer;

  constructor(@InjectConfig() config: Config) {
    this.key = deriveKey(config, 'share-file-token');
  }

  createToken(slug: string, shareRevision: number): string {
    return this.signToken(slug, shareRevision, Date.now() + FILE_TOKEN_LIFETIME_MS);
  }

  /** Returns the share revision, or undefined when `token` is forged or expired. */
  verifyToken(slug: string, token: string): number | undefined {
    const [shareRevision = NaN, expiresAtMs = NaN] = token.split('.', 2).map(Number);
    const actual = Buffer.from(token);
    const expected = Buffer.from(this.signToken(slug, shareRevision, expiresAtMs));
    const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
    return isAuthentic && Date.now() < expiresAtMs ? shareRevision : undefined;
  }

  private signToken(slug: string, shareRevision: number, expiresAtMs: number): string {
    const claims = `${shareRevision}.${expiresAtMs}`;
    const signature = createHmac('sha256', this.key)
      .update(`${slug}.${claims}`)
      .digest('base64url');
    return `${claims}.${signature}`;
  }
}
