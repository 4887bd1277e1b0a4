import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { seedOneLink } from '../../../dev/seed/links';
import { seedOneModel } from '../../../dev/seed/models';
import { fillField } from '../../../dev/testing/fillField';
import { openTab, pressControl, renderApp } from '../../../dev/testing/renderApp';

const EMAIL = 'free@roomwright.test';

it('acceptance check 9: a new 7-day link is active, with 0/50, "7d 0h" and a QR code of the viewer', async () => {
  const { server } = await renderApp({ account: 'free', seeds: [seedOneModel] });
  await openTab('Links');
  await pressControl('Create link');

  await pressControl('7 days', 'radio');
  await fillField('View limit', '50');
  await pressControl('Create link');

  expect(await screen.findByText('7d 0h')).toBeOnTheScreen();
  expect(screen.getByText('Active')).toBeOnTheScreen();
  expect(screen.getByText('0/50')).toBeOnTheScreen();
  const qrCode = screen.getByRole('img', { name: 'QR code for Alder armchair' }).findByType(QRCode);
  const viewerPage = await server.fetch(qrCode.props.value);
  expect(await viewerPage.text()).toContain('Alder armchair');
});

it('acceptance check 10: a second link on the Free plan shows the upgrade sheet and is not made', async () => {
  const { server } = await renderApp({ account: 'free', seeds: [seedOneLink] });
  await openTab('Links');
  await pressControl('Create link');
  await screen.findByLabelText('View limit');

  await pressControl('Create link');

  expect(await screen.findByText('You’ve reached your link limit')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  expect(server.getAccount(EMAIL).links).toHaveLength(1);
});

it('acceptance check 11: a link with 10 of 10 views has ended, in Links and in the viewer', async () => {
  const { server } = await renderApp({ account: 'free', seeds: [seedOneLink] });
  const [{ id, slug }] = server.getAccount(EMAIL).links;
  await openTab('Links');
  await screen.findByText('0/10 views');
  server.updateLink(id, { viewCount: 10 });

  await openTab('Models');
  await openTab('Links');

  expect(await screen.findByText('View limit reached')).toBeOnTheScreen();
  const viewerPage = await server.fetch(`${server.url}/v/${slug}`);
  expect(await viewerPage.text()).toContain('This link is no longer available');
});

it('acceptance check 12: offline, Create link is disabled under the offline banner', async () => {
  const { scenario } = await renderApp({ account: 'free', seeds: [seedOneModel] });
  await openTab('Links');
  await screen.findByRole('button', { name: 'Create link', disabled: false });

  scenario.setState({ isOnline: false });

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled();
});
