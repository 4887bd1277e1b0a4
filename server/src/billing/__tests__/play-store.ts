import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { jwtVerify } from 'jose';
import { PlayStoreVerifier } from '../play-store-verifier.js';

const CLIENT_EMAIL = 'billing@example.test';
const ACCESS_TOKEN = 'access-token';

/** Serves Google's token and subscription routes. A number in `subscriptions` is an HTTP status. */
export async function startPlayStore() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const subscriptions = new Map<string, object | number>();

  const app = express();
  app.post('/token', express.urlencoded(), async (request, response) => {
    await jwtVerify(request.body.assertion, publicKey, {
      issuer: CLIENT_EMAIL,
      audience: `${url}/token`,
    });
    response.json({ access_token: ACCESS_TOKEN, expires_in: 3600 });
  });
  app.get(
    '/androidpublisher/v3/applications/app.roomwright/purchases/subscriptionsv2/tokens/:token',
    (request, response) => {
      const isAuthorized = request.get('Authorization') === `Bearer ${ACCESS_TOKEN}`;
      const subscription = isAuthorized ? (subscriptions.get(request.params.token) ?? 400) : 401;
      if (typeof subscription === 'number') response.sendStatus(subscription);
      else response.json(subscription);
    },
  );
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url: string = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  const verifier = new PlayStoreVerifier({
    tokenUrl: `${url}/token`,
    apiUrl: url,
    packageName: 'app.roomwright',
    clientEmail: CLIENT_EMAIL,
    privateKeyPem: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  });
  return { subscriptions, verifier, close: () => httpServer.close() };
}
