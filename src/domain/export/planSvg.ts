import { escapeMarkup } from '../escapeMarkup';
import type { PlanLabel } from '../roomPlan/drawing/labels';
import { formatSvgPath, type PlanShape } from '../roomPlan/drawing/shapes';
import { computePrintBounds } from './pageLayout';
import { toSingleLine, type PlanDocument } from './planDocument';
import { drawPlanForPrint, POINTS_PER_PAPER_CM } from './printDrawing';

export const PRINT_COLORS = {
  ink: '#2B1F18',
  line: '#6B5740',
  accent: '#B9491B',
  floor: '#FAF6EF',
  furniture: '#EDE3D3',
  glass: '#DDEBF0',
  paper: '#FFFFFF',
};
export const PRINT_FONT = "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";
/** Moves a baseline down so that digits are centered on their point. */
const CENTERED_BASELINE_EM = 0.35;

interface ShapeStyle {
  fill?: string;
  stroke?: string;
  strokeWidthPt?: number;
  dashPt?: number;
}

/** Returns a standalone SVG whose declared size prints at 1:50, or 1:48 for a plan in inches. */
export function buildPlanSvg(document: PlanDocument): string {
  const scaleDenominator = document.unit === 'cm' ? 50 : 48;
  const { minX, minY, maxX, maxY } = computePrintBounds(document.layout, scaleDenominator);
  const [widthCm, heightCm] = [maxX - minX, maxY - minY];
  return `<?xml version="1.0" encoding="UTF-8"?>
<svg xmlns="http://www.w3.org/2000/svg" width="${widthCm / scaleDenominator}cm" height="${heightCm / scaleDenominator}cm" viewBox="${minX} ${minY} ${widthCm} ${heightCm}" font-family="${PRINT_FONT}">
<title>${formatText(document.name)}</title>
<rect x="${minX}" y="${minY}" width="${widthCm}" height="${heightCm}" fill="${PRINT_COLORS.paper}"/>
${renderPlanLayers(document, scaleDenominator)}
</svg>
`;
}

/** Returns SVG groups in plan centimeters, with line weights and text sized for the scale. */
export function renderPlanLayers(document: PlanDocument, scaleDenominator: number): string {
  const drawing = drawPlanForPrint(document, scaleDenominator);
  const cmPerPoint = scaleDenominator / POINTS_PER_PAPER_CM;
  const { ink, line, floor, furniture, glass, accent } = PRINT_COLORS;

  function renderLayer(id: string, shapes: readonly PlanShape[], style: ShapeStyle): string {
    const { fill = 'none', stroke = 'none', strokeWidthPt = 0.4, dashPt } = style;
    const dash = dashPt === undefined ? '' : ` stroke-dasharray="${dashPt * cmPerPoint}"`;
    const paths = shapes.map((shape) => `<path d="${formatSvgPath([shape])}"/>`).join('');
    return `<g id="${id}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidthPt * cmPerPoint}"${dash}>${paths}</g>`;
  }

  return [
    renderLayer('rooms', [...drawing.rooms, ...drawing.thresholds], { fill: floor }),
    renderLayer('columns', drawing.columns, { fill: line }),
    renderLayer('detected-objects', drawing.detectedObjects, { stroke: line, dashPt: 2 }),
    renderLayer('furniture', drawing.furniture, { fill: furniture, stroke: line }),
    renderLayer('door-swings', drawing.doorSwings, { stroke: line }),
    renderLayer('door-leaves', drawing.doorLeaves, { stroke: ink, strokeWidthPt: 0.9 }),
    renderLayer('windows', drawing.windows, { fill: glass, stroke: ink }),
    renderLayer('virtual-walls', drawing.virtualWalls, {
      stroke: line,
      strokeWidthPt: 1,
      dashPt: 4,
    }),
    // The hairline closes the seams that PDF viewers leave between neighboring fills.
    renderLayer('walls', drawing.walls, { fill: ink, stroke: ink, strokeWidthPt: 0.1 }),
    renderLayer('dimension-lines', drawing.dimensionLines, { stroke: accent }),
    `<g id="labels" text-anchor="middle">${drawing.labels.map((label) => renderLabel(label, drawing.cmPerTextPoint)).join('')}</g>`,
  ].join('\n');
}

function renderLabel(
  { role, text, x, y, rotationDeg, fontSizePt }: PlanLabel,
  cmPerTextPoint: number,
): string {
  const fontSize = fontSizePt * cmPerTextPoint;
  const fill = role === 'roomName' || role === 'dimension' ? PRINT_COLORS.ink : PRINT_COLORS.line;
  const weight = role === 'roomName' ? ' font-weight="600"' : '';
  return `<text transform="translate(${x} ${y}) rotate(${rotationDeg})" y="${fontSize * CENTERED_BASELINE_EM}" font-size="${fontSize}" fill="${fill}"${weight}>${formatText(text)}</text>`;
}

export function formatText(text: string): string {
  return escapeMarkup(toSingleLine(text));
}
