import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { exportJWK, type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { APPLE_ISSUER, AppleIdClient } from '../../src/apple/apple-id-client.js';

const CLIENT_ID = 'app.roomwright';
const TEAM_ID = 'TEAM123456';

export function createRsaKeyPair() {
  return generateKeyPairSync('rsa', { modulusLength: 2048 });
}

/** Serves a local key set and Apple's token routes, and returns the real client configured for it. */
export async function startLocalAppleServer() {
  const signingKeys = createRsaKeyPair();
  const teamKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const publicKey = { ...(await exportJWK(signingKeys.publicKey)), kid: 'local', alg: 'RS256' };
  const revokedTokens: string[] = [];

  const app = express().use(express.urlencoded());
  app.get('/auth/keys', (_request, response) => response.json({ keys: [publicKey] }));
  app.use(async (request, _response, next) => {
    const claims = { issuer: TEAM_ID, subject: request.body.client_id, audience: APPLE_ISSUER };
    await jwtVerify(request.body.client_secret, teamKeys.publicKey, claims);
    next();
  });
  app.post('/auth/token', (request, response) =>
    response.json({ refresh_token: `refresh-${request.body.code}` }),
  );
  app.post('/auth/revoke', (request, response) => {
    revokedTokens.push(request.body.token);
    response.end();
  });
  const listener = app.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    revokedTokens,
    client: new AppleIdClient({
      baseUrl: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
      clientId: CLIENT_ID,
      teamId: TEAM_ID,
      keyId: 'KEY1234567',
      privateKeyPem: teamKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    }),
    signIdentityToken(claims: JWTPayload, privateKey: KeyObject = signingKeys.privateKey) {
      const exp = Math.floor(Date.now() / 1000) + 600;
      return new SignJWT({ iss: APPLE_ISSUER, aud: CLIENT_ID, exp, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: 'local' })
        .sign(privateKey);
    },
    close: () => listener.close(),
  };
}
