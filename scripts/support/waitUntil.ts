import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

/** Resolves with the first truthy result of `readValue`. It has no timeout of its own. */
export async function waitUntil<Value>(
  readValue: () => Promise<Value | null | false>,
): Promise<Value> {
  for (;;) {
    const value = await readValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
}
