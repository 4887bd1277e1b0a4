import { screen, userEvent } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../../dev/testing/renderApp';

async function typeSearchText(text: string) {
  await userEvent.type(screen.getByLabelText('Search furniture and materials'), text);
}

it('shows the featured sample once, above the grid', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Featured: Alder armchair' })).toBeOnTheScreen();
  expect(screen.getAllByText('Alder armchair')).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Halden sofa' })).toBeOnTheScreen();
});

it('filters by category', async () => {
  await renderApp();

  await pressControl('Beds', 'radio');

  expect(screen.getByText('3 items')).toBeOnTheScreen();
  expect(screen.getByText('Rowan king bed')).toBeOnTheScreen();
  expect(screen.queryByText('Halden sofa')).toBeNull();
});

it('finds the featured sample by search', async () => {
  await renderApp();

  await typeSearchText('alder');

  expect(screen.getByText('1 item')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Alder armchair' })).toBeOnTheScreen();
});

it('resets a search that has no results', async () => {
  await renderApp();
  await typeSearchText('piano');

  await pressControl('Show everything');

  expect(screen.getByLabelText('Search furniture and materials')).toHaveDisplayValue('');
  expect(screen.getByText('Halden sofa')).toBeOnTheScreen();
});

it('keeps the search text when only other categories have results', async () => {
  await renderApp();
  await pressControl('Beds', 'radio');
  await typeSearchText('marble');

  await pressControl('Search all categories');

  expect(screen.getByText('2 items')).toBeOnTheScreen();
  expect(screen.getByText('Pico side table')).toBeOnTheScreen();
});

it('shows the samples and the banner offline', async () => {
  await renderApp({ scenario: { isOnline: false } });

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText('Halden sofa')).toBeOnTheScreen();
});
