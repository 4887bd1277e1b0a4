import { openTab, pressControl, setScenario } from '../../browser/openApp';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'first-use',
    launch: { account: 'guest' },
    async run({ page, capture }) {
      await openTab(page, 'View');
      await capture('empty');
      await pressControl(page, 'Models');
      await capture('no-models');
      await pressControl(page, 'Close');
      await pressControl(page, 'Camera');
      await page.getByText('Simulated camera').waitFor();
      await capture('camera');
      await pressControl(page, 'Take photo');
      await page.getByRole('button', { name: 'Use photo' }).waitFor();
      await capture('crop');
      await pressControl(page, 'Use photo');
      await pressControl(page, '200 × 300 cm', 'radio');
      await pressControl(page, 'Save to Favorites');
      await page.getByText('Saved to Favorites').waitFor();
      await capture('rug-saved');

      await page.getByRole('textbox', { name: 'Width' }).fill('1200');
      await capture('invalid-size');
      await setScenario(page, { photoPermission: 'denied', cameraPermission: 'denied' });
      await pressControl(page, 'Photos');
      await capture('library-denied');
      await pressControl(page, 'Camera');
      await page.getByText('Camera access is off').waitFor();
      await capture('camera-denied');
    },
  },
  {
    name: 'returning',
    launch: { account: 'guest', seeds: ['seedModels', 'seedFavorites'] },
    async run({ page, capture }) {
      await openTab(page, 'View');
      await pressControl(page, 'Clock', 'radio');
      await pressControl(page, 'Models');
      await capture('model-picker');
      await pressControl(page, 'Alder armchair');
      await page.getByRole('button', { name: 'Use photo' }).waitFor();
      await capture('round-crop');
      await pressControl(page, 'Use photo');
      await capture('clock');
      await pressControl(page, 'Painting', 'radio');
      await capture('painting');
      await pressControl(page, 'Remove Rug, 160 × 230 cm');
      await capture('remove-favorite');
    },
  },
];
