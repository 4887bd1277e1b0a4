import { FLOOR_CORNERS } from '../dev/simulated-ar/roomLayout';
import { openTab, pressControl } from '../scripts/browser/openApp';
import { addCorner } from '../scripts/browser/scanDriver';
import { setUpBrowser } from './support/setUpBrowser';

const { launchApp } = setUpBrowser();

it('measures the 400 × 500 cm simulated room by its corners to within 1%', async () => {
  const page = await launchApp({ scenario: { hasLidar: false } });
  await openTab(page, 'Room Plan');
  await pressControl(page, 'Scan room');
  await pressControl(page, 'Measure with camera');

  for (const corner of FLOOR_CORNERS) await addCorner(page, corner);
  await pressControl(page, 'Close outline');
  await pressControl(page, 'Save plan');
  await page.getByText('Your floor plan').waitFor({ state: 'hidden' });

  const { areaM2, walls } = await page.evaluate(async () => {
    const { fileStorage } = window.roomwright.services;
    const directory = 'owners/guest/room-plans';
    const [name] = await fileStorage.listNames(directory);
    return JSON.parse(await fileStorage.readText(`${directory}/${name}`)).record.record;
  });
  const lengthErrors = [400, 500, 400, 500].map((expectedCm, index) => {
    const { x1, y1, x2, y2 } = walls[index];
    return Math.abs(Math.hypot(x2 - x1, y2 - y1) / expectedCm - 1);
  });
  expect(Math.max(...lengthErrors)).toBeLessThan(0.01);
  expect(Math.abs(areaM2 / 20 - 1)).toBeLessThan(0.01);
});
