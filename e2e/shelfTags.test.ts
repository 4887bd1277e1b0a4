import { PNG } from 'pngjs';

import { buildShelfTagSheet, TAGS_PER_PAGE } from '@/domain/link/shelfTagSheet';

import { renderPdf } from '../scripts/browser/renderPdf';
import { decodeQrCode } from './support/images';
import { rasterizePdf } from './support/rasterizePdf';
import { setUpBrowser } from './support/setUpBrowser';

const GRID_SIZE = 3;
const PIXELS_PER_MM = 6;
const NAMES = ['Oak chair', 'W'.repeat(60), 'Fauteuil « Bouclé » <b>&</b> 椅子'];

const { getBrowser } = setUpBrowser();

/** jsQR reads one code from an image, so the page is cut into its tags, in reading order. */
function decodeTags(page: PNG): string[] {
  const width = Math.floor(page.width / GRID_SIZE);
  const height = Math.floor(page.height / GRID_SIZE);
  return Array.from({ length: TAGS_PER_PAGE }, (_, index) => {
    const tag = new PNG({ width, height });
    PNG.bitblt(
      page,
      tag,
      (index % GRID_SIZE) * width,
      Math.floor(index / GRID_SIZE) * height,
      width,
      height,
    );
    return decodeQrCode(tag);
  }).filter((url) => url !== undefined);
}

it.each(['a4', 'letter'] as const)(
  'prints tags on %s whose QR codes decode to their links',
  async (paper) => {
    const tags = Array.from({ length: 2 * TAGS_PER_PAGE }, (_, index) => ({
      url: `https://links.roomwright.test/v/Ab3dEf7h${index + 10}`,
      name: NAMES[index % NAMES.length],
      size: '218 × 92 × 87 cm',
    }));
    const sheet = await buildShelfTagSheet(tags, { paper, caption: 'Scan to see it in your room' });

    const pages = await rasterizePdf(
      getBrowser(),
      await renderPdf(getBrowser(), sheet),
      PIXELS_PER_MM,
    );

    expect(pages).toHaveLength(2);
    expect(pages.flatMap(decodeTags)).toEqual(tags.map(({ url }) => url));
  },
);
