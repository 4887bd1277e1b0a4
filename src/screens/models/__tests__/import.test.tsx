import { screen, waitFor } from '@testing-library/react-native';

import { ModelEngineError } from '@/domain/modelFile/modelEngineError';

import { createGlb, createUsdz } from '../../../../dev/factories/glb';
import { applyTexture, createEditedGlb } from '../../../../dev/factories/glbVariants';
import { createFakeLinking } from '../../../../dev/fakes/linking';
import { queuePickedFile } from '../../../../dev/testing/queuePickedFile';
import { openTab, pressControl, renderApp } from '../../../../dev/testing/renderApp';

async function importBytes(bytes, prepareServices = () => undefined) {
  const { services } = await renderApp();
  prepareServices(services);
  queuePickedFile(services, { name: 'Chair.glb', bytes });
  await openTab('Models');
  await pressControl('Import file');
  return services;
}

it.each([
  ['This file is empty', new Uint8Array()],
  ['This file is incomplete', createGlb().slice(0, 100)],
  ['This isn’t a GLB or USDZ file', Buffer.from('%PDF-1.7 not a model')],
  ['This file has no 3D shape', createGlb({ json: { meshes: [], nodes: [{}] } })],
])('says "%s" and saves nothing', async (expectedTitle, bytes) => {
  const services = await importBytes(bytes);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(services.fileStorage.listAllPaths()).toEqual([]);
});

it('names the cause when geometry would be lost', async () => {
  await importBytes(createUsdz(), ({ modelEngine }) => {
    modelEngine.failNextJob(new ModelEngineError('geometry_unsupported', 'Test', 'instancing'));
  });

  expect(await screen.findByText(/USD point instancers/)).toBeOnTheScreen();
});

it('detects a USDZ by its bytes, whatever its extension', async () => {
  await importBytes(createUsdz());

  expect(await screen.findByText(/^USDZ · /)).toBeOnTheScreen();
});

it('asks for the unit of a model over 20 m and applies the answer', async () => {
  await importBytes(createGlb({ widthCm: 8000, depthCm: 7000, heightCm: 9000 }));

  expect(await screen.findByText('80 × 70 × 90 m')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Centimeters' })).toHaveTextContent(/Suggested/);
  await pressControl('Centimeters');

  expect(await screen.findByLabelText('3D preview of Chair')).toHaveTextContent(/80 cm/);
});

it('saves nothing when the unit sheet is closed', async () => {
  const services = await importBytes(createUsdz({ metersPerUnit: null }));
  await screen.findByText('Which size is right?');

  await pressControl('Close');

  await waitFor(() => expect(services.fileStorage.listAllPaths()).toEqual([]));
});

it('saves nothing when an import in progress is cancelled', async () => {
  const services = await importBytes(createGlb(), ({ modelEngine }) => {
    modelEngine.inspectModel = (_request, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  });

  await pressControl('Cancel');

  await waitFor(() => expect(services.fileStorage.listAllPaths()).toEqual([]));
  expect(screen.queryByText('The import failed')).not.toBeOnTheScreen();
});

it('imports a file that another app opens', async () => {
  const { services } = await renderApp();
  await openTab('Models');

  services.linking.receiveUrl(services.fileStorage.addExternalFile('Oak stool.usdz', createUsdz()));

  expect(await screen.findByRole('heading', { name: 'Oak stool' })).toBeOnTheScreen();
});

it('imports a file that launches the app before onboarding', async () => {
  async function seedLaunchUrl({ services }) {
    const initialUrl = services.fileStorage.addExternalFile('Oak stool.usdz', createUsdz());
    services.linking = createFakeLinking({ initialUrl });
  }

  await renderApp({ account: 'none', seeds: [seedLaunchUrl] });

  expect(await screen.findByRole('heading', { name: 'Oak stool' })).toBeOnTheScreen();
});

describe('a file with a texture that cannot be decoded', () => {
  async function importDamagedTexture() {
    return importBytes(
      await createEditedGlb((parts) => applyTexture(parts, new Uint8Array(64), 'image/png')),
    );
  }

  it('is imported once the user accepts the loss', async () => {
    await importDamagedTexture();

    await pressControl('Import without them');

    expect(await screen.findByRole('heading', { name: 'Chair' })).toBeOnTheScreen();
  });

  it('is not saved when the user declines', async () => {
    const services = await importDamagedTexture();
    await screen.findByText('Some textures are missing');

    await pressControl('Cancel');

    await waitFor(() => expect(services.fileStorage.listAllPaths()).toEqual([]));
  });
});

describe('several files', () => {
  async function importFiles(files: Uint8Array[], prepareServices = () => undefined) {
    const { services } = await renderApp();
    prepareServices(services);
    files.forEach((bytes, index) =>
      queuePickedFile(services, { name: `Item ${index}.glb`, bytes }),
    );
    await openTab('Models');
    await pressControl('Import file');
    return services;
  }

  it('are all imported, each with its own unit', async () => {
    await importFiles([createGlb(), createUsdz({ metersPerUnit: null }), createGlb()]);

    await pressControl('Centimeters');

    expect(await screen.findByText('3 models imported')).toBeOnTheScreen();
  });

  it('are imported past one that fails', async () => {
    await importFiles([createGlb(), new Uint8Array(), createGlb()]);

    await pressControl('Skip this file');

    expect(await screen.findByText('2 of 3 files imported')).toBeOnTheScreen();
  });

  it('are all cancelled by Cancel', async () => {
    const services = await importFiles([createGlb(), createGlb()], ({ modelEngine }) => {
      modelEngine.inspectModel = (_request, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    });
    await screen.findByText('Importing 1 of 2');

    await pressControl('Cancel');

    await waitFor(() => expect(services.fileStorage.listAllPaths()).toEqual([]));
    expect(screen.queryByText(/^Importing/)).not.toBeOnTheScreen();
  });
});
