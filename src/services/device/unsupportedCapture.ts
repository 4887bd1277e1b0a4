import { ScanError } from '@/domain/scan/scanError';

/** Stands for each member of a capture service on a platform that lacks the native module. */
export function throwUnsupported(): never {
  throw new ScanError('capture_unsupported', 'This platform has no capture module');
}
