import type { SizeCm } from '../length';

/** A stored model file that has no record: a built room or the model of an opened link. */
export interface ArFileSource {
  kind: 'file';
  name: string;
  /** A `FileStorage` path. */
  path: string;
  format: 'glb' | 'usdz';
  /** Excludes `scale`. */
  sizeCm: SizeCm;
  scale: number;
  /** A room starts as a tabletop model and can be switched to true size. */
  isRoom?: boolean;
}

/** Identifies what the AR screen places. It is serializable, because it is a route parameter. */
export type ArSource =
  | { kind: 'model'; modelId: string }
  | { kind: 'sample'; sampleId: string }
  | { kind: 'viewItem'; viewItemId: string }
  | ArFileSource;
