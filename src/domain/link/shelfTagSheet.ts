import { toString as renderQrCode } from 'qrcode';

import { escapeMarkup } from '../escapeMarkup';
import { PAPER_SIZES, type Paper } from '../paper';

const COLUMN_COUNT = 3;
const ROW_COUNT = 3;

export const TAGS_PER_PAGE = COLUMN_COUNT * ROW_COUNT;

interface ShelfTag {
  url: string;
  name: string;
  size: string;
}

interface ShelfTagSheetOptions {
  paper: Paper;
  /** The line under each QR code that tells a customer what scanning does. */
  caption: string;
}

/** Lays `tags` out on printable pages with cut lines. Lengths are relative to the page width. */
export async function buildShelfTagSheet(
  tags: readonly ShelfTag[],
  { paper, caption }: ShelfTagSheetOptions,
) {
  const pageSize = PAPER_SIZES[paper];
  const renderedTags = await Promise.all(tags.map((tag) => renderTag(tag, caption)));
  const pages = Array.from({ length: Math.ceil(tags.length / TAGS_PER_PAGE) }, (_, pageIndex) =>
    renderedTags.slice(pageIndex * TAGS_PER_PAGE, (pageIndex + 1) * TAGS_PER_PAGE).join(''),
  );

  const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<style>${renderStyles(pageSize.pageHeightPt / pageSize.pageWidthPt)}</style>
</head>
<body>${pages.map((page) => `<section><ul>${page}</ul></section>`).join('')}</body>
</html>`;
  return { html, ...pageSize };
}

async function renderTag({ url, name, size }: ShelfTag, caption: string): Promise<string> {
  // Level Q survives a scuffed or partly covered tag.
  const qrCode = await renderQrCode(url, { type: 'svg', errorCorrectionLevel: 'Q', margin: 4 });
  return `<li>
<h2>${escapeMarkup(name)}</h2>
<p class="size">${escapeMarkup(size)}</p>
${qrCode}
<p>${escapeMarkup(caption)}</p>
</li>`;
}

function renderStyles(pageAspectRatio: number): string {
  // The rows leave a margin below them, so that rounding never spills onto a blank page.
  const rowHeight = (pageAspectRatio * 100 - 12) / ROW_COUNT;
  return `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body { font-family: -apple-system, Roboto, sans-serif; color: black; text-align: center; }
section { container-type: inline-size; }
section + section { break-before: page; }
ul { display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, 30cqw); padding: 5cqw 5cqw 0; }
li { display: flex; flex-direction: column; align-items: center; justify-content: center;
  height: ${rowHeight.toFixed(2)}cqw; padding: 1.5cqw; border: 0.5px dashed gray; }
h2 { max-width: 100%; font: bold 2.1cqw/1.15 Georgia, serif; overflow-wrap: anywhere; }
p { font-size: 1.6cqw; }
.size { margin-top: 0.6cqw; font-size: 1.8cqw; }
svg { flex: none; width: 21cqw; height: 21cqw; }`;
}
