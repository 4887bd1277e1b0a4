import type { Browser, Page } from 'playwright-core';

import type { LaunchOptions } from '../../dev/browser/launch';
import { launchChromium } from '../../scripts/browser/launchChromium';
import { openApp } from '../../scripts/browser/openApp';

/** Registers the hooks that run one Chromium for a test file and close each test's pages. */
export function setUpBrowser() {
  let browser: Browser;

  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser.close());

  return {
    getBrowser: () => browser,
    launchApp: (launch: LaunchOptions = {}): Promise<Page> =>
      openApp(browser, process.env.PREVIEW_URL ?? '', launch),
  };
}
