import { servePreview } from '../../scripts/browser/servePreview';
import { prepareDevServer } from '../../scripts/support/prepareDevServer';

declare global {
  var closePreview: () => void;
}

export default async function setUpPreview(): Promise<void> {
  await prepareDevServer();
  const preview = await servePreview();
  process.env.PREVIEW_URL = preview.url;
  globalThis.closePreview = preview.close;
}
