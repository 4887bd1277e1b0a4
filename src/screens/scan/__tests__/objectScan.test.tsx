import { screen, waitFor } from '@testing-library/react-native';

import { seedFailedScan, seedInterruptedScan } from '../../../../dev/seed/scan';
import { openTab, pressControl, renderApp } from '../../../../dev/testing/renderApp';

async function openObjectScan(scenario = {}) {
  const app = await renderApp({ scenario });
  await openTab('Models');
  await pressControl('Scan object');
  return app;
}

async function capturePhotos(count: number, scenario = {}) {
  const app = await openObjectScan(scenario);
  for (const label of ['Start scanning', 'Continue', 'Start capture']) await pressControl(label);
  await screen.findByText('0 / 200');
  await app.services.objectCapture.takePhotos(count);
  return app;
}

const findModelDetail = () => screen.findByRole('button', { name: 'Place in AR' });
const listCapturePaths = ({ fileStorage }) =>
  fileStorage.listAllPaths().filter((path) => path.startsWith('scan-captures/'));

it('disables Finish at 19 photos', async () => {
  await capturePhotos(19);

  expect(await screen.findByText('1 more photo to finish')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
});

it('builds a model from 20 photos and opens it', async () => {
  await capturePhotos(20);

  await pressControl('Finish');

  expect(await findModelDetail()).toBeOnTheScreen();
});

it('stops capturing by itself at 200 photos', async () => {
  const { services } = await capturePhotos(199);
  await screen.findByText('199 / 200');

  await services.objectCapture.takePhotos(1);

  expect(await findModelDetail()).toBeOnTheScreen();
});

it('offers another pass once the ring is full', async () => {
  await capturePhotos(36);

  await pressControl('Scan another pass');

  expect(await screen.findByText('Pass 2')).toBeOnTheScreen();
});

it('builds the model on a retry after a failure', async () => {
  const { scenario } = await capturePhotos(20, { scanOutcome: 'failure' });
  await pressControl('Finish');
  await screen.findByText('The model couldn’t be built');
  scenario.setState({ scanOutcome: 'success' });

  await pressControl('Try again');

  expect(await findModelDetail()).toBeOnTheScreen();
});

it('lists a scan in Models after its processing is cancelled', async () => {
  const { services } = await capturePhotos(20);
  services.objectCapture.holdReconstruction();
  await pressControl('Finish');
  await screen.findByText('45%');

  await pressControl('Cancel');

  expect(await screen.findByText('Scan not built yet')).toBeOnTheScreen();
});

it('builds from the photos of a capture that failed', async () => {
  const { services } = await capturePhotos(25);
  await screen.findByText('25 / 200');
  services.objectCapture.failCapture('capture_sensor_failed');

  await pressControl('Build from 25 photos');

  expect(await findModelDetail()).toBeOnTheScreen();
});

it('deletes the photos when the user leaves and confirms', async () => {
  const { services } = await capturePhotos(5);
  await screen.findByText('5 / 200');

  await pressControl('Close');
  await pressControl('Discard scan');

  await waitFor(() => expect(listCapturePaths(services)).toEqual([]));
});

it('reports low storage before the camera starts', async () => {
  await openObjectScan({ isStorageFull: true });

  await pressControl('Start scanning');

  expect(await screen.findByText(/^A scan needs about 4 GB/)).toBeOnTheScreen();
  expect(screen.queryByTestId('object-capture-view')).toBeNull();
});

it('offers Settings when camera access is denied', async () => {
  await openObjectScan({ cameraPermission: 'denied' });

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

describe('in Models', () => {
  it('disables scanning without a depth sensor, and says why', async () => {
    await renderApp({ scenario: { hasLidar: false } });
    await openTab('Models');

    expect(await screen.findByText(/LiDAR depth sensor/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Scan object' })).toBeDisabled();
  });

  it('retries an interrupted scan', async () => {
    await renderApp({ seeds: [seedInterruptedScan] });
    await openTab('Models');
    await screen.findByText('Scan interrupted');

    await pressControl('Retry');

    expect(await findModelDetail()).toBeOnTheScreen();
  });

  it('discards a failed scan with its photos', async () => {
    const { services } = await renderApp({ seeds: [seedFailedScan] });
    await openTab('Models');
    await screen.findByText('7 days left');

    await pressControl('Discard');
    await pressControl('Discard scan');

    await screen.findByText('Scan discarded');
    expect(listCapturePaths(services)).toEqual([]);
  });
});

it('explains a retry on a phone that can no longer scan', async () => {
  await renderApp({ seeds: [seedFailedScan], scenario: { hasLidar: false } });
  await openTab('Models');

  await pressControl('Retry');

  expect(await screen.findByText('This phone can’t scan objects')).toBeOnTheScreen();
});
