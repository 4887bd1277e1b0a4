import { createHash, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { z } from 'zod';
import { FileStore } from '../file-store/file-store.js';
import type { JobDefinition } from '../jobs/job-definition.js';
import { JobRunner } from '../jobs/job-runner.js';
import { JobsRepository } from '../jobs/jobs.repository.js';
import type { ModelFileKind, StoredFile } from './model-file.js';
import { ModelFilesRepository } from './model-files.repository.js';

const DELETE_FILES_JOB: JobDefinition<{ storageKeys: string[] }> = {
  name: 'delete_files',
  payloadSchema: z.object({ storageKeys: z.array(z.string()) }),
};

/**
 * Keeps `model_files` and the file store consistent. An object is written before the row that
 * names it, and deleted by a job after the transaction that removed the row has committed.
 */
@Injectable()
export class ModelFilesService implements OnModuleInit {
  constructor(
    private readonly fileStore: FileStore,
    private readonly modelFiles: ModelFilesRepository,
    private readonly jobs: JobsRepository,
    private readonly jobRunner: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerJob(DELETE_FILES_JOB, async ({ storageKeys }) => {
      for (const storageKey of storageKeys) await this.fileStore.delete(storageKey);
    });
  }

  /** Streams `source` to a new object. Call it outside a transaction, then `attachFile`. */
  async writeFile(source: AsyncIterable<Uint8Array>): Promise<Omit<StoredFile, 'contentType'>> {
    const storageKey = randomUUID();
    const hash = createHash('sha256');
    let byteLength = 0;
    async function* measureChunks() {
      for await (const chunk of source) {
        hash.update(chunk);
        byteLength += chunk.byteLength;
        yield chunk;
      }
    }
    await this.fileStore.write(storageKey, Readable.from(measureChunks(), { objectMode: false }));
    return { storageKey, byteLength, sha256: hash.digest('hex') };
  }

  /** Replaces the model's file of this kind. Call it in a transaction that locks the model's row. */
  async attachFile(modelId: string, kind: ModelFileKind, file: StoredFile): Promise<void> {
    await this.detachFiles([modelId], kind);
    await this.modelFiles.insert(modelId, kind, file);
  }

  /** Removes the models' files of one kind, or of every kind. */
  async detachFiles(modelIds: string[], kind?: ModelFileKind): Promise<void> {
    const storageKeys = await this.modelFiles.deleteByModels(modelIds, kind);
    if (storageKeys.length > 0) await this.jobs.enqueue(DELETE_FILES_JOB, { storageKeys });
  }
}
