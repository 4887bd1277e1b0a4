import sharp from 'sharp';

import { ROOM, SURFACE_POINTS } from '../dev/simulated-ar/roomLayout';
import { measureEntities, placeItemAt, projectPosition } from '../scripts/browser/arDriver';
import { openTab, pressControl } from '../scripts/browser/openApp';
import { setUpBrowser } from './support/setUpBrowser';

const { launchApp } = setUpBrowser();

/** A portrait photo as a phone stores it: on its side, with the top half red once it is upright. */
function createRotatedPhoto(): Promise<Buffer> {
  return sharp({ create: { width: 2016, height: 3024, channels: 3, background: 'red' } })
    .extend({ right: 2016, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

it('places a 200 × 300 cm rug that measures 2.00 × 3.00 m in the scene', async () => {
  const page = await launchApp();
  await openTab(page, 'View');
  await pressControl(page, 'Camera');
  await pressControl(page, 'Take photo');
  await pressControl(page, 'Use photo');
  await page.getByRole('textbox', { name: 'Width' }).fill('200');
  await page.getByRole('textbox', { name: 'Length' }).fill('300');
  await pressControl(page, 'Place');

  await placeItemAt(page, SURFACE_POINTS.floor);

  const [rug] = await measureEntities(page);
  expect(rug.size).toMatchObject({ x: expect.closeTo(2, 3), z: expect.closeTo(3, 3) });
  expect(rug.min.y).toBeCloseTo(ROOM.floorY, 3);
});

it('moves a rug that is dragged across the floor', async () => {
  const page = await launchApp({ seeds: ['seedFavorites'] });
  await openTab(page, 'View');
  await pressControl(page, 'Place Rug, 160 × 230 cm');
  await placeItemAt(page, SURFACE_POINTS.floor);
  const target = { x: -0.6, y: ROOM.floorY, z: -2 };
  const start = await projectPosition(page, SURFACE_POINTS.floor);
  const end = await projectPosition(page, target);

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 4 });
  await page.mouse.up();

  await page.waitForFunction(({ x, z }) => {
    const [{ min, max }] = window.simulatedAr.measureEntities();
    return Math.hypot((min.x + max.x) / 2 - x, (min.z + max.z) / 2 - z) < 0.03;
  }, target);
  expect((await measureEntities(page))[0].min.y).toBeCloseTo(ROOM.floorY, 3);
});

it('hangs a painting upright and flush with the wall', async () => {
  const page = await launchApp({ seeds: ['seedFavorites'] });
  await openTab(page, 'View');
  await pressControl(page, 'Place Painting, 120 × 80 cm');

  await placeItemAt(page, SURFACE_POINTS.wall);

  const [{ min, max }] = await measureEntities(page);
  expect(min.z).toBeCloseTo(ROOM.minZ, 3);
  expect([max.x - min.x, max.y - min.y]).toEqual([expect.closeTo(1.2, 3), expect.closeTo(0.8, 3)]);
});

it('stores a 4032 × 3024 photo with EXIF orientation 6 upright', async () => {
  const page = await launchApp();
  const uri = `data:image/jpeg;base64,${(await createRotatedPhoto()).toString('base64')}`;

  const base64 = await page.evaluate(async (photoUri) => {
    const { imageEditor, fileStorage } = window.roomwright.services;
    return fileStorage.readBase64((await imageEditor.importImage(photoUri)).path);
  }, uri);

  const image = sharp(Buffer.from(base64, 'base64'));
  expect(await image.metadata()).toMatchObject({ width: 1536, height: 2048 });
  const [red, , blue] = await image
    .extract({ left: 1500, top: 30, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red - blue).toBeGreaterThan(200);
});
