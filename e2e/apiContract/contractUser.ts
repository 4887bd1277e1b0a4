import { randomUUID } from 'node:crypto';

import { createApiClient, readData } from '@/services/api/apiClient';
import { parseApiError } from '@/services/api/apiError';
import type { components } from '@/services/api/schema.generated';
import type { LinkChange, PlanId } from '@/services/api/types';

import { createGlb } from '../../dev/factories/glb';
import { createFakeKeyValueStore } from '../../dev/fakes/keyValueStore';
import type { Backend } from './backends';

type Schemas = components['schemas'];

export const PASSWORD = 'contract-password';
const SIZE_CM = { widthCm: 80, heightCm: 90, depthCm: 70 };
export const GLB = createGlb(SIZE_CM);

/** Returns a timestamp in the past. A higher `minute` is later. */
export function getPastTimestamp(minute: number): string {
  return new Date(Date.UTC(2026, 0, 1, 0, minute)).toISOString();
}

export function createApi({ url, fetch }: Backend) {
  return createApiClient({ apiUrl: url, fetch, secureStore: createFakeKeyValueStore() });
}

/** Signs up a new user, who calls `backend` through the app's own client. */
export async function createUser(backend: Backend, planId: PlanId = 'free') {
  const api = createApi(backend);
  const { client } = api;
  const email = `${randomUUID()}@contract.test`;
  const session = await readData(
    api.publicClient.POST('/auth/signup', { body: { email, password: PASSWORD } }),
  );
  await api.tokens.save(session);
  if (planId !== 'free') {
    const receipt = `fake:${planId}:${session.user.id}:${randomUUID()}`;
    await client.POST('/billing/purchases', { body: { store: 'apple', receipt } });
  }

  function transferFile(url: string, bytes?: Uint8Array): Promise<Response> {
    return api.tokens.authorize(async (headers) => {
      const init = bytes ? { method: 'PUT', headers, body: bytes.slice() } : { headers };
      const response = await backend.fetch(new URL(url, backend.url).href, init);
      if (!response.ok) throw parseApiError(response.status, await response.text());
      return response;
    });
  }

  function declareModel(overrides: Partial<Schemas['CreateModelRequest']> = {}) {
    const file = { format: 'glb', byteLength: GLB.length, ...SIZE_CM } as const;
    const details = { name: 'Oak chair', source: 'import', scale: 1 } as const;
    const body = {
      id: randomUUID(),
      ...details,
      ...file,
      updatedAt: getPastTimestamp(10),
      ...overrides,
    };
    return readData(client.POST('/models', { body }));
  }

  async function uploadModel(overrides: Partial<Schemas['CreateModelRequest']> = {}, bytes = GLB) {
    const { uploadUrl } = await declareModel({ byteLength: bytes.length, ...overrides });
    return (await (await transferFile(uploadUrl, bytes)).json()) as Schemas['Model'];
  }

  async function createLink(overrides: Partial<Schemas['CreateLinkRequest']> = {}) {
    const modelId = overrides.modelId ?? (await uploadModel()).id;
    return readData(
      client.POST('/links', { body: { modelId, expiryDays: 7, viewLimit: 10, ...overrides } }),
    );
  }

  return {
    ...{ email, session, client, transferFile, declareModel, uploadModel, createLink },
    changeLink: (id: string, body: LinkChange) =>
      readData(client.PATCH('/links/{id}', { params: { path: { id } }, body })),
    listLinks: async () => (await readData(client.GET('/links'))).items,
    listChanges: (cursor?: string) =>
      readData(client.GET('/changes', { params: { query: { cursor } } })),
  };
}
