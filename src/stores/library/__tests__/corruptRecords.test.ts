import { createMemoryServer } from '../../../../dev/memory-server/memoryServer';
import { installFakeClock, startTestPhone } from '../../../../dev/testing/testPhone';
import { getOriginalPath } from '../modelPaths';

beforeEach(installFakeClock);

async function startPhoneWithCorruptModel(account, text) {
  const phone = await startTestPhone(createMemoryServer(), account);
  await phone.importModel('Table');
  const model = await phone.importModel('Chair');
  await phone.sync();
  const path = `owners/${model.ownerId}/models/${model.id}.json`;
  await phone.services.fileStorage.writeText(path, text);
  await phone.restart();
  return { phone, model, path };
}

it.each([
  ['truncated JSON', '{"schemaVersion":1,"rec'],
  ['an invalid record', '{"schemaVersion":1,"record":{"record":{"name":""}}}'],
  ['a later schemaVersion', '{"schemaVersion":2,"record":{}}'],
])('reports %s and loads the other records', async (_description, text) => {
  const { phone, path } = await startPhoneWithCorruptModel('guest', text);

  expect(phone.listModelNames()).toEqual(['Table']);
  expect(phone.stores.models.getState().corruptPaths).toEqual([path]);
});

it('keeps a corrupt record and the model file that it named', async () => {
  const { phone, model, path } = await startPhoneWithCorruptModel('guest', 'corrupt');

  await phone.importModel('Lamp');

  expect(await phone.services.fileStorage.readText(path)).toBe('corrupt');
  expect(await phone.services.fileStorage.exists(getOriginalPath(model))).toBe(true);
});

it('restores a corrupt record from the server without overwriting its text', async () => {
  const { phone } = await startPhoneWithCorruptModel('pro', 'corrupt');

  await phone.sync();

  const { fileStorage } = phone.services;
  const keptPath = fileStorage.listAllPaths().find((path) => path.endsWith('.corrupt'));
  expect(phone.listModelNames()).toEqual(['Chair', 'Table']);
  expect(await fileStorage.readText(keptPath)).toBe('corrupt');
});
