import type { Linking } from '@/services/linking';

export const SETTINGS_URL = 'app-settings:';

interface FakeLinking extends Linking {
  /** URLs that the app opened. Opening the system settings adds `SETTINGS_URL`. */
  openedUrls: string[];
  /** Delivers `url` as if another app had opened it in this one. */
  receiveUrl: (url: string) => void;
}

export function createFakeLinking({ initialUrl }: { initialUrl?: string } = {}): FakeLinking {
  const listeners = new Set<(url: string) => void>();
  const openedUrls: string[] = [];

  function openUrl(url: string): Promise<void> {
    openedUrls.push(url);
    return Promise.resolve();
  }

  return {
    openedUrls,
    openUrl,
    openSettings: () => openUrl(SETTINGS_URL),
    getInitialUrl: () => Promise.resolve(initialUrl ?? null),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    receiveUrl(url) {
      for (const listener of listeners) listener(url);
    },
  };
}
