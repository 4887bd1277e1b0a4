import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';
import { json } from 'node:stream/consumers';

/** Starts a PUT whose body the test writes piece by piece. With no `byteLength` it is chunked. */
export function startUpload(url: string, bearerToken: string, byteLength?: number) {
  const upload = request(url, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${bearerToken}`,
      ...(byteLength && { 'Content-Length': byteLength }),
    },
  });
  const firstResponse = once(upload, 'response') as Promise<[IncomingMessage]>;
  // An aborted upload has no response.
  firstResponse.catch(() => {});
  upload.on('error', () => {});
  upload.flushHeaders();

  return {
    write: (bytes: Buffer) => upload.write(bytes),
    end: (bytes?: Buffer) => upload.end(bytes),
    abort: () => upload.destroy(),
    async readResponse() {
      const [response] = await firstResponse;
      return { status: response.statusCode, body: (await json(response)) as any };
    },
  };
}
