import { runTransfer } from '../authorizedTransfer';

const MEGABYTE = 1024 * 1024;
const TOTAL_MEGABYTE_COUNT = 190;

beforeEach(() => jest.useFakeTimers());

/** Starts a 190 MB transfer that sends 1 MB every 10 s, and stalls after `megabyteCount`. */
function startSlowTransfer(megabyteCount, signal) {
  async function transfer({ signal, onProgress }) {
    const aborted = new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    for (let sentCount = 1; sentCount <= megabyteCount; sentCount += 1) {
      await Promise.race([aborted, new Promise((resolve) => setTimeout(resolve, 10_000))]);
      onProgress(sentCount * MEGABYTE);
    }
    return megabyteCount < TOTAL_MEGABYTE_COUNT ? aborted : { status: 200, body: '' };
  }
  const outcome = { result: 'pending' };
  runTransfer(transfer, { url: 'https://api.test/file', path: 'scan.glb', signal }).then(
    () => (outcome.result = 'complete'),
    (error) => (outcome.result = error.code),
  );
  return outcome;
}

it('completes a 190 MB transfer that is slow but progressing', async () => {
  const outcome = startSlowTransfer(TOTAL_MEGABYTE_COUNT);

  await jest.advanceTimersByTimeAsync(1_900_000);

  expect(outcome.result).toBe('complete');
});

it('times out 15 s after the last progress', async () => {
  const outcome = startSlowTransfer(2);

  await jest.advanceTimersByTimeAsync(34_999);
  expect(outcome.result).toBe('pending');
  await jest.advanceTimersByTimeAsync(1);

  expect(outcome.result).toBe('timeout');
});

it('reports an aborted signal as a cancellation', async () => {
  const controller = new AbortController();
  const outcome = startSlowTransfer(2, controller.signal);

  controller.abort();
  await jest.advanceTimersByTimeAsync(1);

  expect(outcome.result).toBe('cancelled');
});
