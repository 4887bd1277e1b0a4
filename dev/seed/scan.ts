import { getCaptureDirectories } from '@/stores/scanSessionStore';

import { writeFakePhoto } from '../fakes/objectCapture';
import type { Seed, SeedContext } from './seed';

async function captureObject({ stores, services }: SeedContext, captureCount: number) {
  const id = await stores.scanSessions.getState().startSession();
  for (let index = 0; index < captureCount; index += 1) {
    await writeFakePhoto(services.fileStorage, getCaptureDirectories(id).images, index);
  }
  return id;
}

export const seedFailedScan: Seed = async (context) => {
  const id = await captureObject(context, 34);
  await context.stores.scanSessions.getState().failCapture(id, 'scan_processing_failed');
};

/** The next launch finds this session still capturing. */
export const seedInterruptedScan: Seed = async (context) => {
  await captureObject(context, 58);
};
