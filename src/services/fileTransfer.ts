export interface TransferRequest {
  url: string;
  /** The `FileStorage` path of the file to send or to write. */
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (transferredByteLength: number) => void;
}

export interface TransferResponse {
  status: number;
  /** The response text. Empty after a successful download. */
  body: string;
}

/**
 * Streams files between `FileStorage` and a server without loading them into JavaScript. A call
 * resolves with any HTTP status, and rejects when no complete response arrives or `signal` aborts.
 */
export interface FileTransfer {
  /** Sends the file as the body of a PUT request. */
  upload: (request: TransferRequest) => Promise<TransferResponse>;
  /** After a failure, `path` may hold a part of the response. */
  download: (request: TransferRequest) => Promise<TransferResponse>;
}
