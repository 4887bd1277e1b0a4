import { screen, userEvent } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createGlb } from '../../../dev/factories/glb';
import { seedOneModel } from '../../../dev/seed/models';
import { queuePickedFile } from '../../../dev/testing/queuePickedFile';
import { openTab, pressControl, renderApp } from '../../../dev/testing/renderApp';

const MEGABYTE = 1024 * 1024;

it('acceptance check 1: a fresh guest install shows the empty state with Scan and Import', async () => {
  await renderApp({ account: 'none' });

  await pressControl('Continue as guest');
  await openTab('Models');

  expect(await screen.findByText('No models yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan object' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import file' })).toBeOnTheScreen();
});

it('acceptance check 2: an imported 1 MB GLB appears with a thumbnail and syncs', async () => {
  const { services } = await renderApp({ account: 'free' });
  queuePickedFile(services, { name: 'Bench.glb', bytes: createGlb({ byteLength: MEGABYTE }) });

  await openTab('Models');
  await pressControl('Import file');
  await screen.findByRole('button', { name: 'Place in AR' });
  await pressControl('Back');

  const card = await screen.findByRole('button', { name: 'Bench' });
  expect(await screen.findByLabelText('Synced', {}, { timeout: 30_000 })).toBeOnTheScreen();
  expect(services.fileStorage.readUri(card.findByType(Image).props.source.uri)).toBeDefined();
  const { data } = await services.api.client.GET('/models');
  expect(data.items).toMatchObject([{ name: 'Bench', byteLength: MEGABYTE, fileVersion: 1 }]);
});

it('acceptance check 3: a 300 MB file is rejected with a size message and nothing is saved', async () => {
  const { services } = await renderApp();
  queuePickedFile(services, { name: 'Hall.glb', bytes: createGlb(), byteLength: 300 * MEGABYTE });

  await openTab('Models');
  await pressControl('Import file');

  expect(await screen.findByText('This file is too large')).toBeOnTheScreen();
  expect(screen.getByText(/Models can be up to 200 MB/)).toBeOnTheScreen();
  expect(services.fileStorage.listAllPaths()).toEqual([]);
});

it('acceptance check 4: a renamed model shows in the list and in its category filter', async () => {
  await renderApp({ seeds: [seedOneModel] });
  await openTab('Models');
  await pressControl('Alder armchair');
  await pressControl('Edit model');

  await userEvent.clear(screen.getByLabelText('Name'));
  await userEvent.type(screen.getByLabelText('Name'), 'Oak chair');
  await pressControl('New category');
  await userEvent.type(screen.getByLabelText('Category name'), 'Chairs');
  await pressControl('Save category');
  await screen.findByRole('radio', { name: 'Chairs', checked: true });
  await pressControl('Save');
  await screen.findByText('Changes saved');
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Oak chair' })).toBeOnTheScreen();
  await pressControl('Chairs', 'radio');
  expect(screen.getByRole('radio', { name: 'Chairs' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Oak chair' })).toBeOnTheScreen();
});
