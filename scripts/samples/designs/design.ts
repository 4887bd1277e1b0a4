import type { SampleDescription } from '@/domain/sample/sample';

import type { Part } from '../kit/part';

export interface Design extends SampleDescription {
  buildModel: () => Part;
}
