import type { Config } from '../config/config.js';
import { AppStoreVerifier } from './app-store-verifier.js';
import { GOOGLE_PLAY_API_URL, GOOGLE_TOKEN_URL, PlayStoreVerifier } from './play-store-verifier.js';
import type { PurchaseVerifiers } from './purchase-verifier.js';

export function createPurchaseVerifiers(config: Config): PurchaseVerifiers {
  return { apple: createAppStoreVerifier(config), google: createPlayStoreVerifier(config) };
}

function createAppStoreVerifier(config: Config): AppStoreVerifier | null {
  if (!config.APP_STORE_ROOT_CERTIFICATE || !config.APP_STORE_APP_ID) return null;
  return new AppStoreVerifier({
    rootCertificatePem: config.APP_STORE_ROOT_CERTIFICATE,
    bundleId: config.APP_ID,
    appAppleId: config.APP_STORE_APP_ID,
    acceptsSandbox: config.APP_STORE_ACCEPTS_SANDBOX,
  });
}

function createPlayStoreVerifier(config: Config): PlayStoreVerifier | null {
  if (!config.GOOGLE_PLAY_CLIENT_EMAIL || !config.GOOGLE_PLAY_PRIVATE_KEY) return null;
  return new PlayStoreVerifier({
    tokenUrl: GOOGLE_TOKEN_URL,
    apiUrl: GOOGLE_PLAY_API_URL,
    packageName: config.APP_ID,
    clientEmail: config.GOOGLE_PLAY_CLIENT_EMAIL,
    privateKeyPem: config.GOOGLE_PLAY_PRIVATE_KEY,
  });
}
