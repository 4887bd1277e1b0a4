import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressControl, renderApp } from '../../../../dev/testing/renderApp';

afterEach(() => jest.restoreAllMocks());

it('opens the Google Privacy Policy from Account on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { services } = await renderApp({ account: 'guest' });
  await pressControl('Account');

  await pressControl('Google Privacy Policy');

  expect(services.linking.openedUrls).toEqual(['https://policies.google.com/privacy']);
});

it('omits the disclosure on iOS', async () => {
  await renderApp({ account: 'guest' });

  await pressControl('Account');

  expect(await screen.findByText('You’re a guest')).toBeOnTheScreen();
  expect(screen.queryByText(/ARCore/)).toBeNull();
});
