// Builds the app icons, the splash icon and the onboarding picture. Run `npm run samples` first.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';
import sharp from 'sharp';

import { launchChromium } from '../../browser/launchChromium';
import { runScript } from '../../support/project';
import { exportGlb } from '../exportGlb';
import { ASSET_DIRECTORY, SAMPLE_DIRECTORY } from '../paths';
import { getFileNames } from '../writeCatalog';
import { createLogoSvg } from './logo';
import { ROOM_ITEMS, SHELL_THICKNESS_CM } from './roomLayout';
import type { RoomRequest } from './roomPage';
import { buildRoomShell } from './roomShell';

const ROOM_PAGE_PATH = join(__dirname, 'roomPage.ts');
const LABEL_FONT_PATH =
  require.resolve('@expo-google-fonts/source-sans-3/600SemiBold/SourceSans3_600SemiBold.ttf');
const PICTURE_SIZE = { width: 1200, height: 920 };
/** Keeps the mark inside the circle that every Android launcher mask leaves visible. */
const ADAPTIVE_ICON_SCALE = 0.66;

function createLogo(scale: number, hasBackground: boolean) {
  return sharp(Buffer.from(createLogoSvg({ scale, hasBackground })));
}

function toDataUrl(bytes: Uint8Array): string {
  return `data:application/octet-stream;base64,${Buffer.from(bytes).toString('base64')}`;
}

async function createRoomRequest(): Promise<RoomRequest> {
  const { glb, sizeCm } = await exportGlb('Room', buildRoomShell());
  const samples = await Promise.all(
    ROOM_ITEMS.map(async ({ sampleId, ...pose }) => ({
      ...pose,
      url: toDataUrl(await readFile(join(SAMPLE_DIRECTORY, getFileNames(sampleId).model))),
    })),
  );
  const position = [
    sizeCm.widthCm / 2 - SHELL_THICKNESS_CM,
    -SHELL_THICKNESS_CM,
    sizeCm.depthCm / 2 - SHELL_THICKNESS_CM,
  ] as const;
  return {
    models: [{ url: toDataUrl(glb), position }, ...samples],
    fontUrl: toDataUrl(await readFile(LABEL_FONT_PATH)),
  };
}

async function renderRoom(request: RoomRequest): Promise<Buffer> {
  const { outputFiles } = await build({
    entryPoints: [ROOM_PAGE_PATH],
    bundle: true,
    write: false,
  });
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    await page.addScriptTag({ content: outputFiles.map((file) => file.text).join('\n') });
    return Buffer.from(await page.evaluate((input) => window.renderRoom(input), request), 'base64');
  } finally {
    await browser.close();
  }
}

runScript(async () => {
  // The App Store rejects an icon that has an alpha channel.
  await createLogo(1.05, true).removeAlpha().toFile(join(ASSET_DIRECTORY, 'icon.png'));
  await createLogo(ADAPTIVE_ICON_SCALE, false).toFile(join(ASSET_DIRECTORY, 'adaptive-icon.png'));
  await createLogo(1, false).toFile(join(ASSET_DIRECTORY, 'splash-icon.png'));

  await sharp(await renderRoom(await createRoomRequest()))
    .trim()
    .resize({ ...PICTURE_SIZE, fit: 'contain', background: 'transparent' })
    .webp({ quality: 88 })
    .toFile(join(ASSET_DIRECTORY, 'onboarding-room.webp'));
});
