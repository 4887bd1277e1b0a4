import { screen } from '@testing-library/react-native';

import { SURFACE_POINTS } from '../../../dev/simulated-ar/roomLayout';
import {
  draftRugFromCamera,
  measureEntities,
  openSampleInAr,
  tapPosition,
  waitForPendingItem,
} from '../../../dev/testing/arDriver';
import { openTab, pressControl, renderApp } from '../../../dev/testing/renderApp';

const RUG_SIZE = { widthCm: expect.closeTo(200), depthCm: expect.closeTo(300) };

it('acceptance check 5: a tap on the floor places a 200 × 300 cm rug from a camera image', async () => {
  const { services } = await renderApp();
  await draftRugFromCamera();
  await pressControl('Place');
  await waitForPendingItem();

  await tapPosition(services.ar, SURFACE_POINTS.floor);

  expect(await measureEntities(services)).toMatchObject([RUG_SIZE]);
  expect(screen.getByText('True size · 200 × 300 cm')).toBeOnTheScreen();
});

it('acceptance check 5: a tap on a wall shows the surface hint and places no rug', async () => {
  const { services } = await renderApp();
  await draftRugFromCamera();
  await pressControl('Place');
  await waitForPendingItem();

  await tapPosition(services.ar, SURFACE_POINTS.wall);

  expect(screen.getByText('This goes on the floor. Tap the floor instead.')).toBeOnTheScreen();
  expect(services.ar.getEntities()).toEqual([]);
});

it('acceptance check 6: a favorite rug survives a restart and places with one tap', async () => {
  const { services, restartApp } = await renderApp();
  await draftRugFromCamera();
  await pressControl('Save to Favorites');
  await screen.findByRole('button', { name: 'Remove from Favorites', disabled: false });
  await restartApp();
  await openTab('View');

  await pressControl('Place Rug, 200 × 300 cm');
  await waitForPendingItem();
  await tapPosition(services.ar, SURFACE_POINTS.floor);

  expect(await measureEntities(services)).toMatchObject([RUG_SIZE]);
});

it('acceptance check 12: AR placement works offline', async () => {
  const { services } = await renderApp({ account: 'free', scenario: { isOnline: false } });
  await openSampleInAr();
  await waitForPendingItem();

  await tapPosition(services.ar, SURFACE_POINTS.floor);

  expect(services.ar.getEntities()).toHaveLength(1);
  expect(screen.getByText('Drag to move, twist to turn')).toBeOnTheScreen();
});
