import { createUsdz } from '../dev/factories/glb';
import { chooseFile, openTab, pressControl } from '../scripts/browser/openApp';
import { startDevServer } from '../scripts/support/startDevServer';
import { setUpBrowser } from './support/setUpBrowser';

const { launchApp } = setUpBrowser();
let server;

beforeAll(async () => {
  server = await startDevServer();
});
afterAll(() => server.close());

it('shows a USDZ from one phone at its chosen size on a second phone', async () => {
  const launch = { apiUrl: server.url, account: 'pro' };
  const firstPhone = await launchApp(launch);
  await openTab(firstPhone, 'Models');
  const bytes = createUsdz({ widthCm: 8000, depthCm: 7000, heightCm: 9000, metersPerUnit: null });
  await chooseFile(firstPhone, 'Import file', 'Crate.usdz', bytes);
  await pressControl(firstPhone, 'Centimeters');
  await firstPhone.getByText('Synced').waitFor();

  const secondPhone = await launchApp(launch);
  await openTab(secondPhone, 'Models');
  const card = secondPhone.getByRole('button', { name: 'Crate' });
  await card.locator('img[src^="blob:"]').waitFor();
  expect(await card.innerText()).toContain('80 × 70 × 90 cm');

  const download = secondPhone.waitForResponse(
    (response) => response.request().method() === 'GET' && response.url().includes('/file?'),
  );
  await card.click();
  expect((await download).status()).toBe(200);
  await secondPhone.getByLabel('3D preview of Crate').waitFor();
});
