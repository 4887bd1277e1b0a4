import type { Sample } from '@/domain/sample/sample';

/** Copies bundled sample assets into `FileStorage`. Each method returns a relative path. */
export interface SampleFiles {
  getModelPath(sample: Sample): Promise<string>;
  getThumbnailPath(sample: Sample): Promise<string>;
  getTopViewPath(sample: Sample): Promise<string>;
}
