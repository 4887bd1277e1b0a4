const TICK_MS = 1000;

interface StallTimer {
  /** Starts the timer, or restarts it from zero. */
  restart(): void;
  stop(): void;
}

/**
 * Calls `onStall` after `timeoutMs` without a restart. It counts ticks instead of reading the clock,
 * so that the time that the app spends suspended is not a stall.
 */
export function createStallTimer(timeoutMs: number, onStall: () => void): StallTimer {
  let interval: ReturnType<typeof setInterval> | undefined;

  function stop(): void {
    clearInterval(interval);
  }

  return {
    restart() {
      stop();
      let elapsedMs = 0;
      interval = setInterval(() => {
        elapsedMs += TICK_MS;
        if (elapsedMs < timeoutMs) return;
        stop();
        onStall();
      }, TICK_MS);
    },
    stop,
  };
}
