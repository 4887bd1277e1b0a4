import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';

const TERMS_URL = 'https://publisher.test/terms';
const PRIVACY_URL = 'https://publisher.test/privacy';

it.each([
  ['onboarding', 'none', []],
  ['sign-up', 'none', ['Create account']],
  ['Account', 'guest', ['Account']],
  ['Plans', 'free', ['Account', 'Upgrade']],
])('opens the terms and the privacy policy from %s', async (_screenName, account, labels) => {
  const { services } = await renderApp({
    account,
    services: { legalUrls: { termsUrl: TERMS_URL, privacyUrl: PRIVACY_URL } },
  });
  for (const label of labels) await pressControl(label);

  await pressControl('Terms of Use', 'link');
  await pressControl('Privacy Policy', 'link');

  expect(services.linking.openedUrls).toEqual([TERMS_URL, PRIVACY_URL]);
});

it.each([undefined, ''])('omits the link whose URL is %p', async (termsUrl) => {
  await renderApp({
    account: 'none',
    services: { legalUrls: { termsUrl, privacyUrl: PRIVACY_URL } },
  });

  expect(await screen.findByRole('link')).toHaveAccessibleName('Privacy Policy');
});
