import type { Page } from 'playwright-core';

import { openTab, pressControl, setScenario } from '../../browser/openApp';
import type { Scene } from '../scene';

const LINK_NAMES_BY_STATUS = {
  paused: /^Linden/,
  'limit-reached': /^Trio/,
  expired: /^Reed/,
  revoked: /^Rowan/,
  'ending-soon': /^Wren/,
};

function openSharedLink(page: Page, linkIndex: number) {
  return page.evaluate((index) => {
    const { server, services } = window.roomwright;
    const slug = server.getAccount('pro@roomwright.test').links[index]?.slug ?? '';
    services.linking.receiveUrl(`roomwright://v/${slug}`);
  }, linkIndex);
}

export const scenes: Scene[] = [
  {
    name: 'guest',
    launch: { account: 'guest' },
    async run({ page, capture }) {
      await openTab(page, 'Links');
      await capture('account-required');
    },
  },
  {
    name: 'first-link',
    launch: { account: 'free', seeds: ['seedModels'] },
    async run({ page, capture }) {
      const release = await page.evaluateHandle(() =>
        window.roomwright.server.holdRequests('GET /links'),
      );
      await openTab(page, 'Links');
      await capture('loading');
      await page.evaluate(() => window.roomwright.server.failRequests('GET /links', 500, 1));
      await release.evaluate((releaseRequests) => {
        releaseRequests();
      });
      await page.getByText('Your links didn’t load').waitFor();
      await capture('error');
      await pressControl(page, 'Try again');
      await page.getByText('No links yet').waitFor();
      await capture('empty');

      await pressControl(page, 'Create link');
      await pressControl(page, /^Halden/, 'checkbox');
      await capture('create');
      await pressControl(page, 'Create link');
      await page.getByText('7d 0h', { exact: true }).waitFor();
      await capture('created');

      await pressControl(page, 'Back');
      await pressControl(page, 'Create link');
      await pressControl(page, /^Halden/, 'checkbox');
      await pressControl(page, 'Create link');
      await page.getByText('You’ve reached your link limit').waitFor();
      await capture('upgrade');
      await pressControl(page, 'Not now');
      await setScenario(page, { isOnline: false });
      await capture('create-offline');
    },
  },
  {
    name: 'upload',
    launch: { account: 'pro', seeds: ['seedModels'] },
    async run({ page, capture }) {
      await page.evaluate(() =>
        window.roomwright.server.holdRequests('PUT /models/{id}/thumbnail'),
      );
      await pressControl(page, /^Marlo/);
      await pressControl(page, 'Save to my Models');
      await pressControl(page, 'Back');
      await openTab(page, 'Links');
      await pressControl(page, 'Create link');
      await pressControl(page, 'Select all');
      await capture('several-models');
      await pressControl(page, 'Create 7 links');
      await page.getByText(/^Uploading Marlo/).waitFor();
      await capture('uploading');
    },
  },
  {
    name: 'shop',
    launch: { account: 'pro', seeds: ['seedLinks'] },
    async run({ page, capture }) {
      await openTab(page, 'Links');
      await page.getByRole('radio', { name: 'All 7' }).waitFor();
      await capture('list');
      await page.getByRole('button', { name: LINK_NAMES_BY_STATUS.revoked }).last().hover();
      await page.mouse.wheel(0, 1_000);
      await capture('list-end');

      for (const [status, name] of Object.entries(LINK_NAMES_BY_STATUS)) {
        await pressControl(page, name);
        await capture(status);
        await pressControl(page, 'Back');
      }

      await pressControl(page, /^Alder/);
      await capture('active');
      await page.getByRole('button', { name: 'Copy embed code' }).scrollIntoViewIfNeeded();
      await capture('chart');
      await page.getByRole('button', { name: 'Revoke', exact: true }).scrollIntoViewIfNeeded();
      await capture('manage');
      for (const action of ['Extend', 'Buy button', 'Revoke']) {
        await pressControl(page, action);
        await capture(`${action.toLowerCase().replace(' ', '-')}-sheet`);
        await pressControl(page, 'Cancel');
      }
      await pressControl(page, 'Back');
      await pressControl(page, LINK_NAMES_BY_STATUS['limit-reached']);
      await pressControl(page, 'Raise view limit');
      await capture('raise-limit-sheet');
      await pressControl(page, 'Cancel');
      await pressControl(page, 'Back');

      await pressControl(page, 'Print shelf tags');
      await capture('shelf-tags');
      await pressControl(page, 'Back');

      await openSharedLink(page, 6);
      await page.getByText('This link is no longer available').waitFor();
      await capture('opened-ended');
      await openSharedLink(page, 0);
      await page.getByText('Shared with you').waitFor();
      await page.getByRole('progressbar').waitFor({ state: 'hidden' });
      await capture('opened');
      await pressControl(page, 'Back');

      await setScenario(page, { isOnline: false });
      await capture('offline');
    },
  },
];
