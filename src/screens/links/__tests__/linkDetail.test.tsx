import { screen, waitFor } from '@testing-library/react-native';

import { createGlb } from '../../../../dev/factories/glb';
import { createSampleLink } from '../../../../dev/seed/links';
import type { Seed } from '../../../../dev/seed/seed';
import { fillField } from '../../../../dev/testing/fillField';
import { queuePickedFile } from '../../../../dev/testing/queuePickedFile';
import { openTab, pressControl, renderApp } from '../../../../dev/testing/renderApp';

/** Opens a Free account's link with a limit of 10 views, after `changes` on the server. */
async function openLink(changes = {}, otherSeeds: Seed[] = []) {
  let link;
  const seedLink: Seed = async (context) => {
    link = await createSampleLink(context, 'alder-armchair', 10);
    context.server.updateLink(link.id, changes);
  };
  const app = await renderApp({ account: 'free', seeds: [seedLink, ...otherSeeds] });
  await openTab('Links');
  await pressControl(/^Alder armchair, /);
  await screen.findByText('Time remaining');
  return { ...app, link };
}

it('pauses and resumes', async () => {
  await openLink();

  await pressControl('Pause');
  expect(await screen.findByText('Paused')).toBeOnTheScreen();
  await pressControl('Resume');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

it('cannot exceed the plan by resuming a paused link after creating another', async () => {
  const seedOtherLink: Seed = async (context) => {
    await createSampleLink(context, 'wren-chair');
  };
  await openLink({ isPaused: true }, [seedOtherLink]);

  await pressControl('Resume');
  await screen.findByText('You’ve reached your link limit');
  await pressControl('Not now');

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
});

it('makes an expired link active by extending it', async () => {
  await openLink({ expiresAt: '2020-01-01T00:00:00.000Z' });

  await pressControl('Extend');
  await pressControl('30 days', 'radio');
  await pressControl('Extend link');

  expect(await screen.findByText('30d 0h')).toBeOnTheScreen();
  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

it('makes a used-up link active by raising its limit', async () => {
  await openLink({ viewCount: 10 });

  await pressControl('Raise view limit');
  await fillField('View limit', '40');
  await pressControl('Save limit');

  expect(await screen.findByText('10/40')).toBeOnTheScreen();
  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

it('revokes after a confirmation, and the list shows it', async () => {
  await openLink();

  await pressControl('Revoke');
  await pressControl('Revoke link');
  await screen.findByText('Link revoked');
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: /^Alder armchair, Revoked/ })).toBeOnTheScreen();
});

it('removes the Buy button when its address is cleared', async () => {
  const { server } = await openLink({ buyUrl: 'https://shop.example/alder' });

  await pressControl('Buy button');
  await fillField('Buy button address (optional)', '');
  await pressControl('Save');

  await screen.findByText('Buy button removed');
  expect(server.getAccount('free@roomwright.test').links[0].buyUrl).toBeNull();
});

it('copies the address and the embed snippet', async () => {
  const { services, link } = await openLink();

  await pressControl('Copy link');
  await pressControl('Copy embed code');

  expect(services.clipboard.copiedTexts).toEqual([link.url, link.embedSnippet]);
});

it('sums the views per day', async () => {
  const today = new Date().toISOString().slice(0, 10);

  await openLink({ viewCount: 7, viewCountsByDate: { [today]: 7 } });

  expect(await screen.findByText('7 views in 30 days')).toBeOnTheScreen();
});

it('tells the owner why the model cannot be shown', async () => {
  const seedFailure: Seed = async ({ server }) => {
    const [{ modelId }] = server.getAccount('free@roomwright.test').links;
    server.setShareState(modelId, { shareState: 'failed', shareFailureCode: 'too_complex' });
  };

  await openLink({}, [seedFailure]);

  expect(await screen.findByText(/too detailed for the web/)).toBeOnTheScreen();
});

it('disables the actions that need the server while offline', async () => {
  const { scenario } = await openLink();

  scenario.setState({ isOnline: false });

  for (const name of ['Pause', 'Extend', 'Raise view limit', 'Buy button', 'Revoke']) {
    await waitFor(() => expect(screen.getByRole('button', { name })).toBeDisabled());
  }
});

it("replaces the model's file and keeps the link's address", async () => {
  const { services, link } = await openLink();
  queuePickedFile(services, { name: 'Bench.glb', bytes: createGlb({ widthCm: 120 }) });

  await pressControl('Replace the model’s file');
  await pressControl('Choose the new file');

  expect(await screen.findByText(/^120 × /)).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(`/v/${link.slug}$`))).toBeOnTheScreen();
});

it('extends a link that ends soon from the shelf tag screen', async () => {
  await openLink();
  await pressControl('Back');
  await pressControl('Print shelf tags');

  await pressControl('Extend to 90 days');

  expect(await screen.findByText(/ · 90d 0h left$/)).toBeOnTheScreen();
});
