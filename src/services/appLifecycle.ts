export interface AppLifecycle {
  /** Calls `listener` when the app enters the foreground or background. Returns the unsubscriber. */
  subscribe: (listener: (isForeground: boolean) => void) => () => void;
}
