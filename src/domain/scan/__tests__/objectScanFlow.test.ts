import {
  canFinishCapture,
  getCaptureHint,
  INITIAL_CAPTURE_STATUS,
  mustFinishCapture,
  reduceObjectScan,
} from '../objectScanFlow';

const START = { type: 'start', sessionId: 'scan' };

const createStatus = (changes) => ({ ...INITIAL_CAPTURE_STATUS, state: 'capturing', ...changes });
const setStatus = (changes) => ({ type: 'setStatus', status: createStatus(changes) });
const runEvents = (...events) => [START, ...events].reduce(reduceObjectScan, { step: 'tips' });

it.each([
  [19, false, false],
  [20, true, false],
  [199, true, false],
  [200, true, true],
])('with %d captures, can finish: %p, must finish: %p', (captureCount, canFinish, mustFinish) => {
  const status = createStatus({ captureCount });

  expect([canFinishCapture(status), mustFinishCapture(status)]).toEqual([canFinish, mustFinish]);
});

it('starts processing when the capture completes', () => {
  expect(runEvents(setStatus({ state: 'completed' }))).toEqual({
    step: 'processing',
    sessionId: 'scan',
  });
});

it('ignores a late status during processing', () => {
  expect(runEvents(setStatus({ state: 'completed' }), setStatus({})).step).toBe('processing');
});

it.each([
  [19, 'captureFailed'],
  [20, 'processing'],
])(
  'answers a request to build from a failed capture of %d photos with %s',
  (captureCount, step) => {
    const flow = runEvents(setStatus({ captureCount }), { type: 'fail' }, { type: 'process' });

    expect(flow.step).toBe(step);
  },
);

it('shows only the most urgent feedback', () => {
  const flow = runEvents(setStatus({ feedback: ['low_light', 'too_far', 'moving_too_fast'] }));

  expect(getCaptureHint(flow)).toEqual({ hint: 'moving_too_fast', isWarning: true });
});

it('explains a failed detection until one succeeds', () => {
  const events = [setStatus({ state: 'ready' }), { type: 'failDetection' }];

  expect(getCaptureHint(runEvents(...events)).hint).toBe('not_found');
  expect(getCaptureHint(runEvents(...events, setStatus({ state: 'detecting' }))).hint).toBe(
    'adjust_box',
  );
});
