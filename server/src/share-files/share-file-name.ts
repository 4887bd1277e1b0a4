export const SHARE_FILE_NAMES = ['web.glb', 'compatible.glb', 'model.usdz', 'poster.jpg'] as const;

export type ShareFileName = (typeof SHARE_FILE_NAMES)[number];

export const SHARE_FILE_CONTENT_TYPES: Record<ShareFileName, string> = {
  'web.glb': 'model/gltf-binary',
  'compatible.glb': 'model/gltf-binary',
  'model.usdz': 'model/vnd.usdz+zip',
  'poster.jpg': 'image/jpeg',
};
