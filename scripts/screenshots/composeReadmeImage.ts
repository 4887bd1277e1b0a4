// Writes docs/images/screens.webp. Usage:
//   npm run screenshots -- --phone large --theme dark --scale 2 readme
//   npx tsx scripts/screenshots/composeReadmeImage.ts
import path from 'node:path';

import sharp from 'sharp';

import { LARGE_PHONE } from '../browser/openApp';
import { OUTPUT_DIRECTORY, PROJECT_DIRECTORY, runScript } from '../support/project';

const STATE_NAMES = ['1-explore', '2-model', '3-plan', '4-room', '5-link'];
const SCALE = 2;
const WIDTH_PX = LARGE_PHONE.viewport.width * SCALE;
const HEIGHT_PX = LARGE_PHONE.viewport.height * SCALE;
const CORNER_RADIUS_PX = 72;
const GAP_PX = 48;

function createRoundedRectangle(attributes: string): Buffer {
  return Buffer.from(
    `<svg width="${WIDTH_PX}" height="${HEIGHT_PX}"><rect width="100%" height="100%" rx="${CORNER_RADIUS_PX}" ${attributes}/></svg>`,
  );
}

/** The outline keeps a dark screen distinct from a dark page. */
function frameScreenshot(stateName: string): Promise<Buffer> {
  return sharp(path.join(OUTPUT_DIRECTORY, `screenshots/readme/tour-${stateName}.large.dark.png`))
    .composite([
      { input: createRoundedRectangle('fill="none" stroke="#4A3B31" stroke-width="10"') },
      { input: createRoundedRectangle('fill="black"'), blend: 'dest-in' },
    ])
    .toBuffer();
}

runScript(async () => {
  const screenshots = await Promise.all(STATE_NAMES.map(frameScreenshot));
  await sharp(screenshots, {
    join: { across: screenshots.length, shim: GAP_PX, background: 'transparent' },
  })
    .webp({ quality: 82, smartSubsample: true })
    .toFile(path.join(PROJECT_DIRECTORY, 'docs/images/screens.webp'));
});
