import { APPLE_ISSUER, AppleIdClient } from './apple/apple-id-client.js';
import type { AppleIdentityProvider } from './apple/apple-identity-provider.js';
import { createPurchaseVerifiers } from './billing/create-purchase-verifiers.js';
import type { PurchaseVerifiers } from './billing/purchase-verifier.js';
import type { Config } from './config/config.js';
import { createFileStore } from './file-store/create-file-store.js';
import type { FileStore } from './file-store/file-store.js';
import type { Mailer } from './mail/mailer.js';
import { SmtpMailer } from './mail/smtp-mailer.js';

/** What an entry point hands to the server. `null` means that the feature is not configured. */
export interface Dependencies {
  config: Config;
  fileStore: FileStore;
  mailer: Mailer | null;
  appleIdentityProvider: AppleIdentityProvider | null;
  purchaseVerifiers: PurchaseVerifiers;
}

export function createDependencies(config: Config): Dependencies {
  const { SMTP_URL, MAIL_FROM } = config;
  return {
    config,
    fileStore: createFileStore(config),
    mailer: SMTP_URL && MAIL_FROM ? new SmtpMailer(SMTP_URL, MAIL_FROM) : null,
    appleIdentityProvider: createAppleIdClient(config),
    purchaseVerifiers: createPurchaseVerifiers(config),
  };
}

function createAppleIdClient(config: Config): AppleIdClient | null {
  const { APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = config;
  if (!APPLE_CLIENT_ID || !APPLE_TEAM_ID || !APPLE_KEY_ID || !APPLE_PRIVATE_KEY) return null;
  return new AppleIdClient({
    baseUrl: APPLE_ISSUER,
    clientId: APPLE_CLIENT_ID,
    teamId: APPLE_TEAM_ID,
    keyId: APPLE_KEY_ID,
    privateKeyPem: APPLE_PRIVATE_KEY,
  });
}
