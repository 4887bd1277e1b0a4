/** Uploaded by a client. `glb` is a conversion of an `original` that the server cannot decode. */
export type UploadedFileKind = 'original' | 'glb' | 'thumbnail';
/** Derived by the server for the share page. */
export type ShareFileKind =
  'share_web_glb' | 'share_compatible_glb' | 'share_usdz' | 'share_poster';
export type ModelFileKind = UploadedFileKind | ShareFileKind;

export interface StoredFile {
  storageKey: string;
  contentType: string;
  byteLength: number;
  sha256: string;
}

export const GLB_CONTENT_TYPE = 'model/gltf-binary';
export const USDZ_CONTENT_TYPE = 'model/vnd.usdz+zip';
