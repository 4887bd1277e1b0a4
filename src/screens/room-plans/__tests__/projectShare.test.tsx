import { screen, waitFor } from '@testing-library/react-native';

import { seedEmptyRoom } from '../../../../dev/seed/roomPlans';
import { readStoredRecords } from '../../../../dev/testing/readStoredRecords';
import { openTab, pressControl, renderApp } from '../../../../dev/testing/renderApp';

async function openShareSheet(options = {}) {
  const app = await renderApp({ seeds: [seedEmptyRoom], ...options });
  await openTab('Room Plan');
  await pressControl('Options for Spare room');
  await pressControl('Share project');
  return app;
}

it.each([
  ['DXF', 'dxf'],
  ['SVG', 'svg'],
  ['CSV schedule', 'csv'],
  ['GLB', 'glb'],
  ['USDZ', 'usdz'],
])("shares %s offline, under the plan's name", async (label, extension) => {
  const { services } = await openShareSheet({ scenario: { isOnline: false } });

  await pressControl(label);

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  expect(decodeURI(services.sharing.sharedFiles[0].uri)).toMatch(
    new RegExp(`/Spare room\\.${extension}$`),
  );
});

it('prints the PDF on the chosen paper at the chosen scale', async () => {
  const { services } = await openShareSheet();

  await pressControl('PDF drawing');
  await pressControl('US Letter', 'radio');
  await pressControl('1:100', 'radio');
  await pressControl('Create PDF');

  await waitFor(() =>
    expect(services.printer.printedJobs).toMatchObject([
      { pageWidthPt: 612, html: expect.stringContaining('>1:100<') },
    ]),
  );
});

it('explains a full disk and shares nothing', async () => {
  const { services } = await openShareSheet({ scenario: { isStorageFull: true } });

  await pressControl('DXF');

  expect(await screen.findByText(/space/i)).toBeOnTheScreen();
  expect(services.sharing.sharedFiles).toEqual([]);
});

it('disables the link while offline', async () => {
  await openShareSheet({ account: 'pro', scenario: { isOnline: false } });

  expect(await screen.findByRole('button', { name: 'Link and QR code' })).toBeDisabled();
});

it('creates a link to the room like a link to any model', async () => {
  await openShareSheet({ account: 'pro' });

  await pressControl('Link and QR code');
  await pressControl('Create link');

  expect(await screen.findByText('7d 0h', { exact: false })).toBeOnTheScreen();
});

it("opens from the editor's header", async () => {
  await renderApp({ seeds: [seedEmptyRoom] });
  await openTab('Room Plan');
  await pressControl(/^Spare room,/);

  await pressControl('Share project');

  expect(await screen.findByRole('button', { name: 'PDF drawing' })).toBeOnTheScreen();
});

describe('a room that has a link', () => {
  async function createRoomLink() {
    const app = await openShareSheet({ account: 'free' });
    await pressControl('Link and QR code');
    await pressControl('Create link');
    await screen.findByText('Time remaining');
    await pressControl('Back');
    return app;
  }

  it('keeps its one model and link when it is shared again', async () => {
    const { services } = await createRoomLink();
    await pressControl('Options for Spare room');
    await pressControl('Share project');
    await screen.findByText(/^Updates your link/);

    await pressControl('Link and QR code');

    expect(await screen.findByText('Time remaining')).toBeOnTheScreen();
    expect((await readStoredRecords(services)).models).toHaveLength(1);
  });

  it('starts as a tabletop model in AR', async () => {
    await createRoomLink();
    await openTab('Models');
    await pressControl(/^Spare room/);

    await pressControl('Place in AR');

    expect(await screen.findByRole('radio', { name: 'Tabletop', checked: true })).toBeOnTheScreen();
  });
});
