import { FileStorageError } from '../fileStorage';
import type { FileTransfer, TransferResponse } from '../fileTransfer';
import { createStallTimer } from '../stallTimer';
import type { ApiClient } from './apiClient';
import { ApiError, parseApiError } from './apiError';
import { REQUEST_TIMEOUT_MS } from './transport';

type Transfer = FileTransfer[keyof FileTransfer];

interface TimedTransferRequest {
  url: string;
  path: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (transferredByteLength: number) => void;
}

/** Like `runTransfer`, with the access token. A `url` that starts with `/` is an API path. */
export function runAuthorizedTransfer(
  api: ApiClient,
  transfer: Transfer,
  request: TimedTransferRequest,
): Promise<void> {
  const url = request.url.startsWith('/') ? api.baseUrl + request.url : request.url;
  return api.tokens.authorize((authorization) =>
    runTransfer(transfer, { ...request, url, headers: { ...request.headers, ...authorization } }),
  );
}

/**
 * Runs an upload or download. It times out after `REQUEST_TIMEOUT_MS` without progress, however
 * long it takes in total. Rejects with an `ApiError` or a `FileStorageError`.
 */
export async function runTransfer(
  transfer: Transfer,
  { url, path, headers = {}, signal, onProgress }: TimedTransferRequest,
): Promise<void> {
  if (signal?.aborted) throw new ApiError('cancelled', `The transfer of ${url} was cancelled`);
  const controller = new AbortController();
  const abort = () => {
    controller.abort();
  };
  // A transfer goes on while iOS suspends the app, and a plain timeout would fire on its return.
  const stallTimer = createStallTimer(REQUEST_TIMEOUT_MS, abort);
  stallTimer.restart();
  signal?.addEventListener('abort', abort);

  function reportProgress(transferredByteLength: number): void {
    stallTimer.restart();
    onProgress?.(transferredByteLength);
  }

  let response: TransferResponse;
  try {
    response = await transfer({
      url,
      path,
      headers,
      signal: controller.signal,
      onProgress: reportProgress,
    });
  } catch (cause) {
    if (cause instanceof FileStorageError) throw cause;
    const abortCode = signal?.aborted ? 'cancelled' : 'timeout';
    const code = controller.signal.aborted ? abortCode : 'network_error';
    throw new ApiError(code, `The transfer of ${url} did not complete`, { cause });
  } finally {
    stallTimer.stop();
    signal?.removeEventListener('abort', abort);
  }
  if (response.status >= 300) throw parseApiError(response.status, response.body);
}
