import {
  GLB_CONTENT_TYPE,
  type ShareFileKind,
  USDZ_CONTENT_TYPE,
} from '../model-files/model-file.js';

export const SHARE_FILE_NAMES = ['web.glb', 'compatible.glb', 'model.usdz', 'poster.jpg'] as const;

export type ShareFileName = (typeof SHARE_FILE_NAMES)[number];

export const SHARE_FILES: Record<ShareFileName, { kind: ShareFileKind; contentType: string }> = {
  'web.glb': { kind: 'share_web_glb', contentType: GLB_CONTENT_TYPE },
  'compatible.glb': { kind: 'share_compatible_glb', contentType: GLB_CONTENT_TYPE },
  'model.usdz': { kind: 'share_usdz', contentType: USDZ_CONTENT_TYPE },
  'poster.jpg': { kind: 'share_poster', contentType: 'image/jpeg' },
};
