import { CodedError } from '../errors';

type ScanErrorCode =
  | 'scan_file_too_large'
  | 'scan_not_json'
  | 'scan_not_room_plan'
  | 'scan_malformed'
  | 'scan_too_large'
  | 'scan_no_walls'
  | 'scan_storage_low'
  | 'scan_processing_failed'
  | CaptureErrorCode;

/** The failures that a capture view reports. */
export type CaptureErrorCode =
  | 'capture_unsupported'
  | 'capture_too_hot'
  | 'capture_scene_too_large'
  | 'capture_tracking_failed'
  | 'capture_insufficient_input'
  | 'capture_storage_full'
  | 'capture_sensor_failed'
  | 'capture_failed';

export interface CaptureErrorEvent {
  code: CaptureErrorCode;
  message: string;
}

export class ScanError extends CodedError<ScanErrorCode> {}
