import { readFileSync } from 'node:fs';
import { Injectable } from '@nestjs/common';
import { VIEWER_MANIFEST_PATH, viewerManifestSchema } from './viewer-manifest.js';

@Injectable()
export class ViewerAssets {
  readonly manifest = viewerManifestSchema.parse(
    JSON.parse(readFileSync(VIEWER_MANIFEST_PATH, 'utf8')),
  );
}
