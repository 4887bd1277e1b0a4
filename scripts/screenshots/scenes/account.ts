import { pressControl, setScenario } from '../../browser/openApp';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'guest',
    launch: { account: 'guest' },
    async run({ page, capture }) {
      await pressControl(page, 'Account');
      await capture('account');
    },
  },
  {
    name: 'purchase',
    launch: { account: 'free', seeds: ['seedModels'] },
    async run({ page, capture }) {
      await pressControl(page, 'Account');
      await page.getByText('Free plan').waitFor();
      await capture('free');
      await pressControl(page, 'Upgrade');
      await page.getByText(/renewing until you cancel/).waitFor();
      await capture('plans');

      await pressControl(page, 'Restore purchases');
      await page.getByText('Nothing to restore').waitFor();
      await capture('nothing-to-restore');
      await pressControl(page, 'Done');

      await setScenario(page, { purchaseOutcome: 'failure' });
      await pressControl(page, 'Get Pro');
      await page.getByText('That didn’t go through').waitFor();
      await capture('failed');
      await pressControl(page, 'Done');

      await setScenario(page, { purchaseOutcome: 'delayed' });
      await pressControl(page, 'Get Pro');
      await page.getByText('Waiting for approval').last().waitFor();
      await capture('awaiting-approval');
      await page.evaluate(() => {
        window.roomwright.services.billing.approvePendingPurchase();
      });
      await page.getByText('You’re on Pro').waitFor();
      await capture('succeeded');
      await pressControl(page, 'Done');

      await pressControl(page, 'Restore purchases');
      await page.getByText('Pro is restored').waitFor();
      await capture('restored');
      await pressControl(page, 'Done');

      await setScenario(page, { purchaseOutcome: 'cancel' });
      await pressControl(page, /^Business/, 'radio');
      await pressControl(page, 'Get Business');
      await page.getByText(/Purchase cancelled/).waitFor();
      await capture('cancelled');
      await page.getByText(/Purchase cancelled/).waitFor({ state: 'hidden' });

      await setScenario(page, { purchaseOutcome: 'success' });
      await page.evaluate(() =>
        window.roomwright.server.failRequests('POST /billing/purchases', 503),
      );
      await pressControl(page, 'Get Business');
      await page.getByText('Payment received').last().waitFor();
      await capture('awaiting-delivery');
    },
  },
  {
    name: 'business',
    launch: { account: 'business', seeds: ['seedLinks', 'seedApiKeys'] },
    async run({ page, capture }) {
      await pressControl(page, 'Account');
      await page.getByText('Business plan').waitFor();
      await capture('account');
      await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
      await capture('settings');
      await pressControl(page, 'Sign out');
      await capture('sign-out');
      await pressControl(page, 'Cancel');
      await pressControl(page, 'Delete account');
      await capture('delete-account');
      await pressControl(page, 'Cancel');

      await pressControl(page, 'API keys');
      await page.getByText('Web shop').waitFor();
      await capture('api-keys');
      await pressControl(page, 'Create key');
      await page.getByLabel('Name', { exact: true }).fill('Catalog import');
      await capture('api-key-name');
      await pressControl(page, 'Create');
      await page.getByText('Copy your key now').waitFor();
      await capture('api-key-created');
    },
  },
];
