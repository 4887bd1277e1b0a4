import { listPageLayouts } from '@/domain/export/pageLayout';
import { buildPlanPrintJob } from '@/domain/export/planPrintJob';
import { buildPlanSvg, PRINT_COLORS } from '@/domain/export/planSvg';

import { createTestPlanDocument } from '../dev/factories/planDocument';
import { createPlacement } from '../dev/factories/roomPlan';
import { renderPdf } from '../scripts/browser/renderPdf';
import { rasterizePdf } from './support/rasterizePdf';
import { setUpBrowser } from './support/setUpBrowser';

const PIXELS_PER_MM = 10;
const { getBrowser } = setUpBrowser();

async function printPlan(document, paper, scaleIndex, pixelsPerMm) {
  const page = listPageLayouts(document.layout, document.unit, paper)[scaleIndex];
  const pdf = await renderPdf(getBrowser(), buildPlanPrintJob(document, page));
  return rasterizePdf(getBrowser(), pdf, pixelsPerMm);
}

/** Returns the length of the longest horizontal run of floor-colored pixels. */
function measureFloorWidthMm({ data }) {
  const floorColor = parseInt(PRINT_COLORS.floor.slice(1), 16);
  let [longestRun, run] = [0, 0];
  for (let offset = 0; offset < data.length; offset += 4) {
    run = data.readUIntBE(offset, 3) === floorColor ? run + 1 : 0;
    longestRun = Math.max(longestRun, run);
  }
  return longestRun / PIXELS_PER_MM;
}

it.each([
  { scale: '1:50', unit: 'cm', paper: 'a4', scaleIndex: 0, expectedMm: 80 },
  { scale: '1:100', unit: 'cm', paper: 'letter', scaleIndex: 1, expectedMm: 40 },
  { scale: '1:48', unit: 'in', paper: 'letter', scaleIndex: 0, expectedMm: 83.3 },
])(
  'prints a 400 cm wall $expectedMm mm long at $scale on $paper',
  async ({ unit, paper, scaleIndex, expectedMm }) => {
    const [drawing] = await printPlan(
      createTestPlanDocument({ unit }),
      paper,
      scaleIndex,
      PIXELS_PER_MM,
    );

    expect(measureFloorWidthMm(drawing)).toBeCloseTo(expectedMm, 0);
  },
);

it('prints a long schedule on further pages, with no blank page', async () => {
  const placements = Array.from({ length: 50 }, (_, index) =>
    createPlacement({ id: `item-${index}`, name: `Item ${index}` }),
  );

  expect(await printPlan(createTestPlanDocument({ placements }), 'a4', 0, 1)).toHaveLength(3);
});

it('keeps markup, accents and CJK in a name as text in the SVG', async () => {
  const name = `</text><b>"é'&客厅`;
  const svg = buildPlanSvg(
    createTestPlanDocument({ name, roomLabels: [{ id: 'label', name, x: 200, y: 250 }] }),
  );
  const page = await getBrowser().newPage();

  const texts = await page.evaluate((source) => {
    const elements = new DOMParser()
      .parseFromString(source, 'image/svg+xml')
      .querySelectorAll('title, text');
    return Array.from(elements, (element) => element.textContent);
  }, svg);

  expect(texts.filter((text) => text === name)).toHaveLength(2);
});
