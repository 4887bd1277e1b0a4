import { createPrivateKey, type KeyObject } from 'node:crypto';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey, SignJWT } from 'jose';
import { z } from 'zod';
import { ApiError } from '../http/api-error.js';
import { type AppleIdentity, AppleIdentityProvider } from './apple-identity-provider.js';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 8000;

const claimsSchema = z.object({ sub: z.string(), nonce: z.string(), email: z.string().optional() });
const tokenResponseSchema = z.object({ refresh_token: z.string() });

export interface AppleIdOptions {
  baseUrl: string;
  clientId: string;
  teamId: string;
  keyId: string;
  privateKeyPem: string;
}

/** The Sign in with Apple REST API. */
export class AppleIdClient extends AppleIdentityProvider {
  private readonly keySet: JWTVerifyGetKey;
  private readonly privateKey: KeyObject;

  constructor(private readonly options: AppleIdOptions) {
    super();
    this.keySet = createRemoteJWKSet(new URL('/auth/keys', options.baseUrl));
    this.privateKey = createPrivateKey(options.privateKeyPem);
  }

  async verifyIdentityToken(identityToken: string): Promise<AppleIdentity> {
    try {
      const { payload } = await jwtVerify(identityToken, this.keySet, {
        algorithms: ['RS256'],
        issuer: APPLE_ISSUER,
        audience: this.options.clientId,
        requiredClaims: ['exp', 'sub', 'nonce'],
      });
      const { sub, email, nonce } = claimsSchema.parse(payload);
      return { subject: sub, email, nonce };
    } catch (error) {
      if (isTokenError(error))
        throw new ApiError('invalid_apple_token', `identityToken: ${error.message}`);
      throw new ApiError('unavailable', "Apple's public keys could not be fetched");
    }
  }

  async exchangeAuthorizationCode(authorizationCode: string): Promise<string> {
    const response = await this.postForm('/auth/token', {
      grant_type: 'authorization_code',
      code: authorizationCode,
    });
    return tokenResponseSchema.parse(await response.json()).refresh_token;
  }

  async revokeRefreshToken(refreshToken: string): Promise<void> {
    await this.postForm('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
  }

  private async postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const response = await fetch(new URL(path, this.options.baseUrl), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: this.options.clientId,
        client_secret: await this.createClientSecret(),
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(
        `Apple answered POST ${path} with ${response.status}: ${await response.text()}`,
      );
    }
    return response;
  }

  private createClientSecret(): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: this.options.keyId })
      .setIssuer(this.options.teamId)
      .setSubject(this.options.clientId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(this.privateKey);
  }
}

const KEY_SET_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

function isTokenError(error: unknown): error is errors.JOSEError {
  return error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code);
}
