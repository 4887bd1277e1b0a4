import { captureFakeObject } from '../testing/captureFakeObject';
import type { Seed } from './seed';

export const seedFailedScan: Seed = async (context) => {
  const id = await captureFakeObject(context, 34);
  await context.stores.scanSessions.getState().failCapture(id, 'scan_processing_failed');
};

/** The next launch finds this session still capturing. */
export const seedInterruptedScan: Seed = async (context) => {
  await captureFakeObject(context, 58);
};
