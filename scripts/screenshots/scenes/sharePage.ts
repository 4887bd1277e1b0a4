import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from 'playwright-core';

import { createGlb } from '../../../dev/factories/glb';
import { pressControl } from '../../browser/openApp';
import { serveShopPage } from '../../browser/serveShopPage';
import { USER_AGENTS } from '../../browser/userAgents';
import { createSharedLink } from '../../support/createSharedLink';
import { PROJECT_DIRECTORY } from '../../support/project';
import { startDevServer } from '../../support/startDevServer';
import type { Scene, SceneContext } from '../scene';

const SAMPLE_PATH = path.join(PROJECT_DIRECTORY, 'assets/samples/alder-armchair');
const SIZE_CM = { widthCm: 73, heightCm: 87.6, depthCm: 79.4 };
const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
const LOADED_PAGE = 'body[data-load-state="loaded"]';

export const scenes: Scene[] = [
  createScene('model', {}, async (context, serverUrl) => {
    const link = await createSharedLink(serverUrl, {
      name: 'Alder armchair',
      sizeCm: SIZE_CM,
      glb: await readFile(`${SAMPLE_PATH}.glb`),
      thumbnail: await readFile(`${SAMPLE_PATH}-thumbnail.jpg`),
      buyUrl: 'https://shop.example/alder',
    });
    await link.waitUntilPrepared();
    await capturePhoneStates(context, link.url);
    await captureEmbed(context, link.url, 'embed-phone');
    await context.page.setViewportSize(DESKTOP_VIEWPORT);
    await captureDesktopStates(context, link.url);
    await captureEmbed(context, link.url, 'embed-desktop');
  }),

  createScene('notice', {}, async ({ page, capture }, serverUrl) => {
    const glb = createGlb({ json: { scenes: [{ nodes: [] }] } });
    const link = await createSharedLink(serverUrl, { name: 'Empty', sizeCm: SIZE_CM, glb });
    await link.waitUntilPrepared();
    await page.goto(link.url);
    await capture('failed');
    await link.revokeLink();
    await page.reload();
    await capture('ended');
    await page.goto(`${serverUrl}/v/unknown`);
    await capture('missing');
  }),

  createScene('job', { WORKER_CONCURRENCY: '0' }, async ({ page, capture }, serverUrl) => {
    const options = { name: 'Box', sizeCm: SIZE_CM, glb: createGlb() };
    await page.goto((await createSharedLink(serverUrl, options)).url);
    await capture('preparing');
  }),
];

function createScene(
  name: string,
  environment: Record<string, string>,
  run: (context: SceneContext, serverUrl: string) => Promise<void>,
): Scene {
  return {
    name,
    launch: {},
    async run(context) {
      // The page's content security policy would block the script of the accessibility audit.
      const session = await context.page.context().newCDPSession(context.page);
      await session.send('Page.setBypassCSP', { enabled: true });
      const server = await startDevServer(environment);
      try {
        await run(context, server.url);
      } finally {
        await context.page.goto('about:blank');
        await server.close();
      }
    },
  };
}

async function setUserAgent(page: Page, userAgent: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setUserAgentOverride', { userAgent });
}

async function capturePhoneStates({ page, capture }: SceneContext, linkUrl: string) {
  await setUserAgent(page, USER_AGENTS.iphoneInstagram);
  await page.route('**/web.glb', () => undefined);
  await page.goto(linkUrl, { waitUntil: 'domcontentloaded' });
  await capture('loading');

  await page.route('**/web.glb', (route) => route.abort());
  await page.reload();
  await page.getByRole('alert').waitFor();
  await capture('load-failure');

  await page.unroute('**/web.glb');
  await pressControl(page, 'Try again');
  await page.locator(LOADED_PAGE).waitFor();
  await capture('phone');
  await pressControl(page, 'View in your space');
  await capture('in-app-browser');
}

async function captureDesktopStates({ page, capture }: SceneContext, linkUrl: string) {
  await setUserAgent(page, USER_AGENTS.desktopChrome);
  await page.goto(linkUrl);
  await page.locator(LOADED_PAGE).waitFor();
  await capture('desktop');
  await pressControl(page, 'View in your space');
  await capture('qr-code');
}

async function captureEmbed({ page, capture }: SceneContext, linkUrl: string, stateName: string) {
  const shop = await serveShopPage(linkUrl);
  try {
    await page.goto(shop.url);
    await page.frameLocator('iframe').locator(LOADED_PAGE).waitFor();
    await capture(stateName);
  } finally {
    shop.close();
  }
}
