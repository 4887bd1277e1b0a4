import { renderDrawingPage } from './drawingPage';
import type { PageLayout } from './pageLayout';
import type { PlanDocument } from './planDocument';
import { formatText, PRINT_COLORS, PRINT_FONT } from './planSvg';
import { renderSchedulePages } from './schedulePages';

/** Each page is cut this much short, so that rounding never spills onto a blank page. */
const PAGE_SLACK_PT = 6;

/**
 * Returns the drawing sheet and its schedules as a page to print. Each sheet is an SVG that spans
 * the page's width, so the scale holds whatever pixel size the system's print engine uses.
 */
export function buildPlanPrintJob(document: PlanDocument, page: PageLayout) {
  const { pageWidthPt, pageHeightPt } = page;
  const sheets = [renderDrawingPage(document, page), ...renderSchedulePages(document, page)].map(
    (content) =>
      `<section><svg viewBox="0 0 ${pageWidthPt} ${pageHeightPt - PAGE_SLACK_PT}">${content}</svg></section>`,
  );

  const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<title>${formatText(document.name)}</title>
<style>
@page { margin: 0; }
body { margin: 0; font-family: ${PRINT_FONT}; }
svg { display: block; width: 100%; fill: ${PRINT_COLORS.ink}; text-rendering: geometricPrecision; }
section + section { break-before: page; }
</style>
</head>
<body>${sheets.join('\n')}</body>
</html>`;
  return { html, pageWidthPt, pageHeightPt };
}
