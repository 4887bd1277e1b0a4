import type { MediaLibrary } from '@/services/mediaLibrary';

import type { ScenarioStore } from '../scenario';

interface FakeMediaLibrary extends MediaLibrary {
  savedUris: string[];
}

export function createFakeMediaLibrary({
  scenario,
}: {
  scenario: ScenarioStore;
}): FakeMediaLibrary {
  const savedUris: string[] = [];
  return {
    savedUris,
    saveImage(uri) {
      if (scenario.getState().photoPermission === 'denied') return Promise.resolve('denied');
      savedUris.push(uri);
      return Promise.resolve('saved');
    },
  };
}
