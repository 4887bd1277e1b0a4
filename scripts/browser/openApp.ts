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

/** Replaces the text of the field with exactly this label; in a sheet, the sheet's own. */
export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).last().fill(text);
}

export function openTab(page: Page, name: string): Promise<void> {
  return pressControl(page, name, 'tab');
}

/** Presses the button that opens the document picker, and picks a file of `bytes`. */
export async function chooseFile(page: Page, buttonName: string, name: string, bytes: Uint8Array) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, buttonName),
  ]);
  await fileChooser.setFiles({ name, mimeType: '', buffer: Buffer.from(bytes) });
}

export function setScenario(page: Page, changes: Partial<Scenario>): Promise<void> {
  return page.evaluate((values) => {
    window.roomwright.scenario.setState(values);
  }, changes);
}
