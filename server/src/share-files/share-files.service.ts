import { createReadStream } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import type { JobHelpers } from 'graphile-worker';
import { type Config, InjectConfig } from '../config/config.js';
import { Database } from '../database/database.js';
import { FileStore } from '../file-store/file-store.js';
import { JobRunner } from '../jobs/job-runner.js';
import type { ShareFileKind, StoredFile } from '../model-files/model-file.js';
import { ModelFilesService } from '../model-files/model-files.service.js';
import { DERIVE_SHARE_FILES_JOB } from '../models/derive-share-files.job.js';
import { DerivationError } from './derivation/derivation-error.js';
import { runDerivation } from './run-derivation.js';
import { SHARE_FILE_NAMES, SHARE_FILES } from './share-file-name.js';
import { type DerivationSource, ShareFilesRepository } from './share-files.repository.js';

type DerivedFiles = Map<ShareFileKind, StoredFile>;

@Injectable()
export class ShareFilesService implements OnModuleInit {
  private readonly logger = new Logger(ShareFilesService.name);

  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly database: Database,
    private readonly fileStore: FileStore,
    private readonly jobRunner: JobRunner,
    private readonly modelFiles: ModelFilesService,
    private readonly shareFiles: ShareFilesRepository,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerJob(DERIVE_SHARE_FILES_JOB, ({ modelId }, helpers) =>
      this.prepareModel(modelId, helpers),
    );
  }

  private async prepareModel(modelId: string, { job, abortSignal }: JobHelpers): Promise<void> {
    const source = await this.shareFiles.findPendingSource(modelId);
    if (!source) return;

    try {
      await this.publishFiles(source, await this.deriveFiles(source, abortSignal));
    } catch (error) {
      const isFileAtFault = error instanceof DerivationError;
      if (!isFileAtFault && job.attempts < job.max_attempts) throw error;

      const code = isFileAtFault ? error.code : 'internal_error';
      this.logger.warn({ modelId, code, reason: String(error) });
      await this.shareFiles.finishRevision(source, code);
    }
  }

  private async deriveFiles(source: DerivationSource, signal: AbortSignal): Promise<DerivedFiles> {
    const outputDirectory = await mkdtemp(path.join(tmpdir(), 'roomwright-share-'));
    try {
      const sourcePath = path.join(outputDirectory, 'source.glb');
      await writeFile(sourcePath, await this.fileStore.read(source.storageKey));
      await runDerivation(
        {
          sourcePath,
          outputDirectory,
          largestSideCm: source.largestSideCm,
          memoryLimitMb: this.config.SHARE_FILES_MEMORY_LIMIT_MB,
        },
        { timeoutMs: this.config.SHARE_FILES_TIMEOUT_MS, signal },
      );

      const files: DerivedFiles = new Map();
      for (const fileName of SHARE_FILE_NAMES) {
        const { kind, contentType } = SHARE_FILES[fileName];
        const stream = createReadStream(path.join(outputDirectory, fileName));
        files.set(kind, { ...(await this.modelFiles.writeFile(stream)), contentType });
      }
      return files;
    } finally {
      await rm(outputDirectory, { recursive: true, force: true });
    }
  }

  /** Discards `files` when the model changed meanwhile; that change has queued its own job. */
  private async publishFiles(source: DerivationSource, files: DerivedFiles): Promise<void> {
    const isPublished = await this.database.runInTransaction(async () => {
      if (!(await this.shareFiles.finishRevision(source, null))) return false;
      for (const [kind, file] of files)
        await this.modelFiles.attachFile(source.modelId, kind, file);
      return true;
    });
    if (isPublished) return;
    for (const file of files.values()) await this.fileStore.delete(file.storageKey);
  }
}
