import { screen, waitFor } from '@testing-library/react-native';

import { EMPTY_LAYOUT } from '@/domain/roomPlan/roomPlan';

import { createLayout } from '../../../dev/factories/roomPlan';
import { seedEmptyRoom } from '../../../dev/seed/roomPlans';
import { createPlanEditorDriver } from '../../../dev/testing/planEditorDriver';
import { readStoredRecords } from '../../../dev/testing/readStoredRecords';
import { openTab, pressControl, renderApp } from '../../../dev/testing/renderApp';

it('acceptance check 7: four walls drawn as a 400 × 500 cm rectangle show 20.0 m²', async () => {
  await renderApp();
  await openTab('Room Plan');
  await pressControl('New empty plan');
  await pressControl('Create plan');
  const { drag } = await createPlanEditorDriver(EMPTY_LAYOUT);

  // Each stroke misses its corners by several centimeters, as a thumb does.
  await drag([6, -5], [408, 12]);
  await drag([391, 9], [412, 493]);
  await drag([405, 510], [-9, 488]);
  expect(screen.getByText('Area —')).toBeOnTheScreen();
  await drag([8, 495], [-11, 14]);

  expect(screen.getByText('Area 20.0 m²')).toBeOnTheScreen();
});

it('acceptance check 8: a dropped and rotated model keeps its position and rotation', async () => {
  const { services, restartApp } = await renderApp({ seeds: [seedEmptyRoom] });
  await openTab('Room Plan');
  await pressControl(/^Spare room,/);
  const { dragFromTray, drag } = await createPlanEditorDriver(createLayout());

  await dragFromTray('alder-armchair', [150, 200]);
  await screen.findByText('73 × 79 × 88 cm · 0°');
  // The rotation handle is in front of the chair. A quarter turn takes it to the chair's left.
  await drag([150, 280], [70, 202]);
  await waitFor(async () => {
    const { roomPlans } = await readStoredRecords(services);
    expect(roomPlans[0].placements).toMatchObject([{ x: 150, y: 200, rotationDeg: 90 }]);
  });
  await restartApp();
  await openTab('Room Plan');
  await pressControl(/^Spare room,/);
  const { tap } = await createPlanEditorDriver(createLayout());
  await tap([150, 200]);

  expect(screen.getByText('73 × 79 × 88 cm · 90°')).toBeOnTheScreen();
});
