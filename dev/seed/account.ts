import { TEST_PASSWORD } from '../memory-server/state';
import type { Seed } from './seed';

/** For the Business login. */
export const seedApiKeys: Seed = async ({ services }) => {
  for (const name of ['Showroom kiosk', 'Web shop']) {
    await services.api.client.POST('/api-keys', { body: { name } });
  }
};

/** Signs up a Free account that no other test uses. Launch with `account: 'none'`. */
export const seedNewAccount: Seed = async ({ stores, services }) => {
  const email = `${services.idGenerator.createId()}@roomwright.test`;
  await stores.session.getState().signUp({ email, password: TEST_PASSWORD });
};
