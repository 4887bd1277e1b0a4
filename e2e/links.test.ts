import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';
import { PNG } from 'pngjs';
import sharp from 'sharp';

import { createGlb } from '../dev/factories/glb';
import type { SeedName } from '../dev/seed/allSeeds';
import { SURFACE_POINTS } from '../dev/simulated-ar/roomLayout';
import { measureEntities, placeItemAt } from '../scripts/browser/arDriver';
import {
  chooseFile,
  fillField,
  openTab,
  pressControl,
  setScenario,
} from '../scripts/browser/openApp';
import { startDevServer } from '../scripts/support/startDevServer';
import { waitUntil } from '../scripts/support/waitUntil';
import { createDevServerControls } from './support/devServerControls';
import { decodeQrCode } from './support/images';
import { setUpBrowser } from './support/setUpBrowser';

const { launchApp, getBrowser } = setUpBrowser();
let server;

beforeAll(async () => {
  server = await startDevServer();
});
afterAll(() => server.close());

/** Each test has its own Free account, because they share the server. */
function launchAsNewUser(seed: SeedName): Promise<Page> {
  return launchApp({ apiUrl: server.url, account: 'none', seeds: ['seedNewAccount', seed] });
}

function listLinks(page: Page) {
  return page.evaluate(
    async () => (await window.roomwright.services.api.client.GET('/links')).data.items,
  );
}

async function scanQrCode(page: Page): Promise<string> {
  const image = await page.getByRole('img', { name: /^QR code for/ }).screenshot();
  return decodeQrCode(PNG.sync.read(image));
}

/** Opens `url` in a browser that has no account and no cookies. */
async function openAsVisitor(url: string): Promise<Page> {
  const context = await getBrowser().newContext({ viewport: { width: 390, height: 664 } });
  context.setDefaultTimeout(120_000);
  const page = await context.newPage();
  await page.goto(url, { waitUntil: 'domcontentloaded' });
  return page;
}

function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last().waitFor();
}

it('acceptance check 9: sign up, import a GLB, share it, and see it at true size from its QR code', async () => {
  const page = await launchApp({ apiUrl: server.url, account: 'none' });
  await pressControl(page, 'Create account');
  await fillField(page, 'Email', `${randomUUID()}@shop.test`);
  await fillField(page, 'Password', 'long enough');
  await pressControl(page, 'Create account');

  await openTab(page, 'Models');
  const glb = createGlb({ widthCm: 120, heightCm: 45, depthCm: 38 });
  await chooseFile(page, 'Import file', 'Bench.glb', glb);
  await page.getByRole('button', { name: 'Place in AR' }).waitFor();
  await pressControl(page, 'Back');
  await page.getByLabel('Synced').waitFor();
  const thumbnail = page.getByRole('button', { name: 'Bench' }).locator('img');
  await thumbnail.evaluate((image) => image.decode());
  const { channels } = await sharp(await thumbnail.screenshot()).stats();
  // A picture of the plain backdrop has almost no variation.
  expect(channels[0].stdev).toBeGreaterThan(20);

  await openTab(page, 'Links');
  await pressControl(page, 'Create link');
  await pressControl(page, '7 days', 'radio');
  await fillField(page, 'View limit', '50');
  await pressControl(page, 'Create link');
  for (const text of ['7d 0h', 'Active', '0/50']) await waitForText(page, text);

  const viewerPage = await openAsVisitor(await scanQrCode(page));
  await viewerPage.locator('body[data-load-state="loaded"]').waitFor();
  const { x, y, z } = await viewerPage
    .locator('model-viewer')
    .evaluate((viewer) => viewer.getDimensions());
  expect([x, y, z]).toEqual([1.2, 0.45, 0.38].map((meters) => expect.closeTo(meters, 3)));
});

it('acceptance check 10: a second link on the Free plan shows the upgrade sheet and is not made', async () => {
  const page = await launchAsNewUser('seedOneLink');
  await openTab(page, 'Links');
  await waitForText(page, '0/10 views');
  await pressControl(page, 'Create link');
  await page.getByLabel('View limit', { exact: true }).waitFor();

  await pressControl(page, 'Create link');

  await waitForText(page, 'You’ve reached your link limit');
  expect(await listLinks(page)).toHaveLength(1);
});

it('acceptance check 11: a link with 10 of 10 views has ended, in Links and in the viewer', async () => {
  const page = await launchAsNewUser('seedOneLink');
  const [link] = await listLinks(page);
  await openTab(page, 'Links');
  await waitForText(page, '0/10 views');
  await createDevServerControls(server.url).updateLink(link.id, { viewCount: 10 });

  await openTab(page, 'Models');
  await openTab(page, 'Links');

  await waitForText(page, 'View limit reached');
  const viewerPage = await openAsVisitor(link.url);
  expect(await viewerPage.getByRole('heading').textContent()).toBe(
    'This link is no longer available',
  );
});

it('acceptance check 12: offline, Create link is disabled under the banner and AR still places', async () => {
  const page = await launchAsNewUser('seedOneModel');
  await setScenario(page, { isOnline: false });
  await openTab(page, 'Links');
  await waitForText(page, /You’re offline/);
  expect(await page.getByRole('button', { name: 'Create link' }).isDisabled()).toBe(true);

  await openTab(page, 'Models');
  await pressControl(page, 'Alder armchair');
  await pressControl(page, 'Place in AR');
  await placeItemAt(page, SURFACE_POINTS.floor);

  expect(await measureEntities(page)).toHaveLength(1);
});

it('saves a QR image that decodes to the link', async () => {
  const page = await launchApp({ account: 'free', seeds: ['seedOneLink'] });
  const [link] = await listLinks(page);
  await openTab(page, 'Links');
  await pressControl(page, /^Alder armchair, /);

  await pressControl(page, 'Save QR');

  const uri = await waitUntil(() =>
    page.evaluate(() => window.roomwright.services.mediaLibrary.savedUris[0]),
  );
  const bytes = await page.evaluate(
    async (url) => [...new Uint8Array(await (await fetch(url)).arrayBuffer())],
    uri,
  );
  expect(decodeQrCode(PNG.sync.read(Buffer.from(bytes)))).toBe(link.url);
});
