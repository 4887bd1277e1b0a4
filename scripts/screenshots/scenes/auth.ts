import { fillField, pressControl, setScenario } from '../../browser/openApp';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'sign-in',
    launch: { account: 'none' },
    async run({ page, capture }) {
      await page.getByRole('button', { name: 'Continue with Apple' }).waitFor();
      await capture('onboarding');

      await pressControl(page, 'Create account');
      await capture('sign-up');
      await fillField(page, 'Email', 'owner@shop');
      await fillField(page, 'Password', 'short');
      await pressControl(page, 'Create account');
      await capture('sign-up-invalid');

      await pressControl(page, 'I already have an account');
      await fillField(page, 'Email', 'pro@roomwright.test');
      await fillField(page, 'Password', 'not-the-password');
      await pressControl(page, 'Sign in');
      await page.getByRole('alert').waitFor();
      await capture('wrong-password');

      await pressControl(page, 'Forgot your password?');
      await capture('reset-email');
      await pressControl(page, 'Send code');
      await page.getByText('Check your email').waitFor();
      await capture('reset-code');
      await setScenario(page, { isOnline: false });
      await capture('offline');
    },
  },
];
