import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileStorage } from '@/services/fileStorage';

import { createMutex } from './mutex';
import { getOwnerDirectory } from './owner';

const RECORD_EXTENSION = '.json';

/** The part of `FileStorage` that a collection needs. */
export type RecordStorage = Pick<
  FileStorage,
  'listNames' | 'readText' | 'writeText' | 'move' | 'delete'
>;

export interface RecordsState<Value> {
  status: 'loading' | 'ready' | 'error';
  /** An unchanged record keeps its identity. */
  records: ReadonlyMap<string, Value>;
  /** Files that failed validation. They are never deleted or overwritten. */
  corruptPaths: readonly string[];
}

export interface RecordType<Value> {
  /** The directory name, such as `models`. */
  name: string;
  schemaVersion: number;
  schema: z.ZodType<Value>;
}

/** A record's ID, and the function that returns its next value; undefined means no record. */
export type RecordChange<Value> = readonly [
  id: string,
  getNext: (current: Value | undefined) => Value | undefined,
];

/** One owner's records of one type, each in its own JSON file. */
export interface RecordCollection<Value> {
  store: StoreApi<RecordsState<Value>>;
  /** Reads the files unless they are loaded, and resolves with the records. */
  load: () => Promise<ReadonlyMap<string, Value>>;
  /** Changes run one at a time, and `store` shows one only after it is on disk. */
  change: (...change: RecordChange<Value>) => Promise<void>;
  /** Like `change`, with one update of `store`. A failure keeps the changes before it. */
  changeAll: (changes: readonly RecordChange<Value>[]) => Promise<void>;
  /** Renames one of `corruptPaths`, so that it is kept but no longer read or reported. */
  quarantine: (path: string) => Promise<void>;
  /** Deletes every file of the collection. */
  clear: () => Promise<void>;
}

export function createLoadingState<Value>(): RecordsState<Value> {
  return { status: 'loading', records: new Map(), corruptPaths: [] };
}

export function createRecordCollection<Value>(options: {
  fileStorage: RecordStorage;
  type: RecordType<Value>;
  ownerId: string;
}): RecordCollection<Value> {
  const { fileStorage, type, ownerId } = options;
  const directory = `${getOwnerDirectory(ownerId)}/${type.name}`;
  const fileSchema = z.object({
    schemaVersion: z.literal(type.schemaVersion),
    record: type.schema,
  });
  const store = createStore(() => createLoadingState<Value>());
  const runExclusive = createMutex();

  const getPath = (id: string) => `${directory}/${id}${RECORD_EXTENSION}`;

  async function readRecords(): Promise<RecordsState<Value>> {
    const ids = (await fileStorage.listNames(directory))
      .filter((name) => name.endsWith(RECORD_EXTENSION))
      .map((name) => name.slice(0, -RECORD_EXTENSION.length));
    const records = new Map<string, Value>();
    const corruptPaths: string[] = [];
    const texts = await Promise.allSettled(ids.map((id) => fileStorage.readText(getPath(id))));
    for (const [index, id] of ids.entries()) {
      try {
        const result = texts[index];
        // A read can fail only because many files are open at once, so it is repeated alone.
        const text =
          result?.status === 'fulfilled' ? result.value : await fileStorage.readText(getPath(id));
        records.set(id, fileSchema.parse(JSON.parse(text)).record);
      } catch {
        corruptPaths.push(getPath(id));
      }
    }
    return { status: 'ready', records, corruptPaths };
  }

  async function loadOnce(): Promise<ReadonlyMap<string, Value>> {
    if (store.getState().status !== 'ready') {
      try {
        store.setState(await readRecords());
      } catch (error) {
        store.setState({ status: 'error' });
        throw error;
      }
    }
    return store.getState().records;
  }

  async function quarantineFile(path: string): Promise<void> {
    const { corruptPaths } = store.getState();
    if (!corruptPaths.includes(path)) return;
    await fileStorage.move(path, `${path}.${Date.now()}.corrupt`);
    store.setState({ corruptPaths: corruptPaths.filter((corruptPath) => corruptPath !== path) });
  }

  async function writeRecord(path: string, record: Value): Promise<void> {
    const file = fileSchema.parse({ schemaVersion: type.schemaVersion, record });
    await quarantineFile(path);
    await fileStorage.writeText(path, JSON.stringify(file));
  }

  async function applyChanges(changes: readonly RecordChange<Value>[]): Promise<void> {
    const loadedRecords = await loadOnce();
    let records: Map<string, Value> | undefined;
    try {
      for (const [id, getNext] of changes) {
        const current = (records ?? loadedRecords).get(id);
        const next = getNext(current);
        if (next === current) continue;

        const path = getPath(id);
        await (next === undefined ? fileStorage.delete(path) : writeRecord(path, next));
        records ??= new Map(loadedRecords);
        if (next === undefined) records.delete(id);
        else records.set(id, next);
      }
    } finally {
      if (records) store.setState({ records });
    }
  }

  return {
    store,
    load: () => runExclusive(loadOnce),
    change: (...change) => runExclusive(() => applyChanges([change])),
    changeAll: (changes) => runExclusive(() => applyChanges(changes)),
    quarantine: (path) => runExclusive(() => quarantineFile(path)),
    clear: () =>
      runExclusive(async () => {
        await fileStorage.delete(directory);
        store.setState({ status: 'ready', records: new Map(), corruptPaths: [] });
      }),
  };
}
