import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { S3 } from '@aws-sdk/client-s3';
import { describe, expect, inject, it } from 'vitest';
import { S3FileStore } from '../src/file-store/s3-file-store.js';
import { defineFileStoreTests } from './support/file-store.suite.js';
import { defineTwoInstanceTests } from './support/two-instances.suite.js';

const s3Options = inject('s3');
const { endpoint, region, ...credentials } = s3Options;
const client = new S3({ endpoint, region, credentials, forcePathStyle: true });

async function createBucket(): Promise<string> {
  const bucket = randomUUID();
  await client.createBucket({ Bucket: bucket });
  return bucket;
}

describe('S3FileStore', () => {
  defineFileStoreTests(async () => new S3FileStore({ ...s3Options, bucket: await createBucket() }));

  it('leaves no multipart upload open when the source fails', async () => {
    const bucket = await createBucket();
    async function* failAfterTwoParts() {
      yield Buffer.alloc(12 * 1024 * 1024);
      throw new Error('Connection reset');
    }

    const write = new S3FileStore({ ...s3Options, bucket }).write(
      'key',
      Readable.from(failAfterTwoParts()),
    );

    await expect(write).rejects.toThrow('Connection reset');
    expect((await client.listMultipartUploads({ Bucket: bucket })).Uploads ?? []).toEqual([]);
  });

  it('fails the health check when the bucket is absent', async () => {
    const store = new S3FileStore({ ...s3Options, bucket: 'absent' });

    await expect(store.checkHealth()).rejects.toMatchObject({ name: 'NotFound' });
  });
});

describe('two instances on one database and one bucket', () => {
  defineTwoInstanceTests(async () => ({
    STORAGE_DIRECTORY: '',
    S3_BUCKET: await createBucket(),
    S3_ENDPOINT: endpoint,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  }));
});
