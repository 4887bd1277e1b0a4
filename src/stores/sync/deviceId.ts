import type { SyncServices } from './syncContext';

const STORAGE_KEY = 'sync.deviceId';

type DeviceIdServices = Pick<SyncServices, 'keyValueStore' | 'idGenerator'>;

/** Lets the server tell a repeated push from this phone from a conflicting one. */
export async function getDeviceId({ keyValueStore, idGenerator }: DeviceIdServices) {
  const storedId = await keyValueStore.getItem(STORAGE_KEY);
  if (storedId !== null) return storedId;
  const deviceId = idGenerator.createId();
  await keyValueStore.setItem(STORAGE_KEY, deviceId);
  return deviceId;
}

/**
 * Call it whenever nobody is signed in. A backup holds the ID but not the tokens, so a restored
 * phone starts signed out, and must not keep the ID of the phone that it was copied from.
 */
export function deleteDeviceId({ keyValueStore }: DeviceIdServices): Promise<void> {
  return keyValueStore.removeItem(STORAGE_KEY);
}
