import { Readable } from 'node:stream';
import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import {
  type ByteRange,
  FileNotFoundError,
  FileStore,
  type FileStoreEntry,
  OBJECT_DIRECTORY,
} from './file-store.js';

const KEY_PREFIX = `${OBJECT_DIRECTORY}/`;
// A download holds its socket for as long as the visitor's connection needs; the default is 50.
const MAX_SOCKETS = 1000;

export interface S3Options {
  bucket: string;
  region: string;
  endpoint?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export class S3FileStore extends FileStore {
  private readonly client: S3;
  private readonly bucket: string;

  constructor({ bucket, region, endpoint, accessKeyId, secretAccessKey }: S3Options) {
    super();
    this.bucket = bucket;
    this.client = new S3({
      region,
      endpoint,
      forcePathStyle: endpoint !== undefined,
      credentials: { accessKeyId, secretAccessKey },
      // Many S3-compatible stores reject the checksum trailers that the SDK sends by default.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      requestHandler: {
        connectionTimeout: 10_000,
        httpAgent: { maxSockets: MAX_SOCKETS },
        httpsAgent: { maxSockets: MAX_SOCKETS },
      },
    });
  }

  async write(key: string, source: Readable): Promise<void> {
    // Upload buffers queueSize parts of 5 MiB, and aborts the multipart upload on failure.
    const params = { ...this.getLocation(key), Body: source };
    await new Upload({ client: this.client, params, queueSize: 2 }).done();
  }

  async read(key: string, range?: ByteRange): Promise<Readable> {
    try {
      const { Body } = await this.client.getObject({
        ...this.getLocation(key),
        Range: range && `bytes=${range.start}-${range.end}`,
      });
      if (!(Body instanceof Readable)) throw new Error(`S3 returned no body for key ${key}`);
      return Body;
    } catch (error) {
      throw error instanceof NoSuchKey ? new FileNotFoundError(key) : error;
    }
  }

  async delete(key: string): Promise<void> {
    await this.client.deleteObject(this.getLocation(key));
  }

  async *list(): AsyncIterable<FileStoreEntry> {
    const input = { Bucket: this.bucket, Prefix: KEY_PREFIX };
    for await (const page of paginateListObjectsV2({ client: this.client }, input)) {
      for (const { Key, LastModified } of page.Contents ?? []) {
        if (Key && LastModified)
          yield { key: Key.slice(KEY_PREFIX.length), modifiedAt: LastModified };
      }
    }
  }

  async checkHealth(): Promise<void> {
    await this.client.headBucket({ Bucket: this.bucket });
  }

  private getLocation(key: string) {
    return { Bucket: this.bucket, Key: KEY_PREFIX + key };
  }
}
