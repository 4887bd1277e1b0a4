import { screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '../../../../dev/memory-server/state';
import { fillField } from '../../../../dev/testing/fillField';
import { openTab, pressControl, renderApp } from '../../../../dev/testing/renderApp';

async function submitCredentials(
  action: 'Create account' | 'Sign in',
  email: string,
  password: string,
) {
  await pressControl(action);
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl(action);
}

function findExploreTab() {
  return screen.findByRole('tab', { name: 'Explore', selected: true });
}

it('signs up with an email as a keyboard completes it, and leads to Explore', async () => {
  const { server } = await renderApp({ account: 'none' });

  await submitCredentials('Create account', 'Owner@Shop.test ', 'long enough');

  expect(await findExploreTab()).toBeOnTheScreen();
  expect(server.getAccount('owner@shop.test').user.planId).toBe('free');
});

it('shows each invalid field’s error without calling the server', async () => {
  const { server } = await renderApp({ account: 'none' });

  await submitCredentials('Create account', 'owner', 'short');

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Enter an email like name@example.com.')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

it('explains a wrong password and keeps the typed email', async () => {
  await renderApp({ account: 'none' });

  await submitCredentials('Sign in', 'pro@roomwright.test', 'not the password');

  expect(await screen.findByText(/email and password don’t match/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('pro@roomwright.test');
});

it('signs in with Apple', async () => {
  await renderApp({ account: 'none' });

  await pressControl('Continue with Apple');

  expect(await findExploreTab()).toBeOnTheScreen();
});

it('returns a guest who signs in to the screen that asked for an account', async () => {
  await renderApp({ account: 'guest' });
  await openTab('Links');

  await submitCredentials('Sign in', 'pro@roomwright.test', TEST_PASSWORD);

  expect(await screen.findByText('No links yet')).toBeOnTheScreen();
});

it('resets the password with a code that was pasted with a space', async () => {
  const { server } = await renderApp({ account: 'none' });
  const account = server.getAccount('pro@roomwright.test');
  await pressControl('Sign in');
  await fillField('Email', 'pro@roomwright.test');
  await pressControl('Forgot your password?');
  await pressControl('Send code');
  await screen.findByText('Check your email');

  await fillField('6-digit code', `${account.resetCode.slice(0, 3)} ${account.resetCode.slice(3)}`);
  await fillField('New password', 'a new password');
  await pressControl('Save and sign in');

  expect(await findExploreTab()).toBeOnTheScreen();
  expect(account.password).toBe('a new password');
});

it('says why the user is signed out when the server ends the session', async () => {
  const { server } = await renderApp({ account: 'free' });
  await openTab('Links');
  await screen.findByText('No links yet');
  server.revokeSessions();

  await pressControl('Account');

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});
