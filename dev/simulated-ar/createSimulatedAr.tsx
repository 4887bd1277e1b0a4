import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { encodeBase64 } from '@/model-engine/bridge/encodeBase64';
import type { ArService, ArViewHandle, ArViewProps } from '@/services/ar';
import { TEMPORARY_DIRECTORY, type FileStorage } from '@/services/fileStorage';

import type { ScenarioStore } from '../scenario';
import type { SessionAnswer, SessionQuery } from './sessionQuery';
import SimulatedRoomPage from './SimulatedRoomPage';

/** A three.js room that implements `ArView` in the browser, and on a device that has no AR. */
export function createSimulatedAr(options: {
  scenario: ScenarioStore;
  fileStorage: FileStorage;
}): ArService {
  const { scenario, fileStorage } = options;
  const queryStore = createStore<{ queries: (SessionQuery & { id: number })[] }>(() => ({
    queries: [],
  }));
  const resolvers = new Map<number, (answer: SessionAnswer) => void>();
  let queryCount = 0;

  function sendQuery(query: SessionQuery): Promise<SessionAnswer> {
    queryCount += 1;
    const id = queryCount;
    return new Promise((resolve) => {
      resolvers.set(id, resolve);
      queryStore.setState(({ queries }) => ({ queries: [...queries, { ...query, id }] }));
    });
  }

  function receiveAnswer(queryId: number, answer: SessionAnswer): void {
    resolvers.get(queryId)?.(answer);
    resolvers.delete(queryId);
    queryStore.setState(({ queries }) => ({ queries: queries.filter(({ id }) => id !== queryId) }));
  }

  const handle: ArViewHandle = {
    raycastSurface: async (point) =>
      (await sendQuery({ method: 'raycastSurface', point })).hit ?? null,
    hitTestEntity: async (point) =>
      (await sendQuery({ method: 'hitTestEntity', point })).entityId ?? null,
    projectPoints: async (positions) =>
      (await sendQuery({ method: 'projectPoints', positions })).points ?? [],
    async captureScreenshot() {
      const { jpegBase64 = '' } = await sendQuery({ method: 'captureScreenshot' });
      const path = `${TEMPORARY_DIRECTORY}/simulated-ar/${Date.now()}.jpg`;
      await fileStorage.appendBase64(path, jpegBase64);
      return fileStorage.getUri(path);
    },
  };

  function ArView({ ref, style, entities, reticleSurface, ...listeners }: ArViewProps) {
    const isTrackingLost = useStore(scenario, (state) => state.isTrackingLost);
    const queries = useStore(queryStore, (state) => state.queries);
    const onTrackingChange = useEffectEvent(listeners.onTrackingChange);
    useImperativeHandle(ref, () => handle, []);

    useEffect(() => {
      onTrackingChange({ state: isTrackingLost ? 'lost' : 'tracking' });
    }, [isTrackingLost]);

    return (
      <View style={style}>
        <SimulatedRoomPage
          dom={{ scrollEnabled: false }}
          entities={entities}
          reticleSurface={reticleSurface}
          isTrackingLost={isTrackingLost}
          queries={queries}
          readDataUri={readDataUri}
          onAnswer={receiveAnswer}
          onReticleChange={listeners.onReticleChange}
          onEntityLoad={listeners.onEntityLoad}
          onSessionError={listeners.onSessionError}
        />
      </View>
    );
  }

  return {
    modelFormat: 'glb',
    isSupported: () => Promise.resolve(scenario.getState().hasAr),
    ArView,
  };
}

// A WebView cannot read the app's files, so their bytes cross the bridge.
async function readDataUri(fileUri: string): Promise<string> {
  const blob = await (await fetch(fileUri)).blob();
  return `data:application/octet-stream;base64,${await encodeBase64(blob)}`;
}
