import { screen } from '@testing-library/react-native';

import { seedLaterVersionPlan, seedOversizedPlan } from '../../../dev/seed/sync';
import { openTab, renderApp } from '../../../dev/testing/renderApp';

it('asks for an app update when the account holds an unreadable plan', async () => {
  await renderApp({ account: 'pro', seeds: [seedLaterVersionPlan] });

  await openTab('Room Plan');

  expect(await screen.findByText(/1 item needs a newer version/)).toBeOnTheScreen();
});

it('names a plan that is too large to sync', async () => {
  await renderApp({ account: 'pro', seeds: [seedOversizedPlan] });

  await openTab('Room Plan');

  expect(await screen.findByText('“Warehouse” is only on this phone')).toBeOnTheScreen();
});
