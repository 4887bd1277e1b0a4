import { createStore, type StoreApi } from 'zustand/vanilla';

import { isUnitConfirmationRequired, type ModelUnit } from '@/domain/modelFile/modelUnit';

import { createMutex } from '../records/mutex';
import type { OwnerStore } from '../records/owner';
import type { ModelImporter, StagedModelFile } from './modelImporter';

export interface ImportRequest {
  uri: string;
  fileName: string;
  /** Creates a model of this name, or replaces the file of an existing model. */
  target: { name: string } | { modelId: string };
}

export type ImportStep =
  | { kind: 'reading'; request: ImportRequest; progress: number }
  | { kind: 'choosingUnit'; request: ImportRequest; staged: StagedModelFile }
  | { kind: 'failed'; request: ImportRequest; error: unknown };

export interface ModelImportState {
  /** Null while no import needs the screen. */
  step: ImportStep | null;
  /**
   * Imports a file that the user chose, after any import in progress. Resolves with the model's
   * ID, or with null after a cancellation or a failure, which `step` reports.
   */
  runImport: (request: ImportRequest) => Promise<string | null>;
  chooseUnit: (unit: ModelUnit) => void;
  /** Cancels the import, or dismisses its failure. */
  cancelImport: () => void;
}

export type ModelImportStore = StoreApi<ModelImportState>;

export function createModelImportStore(options: {
  ownerStore: OwnerStore;
  modelImporter: ModelImporter;
}): ModelImportStore {
  const { ownerStore, modelImporter } = options;
  const runExclusive = createMutex();
  let controller: AbortController | null = null;
  let resolveUnit: ((unit: ModelUnit | null) => void) | null = null;

  function askForUnit(request: ImportRequest, staged: StagedModelFile) {
    store.setState({ step: { kind: 'choosingUnit', request, staged } });
    return new Promise<ModelUnit | null>((resolve) => {
      resolveUnit = resolve;
    });
  }

  async function importFile(request: ImportRequest, signal: AbortSignal): Promise<string | null> {
    const onProgress = (progress: number) => {
      if (!signal.aborted) store.setState({ step: { kind: 'reading', request, progress } });
    };
    onProgress(0);
    const staged = await modelImporter.stageFile({ uri: request.uri }, { signal, onProgress });
    const needsUnit = !signal.aborted && isUnitConfirmationRequired(staged);
    const fileUnit = needsUnit ? await askForUnit(request, staged) : 'm';
    if (fileUnit === null || signal.aborted) {
      await modelImporter.discardFile(staged);
      return null;
    }

    const { target } = request;
    if ('modelId' in target) {
      await modelImporter.replaceFile(staged, target.modelId, fileUnit);
      return target.modelId;
    }
    const fields = { name: target.name, source: 'import', fileUnit } as const;
    return (await modelImporter.createModel(staged, fields)).id;
  }

  const store = createStore<ModelImportState>((set) => ({
    step: null,
    runImport: (request) =>
      runExclusive(async () => {
        controller = new AbortController();
        const { signal } = controller;
        try {
          const modelId = await importFile(request, signal);
          set({ step: null });
          return modelId;
        } catch (error) {
          set({ step: signal.aborted ? null : { kind: 'failed', request, error } });
          return null;
        }
      }),
    chooseUnit(unit) {
      resolveUnit?.(unit);
    },
    cancelImport() {
      controller?.abort();
      resolveUnit?.(null);
      set({ step: null });
    },
  }));

  // A file that one user picked must not land in the next user's library.
  ownerStore.subscribe(store.getState().cancelImport);
  return store;
}
