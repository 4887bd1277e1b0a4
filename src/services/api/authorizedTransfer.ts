import { FileStorageError } from '../fileStorage';
import type { FileTransfer } from '../fileTransfer';
import type { ApiClient } from './apiClient';
import { ApiError, parseApiError } from './apiError';
import { REQUEST_TIMEOUT_MS } from './transport';

export interface AuthorizedTransferRequest {
  /** Absolute, or relative to the API's address. */
  url: string;
  path: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (transferredByteLength: number) => void;
}

/**
 * Runs an upload or download with the access token, refreshed once on a 401. It times out after
 * `REQUEST_TIMEOUT_MS` without progress, however long it takes in total. Rejects with an `ApiError`
 * or a `FileStorageError`.
 */
export function runAuthorizedTransfer(
  api: ApiClient,
  transfer: FileTransfer[keyof FileTransfer],
  { path, headers, signal, onProgress, ...request }: AuthorizedTransferRequest,
): Promise<void> {
  const url = request.url.startsWith('/') ? api.baseUrl + request.url : request.url;

  return api.tokens.authorize(async (authorization) => {
    if (signal?.aborted) throw new ApiError('cancelled', `The transfer of ${url} was cancelled`);
    const controller = new AbortController();
    const abort = () => {
      controller.abort();
    };
    let timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abort);

    const response = await transfer({
      url,
      path,
      headers: { ...headers, ...authorization },
      signal: controller.signal,
      onProgress(transferredByteLength) {
        clearTimeout(timer);
        timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
        onProgress?.(transferredByteLength);
      },
    })
      .catch((cause: unknown) => {
        if (cause instanceof FileStorageError) throw cause;
        const abortCode = signal?.aborted ? 'cancelled' : 'timeout';
        const code = controller.signal.aborted ? abortCode : 'network_error';
        throw new ApiError(code, `The transfer of ${url} did not complete`, { cause });
      })
      .finally(() => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abort);
      });

    if (response.status >= 300) throw parseApiError(response.status, response.body);
  });
}
