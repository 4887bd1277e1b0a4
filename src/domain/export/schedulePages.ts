import { formatLength } from '../length';
import { formatRoomsArea } from '../roomPlan/drawing/annotations';
import { estimateTextWidthEm } from '../roomPlan/drawing/labels';
import { PAGE_MARGIN_PT, type PageLayout } from './pageLayout';
import type { PlanDocument } from './planDocument';
import { formatText, PRINT_COLORS } from './planSvg';
import { buildSchedules } from './schedules';

const MARGIN_PT = PAGE_MARGIN_PT + 12;
const FIRST_ROW_TOP_PT = MARGIN_PT + 20;
const ROW_HEIGHT_PT = 18;
const NUMBER_COLUMN_WIDTH_PT = 62;
const FONT_SIZE_PT = 9;
/** A table does not start so low that its heading has no rows under it. */
const MIN_TABLE_HEIGHT_PT = 5 * ROW_HEIGHT_PT;

interface Table {
  heading: string;
  /** The columns after these hold right-aligned numbers. */
  textColumnCount: number;
  header: string[];
  rows: string[][];
}

/** Returns the SVG content of each page of schedules, in points. */
export function renderSchedulePages(document: PlanDocument, page: PageLayout): string[] {
  const widthPt = page.pageWidthPt - 2 * MARGIN_PT;
  const bottomPt = page.pageHeightPt - MARGIN_PT;
  const pages: string[][] = [];
  let topPt = Infinity;

  function addRow(content: string, heightPt = ROW_HEIGHT_PT) {
    topPt += heightPt;
    pages.at(-1)?.push(`<g transform="translate(${MARGIN_PT} ${topPt})">${content}</g>`);
  }

  function startTable(table: Table) {
    if (topPt + MIN_TABLE_HEIGHT_PT > bottomPt) {
      pages.push([
        `<text x="${MARGIN_PT}" y="${MARGIN_PT + 8}" font-size="8" fill="${PRINT_COLORS.line}">${formatText(`${document.name} · ${document.dateText}`)}</text>`,
      ]);
      topPt = FIRST_ROW_TOP_PT - ROW_HEIGHT_PT;
    }
    addRow(
      `<text y="-4" font-size="14" font-weight="600">${formatText(table.heading)}</text>`,
      2.4 * ROW_HEIGHT_PT,
    );
    addRow(
      `<g fill="${PRINT_COLORS.line}" font-weight="600">${renderRow(table, table.header, widthPt, 0.7)}</g>`,
    );
  }

  for (const table of buildTables(document).filter(({ rows }) => rows.length > 0)) {
    startTable(table);
    for (const row of table.rows) {
      if (topPt + ROW_HEIGHT_PT > bottomPt) startTable(table);
      addRow(renderRow(table, row, widthPt, 0.15));
    }
  }
  return pages.map((elements) => elements.join('\n'));
}

function renderRow(
  { textColumnCount }: Table,
  cells: string[],
  widthPt: number,
  ruleWidthPt: number,
): string {
  const textColumnWidthPt =
    (widthPt - (cells.length - textColumnCount) * NUMBER_COLUMN_WIDTH_PT) / textColumnCount;
  const texts = cells.map((cell, index) => {
    if (index >= textColumnCount) {
      const rightPt = widthPt - (cells.length - 1 - index) * NUMBER_COLUMN_WIDTH_PT;
      return `<text x="${rightPt}" y="-5.5" font-size="${FONT_SIZE_PT}" text-anchor="end">${formatText(cell)}</text>`;
    }
    // A long name is set smaller instead of being cut.
    const fontSizePt = Math.min(FONT_SIZE_PT, (textColumnWidthPt - 4) / estimateTextWidthEm(cell));
    return `<text x="${index * textColumnWidthPt}" y="-5.5" font-size="${fontSizePt}">${formatText(cell)}</text>`;
  });
  return `${texts.join('')}<path d="M0 0H${widthPt}" stroke="${PRINT_COLORS.line}" stroke-width="${ruleWidthPt}"/>`;
}

function buildTables(document: PlanDocument): Table[] {
  const { unit, texts } = document;
  const { columns, headings, itemTypes } = texts;
  const { rooms, openings, furniture } = buildSchedules(document);
  const formatLengths = (...lengthsCm: number[]) =>
    lengthsCm.map((lengthCm) => formatLength(lengthCm, unit));

  return [
    {
      heading: headings.rooms,
      textColumnCount: 1,
      header: [columns.name, columns.perimeter, columns.height, columns.area],
      rows: rooms.map(({ name, room, perimeterCm, heightCm }) => [
        name,
        ...formatLengths(perimeterCm, heightCm),
        formatRoomsArea([room], unit),
      ]),
    },
    {
      heading: headings.openings,
      textColumnCount: 2,
      header: [columns.type, columns.room, columns.width, columns.height, columns.sill],
      rows: openings.map(({ kind, roomName, widthCm, heightCm, sillHeightCm }) => [
        itemTypes[kind],
        roomName,
        ...formatLengths(widthCm, heightCm, sillHeightCm),
      ]),
    },
    {
      heading: headings.furniture,
      textColumnCount: 2,
      header: [
        columns.name,
        columns.room,
        columns.count,
        columns.width,
        columns.depth,
        columns.height,
      ],
      rows: furniture.map(({ name, roomName, count, widthCm, depthCm, heightCm }) => [
        name,
        roomName,
        String(count),
        ...formatLengths(widthCm, depthCm, heightCm),
      ]),
    },
  ];
}
