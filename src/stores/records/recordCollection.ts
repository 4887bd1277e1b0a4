import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileStorage } from '@/services/fileStorage';

import { createMutex } from './mutex';
import { getOwnerDirectory } from './owner';

const RECORD_EXTENSION = '.json';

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

/** One owner's records of one type, each in its own JSON file. */
export interface RecordCollection<Value> {
  store: StoreApi<RecordsState<Value>>;
  /** Reads the files unless they are loaded, and resolves with the records. */
  load: () => Promise<ReadonlyMap<string, Value>>;
  /**
   * Replaces record `id` with the result of `getNext`; undefined means no record. Changes run one
   * at a time, and `store` shows one only after it is on disk.
   */
  change: (id: string, getNext: (current: Value | undefined) => Value | undefined) => Promise<void>;
  /** Renames one of `corruptPaths`, so that it is kept but no longer read or reported. */
  quarantine: (path: string) => Promise<void>;
  /** Deletes every file of the collection. */
  clear: () => Promise<void>;
}

export function createLoadingState<Value>(): RecordsState<Value> {
  return { status: 'loading', records: new Map(), corruptPaths: [] };
}

export function createRecordCollection<Value>(options: {
  fileStorage: FileStorage;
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
    await Promise.all(
      ids.map(async (id) => {
        try {
          const text = await fileStorage.readText(getPath(id));
          records.set(id, fileSchema.parse(JSON.parse(text)).record);
        } catch {
          corruptPaths.push(getPath(id));
        }
      }),
    );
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
    await fileStorage.move(path, `${path}.${String(Date.now())}.corrupt`);
    store.setState({ corruptPaths: corruptPaths.filter((corruptPath) => corruptPath !== path) });
  }

  async function writeRecord(path: string, record: Value): Promise<void> {
    const file = fileSchema.parse({ schemaVersion: type.schemaVersion, record });
    await quarantineFile(path);
    await fileStorage.writeText(path, JSON.stringify(file));
  }

  return {
    store,
    load: () => runExclusive(loadOnce),
    change: (id, getNext) =>
      runExclusive(async () => {
        const current = (await loadOnce()).get(id);
        const next = getNext(current);
        if (next === current) return;

        const path = getPath(id);
        await (next === undefined ? fileStorage.delete(path) : writeRecord(path, next));
        const records = new Map(store.getState().records);
        if (next === undefined) records.delete(id);
        else records.set(id, next);
        store.setState({ records });
      }),
    quarantine: (path) => runExclusive(() => quarantineFile(path)),
    clear: () =>
      runExclusive(async () => {
        await fileStorage.delete(directory);
        store.setState({ status: 'ready', records: new Map(), corruptPaths: [] });
      }),
  };
}
