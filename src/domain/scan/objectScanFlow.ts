import { MAX_CAPTURE_COUNT, MIN_CAPTURE_COUNT } from './scanSession';

/** Most urgent first. */
const FEEDBACK_PRIORITY = [
  'too_dark',
  'moving_too_fast',
  'out_of_view',
  'too_close',
  'too_far',
  'not_found',
  'low_light',
] as const;

export type CaptureFeedback = (typeof FEEDBACK_PRIORITY)[number];

/** A snapshot of Object Capture's session. */
export interface CaptureStatus {
  state: 'initializing' | 'ready' | 'detecting' | 'capturing' | 'finishing' | 'completed';
  /** Counts all passes. */
  captureCount: number;
  /** True when the coverage ring is full. */
  isPassComplete: boolean;
  isFlippable: boolean;
  isTrackingLimited: boolean;
  feedback: readonly CaptureFeedback[];
}

export const INITIAL_CAPTURE_STATUS: CaptureStatus = {
  state: 'initializing',
  captureCount: 0,
  isPassComplete: false,
  isFlippable: true,
  isTrackingLimited: false,
  feedback: [],
};

export interface CaptureStep {
  step: 'capturing';
  sessionId: string;
  status: CaptureStatus;
  passNumber: number;
  /** The last attempt to detect the object found no surface under it. */
  hasDetectionFailed: boolean;
}

export type ObjectScanFlow =
  | { step: 'tips' }
  | CaptureStep
  | { step: 'captureFailed'; sessionId: string; error: unknown; captureCount: number }
  | { step: 'processing'; sessionId: string }
  | { step: 'processingFailed'; sessionId: string; error: unknown };

export type ObjectScanEvent =
  | { type: 'start'; sessionId: string }
  | { type: 'setStatus'; status: CaptureStatus }
  | { type: 'failDetection' }
  | { type: 'beginPass' }
  | { type: 'fail'; error: unknown }
  | { type: 'process' }
  | { type: 'restart' };

type CaptureHint =
  | CaptureFeedback
  | 'starting'
  | 'aim'
  | 'adjust_box'
  | 'orbit'
  | 'pass_complete'
  | 'finishing'
  | 'tracking_limited';

/** An event that does not apply to the current step, such as a late native one, is ignored. */
export function reduceObjectScan(flow: ObjectScanFlow, event: ObjectScanEvent): ObjectScanFlow {
  switch (flow.step) {
    case 'tips':
      if (event.type !== 'start') return flow;
      return {
        step: 'capturing',
        sessionId: event.sessionId,
        status: INITIAL_CAPTURE_STATUS,
        passNumber: 1,
        hasDetectionFailed: false,
      };
    case 'capturing':
      return reduceCapture(flow, event);
    case 'captureFailed':
      if (event.type === 'restart') return { step: 'tips' };
      return event.type === 'process' && flow.captureCount >= MIN_CAPTURE_COUNT
        ? { step: 'processing', sessionId: flow.sessionId }
        : flow;
    case 'processing':
      return event.type === 'fail'
        ? { step: 'processingFailed', sessionId: flow.sessionId, error: event.error }
        : flow;
    case 'processingFailed':
      return event.type === 'process' ? { step: 'processing', sessionId: flow.sessionId } : flow;
  }
}

function reduceCapture(flow: CaptureStep, event: ObjectScanEvent): ObjectScanFlow {
  const { sessionId, status } = flow;
  switch (event.type) {
    case 'setStatus':
      if (event.status.state === 'completed') return { step: 'processing', sessionId };
      return {
        ...flow,
        status: event.status,
        hasDetectionFailed: flow.hasDetectionFailed && event.status.state === 'ready',
      };
    case 'failDetection':
      return { ...flow, hasDetectionFailed: true };
    case 'beginPass':
      return { ...flow, passNumber: flow.passNumber + 1 };
    case 'fail':
      return {
        step: 'captureFailed',
        sessionId,
        error: event.error,
        captureCount: status.captureCount,
      };
    default:
      return flow;
  }
}

export function canFinishCapture({ state, captureCount }: CaptureStatus): boolean {
  return state === 'capturing' && captureCount >= MIN_CAPTURE_COUNT;
}

export function mustFinishCapture({ state, captureCount }: CaptureStatus): boolean {
  return state === 'capturing' && captureCount >= MAX_CAPTURE_COUNT;
}

/** Chooses the one instruction to show. */
export function getCaptureHint({ status, hasDetectionFailed }: CaptureStep): {
  hint: CaptureHint;
  isWarning: boolean;
} {
  const { state, isPassComplete, isTrackingLimited } = status;
  if (state === 'initializing') return { hint: 'starting', isWarning: false };
  if (state === 'finishing') return { hint: 'finishing', isWarning: false };
  if (state === 'capturing' && isPassComplete) return { hint: 'pass_complete', isWarning: false };
  if (isTrackingLimited) return { hint: 'tracking_limited', isWarning: true };
  if (hasDetectionFailed) return { hint: 'not_found', isWarning: true };

  const feedback = FEEDBACK_PRIORITY.find((candidate) => status.feedback.includes(candidate));
  if (feedback) return { hint: feedback, isWarning: true };
  if (state === 'ready') return { hint: 'aim', isWarning: false };
  return { hint: state === 'detecting' ? 'adjust_box' : 'orbit', isWarning: false };
}
