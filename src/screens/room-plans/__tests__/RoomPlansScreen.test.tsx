import { fireEvent, screen } from '@testing-library/react-native';

import {
  seedEmptyRoom,
  seedLoadingPlans,
  seedUnreadablePlans,
} from '../../../../dev/seed/roomPlans';
import { openTab, pressControl, renderApp } from '../../../../dev/testing/renderApp';

async function openList(seeds = []) {
  await renderApp({ seeds });
  await openTab('Room Plan');
}

describe('a new plan', () => {
  async function createShape(shape, texts) {
    await openList();
    await pressControl('New empty plan');
    await pressControl(shape, 'radio');
    for (const [label, text] of Object.entries(texts)) {
      fireEvent.changeText(screen.getByLabelText(label), text);
    }
    await pressControl('Create plan');
  }

  it('starts as a rectangle of the typed size', async () => {
    await createShape('Rectangle', { Width: '3,5 m', Depth: '400' });

    expect(await screen.findByText('Area 14.0 m²')).toBeOnTheScreen();
  });

  it('starts as an L shape', async () => {
    await createShape('L shape', { 'Cut-out width': '100' });

    expect(await screen.findByText('Area 18.0 m²')).toBeOnTheScreen();
  });

  it('refuses a cut-out as wide as the room', async () => {
    await createShape('L shape', { 'Cut-out width': '400' });

    expect(await screen.findByRole('alert')).toHaveTextContent(/must be smaller/);
  });
});

describe('a listed plan', () => {
  async function chooseOption(label) {
    await openList([seedEmptyRoom]);
    await pressControl('Options for Spare room');
    await pressControl(label);
  }

  it('is renamed', async () => {
    await chooseOption('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Nursery');
    await pressControl('Save');

    expect(
      await screen.findByRole('button', { name: /^Nursery, 1 room .* 20.0 m²$/ }),
    ).toBeOnTheScreen();
  });

  it('is duplicated', async () => {
    await chooseOption('Duplicate');

    expect(await screen.findByText('Spare room copy')).toBeOnTheScreen();
    expect(screen.getByText('Spare room')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await chooseOption('Delete');
    await pressControl('Delete plan');

    expect(await screen.findByText('No room plans yet')).toBeOnTheScreen();
  });
});

describe('reading the stored plans', () => {
  it('shows a skeleton until they are read', async () => {
    await openList([seedLoadingPlans]);

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  it('lists them after a failed read is retried', async () => {
    const { scenario } = await renderApp({
      seeds: [seedEmptyRoom, seedUnreadablePlans],
      scenario: { isStorageFull: true },
    });
    await openTab('Room Plan');
    await screen.findByText('Your plans couldn’t be opened');
    scenario.setState({ isStorageFull: false });

    await pressControl('Try again');

    expect(await screen.findByText('Spare room')).toBeOnTheScreen();
  });
});

it('leads back to the list when another phone deletes the open plan', async () => {
  const seedSync = ({ stores }) => stores.sync.getState().flush();
  const { services, scenario } = await renderApp({
    account: 'pro',
    seeds: [seedEmptyRoom, seedSync],
  });
  await openTab('Room Plan');
  await pressControl(/^Spare room,/);

  await deleteServerPlans({ services, scenario });
  await pressControl('Back to your plans');

  expect(await screen.findByText('No room plans yet')).toBeOnTheScreen();
});

async function deleteServerPlans({ services: { api }, scenario }) {
  const { data } = await api.client.GET('/changes');
  for (const { id } of data.roomPlans) {
    await api.client.DELETE('/room-plans/{id}', { params: { path: { id } } });
  }
  // Returning to the foreground pulls the deletion.
  scenario.setState({ isForeground: false });
  scenario.setState({ isForeground: true });
}
