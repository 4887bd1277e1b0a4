import 'reflect-metadata';
import { randomUUID, webcrypto } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import { CompactSign } from 'jose';
import { APP_STORE_INTERMEDIATE_OID, APP_STORE_LEAF_OID } from '../verify-apple-signature.js';

export const DAY_MS = 86_400_000;
export const APP_APPLE_ID = 1234;

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

interface Issuer {
  keys: webcrypto.CryptoKeyPair;
  certificate: x509.X509Certificate;
}

async function issueCertificate(
  subject: string,
  issuer: Issuer | null,
  { isCa = true, oid = '', notAfter = new Date(Date.now() + 365 * DAY_MS) } = {},
): Promise<Issuer> {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date(Date.now() - 365 * DAY_MS),
    notAfter,
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions: [
      new x509.BasicConstraintsExtension(isCa, undefined, true),
      ...(oid ? [new x509.Extension(oid, false, DER_NULL)] : []),
    ],
  });
  return { keys, certificate };
}

export function createRoot(): Promise<Issuer> {
  return issueCertificate('CN=Test Root', null);
}

/** Returns functions that sign App Store payloads with a new chain below `root`. */
export async function createAppStore(
  root: Issuer,
  overrides: { intermediate?: object; leaf?: object } = {},
) {
  const intermediate = await issueCertificate('CN=Test Intermediate', root, {
    oid: APP_STORE_INTERMEDIATE_OID,
    ...overrides.intermediate,
  });
  const leaf = await issueCertificate('CN=Test Leaf', intermediate, {
    isCa: false,
    oid: APP_STORE_LEAF_OID,
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  let signedDate = Date.now();

  const signPayload = (payload: object) =>
    new CompactSign(Buffer.from(JSON.stringify({ signedDate: ++signedDate, ...payload })))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.keys.privateKey);

  const signNotification = async (transaction: object, renewal = {}, data = {}) =>
    signPayload({
      data: {
        bundleId: 'app.roomwright',
        environment: 'Production',
        appAppleId: APP_APPLE_ID,
        signedTransactionInfo: await signPayload(transaction),
        signedRenewalInfo: await signPayload({ autoRenewStatus: 1, ...renewal }),
        ...data,
      },
    });

  return { signPayload, signNotification };
}

export function createTransaction(userId: string | undefined, overrides: object = {}) {
  return {
    originalTransactionId: randomUUID(),
    bundleId: 'app.roomwright',
    environment: 'Production',
    productId: 'app.roomwright.pro',
    appAccountToken: userId,
    purchaseDate: Date.now() - DAY_MS,
    expiresDate: Date.now() + 29 * DAY_MS,
    ...overrides,
  };
}
