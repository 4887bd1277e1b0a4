import type { Sample } from '@/domain/sample/sample';

import { GENERATED_SAMPLES } from './sampleCatalog.generated';

export const SAMPLES = GENERATED_SAMPLES;

export const FEATURED_SAMPLE_ID = 'alder-armchair';

export function findSample(sampleId: string): Sample | undefined {
  return SAMPLES.find((sample) => sample.id === sampleId);
}
