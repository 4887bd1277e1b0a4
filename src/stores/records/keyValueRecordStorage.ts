import { z } from 'zod';

import { FileStorageError } from '@/services/fileStorage';
import type { KeyValueStore } from '@/services/keyValueStore';

import type { RecordStorage } from './recordCollection';

const textsByNameSchema = z.record(z.string(), z.string());

/** Keeps a collection of small records under one key, which is its directory. */
export function createKeyValueRecordStorage(keyValueStore: KeyValueStore): RecordStorage {
  async function readDirectory(directory: string): Promise<Map<string, string>> {
    const text = await keyValueStore.getItem(directory);
    return new Map(Object.entries(textsByNameSchema.parse(JSON.parse(text ?? '{}'))));
  }

  /** Sets the text of `path`. Undefined deletes it. */
  async function setText(path: string, text: string | undefined): Promise<void> {
    const { directory, name } = splitPath(path);
    const texts = await readDirectory(directory);
    if (text === undefined) texts.delete(name);
    else texts.set(name, text);
    await (texts.size === 0
      ? keyValueStore.removeItem(directory)
      : keyValueStore.setItem(directory, JSON.stringify(Object.fromEntries(texts))));
  }

  async function readText(path: string): Promise<string> {
    const { directory, name } = splitPath(path);
    const text = (await readDirectory(directory)).get(name);
    if (text === undefined) throw new FileStorageError('file_not_found', `No text at "${path}"`);
    return text;
  }

  return {
    listNames: async (directory) => [...(await readDirectory(directory)).keys()],
    readText,
    writeText: setText,
    async move(sourcePath, destinationPath) {
      await setText(destinationPath, await readText(sourcePath));
      await setText(sourcePath, undefined);
    },
    async delete(path) {
      // `path` is either a whole collection or one of its records.
      await keyValueStore.removeItem(path);
      await setText(path, undefined);
    },
  };
}

function splitPath(path: string): { directory: string; name: string } {
  const index = path.lastIndexOf('/');
  return { directory: path.slice(0, index), name: path.slice(index + 1) };
}
