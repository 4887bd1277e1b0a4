import type { LengthUnit } from '../length';
import { PAPER_SIZES, type Paper } from '../paper';
import { ANNOTATION_MARGIN_PT, computePlanBounds } from '../roomPlan/drawing/planDrawing';
import { expandBounds, type Bounds } from '../roomPlan/geometry/bounds';
import type { PlanLayout } from '../roomPlan/roomPlan';
import { getCmPerTextPoint, POINTS_PER_PAPER_CM } from './printDrawing';

/** Clear of what office printers cannot print. */
export const PAGE_MARGIN_PT = 28;
export const TITLE_BLOCK_HEIGHT_PT = 50;
const SCALE_BAR_HEIGHT_PT = 34;

/** The last of each list fits the largest plan that the schema allows. */
const SCALE_DENOMINATORS: Record<LengthUnit, readonly number[]> = {
  cm: [50, 100, 200, 500, 1000, 2000, 5000, 20_000],
  in: [48, 96, 192, 384, 1200, 2400, 6000, 24_000],
};
const OFFERED_SCALE_COUNT = 2;

export interface PageLayout {
  pageWidthPt: number;
  pageHeightPt: number;
  scaleDenominator: number;
}

/** Returns the extent of the drawing with its dimensions, in plan centimeters. */
export function computePrintBounds(layout: PlanLayout, scaleDenominator: number): Bounds {
  const bounds = computePlanBounds(layout) ?? { minX: 0, minY: 0, maxX: 0, maxY: 0 };
  return expandBounds(bounds, ANNOTATION_MARGIN_PT * getCmPerTextPoint(scaleDenominator));
}

export function getDrawingArea({ pageWidthPt, pageHeightPt }: PageLayout): Bounds {
  return {
    minX: PAGE_MARGIN_PT,
    minY: PAGE_MARGIN_PT,
    maxX: pageWidthPt - PAGE_MARGIN_PT,
    maxY: pageHeightPt - PAGE_MARGIN_PT - TITLE_BLOCK_HEIGHT_PT - SCALE_BAR_HEIGHT_PT,
  };
}

/** Returns the largest standard scales at which the plan fits `paper`, each in its best orientation. */
export function listPageLayouts(layout: PlanLayout, unit: LengthUnit, paper: Paper): PageLayout[] {
  const { pageWidthPt: shortSidePt, pageHeightPt: longSidePt } = PAPER_SIZES[paper];

  return SCALE_DENOMINATORS[unit]
    .flatMap((scaleDenominator) => {
      const bounds = computePrintBounds(layout, scaleDenominator);
      const widthPt = ((bounds.maxX - bounds.minX) * POINTS_PER_PAPER_CM) / scaleDenominator;
      const heightPt = ((bounds.maxY - bounds.minY) * POINTS_PER_PAPER_CM) / scaleDenominator;
      const portrait = { scaleDenominator, pageWidthPt: shortSidePt, pageHeightPt: longSidePt };
      const landscape = { scaleDenominator, pageWidthPt: longSidePt, pageHeightPt: shortSidePt };

      const fittingPage = (widthPt > heightPt ? [landscape, portrait] : [portrait, landscape]).find(
        (page) => {
          const area = getDrawingArea(page);
          return widthPt <= area.maxX - area.minX && heightPt <= area.maxY - area.minY;
        },
      );
      return fittingPage ?? [];
    })
    .slice(0, OFFERED_SCALE_COUNT);
}

/** Returns `1:50`, or the architect's form such as `1/4" = 1'` or `1" = 100'`. */
export function formatScale(scaleDenominator: number, unit: LengthUnit): string {
  if (unit === 'cm') return `1:${scaleDenominator}`;
  const feetPerInch = scaleDenominator / 12;
  return feetPerInch <= 32 ? `1/${feetPerInch}" = 1'` : `1" = ${feetPerInch}'`;
}
