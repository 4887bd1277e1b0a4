import { EMPTY_LAYOUT } from '@/domain/roomPlan/roomPlan';

import { createLayout } from '../dev/factories/roomPlan';
import { fillField, openTab, pressControl } from '../scripts/browser/openApp';
import { createPlanEditorDriver, getBox } from '../scripts/browser/planEditorDriver';
import { setUpBrowser } from './support/setUpBrowser';

const { launchApp } = setUpBrowser();

it('shows 20.0 m² for a 400 × 500 cm rectangle drawn with a finger', async () => {
  const page = await launchApp({ account: 'guest' });
  await openTab(page, 'Room Plan');
  await pressControl(page, 'New empty plan');
  await pressControl(page, 'Create plan');
  const { locate, drag } = await createPlanEditorDriver(page, EMPTY_LAYOUT);

  await drag([locate(6, -5), locate(408, 12)]);
  await drag([locate(391, 9), locate(412, 493)]);
  await drag([locate(405, 510), locate(-9, 488)]);
  await drag([locate(8, 495), locate(-11, 14)]);

  expect(await page.getByText(/^Area \d/).textContent()).toBe('Area 20.0 m²');
});

it('keeps the position and rotation of a model dragged from the tray after a restart', async () => {
  const page = await launchApp({ account: 'guest', seeds: ['seedEmptyRoom'] });
  async function openPlan() {
    await openTab(page, 'Room Plan');
    await pressControl(page, /^Spare room,/);
    return createPlanEditorDriver(page, createLayout());
  }
  const { locate, drag } = await openPlan();
  const tile = await getBox(page.getByRole('button', { name: 'Add Alder armchair' }));
  const chairCenter = locate(150, 200);

  await drag([tile.center, chairCenter]);
  await page.getByText('73 × 79 × 88 cm · 0°').waitFor();
  // The rotation handle is in front of the chair. A quarter turn takes it to the chair's left.
  await drag([locate(150, 280), locate(70, 202)]);
  await page.getByText('73 × 79 × 88 cm · 90°').waitFor();
  // Writes are ordered, so the rotation is stored once the title shows the later rename.
  await pressControl(page, 'Plan options');
  await pressControl(page, 'Rename plan');
  await fillField(page, 'Name', 'Spare room, furnished');
  await pressControl(page, 'Save');
  await page.getByRole('heading', { name: 'Spare room, furnished' }).waitFor();
  await page.reload();
  const { tap } = await openPlan();
  await tap(chairCenter);

  expect(await page.getByText(/ cm · \d+°$/).textContent()).toBe('73 × 79 × 88 cm · 90°');
});

it('turns the selected item with two fingers', async () => {
  const page = await launchApp({ account: 'guest', seeds: ['seedEmptyRoom'] });
  await openTab(page, 'Room Plan');
  await pressControl(page, /^Spare room,/);
  const { locate, drag } = await createPlanEditorDriver(page, createLayout());
  await pressControl(page, 'Add Alder armchair');
  await page.getByText('73 × 79 × 88 cm · 0°').waitFor();

  await drag([locate(120, 250), locate(200, 170)], [locate(280, 250), locate(200, 330)]);

  // The recognizer takes the first few degrees to tell a turn from a pinch.
  const summary = await page.getByText(/ cm · [1-9]\d*°$/).textContent();
  expect(summary).toMatch(/· (7\d|8\d|90)°$/);
});
