import type { LibraryApi } from '@/services/api/libraryApi';
import type { FileStorage } from '@/services/fileStorage';
import type { IdGenerator } from '@/services/idGenerator';
import type { KeyValueStore } from '@/services/keyValueStore';

import type { LibraryCollections } from '../library/libraryCollections';
import type { ModelFileCache } from '../library/modelFileCache';

export interface SyncServices {
  libraryApi: LibraryApi;
  fileStorage: FileStorage;
  keyValueStore: KeyValueStore;
  idGenerator: IdGenerator;
  modelFiles: ModelFileCache;
  /** Ends the name of the copy that keeps the earlier of two conflicting room plan edits. */
  conflictCopySuffix: string;
  /** Called when a push made such a copy, so that the user learns where the earlier edit went. */
  onConflictCopy: () => void;
}

/** What every sync step needs. `signal` aborts at sign-out, so no step runs as the next user. */
export interface SyncContext extends SyncServices {
  collections: LibraryCollections;
  signal: AbortSignal;
}
