import type { SizeCm } from '../length';

export const SAMPLE_CATEGORIES = [
  'sofas',
  'chairs',
  'tables',
  'storage',
  'beds',
  'lighting',
  'decor',
] as const;

export type SampleCategory = (typeof SAMPLE_CATEGORIES)[number];

/** How an item shares floor space: a chair slides under a table, and anything stands on a rug. */
type SampleKind = 'chair' | 'table' | 'rug' | 'other';

/** The value of a Metro asset import, accepted by `Asset.fromModule` and as an image `source`. */
type BundledAsset = number;

export interface SampleDescription {
  id: string;
  name: string;
  category: SampleCategory;
  kind: SampleKind;
  description: string;
  materials: readonly string[];
}

export interface Sample extends SampleDescription {
  /** Measured from the vertices of the GLB. */
  sizeCm: SizeCm;
  byteLength: number;
  /** Content hash of the GLB, so that a copy from an earlier app version is never reused. */
  revision: string;
  assets: {
    /** Uncompressed GLB in meters, base center at the origin, front facing +Z. */
    model: BundledAsset;
    thumbnail: BundledAsset;
    /** Transparent image cropped to the footprint, with the front at the bottom edge. */
    topView: BundledAsset;
  };
}
