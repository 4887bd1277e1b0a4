export interface Linking {
  /** Returns the link or file URL that launched the app. */
  getInitialUrl: () => Promise<string | null>;
  /** Calls `listener` for each link or file URL opened while running. Returns the unsubscriber. */
  subscribe: (listener: (url: string) => void) => () => void;
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
}
