import { useEffect, useState } from 'react';

import type { EngineBridge } from '@/domain/modelFile/engineProtocol';

import { serveJobs } from './serveJobs';

export function JobRunner(props: EngineBridge) {
  // Expo creates new proxies for the same calls at every render, so the first ones are kept.
  const [bridge] = useState(props);

  useEffect(() => {
    const lifetime = new AbortController();
    void serveJobs(bridge, lifetime.signal);
    return () => {
      lifetime.abort();
    };
  }, [bridge]);

  return null;
}
