import { act, screen } from '@testing-library/react-native';

import { openTab, renderApp } from '../../dev/testing/renderApp';

it('opens a guest on Explore', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Explore');
});

it.each(['Models', 'View', 'Room Plan', 'Links'])(
  'opens the %s tab under its title',
  async (name) => {
    await renderApp();

    await openTab(name);

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  },
);

it('shows the offline banner while there is no network', async () => {
  const { scenario } = await renderApp();

  await act(async () => scenario.setState({ isOnline: false }));

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});
