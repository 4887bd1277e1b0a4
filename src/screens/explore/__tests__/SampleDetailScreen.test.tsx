import { act, screen, waitFor } from '@testing-library/react-native';

import { openTab, pressControl, renderApp } from '../../../../dev/testing/renderApp';

async function openArmchair(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  await pressControl('Featured: Alder armchair');
  await waitFor(() => {
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
  return app;
}

it('labels the preview with the size of the sample, offline', async () => {
  await openArmchair({ scenario: { isOnline: false } });

  expect(screen.getByLabelText('3D preview of Alder armchair')).toHaveTextContent(
    /^73 cm88 cm79 cm$/,
  );
});

it('adds a saved sample to Models', async () => {
  await openArmchair();

  await pressControl('Save to my Models');
  await screen.findByText('Alder armchair is in your Models.');
  await pressControl('Back');
  await openTab('Models');

  expect(await screen.findByRole('button', { name: 'Alder armchair' })).toBeOnTheScreen();
});

it('offers to open a sample that was saved before a restart', async () => {
  const { restartApp } = await openArmchair();
  await pressControl('Save to my Models');
  await screen.findByText('Alder armchair is in your Models.');

  await restartApp();
  await pressControl('Featured: Alder armchair');
  await pressControl('Open in my Models');

  expect(await screen.findByRole('button', { name: 'Edit model' })).toBeOnTheScreen();
});

it('reports a save that fails on full storage', async () => {
  const { scenario } = await openArmchair();
  act(() => {
    scenario.setState({ isStorageFull: true });
  });

  await pressControl('Save to my Models');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save to my Models' })).toBeEnabled();
});

it('loads the preview on retry after a failure', async () => {
  const { scenario } = await openArmchair({ scenario: { isStorageFull: true } });
  expect(screen.getByText('The 3D preview didn’t load')).toBeOnTheScreen();
  act(() => {
    scenario.setState({ isStorageFull: false });
  });

  await pressControl('Try again');

  expect(await screen.findByLabelText('3D preview of Alder armchair')).toBeOnTheScreen();
});

it('opens the sample in AR at its true size', async () => {
  await openArmchair();

  await pressControl('Place in AR');

  expect(await screen.findByText('True size · 73 × 79 × 88 cm')).toBeOnTheScreen();
});
