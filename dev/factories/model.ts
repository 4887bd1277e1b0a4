import type { Category } from '@/domain/category/category';
import type { Model } from '@/domain/model/model';

const TIMESTAMP = '2027-01-01T09:00:00.000Z';

export function createModel(overrides: Partial<Model> = {}): Model {
  return {
    id: '11111111-1111-4111-8111-111111111111',
    ownerId: 'guest',
    name: 'Armchair',
    categoryId: null,
    source: 'import',
    kind: 'other',
    sampleId: null,
    notes: '',
    fileId: '22222222-2222-4222-8222-222222222222',
    isFileUploaded: false,
    isThumbnailUploaded: false,
    format: 'glb',
    byteLength: 1024,
    fileUnit: 'm',
    widthCm: 80,
    heightCm: 90,
    depthCm: 70,
    scale: 1,
    thumbnailPath: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function createCategory(overrides: Partial<Category> = {}): Category {
  return {
    id: '33333333-3333-4333-8333-333333333333',
    ownerId: 'guest',
    name: 'Chairs',
    color: 'clay',
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}
