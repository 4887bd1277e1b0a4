import type { BrowserContextOptions, Page } from 'playwright-core';
import { PNG } from 'pngjs';

import { createGlb } from '../dev/factories/glb';
import { pressControl } from '../scripts/browser/openApp';
import { serveShopPage } from '../scripts/browser/serveShopPage';
import { USER_AGENTS } from '../scripts/browser/userAgents';
import { createSharedLink } from '../scripts/support/createSharedLink';
import { startDevServer } from '../scripts/support/startDevServer';
import { decodeQrCode } from './support/images';
import { setUpBrowser } from './support/setUpBrowser';

const NAME = '</script><img src=x onerror=alert(1)>';
const SIZE_CM = { widthCm: 127, heightCm: 254, depthCm: 50.8 };
const LOADED_PAGE = 'body[data-load-state="loaded"]';

const { getBrowser } = setUpBrowser();
let server;
let link;

beforeAll(async () => {
  server = await startDevServer();
  link = await createSharedLink(server.url, {
    name: NAME,
    sizeCm: SIZE_CM,
    glb: createGlb(SIZE_CM),
  });
  await link.waitUntilPrepared();
});
afterAll(() => server.close());

async function createPage(options: BrowserContextOptions = {}): Promise<Page> {
  const viewport = { width: 390, height: 664 };
  const context = await getBrowser().newContext({ viewport, locale: 'en-GB', ...options });
  context.setDefaultTimeout(120_000);
  return context.newPage();
}

/** Rendering in software takes seconds, so a test that needs no model withholds the viewer. */
async function createPageWithoutViewer(): Promise<Page> {
  const page = await createPage();
  await page.route('**/model-viewer-*.js', () => undefined);
  return page;
}

/** The AR button needs the viewer, but its dialogs need no rendered model. */
async function openLinkWithoutModel(options: BrowserContextOptions): Promise<Page> {
  const page = await createPage(options);
  await page.route('**/web.glb', () => undefined);
  await page.goto(link.url, { waitUntil: 'domcontentloaded' });
  return page;
}

/** Returns the URL that the page hands to the system's AR viewer, without following it. */
async function launchAr(userAgent: string): Promise<string> {
  const page = await createPage({ userAgent });
  await page.goto(link.url);
  await page.locator(LOADED_PAGE).waitFor();
  await page.evaluate(() => {
    HTMLAnchorElement.prototype.click = function () {
      window.launchedUrl = this.href;
    };
  });
  await pressControl(page, 'View in your space');
  return (await page.waitForFunction(() => window.launchedUrl)).jsonValue();
}

describe('a first visit', () => {
  const requestedUrls: string[] = [];
  let size;

  beforeAll(async () => {
    const page = await createPage();
    page.on('request', (request) => requestedUrls.push(request.url()));
    await page.goto(link.url);
    await page.locator(LOADED_PAGE).waitFor();
    size = await page.locator('model-viewer').evaluate((viewer) => viewer.getDimensions());
  });

  it('loads the model at its true size', () => {
    expect([size.x, size.y, size.z]).toEqual([1.27, 2.54, 0.508].map((m) => expect.closeTo(m, 2)));
  });

  it('downloads the model once', () => {
    expect(requestedUrls.filter((url) => url.endsWith('.glb'))).toHaveLength(1);
  });

  it('contacts no other host', () => {
    expect(
      requestedUrls.filter((url) => url.startsWith('http') && !url.startsWith(server.url)),
    ).toEqual([]);
  });
});

it('shows markup in a name as text', async () => {
  const page = await createPageWithoutViewer();

  await page.goto(link.url, { waitUntil: 'domcontentloaded' });

  expect(await page.getByRole('heading', { level: 1 }).textContent()).toBe(NAME);
});

it('switches the size to inches', async () => {
  const page = await createPageWithoutViewer();
  await page.goto(link.url, { waitUntil: 'domcontentloaded' });

  await page.getByRole('radio', { name: 'in' }).check();

  expect(await page.locator('dd').allTextContents()).toEqual(['50 in', '20 in', '100 in']);
});

it('loads the model on "Try again" after a failed download', async () => {
  const page = await createPage();
  await page.route('**/web.glb', (route) => route.abort());
  await page.goto(link.url);
  await page.getByRole('alert').waitFor();
  await page.unroute('**/web.glb');

  await pressControl(page, 'Try again');

  await page.locator(LOADED_PAGE).waitFor();
  expect(await page.getByRole('alert').isVisible()).toBe(false);
});

it('leaves the preparing page by itself once the files are ready', async () => {
  const page = await createPageWithoutViewer();
  const newLink = await createSharedLink(server.url, {
    name: 'Box',
    sizeCm: SIZE_CM,
    glb: createGlb(),
  });

  await page.goto(newLink.url, { waitUntil: 'commit' });

  await page.getByRole('heading', { name: 'Box' }).waitFor();
  expect(await newLink.getViewCount()).toBe(1);
});

it('counts five reloads in a cross-site iframe that keeps no cookie as 1', async () => {
  const shop = await serveShopPage(link.url);
  const page = await createPageWithoutViewer();
  const initialCount = await link.getViewCount();

  for (let load = 0; load < 5; load++) {
    await page.goto(shop.url, { waitUntil: 'domcontentloaded' });
    await page.frameLocator('iframe').getByRole('heading', { level: 1 }).waitFor();
    await page.context().clearCookies();
  }
  shop.close();

  expect(await link.getViewCount()).toBe(initialCount + 1);
});

describe('"View in your space"', () => {
  it('shows a QR code of the link on a desktop', async () => {
    const page = await openLinkWithoutModel({ userAgent: USER_AGENTS.desktopChrome });

    await pressControl(page, 'View in your space');

    const image = page.getByAltText('QR code of this link');
    await image.evaluate((element) => element.decode());
    expect(decodeQrCode(PNG.sync.read(await image.screenshot()))).toBe(link.url);
  });

  it('opens the USDZ in Quick Look at a fixed scale on an iPhone', async () => {
    const url = await launchAr(USER_AGENTS.iphoneChrome);

    expect(url).toMatch(/\/model\.usdz#allowsContentScaling=0$/);
  });

  it('opens the compatible GLB in Scene Viewer at a fixed scale on Android', async () => {
    const url = await launchAr(USER_AGENTS.androidChrome);

    expect(Object.fromEntries(new URL(url).searchParams)).toEqual({
      file: expect.stringMatching(/^http.+\/compatible\.glb$/),
      title: NAME,
      mode: 'ar_preferred',
      resizable: 'false',
    });
  });

  it('offers the system browser in an in-app browser', async () => {
    const page = await openLinkWithoutModel({ userAgent: USER_AGENTS.iphoneInstagram });

    await pressControl(page, 'View in your space');

    const browserLink = page.getByRole('link', { name: 'Open in browser' });
    expect(await browserLink.getAttribute('href')).toBe(`x-safari-${link.url}`);
  });
});
