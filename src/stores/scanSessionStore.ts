import { createStore, type StoreApi } from 'zustand/vanilla';

import { CodedError } from '@/domain/errors';
import type { Model } from '@/domain/model/model';
import { ScanError } from '@/domain/scan/scanError';
import {
  computeDaysLeft,
  MIN_CAPTURE_COUNT,
  MIN_FREE_BYTE_LENGTH,
  scanSessionSchema,
  type ScanSession,
} from '@/domain/scan/scanSession';
import type { FileStorage } from '@/services/fileStorage';
import type { IdGenerator } from '@/services/idGenerator';
import type { KeepAwake } from '@/services/keepAwake';
import type {
  CaptureDirectories,
  ObjectCapture,
  ReconstructionProgress,
} from '@/services/objectCapture';

import type { ModelImporter } from './library/modelImporter';
import { createMutex } from './records/mutex';
import { requireOwnerId, type OwnerDataSource, type OwnerStore } from './records/owner';
import { createRecordCollection, type RecordsState } from './records/recordCollection';
import { GUEST_OWNER_ID } from './sessionStore';

export interface ProcessingProgress {
  stage: ReconstructionProgress['stage'] | 'saving';
  fraction: number;
}

interface ProcessingOptions {
  modelName: string;
  signal: AbortSignal;
  onProgress: (progress: ProcessingProgress) => void;
}

/** `records` holds the sessions of every owner on this phone. */
interface ScanSessionStoreState extends RecordsState<ScanSession>, OwnerDataSource {
  /** Once a launch: deletes expired captures, and marks the sessions that a kill interrupted. */
  recover: () => Promise<void>;
  /** Resolves with the new session's ID. Rejects with `scan_storage_low` when space is short. */
  startSession: () => Promise<string>;
  /** Keeps the captures for a retry when there are enough of them, and otherwise deletes them. */
  failCapture: (id: string, errorCode: string) => Promise<void>;
  /** Builds and imports the model. After a failure or an abort, the captures are kept. */
  processSession: (id: string, options: ProcessingOptions) => Promise<Model>;
  discardSession: (id: string) => Promise<void>;
}

export type ScanSessionStore = StoreApi<ScanSessionStoreState>;

interface ScanSessionDependencies {
  ownerStore: OwnerStore;
  fileStorage: FileStorage;
  idGenerator: IdGenerator;
  keepAwake: KeepAwake;
  objectCapture: ObjectCapture;
  importFile: ModelImporter['importFile'];
}

// One collection serves all owners, so that captures expire while their account is signed out,
// and so that moving a guest's scan changes one field instead of gigabytes of files.
const COLLECTION_OWNER_ID = 'device';
const CAPTURES_DIRECTORY = 'scan-captures';
const RECONSTRUCTION_SHARE = 0.9;

export function getCaptureDirectories(sessionId: string): CaptureDirectories {
  const directory = getSessionDirectory(sessionId);
  return { images: `${directory}/images`, checkpoints: `${directory}/checkpoints` };
}

function getSessionDirectory(sessionId: string): string {
  return `${CAPTURES_DIRECTORY}/${sessionId}`;
}

export function createScanSessionStore(dependencies: ScanSessionDependencies): ScanSessionStore {
  const { ownerStore, fileStorage, idGenerator, keepAwake, objectCapture, importFile } =
    dependencies;
  const sessions = createRecordCollection({
    fileStorage,
    ownerId: COLLECTION_OWNER_ID,
    type: { name: 'scanSessions', schemaVersion: 1, schema: scanSessionSchema },
  });
  // A cancelled reconstruction takes a moment to stop, and a retry must wait for it.
  const runExclusive = createMutex();
  let recovery: Promise<void> | undefined;

  function updateSession(id: string, changes: Partial<ScanSession>): Promise<void> {
    const updatedAt = new Date().toISOString();
    return sessions.change(id, (session) => session && { ...session, updatedAt, ...changes });
  }

  async function countCaptures(id: string): Promise<number> {
    return (await fileStorage.listNames(getCaptureDirectories(id).images)).length;
  }

  async function discardSession(id: string): Promise<void> {
    await sessions.change(id, () => undefined);
    await fileStorage.delete(getSessionDirectory(id));
  }

  async function failSession(id: string, changes: Partial<ScanSession>): Promise<void> {
    const captureCount = await countCaptures(id);
    await (captureCount < MIN_CAPTURE_COUNT
      ? discardSession(id)
      : updateSession(id, { ...changes, state: 'failed', captureCount }));
  }

  async function recoverSessions(): Promise<void> {
    for (const session of (await sessions.load()).values()) {
      const { id, state, updatedAt } = session;
      if (state === 'done' || computeDaysLeft(session, Date.now()) === 0) await discardSession(id);
      else if (state !== 'failed') await failSession(id, { error: 'interrupted', updatedAt });
    }

    const { records, corruptPaths } = sessions.store.getState();
    // A corrupt record may name any of the directories.
    if (corruptPaths.length > 0) return;
    for (const id of await fileStorage.listNames(CAPTURES_DIRECTORY)) {
      if (!records.has(id)) await fileStorage.delete(getSessionDirectory(id));
    }
  }

  function recover(): Promise<void> {
    // After a failure the files stay as they are, and the next launch tries again.
    recovery ??= recoverSessions().catch(() => undefined);
    return recovery;
  }

  async function buildModel(id: string, options: ProcessingOptions): Promise<Model> {
    const { modelName, signal, onProgress } = options;
    const outputPath = `${getSessionDirectory(id)}/model.usdz`;
    const captureCount = await countCaptures(id);
    await updateSession(id, { state: 'processing', error: null, captureCount });
    await fileStorage.delete(outputPath);
    await objectCapture.reconstruct(
      { directories: getCaptureDirectories(id), outputPath },
      {
        signal,
        onProgress({ stage, fraction }) {
          onProgress({ stage, fraction: fraction * RECONSTRUCTION_SHARE });
        },
      },
    );
    return importFile(
      { path: outputPath },
      { name: modelName, source: 'scan' },
      {
        signal,
        // Reconstruction takes minutes, and the account may have been signed out since.
        ownerId: (await sessions.load()).get(id)?.ownerId,
        onProgress(importFraction) {
          const fraction = RECONSTRUCTION_SHARE + importFraction * (1 - RECONSTRUCTION_SHARE);
          onProgress({ stage: 'saving', fraction });
        },
      },
    );
  }

  async function processSession(id: string, options: ProcessingOptions): Promise<Model> {
    await recover();
    const releaseScreen = keepAwake.acquire();
    try {
      const model = await buildModel(id, options);
      // The model is saved, so a failure here only leaves files for the next launch to delete.
      await Promise.allSettled([updateSession(id, { state: 'done' }), discardSession(id)]);
      return model;
    } catch (error) {
      const errorCode = error instanceof CodedError ? String(error.code) : 'unknown';
      const reason = options.signal.aborted ? 'cancelled' : errorCode;
      // When this write fails too, the next launch finds the session interrupted.
      await Promise.allSettled([updateSession(id, { state: 'failed', error: reason })]);
      throw error;
    } finally {
      releaseScreen();
    }
  }

  async function listOwnerSessions(ownerId: string): Promise<ScanSession[]> {
    await recover();
    return [...(await sessions.load()).values()].filter((session) => session.ownerId === ownerId);
  }

  const store = createStore<ScanSessionStoreState>(() => ({
    ...sessions.store.getState(),
    recover,
    discardSession,
    failCapture: (id, errorCode) => failSession(id, { error: errorCode }),
    processSession: (id, options) => runExclusive(() => processSession(id, options)),

    async startSession() {
      await recover();
      const freeByteLength = await fileStorage.getFreeByteLength();
      if (freeByteLength < MIN_FREE_BYTE_LENGTH) {
        throw new ScanError('scan_storage_low', `freeByteLength is ${freeByteLength}`);
      }
      const id = idGenerator.createId();
      const createdAt = new Date().toISOString();
      await sessions.change(id, () => ({
        id,
        ownerId: requireOwnerId(ownerStore),
        type: 'object',
        captureCount: 0,
        state: 'capturing',
        error: null,
        createdAt,
        updatedAt: createdAt,
      }));
      return id;
    },

    countGuestItems: async () =>
      (await listOwnerSessions(GUEST_OWNER_ID)).filter(({ state }) => state === 'failed').length,
    async moveGuestItems(accountId) {
      for (const { id, updatedAt } of await listOwnerSessions(GUEST_OWNER_ID)) {
        await updateSession(id, { ownerId: accountId, updatedAt });
      }
    },
    async deleteOwnerItems(ownerId) {
      for (const { id } of await listOwnerSessions(ownerId)) await discardSession(id);
    },
  }));
  sessions.store.subscribe((state) => {
    store.setState(state);
  });
  return store;
}
