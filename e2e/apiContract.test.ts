import { describeAccounts } from './apiContract/accounts';
import { startMemoryBackend, startRealBackend, type Backend } from './apiContract/backends';
import { describeLibrary } from './apiContract/library';
import { describeLinks } from './apiContract/links';

// The app's Jest tests run on the in-memory server. These show that it behaves like the real one.
describe.each([
  ['the in-memory server', startMemoryBackend],
  ['the real server', startRealBackend],
])('%s', (_name, startBackend) => {
  let backend: Backend;

  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.close());

  describeAccounts(() => backend);
  describeLibrary(() => backend);
  describeLinks(() => backend);
});
