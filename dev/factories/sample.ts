import type { Sample } from '@/domain/sample/sample';

export function createSample(overrides: Partial<Sample> = {}): Sample {
  return {
    id: 'test-chair',
    name: 'Test chair',
    category: 'chairs',
    kind: 'chair',
    description: 'A seat with four legs.',
    materials: ['Oak'],
    sizeCm: { widthCm: 45, heightCm: 80, depthCm: 50 },
    byteLength: 1024,
    revision: '00000000',
    assets: { model: 1, thumbnail: 2, topView: 3 },
    ...overrides,
  };
}
