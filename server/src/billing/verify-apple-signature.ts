import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

/** Apple's root also signs developers' certificates; only App Store ones have these extensions. */
export const APP_STORE_LEAF_OID = '1.2.840.113635.100.6.11.1';
export const APP_STORE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z
  .string()
  .transform((base64) => new X509Certificate(Buffer.from(base64, 'base64')));
// The third certificate is the sender's claim about the root, so it is never used.
const headerSchema = z.object({ x5c: z.tuple([certificateSchema, certificateSchema, z.string()]) });
const payloadSchema = z.looseObject({ signedDate: z.number() });

/** Returns the payload of an App Store JWS whose chain ends in `root`, and throws otherwise. */
export async function verifyAppleSignature(jws: string, root: X509Certificate): Promise<unknown> {
  const [leaf, intermediate] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
  if (!intermediate.ca || !isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate)) {
    throw new Error('The certificate chain does not end in the configured root');
  }
  if (
    !hasExtension(leaf, APP_STORE_LEAF_OID) ||
    !hasExtension(intermediate, APP_STORE_INTERMEDIATE_OID)
  ) {
    throw new Error('The certificates are not App Store certificates');
  }

  const verified = await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const payload = payloadSchema.parse(JSON.parse(Buffer.from(verified.payload).toString()));
  if (![leaf, intermediate, root].every((link) => isValidAt(link, payload.signedDate))) {
    throw new Error('A certificate was not valid at signedDate');
  }
  return payload;
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new ParsedCertificate(new Uint8Array(certificate.raw)).getExtension(oid) !== null;
}

function isValidAt(certificate: X509Certificate, timeMs: number): boolean {
  return Date.parse(certificate.validFrom) <= timeMs && timeMs <= Date.parse(certificate.validTo);
}
