import * as Keychain from 'expo-secure-store';

import type { SecureStore } from '../secureStore';

// Readable while the phone is locked, so that a running upload can refresh its token; never restored
// to another phone from a backup.
const OPTIONS = { keychainAccessible: Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createDeviceSecureStore(): SecureStore {
  return {
    getItem: (key) => Keychain.getItemAsync(key, OPTIONS),
    setItem: (key, value) => Keychain.setItemAsync(key, value, OPTIONS),
    removeItem: (key) => Keychain.deleteItemAsync(key, OPTIONS),
  };
}
