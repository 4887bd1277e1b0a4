import { CM_PER_FOOT, CM_PER_METER } from '../length';
import { formatRoomsArea } from '../roomPlan/drawing/annotations';
import { estimateTextWidthEm } from '../roomPlan/drawing/labels';
import { getBoundsCenter } from '../roomPlan/geometry/bounds';
import { findRooms } from '../roomPlan/rooms';
import {
  computePrintBounds,
  formatScale,
  getDrawingArea,
  PAGE_MARGIN_PT,
  TITLE_BLOCK_HEIGHT_PT,
  type PageLayout,
} from './pageLayout';
import type { PlanDocument } from './planDocument';
import { formatText, PRINT_COLORS, renderPlanLayers } from './planSvg';
import { POINTS_PER_PAPER_CM } from './printDrawing';

const SCALE_BAR_STEP_COUNT = 4;
const SCALE_BAR_STEPS = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000];
const MIN_SCALE_BAR_STEP_PT = 24;
const TITLE_FIELD_WIDTH_PT = 96;
const CELL_PADDING_PT = 8;

/** Returns the SVG content of the drawing sheet, in points. */
export function renderDrawingPage(document: PlanDocument, page: PageLayout): string {
  const { pageWidthPt, pageHeightPt, scaleDenominator } = page;
  const areaCenter = getBoundsCenter(getDrawingArea(page));
  const planCenter = getBoundsCenter(computePrintBounds(document.layout, scaleDenominator));
  const pointsPerCm = POINTS_PER_PAPER_CM / scaleDenominator;
  const titleTopPt = pageHeightPt - PAGE_MARGIN_PT - TITLE_BLOCK_HEIGHT_PT;
  const frameWidthPt = pageWidthPt - 2 * PAGE_MARGIN_PT;

  return `<g transform="translate(${areaCenter.x} ${areaCenter.y}) scale(${pointsPerCm}) translate(${-planCenter.x} ${-planCenter.y})">
${renderPlanLayers(document, scaleDenominator)}
</g>
<rect x="${PAGE_MARGIN_PT}" y="${PAGE_MARGIN_PT}" width="${frameWidthPt}" height="${pageHeightPt - 2 * PAGE_MARGIN_PT}" fill="none" stroke="${PRINT_COLORS.ink}" stroke-width="0.6"/>
<g transform="translate(${PAGE_MARGIN_PT + 14} ${titleTopPt - 14})">${renderScaleBar(document, pointsPerCm)}</g>
<g transform="translate(${PAGE_MARGIN_PT} ${titleTopPt})">${renderTitleBlock(document, scaleDenominator, frameWidthPt)}</g>`;
}

function renderScaleBar({ unit }: PlanDocument, pointsPerCm: number): string {
  const [unitName, unitCm] = unit === 'cm' ? ['m', CM_PER_METER] : ['ft', CM_PER_FOOT];
  const step =
    SCALE_BAR_STEPS.find(
      (candidate) => candidate * unitCm * pointsPerCm >= MIN_SCALE_BAR_STEP_PT,
    ) ?? 1;
  const stepPt = step * unitCm * pointsPerCm;

  const blocks = Array.from({ length: SCALE_BAR_STEP_COUNT }, (_, index) => {
    const fill = index % 2 === 0 ? PRINT_COLORS.ink : PRINT_COLORS.paper;
    return `<rect x="${index * stepPt}" width="${stepPt}" height="3.5" fill="${fill}" stroke="${PRINT_COLORS.ink}" stroke-width="0.4"/>`;
  });
  const labels = Array.from({ length: SCALE_BAR_STEP_COUNT + 1 }, (_, index) => {
    const suffix = index === SCALE_BAR_STEP_COUNT ? ` ${unitName}` : '';
    return `<text x="${index * stepPt}" y="-4" font-size="7" text-anchor="middle">${index * step}${suffix}</text>`;
  });
  return [...blocks, ...labels].join('');
}

function renderTitleBlock(
  document: PlanDocument,
  scaleDenominator: number,
  widthPt: number,
): string {
  const { name, unit, layout, dateText, texts } = document;
  const rooms = findRooms(layout);
  const fields = [
    { label: texts.titleBlock.area, value: formatRoomsArea(rooms, unit) },
    { label: texts.titleBlock.scale, value: formatScale(scaleDenominator, unit) },
    { label: texts.titleBlock.date, value: dateText },
  ];
  const nameWidthPt = widthPt - fields.length * TITLE_FIELD_WIDTH_PT;
  const notes = [
    ...(rooms.some((room) => room.isApproximate) ? [`≈ ${texts.approximateNote}`] : []),
    texts.printNote,
  ];

  return [
    `<path d="M0 0H${widthPt}" stroke="${PRINT_COLORS.ink}" stroke-width="0.6"/>`,
    ...notes.map(
      (note, index) =>
        `<text x="${widthPt - CELL_PADDING_PT}" y="${-8 - 9 * index}" font-size="6.5" text-anchor="end" fill="${PRINT_COLORS.line}">${formatText(note)}</text>`,
    ),
    renderCell(0, nameWidthPt, texts.titleBlock.project, name),
    `<text x="${nameWidthPt - CELL_PADDING_PT}" y="15" font-size="6.5" text-anchor="end" fill="${PRINT_COLORS.accent}">${formatText(texts.appName)}</text>`,
    ...fields.map(({ label, value }, index) =>
      renderCell(nameWidthPt + index * TITLE_FIELD_WIDTH_PT, TITLE_FIELD_WIDTH_PT, label, value),
    ),
  ].join('');
}

function renderCell(leftPt: number, widthPt: number, label: string, value: string): string {
  const fontSizePt = Math.min(13, (widthPt - 2 * CELL_PADDING_PT) / estimateTextWidthEm(value));
  return `<g transform="translate(${leftPt} 0)">
<path d="M0 0V${TITLE_BLOCK_HEIGHT_PT}" stroke="${PRINT_COLORS.ink}" stroke-width="0.6"/>
<text x="${CELL_PADDING_PT}" y="15" font-size="6.5" letter-spacing="0.6" fill="${PRINT_COLORS.line}">${formatText(label.toUpperCase())}</text>
<text x="${CELL_PADDING_PT}" y="36" font-size="${fontSizePt}" font-weight="600">${formatText(value)}</text>
</g>`;
}
