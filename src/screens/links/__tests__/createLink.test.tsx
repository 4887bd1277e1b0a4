import { screen, waitFor } from '@testing-library/react-native';

import { seedModels, seedOneModel } from '../../../../dev/seed/models';
import { fillField } from '../../../../dev/testing/fillField';
import { openTab, pressControl, renderApp } from '../../../../dev/testing/renderApp';

async function openForm(account: 'free' | 'pro', seeds = [seedOneModel]) {
  const app = await renderApp({ account, seeds });
  await openTab('Links');
  await pressControl('Create link');
  await screen.findByLabelText('View limit');
  return { ...app, getLinks: () => app.server.getAccount(`${account}@roomwright.test`).links };
}

async function startLinkForUnsyncedModel() {
  const { server } = await renderApp({ account: 'free' });
  const releaseUpload = server.holdRequests('PUT /models/{id}/file');
  await pressControl(/^Featured/);
  await pressControl('Save to my Models');
  await waitFor(() => expect(server.requests).toContain('PUT /models/{id}/file'));
  await pressControl('Back');
  await openTab('Links');
  await pressControl('Create link');
  await screen.findByLabelText('View limit');
  await pressControl('Create link');
  await screen.findByText('Uploading Alder armchair');
  return { server, releaseUpload };
}

it('creates a link with the typed limit and a Buy address without a scheme', async () => {
  const { getLinks } = await openForm('pro');

  await pressControl('30 days', 'radio');
  await fillField('View limit', '1,500');
  await fillField('Buy button address (optional)', 'shop.example/alder');
  await pressControl('Create link');

  expect(await screen.findByText('30d 0h')).toBeOnTheScreen();
  expect(getLinks()).toMatchObject([{ viewLimit: 1_500, buyUrl: 'https://shop.example/alder' }]);
});

it.each([
  ['View limit', '9', 'Use 10 to 10,000.'],
  ['View limit', 'many', 'Type a whole number, such as 50.'],
  ['Buy button address (optional)', 'http://shop.example', /secure address/],
])('explains why %s cannot be "%s"', async (label, text, expectedMessage) => {
  await openForm('pro');

  await fillField(label, text);
  await pressControl('Create link');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('shows the upgrade sheet for a view limit above the plan', async () => {
  const { getLinks } = await openForm('free');

  await fillField('View limit', '51');
  await pressControl('Create link');

  expect(await screen.findByText('Need more views?')).toBeOnTheScreen();
  expect(getLinks()).toEqual([]);
});

it('creates a link for each selected model, and prints a tag for each', async () => {
  const { services, getLinks } = await openForm('pro', [seedModels]);

  await pressControl('Select all');
  await pressControl('Create 6 links');
  await pressControl('Create PDF of 6 tags');

  await waitFor(() =>
    expect(services.sharing.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]),
  );
  expect(new Set(getLinks().map(({ modelId }) => modelId)).size).toBe(6);
});

it('uploads an unsynced model before it creates the link', async () => {
  const { releaseUpload } = await startLinkForUnsyncedModel();

  releaseUpload();

  expect(await screen.findByText('0/50')).toBeOnTheScreen();
});

it('creates no link when the upload is cancelled', async () => {
  const { server, releaseUpload } = await startLinkForUnsyncedModel();

  await pressControl('Cancel');
  await screen.findByRole('button', { name: 'Create link', disabled: false });
  releaseUpload();

  await waitFor(() => expect(server.requests).toContain('PUT /models/{id}/thumbnail'));
  expect(server.requests).not.toContain('POST /links');
});

it('reports a server error and keeps the form', async () => {
  const { server } = await openForm('pro');
  server.failRequests('POST /links', 500);
  await fillField('View limit', '75');

  await pressControl('Create link');

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText('View limit')).toHaveDisplayValue('75');
});

it('keeps a guest’s model selected through sign-up', async () => {
  await renderApp({ account: 'guest', seeds: [seedModels] });
  await openTab('Models');
  await pressControl('Halden sofa');
  await pressControl('Create link');

  await pressControl('Create account');
  await fillField('Email', 'owner@shop.test');
  await fillField('Password', 'long enough');
  await pressControl('Create account');

  expect(await screen.findByRole('checkbox', { name: 'Halden sofa' })).toBeChecked();
});
