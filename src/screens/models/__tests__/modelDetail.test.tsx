import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createGlb } from '../../../../dev/factories/glb';
import { createPlacement, createRoomPlan } from '../../../../dev/factories/roomPlan';
import { queuePickedFile } from '../../../../dev/testing/queuePickedFile';
import { openTab, pressControl, renderApp } from '../../../../dev/testing/renderApp';

const BENCH_BYTES = createGlb({ widthCm: 250, depthCm: 50, heightCm: 100 });

async function seedPlacedBench({ stores, services }) {
  const uri = services.fileStorage.addExternalFile('bench.glb', BENCH_BYTES);
  const model = await stores.modelImporter.importFile({ uri }, { name: 'Bench', source: 'import' });
  const placements = [createPlacement({ modelId: model.id })];
  const id = services.idGenerator.createId();
  await stores.roomPlans
    .getState()
    .saveRoomPlan(createRoomPlan({ id, name: 'Hallway', placements }));
  await stores.sync.getState().flush();
}

async function openBench(options) {
  const app = await renderApp({ seeds: [seedPlacedBench], ...options });
  await openTab('Models');
  await pressControl('Bench');
  return app;
}

async function editBench(label, text) {
  const app = await openBench();
  await pressControl('Edit model');
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  return app;
}

it('sets the scale from one typed side', async () => {
  await editBench('Width', '1,25 m');

  expect(screen.getByLabelText('Height')).toHaveDisplayValue('50');
  expect(screen.getByLabelText('Scale')).toHaveDisplayValue('50');
  await pressControl('Save');
  await screen.findByText('Changes saved');
  expect(screen.getByLabelText('3D preview of Bench')).toHaveTextContent(/125 cm/);
});

it('names the allowed range of a side that is too small', async () => {
  await editBench('Width', '5');

  await pressControl('Save');

  expect(await screen.findByText(/Enter 25 cm to 2500 cm/)).toBeOnTheScreen();
});

it('refuses a blank name', async () => {
  await editBench('Name', '   ');

  await pressControl('Save');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

it('asks before saving a size over 20 m', async () => {
  await editBench('Scale', '1000');

  await pressControl('Save');

  expect(await screen.findByText(/At 25 × 5 × 10 m/)).toBeOnTheScreen();
});

it('changes the file unit', async () => {
  await openBench();
  await pressControl('Edit model');

  await pressControl('File unit');
  await pressControl('Centimeters');

  expect(screen.getByLabelText('Width')).toHaveDisplayValue('2.5');
});

it('asks before going back with unsaved edits', async () => {
  await editBench('Name', 'Stool');

  await pressControl('Back');
  await pressControl('Discard changes');

  expect(await screen.findByRole('button', { name: 'Bench' })).toBeOnTheScreen();
});

it('keeps the typed text when a save fails', async () => {
  const { scenario } = await editBench('Name', 'Stool');
  scenario.setState({ isStorageFull: true });

  await pressControl('Save');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stool');
});

it('exports the original file under the name of the model', async () => {
  const { services } = await openBench();

  await pressControl('Export file');
  await pressControl('Original file');

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  const [{ uri }] = services.sharing.sharedFiles;
  expect(uri).toMatch(/\/Bench\.glb$/);
  expect(services.fileStorage.readUri(uri)).toEqual(BENCH_BYTES);
});

it('replaces the file and shows the new size', async () => {
  const { services } = await openBench();
  queuePickedFile(services, { name: 'v2.glb', bytes: createGlb({ widthCm: 300 }) });

  await pressControl('Replace file');
  await pressControl('Choose the new file');

  await screen.findByText('File replaced');
  expect(await screen.findByLabelText('3D preview of Bench')).toHaveTextContent(/300 cm/);
});

it('names the affected room plans before a deletion', async () => {
  await openBench();

  await pressControl('Delete model');

  expect(await screen.findByText('Hallway')).toBeOnTheScreen();
});

it('revokes the links of a deleted model', async () => {
  const { services } = await openBench({ account: 'free' });
  const { client } = services.api;
  const modelId = (await client.GET('/models')).data.items[0].id;
  await client.POST('/links', { body: { modelId, expiryDays: 7, viewLimit: 50 } });

  await pressControl('Delete model');
  await pressControl('Delete');

  await screen.findByText('No models yet');
  await waitFor(async () => {
    expect((await client.GET('/links')).data.items).toMatchObject([{ status: 'revoked' }]);
  });
});

it('says when the server could not prepare the model for links', async () => {
  const { services, server } = await renderApp({ account: 'free', seeds: [seedPlacedBench] });
  const modelId = (await services.api.client.GET('/models')).data.items[0].id;
  server.setShareState(modelId, { shareState: 'failed', shareFailureCode: 'invalid_model' });

  await openTab('Models');
  await pressControl('Bench');

  expect(await screen.findByText('Links can’t show this model')).toBeOnTheScreen();
});
