import { screen, waitFor } from '@testing-library/react-native';

import { seedApiKeys } from '../../../../dev/seed/account';
import { seedOneLink } from '../../../../dev/seed/links';
import { fillField } from '../../../../dev/testing/fillField';
import { pressControl, renderApp } from '../../../../dev/testing/renderApp';

async function openAccount(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressControl('Account');
  return app;
}

describe('Account', () => {
  it('shows the plan and its usage', async () => {
    await openAccount({ account: 'pro', seeds: [seedOneLink] });

    expect(await screen.findByText('Pro plan')).toBeOnTheScreen();
    expect(screen.getByText('1 of 100')).toBeOnTheScreen();
    expect(screen.getByText('1 of 20')).toBeOnTheScreen();
  });

  it('keeps the chosen unit across a restart', async () => {
    const { restartApp } = await openAccount({ account: 'guest' });

    await pressControl('Inches', 'radio');
    await restartApp();
    await pressControl('Account');

    expect(await screen.findByRole('radio', { name: 'Inches' })).toBeChecked();
  });

  it('deletes the account from the server and its files from the phone', async () => {
    const { server, services } = await openAccount({ account: 'free', seeds: [seedOneLink] });
    const accountId = server.getAccount('free@roomwright.test').user.id;
    const listAccountPaths = () =>
      services.fileStorage.listAllPaths().filter((path) => path.includes(accountId));
    expect(listAccountPaths()).not.toEqual([]);

    await pressControl('Delete account');
    await pressControl('Delete everything');

    await screen.findByText('Account deleted');
    expect(() => server.getAccount('free@roomwright.test')).toThrow();
    expect(listAccountPaths()).toEqual([]);
  });
});

describe('Plans', () => {
  async function buyPro(purchaseOutcome) {
    const app = await openAccount({ account: 'free', scenario: { purchaseOutcome } });
    await pressControl('Upgrade');
    await pressControl('Get Pro');
    return app;
  }

  it('shows the store’s price with the renewal terms', async () => {
    await openAccount({ account: 'free' });

    await pressControl('Upgrade');

    expect(await screen.findByText('$9.99 a month, renewing until you cancel.')).toBeOnTheScreen();
  });

  it('shows the new plan in Account after a purchase', async () => {
    await buyPro('success');
    await screen.findByText('You’re on Pro');

    await pressControl('Done');
    await pressControl('Back');

    expect(await screen.findByText('Pro plan')).toBeOnTheScreen();
  });

  it.each([
    ['cancel', 'Purchase cancelled. You weren’t charged.'],
    ['failure', 'That didn’t go through'],
  ])('reports the outcome %s', async (purchaseOutcome, expectedText) => {
    await buyPro(purchaseOutcome);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('waits for a delayed purchase, and then confirms it', async () => {
    const { services } = await buyPro('delayed');
    await screen.findByText('Waiting for approval');

    services.billing.approvePendingPurchase();

    expect(await screen.findByText('You’re on Pro')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openAccount({ account: 'free' });

    await pressControl('Restore purchases');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });
});

describe('API keys', () => {
  it('shows a new key once', async () => {
    const { services } = await openAccount({ account: 'business' });
    await pressControl('API keys');
    await pressControl('Create key');
    await fillField('Name', 'Web shop');
    await pressControl('Create');
    await pressControl('Copy key');
    await screen.findByText('Copied');
    const [key] = services.clipboard.copiedTexts;
    expect(screen.getByText(key)).toBeOnTheScreen();

    await pressControl('Done');

    expect(await screen.findByText('Web shop')).toBeOnTheScreen();
    expect(screen.queryByText(key)).toBeNull();
  });

  it('revokes a key after a confirmation', async () => {
    const { server } = await openAccount({ account: 'business', seeds: [seedApiKeys] });
    await pressControl('API keys');

    await pressControl('Revoke Web shop');
    await pressControl('Revoke key');

    await screen.findByText('Key revoked');
    await waitFor(() => expect(screen.queryByText('Web shop')).toBeNull());
    expect(server.getAccount('business@roomwright.test').apiKeys).toMatchObject([
      { name: 'Showroom kiosk' },
    ]);
  });

  it('shows the upgrade sheet on a smaller plan', async () => {
    await openAccount({ account: 'pro' });
    await screen.findByText('Pro plan');
    await pressControl('API keys');

    await pressControl('Create key');

    expect(await screen.findByText('API keys come with Business')).toBeOnTheScreen();
  });
});
