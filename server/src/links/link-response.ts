import escapeHtml from 'escape-html';
import type { Link } from './link.schemas.js';
import type { LinkRow } from './links.repository.js';

export function toLinkResponse(row: LinkRow, publicUrl: string): Link {
  const url = `${publicUrl}/v/${row.slug}`;
  return {
    ...row,
    url,
    embedSnippet: createEmbedSnippet(url, row.modelName),
    thumbnailUrl: row.hasThumbnail ? `${publicUrl}/models/${row.modelId}/thumbnail` : null,
  };
}

/** The plain link is for shops that strip iframes. */
function createEmbedSnippet(url: string, modelName: string): string {
  const label = escapeHtml(`View ${modelName} in your space`);
  return [
    `<iframe src="${url}" title="${label}" loading="lazy" allow="xr-spatial-tracking" width="100%" height="560" style="border:0"></iframe>`,
    `<p><a href="${url}" target="_blank" rel="noopener">${label}</a></p>`,
  ].join('\n');
}
