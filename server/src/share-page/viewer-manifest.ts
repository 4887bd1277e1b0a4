import path from 'node:path';
import { z } from 'zod';
import { resolveServerPath } from '../server-path.js';

export const VIEWER_URL_PATH = '/viewer';
export const VIEWER_DIRECTORY = resolveServerPath('dist/viewer');
export const VIEWER_MANIFEST_PATH = path.join(VIEWER_DIRECTORY, 'manifest.json');

/** Written by scripts/build-bundles.ts. Scripts and the icon are URL paths; `css` is inlined. */
export const viewerManifestSchema = z.object({
  fileNames: z.array(z.string()),
  css: z.string(),
  pageScript: z.string(),
  modelViewerScript: z.string(),
  waitScript: z.string(),
  meshoptScript: z.string(),
  icon: z.string(),
});

export type ViewerManifest = z.infer<typeof viewerManifestSchema>;
