import type { StoreApi } from 'zustand/vanilla';

import { ApiError, parseApiError } from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;

export type Fetch = (url: string, init?: RequestInit) => Promise<Response>;

export interface ServerStatus {
  /** False from a call that got no response until the next call that gets one. */
  isReachable: boolean;
  /** The server's clock minus the phone's clock. */
  clockOffsetMs: number;
}

/** A request that can be sent twice; the body of a `Request` can be read only once. */
interface JsonRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body: string | undefined;
  signal: AbortSignal;
}

interface TransportDependencies {
  fetch: Fetch;
  serverStatus: StoreApi<ServerStatus>;
}

export async function toJsonRequest(request: Request): Promise<JsonRequest> {
  return {
    url: request.url,
    method: request.method,
    headers: Object.fromEntries(request.headers.entries()),
    body: (await request.text()) || undefined,
    signal: request.signal,
  };
}

/** Resolves with a fully read 2xx response. Every other outcome rejects with an `ApiError`. */
export async function sendJsonRequest(
  { fetch, serverStatus }: TransportDependencies,
  { url, signal, ...init }: JsonRequest,
): Promise<Response> {
  const timeout = new AbortController();
  const timer = setTimeout(() => {
    timeout.abort();
  }, REQUEST_TIMEOUT_MS);

  let response: Response;
  let bodyText: string;
  try {
    response = await fetch(url, { ...init, signal: AbortSignal.any([signal, timeout.signal]) });
    // The body is read here so that the timeout also covers a response that stalls midway.
    bodyText = await response.text();
  } catch (cause) {
    if (signal.aborted) throw new ApiError('cancelled', `${init.method} ${url} was cancelled`);
    serverStatus.setState({ isReachable: false });
    const code = timeout.signal.aborted ? 'timeout' : 'network_error';
    throw new ApiError(code, `${init.method} ${url} received no response`, { cause });
  } finally {
    clearTimeout(timer);
  }

  const { status, headers } = response;
  serverStatus.setState({ isReachable: true });
  const serverTime = Date.parse(headers.get('Date') ?? '');
  if (!Number.isNaN(serverTime)) serverStatus.setState({ clockOffsetMs: serverTime - Date.now() });

  if (!response.ok) throw parseApiError(status, bodyText);
  // A Wi-Fi sign-in page answers any address with 200 and HTML.
  if (bodyText && !headers.get('Content-Type')?.includes('json')) {
    throw new ApiError('unexpected_response', `${url} did not return JSON`, { status });
  }
  return new Response(bodyText || null, { status });
}
