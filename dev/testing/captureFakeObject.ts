import { getCaptureDirectories } from '@/stores/scanSessionStore';

import { writeFakePhoto } from '../fakes/objectCapture';
import type { SeedContext } from '../seed/seed';

/** Starts a scan session with `captureCount` photos on disk, and resolves with its ID. */
export async function captureFakeObject(
  { stores, services }: Pick<SeedContext, 'stores' | 'services'>,
  captureCount: number,
): Promise<string> {
  const id = await stores.scanSessions.getState().startSession();
  for (let index = 0; index < captureCount; index += 1) {
    await writeFakePhoto(services.fileStorage, getCaptureDirectories(id).images, index);
  }
  return id;
}
