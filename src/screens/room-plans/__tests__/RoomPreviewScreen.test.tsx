import { screen } from '@testing-library/react-native';

import { EMPTY_LAYOUT } from '@/domain/roomPlan/roomPlan';

import { createPlacement, createRoomPlan } from '../../../../dev/factories/roomPlan';
import { openTab, pressControl, renderApp } from '../../../../dev/testing/renderApp';

async function openPreview(overrides = {}, scenario = {}) {
  const app = await renderApp({
    seeds: [({ stores }) => stores.roomPlans.getState().saveRoomPlan(createRoomPlan(overrides))],
    scenario,
  });
  await openTab('Room Plan');
  await pressControl(/^Living room,/);
  await pressControl('View in 3D/AR');
  return app;
}

it('opens the built room in AR', async () => {
  await openPreview();

  await pressControl('View in AR');

  expect(await screen.findByText(/Tabletop/)).toBeOnTheScreen();
});

it('says which model shows as a box', async () => {
  await openPreview({ placements: [createPlacement()] });

  expect(await screen.findByText(/“Sofa” isn’t on this phone yet/)).toBeOnTheScreen();
});

it('asks for walls when the plan is empty', async () => {
  await openPreview(EMPTY_LAYOUT);

  expect(await screen.findByText('Nothing to show yet')).toBeOnTheScreen();
});

it('builds the room on a retry after a failure', async () => {
  const { scenario } = await openPreview({}, { isStorageFull: true });
  await screen.findByText('The room couldn’t be built');

  scenario.setState({ isStorageFull: false });
  await pressControl('Try again');

  expect(await screen.findByLabelText(/^Living room in 3D/)).toBeOnTheScreen();
});
