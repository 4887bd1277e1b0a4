import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { readData } from '@/services/api/apiClient';
import type { Link } from '@/services/api/types';

import type { LinkRecord } from '../memory-server/state';
import { saveSampleModel } from './models';
import type { Seed, SeedContext } from './seed';

/** Oldest first, so that the list shows them from the last to the first. */
const SHOP_LINKS: { sampleId: string; hoursLeft: number; changes: Partial<LinkRecord> }[] = [
  { sampleId: 'rowan-bed', hoursLeft: 300, changes: { viewCount: 37, isRevoked: true } },
  { sampleId: 'reed-sideboard', hoursLeft: -30, changes: { viewCount: 212 } },
  { sampleId: 'trio-floor-lamp', hoursLeft: 130, changes: { viewCount: 500 } },
  { sampleId: 'linden-table', hoursLeft: 490, changes: { viewCount: 96, isPaused: true } },
  { sampleId: 'wren-chair', hoursLeft: 0.7, changes: { viewCount: 141 } },
  { sampleId: 'halden-sofa', hoursLeft: 76, changes: { viewCount: 468 } },
  {
    sampleId: 'alder-armchair',
    hoursLeft: 655,
    changes: { viewCount: 742, viewLimit: 2_000, buyUrl: 'https://shop.example/alder-armchair' },
  },
];

const RELATIVE_DAILY_VIEWS = [
  6, 9, 14, 8, 5, 4, 5, 7, 11, 10, 5, 3, 4, 2, 5, 7, 6, 2, 1, 3, 2, 4, 1,
];

export async function createSampleLink(
  { stores, services }: SeedContext,
  sampleId: string,
  viewLimit = 50,
): Promise<Link> {
  const { id: modelId } = await saveSampleModel(stores, sampleId);
  await stores.sync.getState().uploadModel(modelId);
  return readData(
    services.api.client.POST('/links', { body: { modelId, expiryDays: 7, viewLimit } }),
  );
}

/** One active link with a limit of 10 views. It works against the real server too. */
export const seedOneLink: Seed = async (context) => {
  await createSampleLink(context, 'alder-armchair', 10);
};

/** A link in every status, for the Pro or Business login on the in-memory server. */
export const seedLinks: Seed = async (context) => {
  for (const { sampleId, hoursLeft, changes } of SHOP_LINKS) {
    const { id } = await createSampleLink(context, sampleId, 500);
    context.server.updateLink(id, {
      expiresAt: new Date(Date.now() + hoursLeft * millisecondsInHour).toISOString(),
      viewCountsByDate: distributeViews(changes.viewCount ?? 0),
      ...changes,
    });
  }
};

/** Splits `viewCount` over the last days, newest first, with the rounding remainder on today. */
function distributeViews(viewCount: number): Record<string, number> {
  const totalWeight = sumValues(RELATIVE_DAILY_VIEWS);
  const counts = RELATIVE_DAILY_VIEWS.map((weight) =>
    Math.floor((viewCount * weight) / totalWeight),
  );
  const remainder = viewCount - sumValues(counts);
  return Object.fromEntries(
    counts.map((count, daysAgo) => [
      new Date(Date.now() - daysAgo * millisecondsInDay).toISOString().slice(0, 10),
      daysAgo === 0 ? count + remainder : count,
    ]),
  );
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
