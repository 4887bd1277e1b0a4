import { createStore, type StoreApi } from 'zustand/vanilla';

import { isUnitConfirmationRequired, type ModelUnit } from '@/domain/modelFile/modelUnit';

import { createMutex } from '../records/mutex';
import type { OwnerStore } from '../records/owner';
import type { ModelImporter, StagedModelFile } from './modelImporter';

interface ImportRequest {
  uri: string;
  fileName: string;
  /** Creates a model of this name, or replaces the file of an existing model. */
  target: { name: string } | { modelId: string };
}

interface QueuedImport extends ImportRequest {
  /** From 1 to `fileCount`. */
  position: number;
  fileCount: number;
}

/** A step with `respond` waits for the user. Responding with null skips the file. */
export type ImportStep = { request: QueuedImport } & (
  | { kind: 'reading'; progress: number }
  | { kind: 'confirmingTextures'; staged: StagedModelFile; respond: Respond<true> }
  | { kind: 'choosingUnit'; staged: StagedModelFile; respond: Respond<ModelUnit> }
  | { kind: 'failed'; error: unknown; respond: Respond<never> }
);

type Respond<Answer> = (answer: Answer | null) => void;

interface ModelImportState {
  /** Null while no import needs the screen. */
  step: ImportStep | null;
  /**
   * Imports the files that the user chose, in order, after any import in progress. Resolves with
   * the IDs of the saved models. A file that fails or is skipped does not stop the others.
   */
  runImport: (requests: readonly ImportRequest[]) => Promise<string[]>;
  /** Cancels the current file and those after it. */
  cancelImport: () => void;
}

type ModelImportStore = StoreApi<ModelImportState>;

export function createModelImportStore(options: {
  ownerStore: OwnerStore;
  modelImporter: ModelImporter;
}): ModelImportStore {
  const { ownerStore, modelImporter } = options;
  const runExclusive = createMutex();
  let controller: AbortController | null = null;

  /** Shows a step, and resolves with the user's answer, or with null after a cancellation. */
  function askUser<Answer>(
    signal: AbortSignal,
    createStep: (respond: Respond<Answer>) => ImportStep,
  ) {
    return new Promise<Answer | null>((resolve) => {
      if (signal.aborted) resolve(null);
      else store.setState({ step: createStep(resolve) });
    });
  }

  /** Resolves with the unit in which to save `staged`, or with null to discard it. */
  async function confirmFile(request: QueuedImport, staged: StagedModelFile, signal: AbortSignal) {
    const isAccepted =
      !staged.hasMissingTextures ||
      (await askUser<true>(signal, (respond) => ({
        kind: 'confirmingTextures',
        request,
        staged,
        respond,
      })));
    if (!isAccepted) return null;
    if (!isUnitConfirmationRequired(staged)) return 'm';
    return askUser<ModelUnit>(signal, (respond) => ({
      kind: 'choosingUnit',
      request,
      staged,
      respond,
    }));
  }

  async function importFile(request: QueuedImport, signal: AbortSignal): Promise<string | null> {
    const onProgress = (progress: number) => {
      if (!signal.aborted) store.setState({ step: { kind: 'reading', request, progress } });
    };
    onProgress(0);
    const staged = await modelImporter.stageFile({ uri: request.uri }, { signal, onProgress });
    const fileUnit = await confirmFile(request, staged, signal);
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

  async function importFiles(requests: readonly ImportRequest[], signal: AbortSignal) {
    const modelIds: string[] = [];
    for (const [index, file] of requests.entries()) {
      if (signal.aborted) break;
      const request = { ...file, position: index + 1, fileCount: requests.length };
      const modelId = await importFile(request, signal).catch((error: unknown) =>
        askUser<never>(signal, (respond) => ({ kind: 'failed', request, error, respond })),
      );
      if (modelId !== null) modelIds.push(modelId);
    }
    return modelIds;
  }

  const store = createStore<ModelImportState>((set, get) => ({
    step: null,
    runImport: (requests) =>
      runExclusive(async () => {
        controller = new AbortController();
        const modelIds = await importFiles(requests, controller.signal);
        set({ step: null });
        return modelIds;
      }),
    cancelImport() {
      controller?.abort();
      const { step } = get();
      if (step && 'respond' in step) step.respond(null);
      set({ step: null });
    },
  }));

  // A file that one user picked must not land in the next user's library.
  ownerStore.subscribe(store.getState().cancelImport);
  return store;
}
