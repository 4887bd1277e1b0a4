import { Injectable } from '@nestjs/common';
import { errors, type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { type Config, InjectConfig } from '../config/config.js';
import { deriveKey } from '../config/derive-key.js';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME = '15m';

const accessClaimsSchema = z.object({ sessionId: z.string() });
const refreshClaimsSchema = accessClaimsSchema.extend({ generation: z.int() });

export type RefreshClaims = z.infer<typeof refreshClaimsSchema>;

/** Signs and verifies tokens. The `read` methods return undefined for an invalid or expired one. */
@Injectable()
export class SessionTokens {
  private readonly accessKey: Buffer;
  private readonly refreshKey: Buffer;

  constructor(@InjectConfig() config: Config) {
    this.accessKey = deriveKey(config, 'access-token');
    this.refreshKey = deriveKey(config, 'refresh-token');
  }

  signAccessToken(sessionId: string): Promise<string> {
    return new SignJWT({ sessionId })
      .setProtectedHeader({ alg: ALGORITHM })
      .setIssuedAt()
      .setExpirationTime(ACCESS_TOKEN_LIFETIME)
      .sign(this.accessKey);
  }

  /** Deterministic, so that a repeated refresh returns the same successor. The session expires it. */
  signRefreshToken(claims: RefreshClaims): Promise<string> {
    return new SignJWT(claims).setProtectedHeader({ alg: ALGORITHM }).sign(this.refreshKey);
  }

  async readAccessToken(token: string): Promise<{ sessionId: string } | undefined> {
    return accessClaimsSchema.safeParse(await verifyToken(token, this.accessKey)).data;
  }

  async readRefreshToken(token: string): Promise<RefreshClaims | undefined> {
    return refreshClaimsSchema.safeParse(await verifyToken(token, this.refreshKey)).data;
  }
}

async function verifyToken(token: string, key: Buffer): Promise<JWTPayload | undefined> {
  try {
    return (await jwtVerify(token, key, { algorithms: [ALGORITHM] })).payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
