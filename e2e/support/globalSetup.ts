import { servePreview } from '../../scripts/browser/servePreview';

declare global {
  var closePreview: () => void;
}

export default async function setUpPreview(): Promise<void> {
  const preview = await servePreview();
  process.env.PREVIEW_URL = preview.url;
  globalThis.closePreview = preview.close;
}
