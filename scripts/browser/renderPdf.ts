import type { Browser } from 'playwright-core';

import type { PrintJob } from '@/services/printer';

const POINTS_PER_INCH = 72;

/** Prints a job as the phone's `Printer` does: by a web view, on a page with no margins. */
export async function renderPdf(
  browser: Browser,
  { html, pageWidthPt, pageHeightPt }: PrintJob,
): Promise<Buffer> {
  const page = await browser.newPage();
  try {
    await page.setContent(html);
    return await page.pdf({
      width: `${pageWidthPt / POINTS_PER_INCH}in`,
      height: `${pageHeightPt / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await page.close();
  }
}
