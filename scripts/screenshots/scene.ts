import type { Page } from 'playwright-core';

import type { LaunchOptions } from '../../dev/browser/launch';

export interface SceneContext {
  page: Page;
  /** Writes the page as it is now, in both themes, under the scene's name and `stateName`. */
  capture: (stateName: string) => Promise<void>;
}

/** One launch of the app that walks through several states. Each file in scenes/ exports `scenes`. */
export interface Scene {
  name: string;
  launch: LaunchOptions;
  run: (context: SceneContext) => Promise<void>;
}
