import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { exportBrowserPreview } from '../support/exportBundles';

/** Exports and serves the browser preview. `PREVIEW_URL` selects a running `npm run dev` instead. */
export async function servePreview(): Promise<{ url: string; close: () => void }> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: () => undefined };

  const server = createServer(sirv(await exportBrowserPreview(), { dotfiles: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://localhost:${port}`, close: () => void server.close() };
}
