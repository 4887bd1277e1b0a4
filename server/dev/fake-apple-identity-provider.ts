import { type AppleIdentity, AppleIdentityProvider } from '../src/apple/apple-identity-provider.js';
import { ApiError } from '../src/http/api-error.js';

/** Accepts the app's fake identity tokens, which have the form `fake:<subject>:<nonce>`. */
export class FakeAppleIdentityProvider extends AppleIdentityProvider {
  async verifyIdentityToken(identityToken: string): Promise<AppleIdentity> {
    const [prefix, subject, nonce] = identityToken.split(':');
    if (prefix !== 'fake' || !subject || !nonce) {
      throw new ApiError('invalid_apple_token', 'identityToken must be fake:<subject>:<nonce>');
    }
    return { subject, nonce, email: `${subject}@privaterelay.roomwright.test` };
  }

  async exchangeAuthorizationCode(authorizationCode: string): Promise<string> {
    return `fake-refresh-token:${authorizationCode}`;
  }

  async revokeRefreshToken(): Promise<void> {}
}
