import { Suspense, use, useState } from 'react';

import { App } from '@/App';

import { DevPanel } from './DevPanel';
import { SEEDS, type SeedName } from './seed/allSeeds';
import { runSeeds, type SeedContext } from './seed/seed';

export interface DevEnvironment extends Omit<SeedContext, 'stores'> {
  hasDevPanel: boolean;
}

export function DevApp({ environment }: { environment: Promise<DevEnvironment> }) {
  return (
    <Suspense>
      <SeedableApp environment={use(environment)} />
    </Suspense>
  );
}

function SeedableApp({ environment }: { environment: DevEnvironment }) {
  const [isSeeding, setIsSeeding] = useState(false);

  // The app is unmounted meanwhile, so that only one set of stores writes to the storage.
  async function applySeed(name: SeedName) {
    setIsSeeding(true);
    try {
      await runSeeds(environment, 'none', [SEEDS[name]]);
    } finally {
      setIsSeeding(false);
    }
  }

  if (isSeeding) return null;
  return (
    <>
      <App services={environment.services} />
      {environment.hasDevPanel && (
        <DevPanel scenario={environment.scenario} onSeed={(name) => void applySeed(name)} />
      )}
    </>
  );
}
