import type { Fetch } from '@/services/api/transport';

import { createMemoryServer } from '../../dev/memory-server/memoryServer';
import { startDevServer } from '../../scripts/support/startDevServer';
import { createDevServerControls } from '../support/devServerControls';

export interface Backend extends ReturnType<typeof createDevServerControls> {
  url: string;
  fetch: Fetch;
  close: () => Promise<void>;
}

export function startMemoryBackend(): Promise<Backend> {
  const server = createMemoryServer();
  return Promise.resolve({
    url: server.url,
    fetch: server.fetch,
    updateLink(linkId, changes) {
      server.updateLink(linkId, changes);
      return Promise.resolve();
    },
    findResetCode: (email) => Promise.resolve(server.getAccount(email).resetCode),
    close: () => Promise.resolve(),
  });
}

export async function startRealBackend(): Promise<Backend> {
  const server = await startDevServer();
  return { ...server, ...createDevServerControls(server.url), fetch };
}
