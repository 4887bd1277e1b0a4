import type { KeyValueStore } from './keyValueStore';

/** Keychain storage. Keys may contain only letters, digits, `.`, `-` and `_`. */
export type SecureStore = KeyValueStore;
