import { createFakeSharing, type FakeSharing } from '../fakes/sharing';

const FILE_EXTENSIONS: Partial<Record<string, string>> = {
  'model/gltf-binary': '.glb',
  'model/vnd.usdz+zip': '.usdz',
  'image/vnd.dxf': '.dxf',
};

/** Records what is shared, and downloads each file that has content. */
export function createBrowserSharing(): FakeSharing {
  const fakeSharing = createFakeSharing();
  return {
    ...fakeSharing,
    async shareFile(file) {
      await fakeSharing.shareFile(file);
      const content = await (await fetch(file.uri)).blob();
      if (content.size === 0) return;

      const anchor = document.createElement('a');
      anchor.href = URL.createObjectURL(new Blob([content], { type: file.mimeType }));
      anchor.download = `roomwright${FILE_EXTENSIONS[file.mimeType] ?? ''}`;
      anchor.click();
    },
  };
}
