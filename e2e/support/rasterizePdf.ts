import type * as PdfJs from 'pdfjs-dist';
import type { Browser } from 'playwright-core';
import { PNG } from 'pngjs';

const ORIGIN = 'http://localhost';
const POINTS_PER_MM = 72 / 25.4;

/** Renders each page of `pdf` with pdf.js, at `pixelsPerMm` of paper. */
export async function rasterizePdf(
  browser: Browser,
  pdf: Buffer,
  pixelsPerMm: number,
): Promise<PNG[]> {
  const page = await browser.newPage();
  await page.route(`${ORIGIN}/`, (route) =>
    route.fulfill({
      contentType: 'text/html',
      body: `<script type="module">import '/pdf.worker.mjs'; import '/pdf.mjs';</script>`,
    }),
  );
  await page.route(`${ORIGIN}/*.mjs`, (route) =>
    route.fulfill({
      path: require.resolve(`pdfjs-dist/build${new URL(route.request().url()).pathname}`),
    }),
  );
  await page.route(`${ORIGIN}/document.pdf`, (route) => route.fulfill({ body: pdf }));
  await page.goto(`${ORIGIN}/`);

  const dataUrls = await page.evaluate(async (scale) => {
    const { pdfjsLib } = window as unknown as { pdfjsLib: typeof PdfJs };
    const pdfDocument = await pdfjsLib.getDocument('/document.pdf').promise;
    const urls: string[] = [];
    for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber++) {
      const pdfPage = await pdfDocument.getPage(pageNumber);
      const viewport = pdfPage.getViewport({ scale });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      const canvasContext = canvas.getContext('2d');
      if (canvasContext) await pdfPage.render({ canvasContext, viewport }).promise;
      urls.push(canvas.toDataURL());
    }
    return urls;
  }, pixelsPerMm / POINTS_PER_MM);

  await page.close();
  return dataUrls.map((url) =>
    PNG.sync.read(Buffer.from(url.slice(url.indexOf(',') + 1), 'base64')),
  );
}
