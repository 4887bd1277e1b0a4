import type { ApiClient } from '@/services/api/apiClient';
import type { KeyValueStore } from '@/services/keyValueStore';

const STORAGE_KEY = 'sync.clockOffsetMs';
/** A smaller offset is noise: the Date header has whole seconds, and a response takes time. */
const TOLERANCE_MS = 30_000;

/** Timestamps edits in the server's time, so that a phone with a wrong clock loses none of them. */
export function createServerClock(services: { api: ApiClient; keyValueStore: KeyValueStore }) {
  const { api, keyValueStore } = services;
  let offsetMs = 0;

  return {
    getTimeMs: () => Date.now() + offsetMs,
    /** Loads the last measured offset, for edits made before the first response of this launch. */
    async restore(): Promise<void> {
      offsetMs = Number(await keyValueStore.getItem(STORAGE_KEY));
    },
    /** Follows the offset that responses report. Returns the function that stops it. */
    start: () =>
      api.serverStatus.subscribe(({ clockOffsetMs }, previous) => {
        const isMeasured = clockOffsetMs !== previous.clockOffsetMs;
        if (!isMeasured || Math.abs(clockOffsetMs - offsetMs) < TOLERANCE_MS) return;
        offsetMs = Math.abs(clockOffsetMs) < TOLERANCE_MS ? 0 : clockOffsetMs;
        // After a failure the next launch measures the offset again.
        keyValueStore.setItem(STORAGE_KEY, String(offsetMs)).catch(() => undefined);
      }),
  };
}
