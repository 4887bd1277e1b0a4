import { pipeline } from 'node:stream/promises';
import { Injectable } from '@nestjs/common';
import type { Request, Response } from 'express';
import { type ByteRange, FileNotFoundError, FileStore } from '../file-store/file-store.js';
import { ApiError } from '../http/api-error.js';
import type { StoredFile } from './model-file.js';

/** Streams a stored file, with support for HEAD, If-None-Match, Range and If-Range. */
@Injectable()
export class FileSender {
  constructor(private readonly fileStore: FileStore) {}

  async sendFile(request: Request, response: Response, file: StoredFile): Promise<void> {
    const entityTag = `"${file.sha256}"`;
    response.set({ ETag: entityTag, 'Accept-Ranges': 'bytes' });
    if (request.fresh) {
      response.status(304).end();
      return;
    }

    const ifRange = request.get('If-Range') ?? entityTag;
    const range =
      ifRange === entityTag ? parseRange(request, response, file.byteLength) : undefined;
    const body = request.method === 'HEAD' ? [] : await this.openFile(file, range);
    response.set('Content-Type', file.contentType);
    response.set('Content-Length', `${range ? range.end - range.start + 1 : file.byteLength}`);
    if (range) {
      response
        .status(206)
        .set('Content-Range', `bytes ${range.start}-${range.end}/${file.byteLength}`);
    }
    await pipeline(body, response);
  }

  private async openFile(file: StoredFile, range: ByteRange | undefined) {
    try {
      return await this.fileStore.read(file.storageKey, range);
    } catch (error) {
      // The file was replaced or deleted after its row was read.
      if (error instanceof FileNotFoundError) throw new ApiError('not_found', 'No such file');
      throw error;
    }
  }
}

/** A malformed or multipart range is ignored, as RFC 9110 allows. */
function parseRange(
  request: Request,
  response: Response,
  byteLength: number,
): ByteRange | undefined {
  const ranges = request.range(byteLength, { combine: true });
  // The parser also refuses another unit, and a suffix longer than the file. Both get the whole file.
  if (ranges === -1 && /^bytes=\d/.test(request.get('Range') ?? '')) {
    response.set('Content-Range', `bytes */${byteLength}`);
    throw new ApiError('range_not_satisfiable', `Range is outside the file's ${byteLength} bytes`);
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
}
