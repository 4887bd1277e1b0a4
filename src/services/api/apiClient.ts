import createClient, { type Client } from 'openapi-fetch';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SecureStore } from '../secureStore';
import { ApiError } from './apiError';
import type { paths } from './schema.generated';
import { createTokenManager, type TokenManager } from './tokenManager';
import { sendJsonRequest, toJsonRequest, type Fetch, type ServerStatus } from './transport';

/** Calls on both clients reject with an `ApiError`; they never resolve with an `error`. */
export interface ApiClient {
  baseUrl: string;
  /** Sends the access token, and refreshes it once on a 401. */
  client: Client<paths>;
  /** Sends no token: for sign-in and for shared links. */
  publicClient: Client<paths>;
  tokens: TokenManager;
  serverStatus: StoreApi<ServerStatus>;
}

interface ApiClientDependencies {
  apiUrl: string;
  fetch: Fetch;
  secureStore: SecureStore;
}

export function createApiClient({ apiUrl, fetch, secureStore }: ApiClientDependencies): ApiClient {
  const serverStatus = createStore<ServerStatus>(() => ({ isReachable: true, clockOffsetMs: 0 }));
  const transport = { fetch, serverStatus };

  const publicClient = createClient<paths>({
    baseUrl: apiUrl,
    fetch: async (request) => sendJsonRequest(transport, await toJsonRequest(request)),
  });

  const tokens = createTokenManager({
    secureStore,
    requestRefresh: (refreshToken) =>
      readData(publicClient.POST('/auth/refresh', { body: { refreshToken } })),
  });

  const client = createClient<paths>({
    baseUrl: apiUrl,
    fetch(request) {
      const pendingRequest = toJsonRequest(request);
      return tokens.authorize(async (authorization) => {
        const { headers, ...rest } = await pendingRequest;
        return sendJsonRequest(transport, { ...rest, headers: { ...headers, ...authorization } });
      });
    },
  });

  return { baseUrl: apiUrl, client, publicClient, tokens, serverStatus };
}

/** Resolves with the response body of `call`. A call that returns no body is simply awaited. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new ApiError('unexpected_response', 'The response has no body');
  return data;
}
