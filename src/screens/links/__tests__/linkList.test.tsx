import { act, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { RefreshControl } from 'react-native';

import { TEST_PASSWORD } from '../../../../dev/memory-server/state';
import { seedLinks, seedOneLink } from '../../../../dev/seed/links';
import { fillField } from '../../../../dev/testing/fillField';
import { openTab, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { LINK_REFRESH_INTERVAL_MS } from '../../../hooks/queries/linkQueries';

async function openListWithOneLink() {
  const app = await renderApp({ account: 'free', seeds: [seedOneLink] });
  await openTab('Links');
  await screen.findByText('0/10 views');
  return { ...app, linkId: app.server.getAccount('free@roomwright.test').links[0].id };
}

it('tells a guest why links need an account', async () => {
  await renderApp({ account: 'guest' });

  await openTab('Links');

  expect(await screen.findByText('Links need an account')).toBeOnTheScreen();
});

it('shows each link’s status, views and time remaining', async () => {
  await renderApp({ account: 'pro', seeds: [seedLinks] });

  await openTab('Links');

  expect(
    await screen.findByRole('button', { name: /^Halden.*, Active, 468\/500 views, 3d 4h left$/ }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Wren.*, <1h left$/ })).toHaveTextContent(/Ends soon/);
});

it('filters by status', async () => {
  await renderApp({ account: 'pro', seeds: [seedLinks] });
  await openTab('Links');

  await pressControl('Paused 1', 'radio');

  await waitFor(() => expect(screen.getAllByRole('button', { name: /views/ })).toHaveLength(1));
  expect(screen.getByRole('button', { name: /^Linden.*Paused/ })).toBeOnTheScreen();
});

it('counts time by the server’s clock', async () => {
  const { server } = await renderApp({ account: 'free', seeds: [seedOneLink] });
  server.advanceClock(50 * millisecondsInHour);

  await openTab('Links');

  expect(await screen.findByText('4d 22h left')).toBeOnTheScreen();
});

it('refreshes on a pull', async () => {
  const { server, linkId } = await openListWithOneLink();
  server.updateLink(linkId, { viewCount: 3 });

  act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

  expect(await screen.findByText('3/10 views')).toBeOnTheScreen();
});

it('offers a retry after a server error', async () => {
  const { server } = await renderApp({ account: 'free', seeds: [seedOneLink] });
  server.failRequests('GET /links', 500, 1);
  await openTab('Links');

  await pressControl('Try again');

  expect(await screen.findByText('0/10 views')).toBeOnTheScreen();
});

it('shows the last known list after a restart offline', async () => {
  const { scenario, restartApp } = await openListWithOneLink();
  scenario.setState({ isOnline: false });

  await restartApp();
  await openTab('Links');

  expect(await screen.findByText('0/10 views')).toBeOnTheScreen();
});

it('shows none of an account’s links to the next user', async () => {
  const { server } = await openListWithOneLink();
  await pressControl('Account');
  await pressControl('Sign out');
  await pressControl('Sign out now');
  await pressControl('Sign in');
  await fillField('Email', 'pro@roomwright.test');
  await fillField('Password', TEST_PASSWORD);
  await pressControl('Sign in');
  server.failRequests('GET /links', 500);

  await openTab('Links');

  expect(await screen.findByText('Your links didn’t load')).toBeOnTheScreen();
});

describe('the refresh every minute', () => {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  });
  afterEach(() => {
    jest.useRealTimers();
  });

  async function countRefreshesInOneMinute(server) {
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    server.requests.length = 0;
    await act(() => jest.advanceTimersByTimeAsync(LINK_REFRESH_INTERVAL_MS));
    return server.requests.filter((route) => route === 'GET /links').length;
  }

  it('runs while Links is visible', async () => {
    const { server } = await openListWithOneLink();

    expect(await countRefreshesInOneMinute(server)).toBe(1);
  });

  it('stops on another tab', async () => {
    const { server } = await openListWithOneLink();

    await openTab('Models');

    expect(await countRefreshesInOneMinute(server)).toBe(0);
  });

  it('stops in the background', async () => {
    const { server, scenario } = await openListWithOneLink();

    scenario.setState({ isForeground: false });

    expect(await countRefreshesInOneMinute(server)).toBe(0);
  });
});
