import type { Browser, Page, ViewportSize } from 'playwright-core';

import type { LaunchOptions } from '../../dev/browser/launch';
import type { Scenario } from '../../dev/scenario';

export interface Phone {
  viewport: ViewportSize;
  safeAreaInsets: { top: number; bottom: number };
  deviceScaleFactor?: number;
}

export const LARGE_PHONE: Phone = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
export const SMALL_PHONE: Phone = {
  viewport: { width: 360, height: 640 },
  safeAreaInsets: { top: 24, bottom: 0 },
};

const ACTION_TIMEOUT_MS = 90_000;

/** Opens the preview as a fresh install on `phone`. Close it with `page.context().close()`. */
export async function openApp(
  browser: Browser,
  previewUrl: string,
  launch: LaunchOptions,
  phone = LARGE_PHONE,
): Promise<Page> {
  const { viewport, deviceScaleFactor, safeAreaInsets } = phone;
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor,
    hasTouch: true,
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Fast Refresh would restart the app in the middle of a run when a file is saved.
  await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);
  // tsx wraps named functions in a `__name` call, also in those that are sent to the page.
  await context.addInitScript(
    `window.__name = (value) => value; window.roomwrightLaunch = ${JSON.stringify(launch)};`,
  );

  const page = await context.newPage();
  page.on('pageerror', (error) => {
    console.error(`Uncaught error in the page: ${error.stack ?? error.message}`);
  });
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  await page.goto(previewUrl);
  await page.getByRole('button').first().waitFor();
  return page;
}

/** Presses the visible control with exactly this accessible name; in a sheet, the sheet's own. */
export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  await page.getByRole(role, { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return pressControl(page, name, 'tab');
}

export function setScenario(page: Page, changes: Partial<Scenario>): Promise<void> {
  return page.evaluate((values) => {
    window.roomwright.scenario.setState(values);
  }, changes);
}
