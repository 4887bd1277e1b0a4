export interface AppleIdentity {
  subject: string;
  email: string | undefined;
  nonce: string;
}

export abstract class AppleIdentityProvider {
  /** Rejects with `invalid_apple_token` unless the signature, issuer, audience and expiry hold. */
  abstract verifyIdentityToken(identityToken: string): Promise<AppleIdentity>;
  /** Returns the refresh token, which is needed only to revoke access when the account is deleted. */
  abstract exchangeAuthorizationCode(authorizationCode: string): Promise<string>;
  abstract revokeRefreshToken(refreshToken: string): Promise<void>;
}
