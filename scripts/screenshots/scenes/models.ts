import type { Page } from 'playwright-core';

import { createGlb } from '../../../dev/factories/glb';
import { applyTexture, createEditedGlb } from '../../../dev/factories/glbVariants';
import { chooseFile, openTab, pressControl, setScenario } from '../../browser/openApp';
import type { Scene } from '../scene';

async function waitForPreview(page: Page) {
  await page.getByLabel(/^3D preview of/).waitFor();
  await page.getByRole('progressbar', { name: /3D/ }).waitFor({ state: 'detached' });
}

export const scenes: Scene[] = [
  {
    name: 'import',
    launch: { account: 'free' },
    async run({ page, capture }) {
      await openTab(page, 'Models');
      await page.getByText('No models yet').waitFor();
      await capture('empty');
      await pressControl(page, 'Add model');
      await capture('menu');
      await chooseFile(page, 'Import file', 'Catalog.pdf', Buffer.from('%PDF-1.7'));
      await page.getByText('This isn’t a GLB or USDZ file').waitFor();
      await capture('rejected');
      const oversizedGlb = createGlb({ widthCm: 8000, heightCm: 9000, depthCm: 7000 });
      await chooseFile(page, 'Choose another file', 'Planter_v3.glb', oversizedGlb);
      await page.getByText('Which size is right?').waitFor();
      await capture('unit');

      const releaseUpload = await page.evaluateHandle(() => {
        window.roomwright.server.failRequests('PUT /models/{id}/file', 500);
        return window.roomwright.server.holdRequests('PUT /models/{id}/file');
      });
      await pressControl(page, 'Centimeters');
      await page.getByRole('progressbar', { name: 'Upload progress' }).waitFor();
      await capture('uploading');
      await releaseUpload.evaluate((release) => {
        release();
      });
      await page
        .getByText(/safe on this phone/)
        .last()
        .waitFor();
      await capture('upload-failed');
      await pressControl(page, 'Back');
      await capture('list-upload-failed');
      await pressControl(page, 'Categories');
      await capture('no-categories');
      await pressControl(page, 'Back');

      await page.evaluate(() => {
        window.roomwright.services.modelEngine.inspectModel = (_request, options) => {
          options?.onProgress?.(0.6);
          return new Promise(() => undefined);
        };
      });
      await pressControl(page, 'Add model');
      await chooseFile(page, 'Import file', 'Oak bench.glb', createGlb());
      await page.getByText('Measuring the model').waitFor();
      await capture('progress');
    },
  },
  {
    name: 'list',
    launch: { account: 'pro', seeds: ['seedModels'] },
    async run({ page, capture }) {
      await openTab(page, 'Models');
      await capture('synced');
      await pressControl(page, 'Sort models');
      await capture('sort');
      await pressControl(page, 'Name, A to Z');
      await page.getByLabel('Search models').fill('piano');
      await capture('no-match');
      await pressControl(page, 'Show all models');
      await setScenario(page, { isOnline: false });
      await pressControl(page, 'Dining', 'radio');
      await capture('offline');
      await pressControl(page, 'Categories');
      await capture('categories');
      await pressControl(page, 'Dining');
      await capture('edit-category');
    },
  },
  {
    name: 'notices',
    launch: { account: 'free', seeds: ['seedModels', 'seedCorruptModel'] },
    async run({ page, capture }) {
      await openTab(page, 'Models');
      await page.getByText('Your cloud storage is full').waitFor();
      await capture('list');
      await pressControl(page, 'See what you can do');
      await capture('corrupt');
      await pressControl(page, 'Close');
      await pressControl(page, 'Alder armchair');
      await waitForPreview(page);
      await capture('plan-limit');
    },
  },
  {
    name: 'detail',
    launch: { account: 'pro', seeds: ['seedPlacedModel', 'seedModels'] },
    async run({ page, capture }) {
      await openTab(page, 'Models');
      await pressControl(page, 'Halden sofa');
      await waitForPreview(page);
      await capture('summary');
      await pressControl(page, 'Edit model');
      await capture('edit');
      await page.getByLabel('Width', { exact: true }).fill('5');
      await page.getByLabel('Depth', { exact: true }).focus();
      await capture('edit-error');
      await pressControl(page, 'File unit');
      await capture('unit');
      await pressControl(page, 'Close');
      await page.getByLabel('Scale', { exact: true }).fill('1000');
      await pressControl(page, 'Save');
      await capture('large-size');
      await pressControl(page, 'Keep editing');
      await pressControl(page, 'Back');
      await capture('unsaved');
      await pressControl(page, 'Discard changes');

      await pressControl(page, /^Marlo loveseat in/);
      await waitForPreview(page);
      await capture('long-name');
      await page.getByText(/^Saved from Explore/).scrollIntoViewIfNeeded();
      await capture('file-actions');
      await pressControl(page, 'Export file');
      await capture('export');
      await pressControl(page, 'Close');
      await pressControl(page, 'Replace file');
      await capture('replace');
      await pressControl(page, 'Close');
      await pressControl(page, 'Delete model');
      await capture('delete');
    },
  },
  {
    name: 'second-phone',
    launch: { account: 'pro', seeds: ['seedRemoteModel'], scenario: { isOnline: false } },
    async run({ page, capture }) {
      await openTab(page, 'Models');
      await pressControl(page, 'Alder armchair');
      await page.getByRole('button', { name: 'Try again' }).waitFor();
      await capture('not-downloaded');
      await setScenario(page, { isOnline: true });
      await page.getByText('Links can’t show this model').waitFor();
      await waitForPreview(page);
      await capture('share-failed');

      await page.evaluate(async () => {
        const { services, scenario } = window.roomwright;
        const { data } = await services.api.client.GET('/models');
        for (const { id } of data?.items ?? []) {
          await services.api.client.DELETE('/models/{id}', { params: { path: { id } } });
        }
        scenario.setState({ isForeground: false });
        scenario.setState({ isForeground: true });
      });
      await page.getByText('This model is gone').waitFor();
      await capture('deleted');
    },
  },
  {
    name: 'missing-texture',
    launch: { account: 'guest' },
    async run({ page, capture }) {
      const bytes = await createEditedGlb((parts) => {
        applyTexture(parts, new Uint8Array(64), 'image/png');
      });
      await openTab(page, 'Models');
      await chooseFile(page, 'Import file', 'Oak cabinet.glb', bytes);
      await page.getByText('Some textures are missing').waitFor();
      await capture('question');
    },
  },
  {
    name: 'first-pull',
    launch: { account: 'pro', seeds: ['seedPendingFirstPull'] },
    async run({ page, capture }) {
      await openTab(page, 'Models');
      await capture('loading');
    },
  },
  {
    name: 'guest-data',
    launch: { seeds: ['seedPlacedModel', 'seedModels', 'seedSignInAfterGuest'] },
    async run({ page, capture }) {
      await page.getByText('7 models').waitFor();
      await capture('question');
    },
  },
];
