import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import type { SizeCm } from '@/domain/length';

import { waitUntil } from './waitUntil';

interface SharedLinkOptions {
  name: string;
  sizeCm: SizeCm;
  glb: Uint8Array;
  thumbnail?: Uint8Array;
  buyUrl?: string;
}

/** Signs up a new account on a real server, and creates a link to a new model through the API. */
export async function createSharedLink(serverUrl: string, options: SharedLinkOptions) {
  const { name, sizeCm, glb, thumbnail, buyUrl } = options;
  let accessToken = '';

  async function callApi(method: string, path: string, body?: object): Promise<unknown> {
    const isFile = body instanceof Uint8Array;
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        Authorization: `Bearer ${accessToken}`,
        'Content-Type': isFile ? 'application/octet-stream' : 'application/json',
      },
      body: isFile ? new Uint8Array(body) : JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} failed: ${await response.text()}`);
    return response.json();
  }

  const credentials = { email: `${randomUUID()}@roomwright.test`, password: randomUUID() };
  ({ accessToken } = z
    .object({ accessToken: z.string() })
    .parse(await callApi('POST', '/auth/signup', credentials)));

  const modelId = randomUUID();
  await callApi('POST', '/models', {
    ...sizeCm,
    id: modelId,
    name,
    source: 'import',
    format: 'glb',
    byteLength: glb.byteLength,
    scale: 1,
    updatedAt: new Date().toISOString(),
  });
  await callApi('PUT', `/models/${modelId}/file`, glb);
  if (thumbnail) await callApi('PUT', `/models/${modelId}/thumbnail`, thumbnail);
  const { id, url } = z
    .object({ id: z.string(), url: z.string() })
    .parse(await callApi('POST', '/links', { modelId, expiryDays: 7, viewLimit: 50, buyUrl }));

  async function getLink() {
    const linkSchema = z.object({ viewCount: z.number(), shareState: z.string() });
    return linkSchema.parse(await callApi('GET', `/links/${id}`));
  }

  return {
    url,
    getViewCount: async () => (await getLink()).viewCount,
    revokeLink: () => callApi('POST', `/links/${id}/revoke`),
    waitUntilPrepared: () => waitUntil(async () => (await getLink()).shareState !== 'preparing'),
  };
}
