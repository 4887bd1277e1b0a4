import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useAppContext';

const TICK_INTERVAL_MS = 30_000;
const OFFSET_STEP_MS = 10_000;

/** Returns the time by the server's clock, because a phone's own clock can be set to anything. */
export function useServerTimeMs(): number {
  // The offset varies slightly with every response, which must not render the screen again.
  const clockOffsetMs = useStore(
    useServices().api.serverStatus,
    (status) => Math.round(status.clockOffsetMs / OFFSET_STEP_MS) * OFFSET_STEP_MS,
  );
  const [phoneTimeMs, setPhoneTimeMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => {
      setPhoneTimeMs(Date.now());
    }, TICK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
    };
  }, []);

  return phoneTimeMs + clockOffsetMs;
}
