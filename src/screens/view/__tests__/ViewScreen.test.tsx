import { fireEvent, screen } from '@testing-library/react-native';

import { seedOneModel } from '../../../../dev/seed/models';
import { seedEmptyRoom } from '../../../../dev/seed/roomPlans';
import { SURFACE_POINTS } from '../../../../dev/simulated-ar/roomLayout';
import {
  draftRugFromCamera,
  measureEntities,
  tapPosition,
  waitForPendingItem,
} from '../../../../dev/testing/arDriver';
import { openTab, pressControl, renderApp } from '../../../../dev/testing/renderApp';

async function openView(options?) {
  const app = await renderApp(options);
  await openTab('View');
  return app;
}

async function pickLibraryPhoto() {
  await pressControl('Photos');
  await pressControl('Use photo');
}

async function saveRugAsFavorite() {
  await renderApp();
  await draftRugFromCamera();
  await pressControl('Save to Favorites');
  await screen.findByRole('button', { name: 'Remove from Favorites', disabled: false });
}

it('hangs a clock of the typed diameter on a wall', async () => {
  const { services } = await openView();
  await pressControl('Clock', 'radio');
  await pickLibraryPhoto();
  fireEvent.changeText(screen.getByLabelText('Diameter'), '45');
  await pressControl('Place');
  await waitForPendingItem();

  await tapPosition(services.ar, SURFACE_POINTS.wall);

  expect(await measureEntities(services)).toMatchObject([
    { widthCm: expect.closeTo(45), heightCm: expect.closeTo(45) },
  ]);
});

it('does not take a table top for the floor', async () => {
  const { services } = await openView();
  await pickLibraryPhoto();
  await pressControl('Place');
  await waitForPendingItem();

  await tapPosition(services.ar, SURFACE_POINTS.table);

  expect(screen.getByText(/^This goes on the floor/)).toBeOnTheScreen();
  expect(services.ar.getEntities()).toEqual([]);
});

it('fills both fields from a preset', async () => {
  await openView();

  await pressControl('80 × 250 cm', 'radio');

  expect(screen.getByLabelText('Width')).toHaveDisplayValue('80');
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('250');
});

it('keeps a typed size while another mode is open', async () => {
  await openView();
  fireEvent.changeText(screen.getByLabelText('Width'), '175');

  await pressControl('Painting', 'radio');
  await pressControl('Rug', 'radio');

  expect(screen.getByLabelText('Width')).toHaveDisplayValue('175');
});

it('refuses a side above 1000 cm', async () => {
  await openView();
  await pickLibraryPhoto();

  fireEvent.changeText(screen.getByLabelText('Width'), '1001');

  expect(screen.getByText('Use 1 cm to 1000 cm.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Place' })).toBeDisabled();
});

it('picks from Models when photo access is denied', async () => {
  await openView({ seeds: [seedOneModel], scenario: { photoPermission: 'denied' } });
  await pressControl('Photos');
  await screen.findByText(/^Photo access is off/);

  await pressControl('Models');
  await pressControl('Alder armchair');
  await pressControl('Use photo');

  expect(screen.getByRole('button', { name: 'Place' })).toBeEnabled();
});

it('explains an unreadable photo', async () => {
  const { services } = await openView();
  services.photoPicker.setPhoto(new Uint8Array());

  await pressControl('Photos');

  expect(await screen.findByText(/^That picture can’t be read/)).toBeOnTheScreen();
});

it('offers Open Settings when camera access is denied', async () => {
  await openView({ scenario: { cameraPermission: 'denied' } });

  await pressControl('Camera');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('clears the star when the size of a favorite changes', async () => {
  await saveRugAsFavorite();

  fireEvent.changeText(screen.getByLabelText('Width'), '180');

  expect(screen.getByRole('button', { name: 'Save to Favorites' })).toBeOnTheScreen();
});

it('removes a favorite after confirmation', async () => {
  await saveRugAsFavorite();

  await pressControl('Remove Rug, 200 × 300 cm');
  await pressControl('Remove');

  expect(await screen.findByText(/^Tap the star/)).toBeOnTheScreen();
});

describe('Will it fit?', () => {
  async function draftRug() {
    await renderApp({ seeds: [seedEmptyRoom] });
    await draftRugFromCamera();
  }

  it('checks the rug that is being edited', async () => {
    await draftRug();

    await pressControl('Will it fit?');

    expect(await screen.findByRole('heading', { name: 'It fits' })).toBeOnTheScreen();
  });

  it('places a favorite rug on the plan', async () => {
    await draftRug();
    await pressControl('Save to Favorites');

    await pressControl(/^Will it fit\? Rug/);
    await pressControl('Place it here');

    expect(await screen.findByText(/^Rug .* placed$/)).toBeOnTheScreen();
  });

  it('is not offered for a wall item', async () => {
    await openView();

    await pressControl('Painting', 'radio');

    expect(screen.queryByRole('button', { name: 'Will it fit?' })).not.toBeOnTheScreen();
  });
});
