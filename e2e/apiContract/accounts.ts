import { randomUUID } from 'node:crypto';

import { readData } from '@/services/api/apiClient';

import { waitUntil } from '../../scripts/support/waitUntil';
import type { Backend } from './backends';
import { createApi, createUser, PASSWORD } from './contractUser';

export function describeAccounts(getBackend: () => Backend): void {
  const getPublicClient = () => createApi(getBackend()).publicClient;
  const logIn = (email: string, password: string) =>
    readData(getPublicClient().POST('/auth/login', { body: { email, password } }));
  const refresh = (refreshToken: string) =>
    readData(getPublicClient().POST('/auth/refresh', { body: { refreshToken } }));

  describe('sessions', () => {
    it('logs in whatever the case and spacing of the email', async () => {
      const { email, session } = await createUser(getBackend());

      expect((await logIn(` ${email.toUpperCase()} `, PASSWORD)).user).toEqual(session.user);
    });

    it('refuses a wrong password', async () => {
      const { email } = await createUser(getBackend());

      await expect(logIn(email, 'wrong')).rejects.toMatchObject({
        status: 401,
        code: 'invalid_credentials',
      });
    });

    it('refuses a second sign-up with the same email', async () => {
      const { email } = await createUser(getBackend());

      const call = getPublicClient().POST('/auth/signup', { body: { email, password: PASSWORD } });

      await expect(call).rejects.toMatchObject({ status: 409, code: 'email_taken' });
    });

    it('accepts the previous refresh token while its successor is unused', async () => {
      const { session } = await createUser(getBackend());
      await refresh(session.refreshToken);

      expect((await refresh(session.refreshToken)).user.id).toBe(session.user.id);
    });

    it('revokes the session when an older refresh token is reused', async () => {
      const { session } = await createUser(getBackend());
      const latest = await refresh((await refresh(session.refreshToken)).refreshToken);

      await expect(refresh(session.refreshToken)).rejects.toMatchObject({
        code: 'invalid_refresh_token',
      });

      await expect(refresh(latest.refreshToken)).rejects.toMatchObject({ status: 401 });
    });

    it('ends the session at logout', async () => {
      const { session, client } = await createUser(getBackend());

      await getPublicClient().POST('/auth/logout', {
        body: { refreshToken: session.refreshToken },
      });

      await expect(client.GET('/account')).rejects.toMatchObject({ status: 401 });
    });

    it('ends the session of the Bearer token at a logout with no refresh token', async () => {
      const { client } = await createUser(getBackend());

      await client.POST('/auth/logout', { body: {} });

      await expect(client.GET('/account')).rejects.toMatchObject({ status: 401 });
    });

    it('accepts an Apple nonce once', async () => {
      const { nonce } = await readData(getPublicClient().POST('/auth/apple/nonce'));
      const body = { identityToken: `fake:${randomUUID()}:${nonce}` };

      expect((await readData(getPublicClient().POST('/auth/apple', { body }))).isNewUser).toBe(
        true,
      );

      await expect(getPublicClient().POST('/auth/apple', { body })).rejects.toMatchObject({
        code: 'invalid_apple_token',
      });
    });

    it('resets the password with the emailed code', async () => {
      const { email } = await createUser(getBackend());
      await getPublicClient().POST('/auth/password-reset', { body: { email } });
      const code = await waitUntil(() => getBackend().findResetCode(email));

      await getPublicClient().POST('/auth/password-reset/confirm', {
        body: { email, code, password: 'another password' },
      });

      expect((await logIn(email, 'another password')).user.email).toBe(email);
    });
  });

  describe('account', () => {
    it('lists the three plans', async () => {
      expect((await readData(getPublicClient().GET('/plans'))).items).toEqual([
        { id: 'free', maxCloudModels: 5, maxActiveLinks: 1, maxViewsPerLink: 50 },
        { id: 'pro', maxCloudModels: 100, maxActiveLinks: 20, maxViewsPerLink: 2_000 },
        { id: 'business', maxCloudModels: 1_000, maxActiveLinks: 200, maxViewsPerLink: 10_000 },
      ]);
    });

    it('reports the purchased plan and its usage', async () => {
      const user = await createUser(getBackend(), 'pro');
      await user.createLink();

      expect(await readData(user.client.GET('/account'))).toMatchObject({
        plan: { id: 'pro' },
        subscription: { store: 'apple' },
        usage: { cloudModelCount: 1, activeLinkCount: 1 },
      });
    });

    it('refuses another account’s receipt', async () => {
      const [buyer, other] = [await createUser(getBackend()), await createUser(getBackend())];
      const receipt = `fake:pro:${buyer.session.user.id}:${randomUUID()}`;

      const call = other.client.POST('/billing/purchases', { body: { store: 'apple', receipt } });

      await expect(call).rejects.toMatchObject({ code: 'purchase_owned_by_another_account' });
    });

    it('no longer logs in after the account is deleted', async () => {
      const { client, email } = await createUser(getBackend());

      await client.DELETE('/account');

      await expect(logIn(email, PASSWORD)).rejects.toMatchObject({ code: 'invalid_credentials' });
    });

    it('lists an API key without its secret, until it is revoked', async () => {
      const { client } = await createUser(getBackend(), 'business');
      const { key, ...apiKey } = await readData(
        client.POST('/api-keys', { body: { name: 'Web shop' } }),
      );
      expect(key.startsWith(apiKey.prefix)).toBe(true);
      expect((await readData(client.GET('/api-keys'))).items).toEqual([apiKey]);

      await client.DELETE('/api-keys/{id}', { params: { path: { id: apiKey.id } } });

      expect((await readData(client.GET('/api-keys'))).items).toEqual([]);
    });

    it('refuses an API key below the Business plan', async () => {
      const { client } = await createUser(getBackend(), 'pro');

      const call = client.POST('/api-keys', { body: { name: 'Web shop' } });

      await expect(call).rejects.toMatchObject({ status: 403, limit: 'api_keys' });
    });
  });
}
