import { CanvasTexture, SRGBColorSpace, Texture, type Material } from 'three';

export type ImageMimeType = 'image/jpeg' | 'image/png';

/** Returns each texture of `material` with the name of its property, such as `normalMap`. */
export function listTextures(material: Material): [slot: string, texture: Texture][] {
  return Object.entries(material).filter(
    (entry): entry is [string, Texture] => entry[1] instanceof Texture,
  );
}

export function setTexture(material: Material, slot: string, texture: Texture | null): void {
  Object.assign(material, { [slot]: texture });
}

export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = width;
  canvas.height = height;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for a ${width} x ${height} canvas`);
  return context;
}

/** Returns a color texture with glTF's convention: v = 0 is the top row of `canvas`. */
export function createColorTexture(canvas: HTMLCanvasElement, mimeType: ImageMimeType): Texture {
  const texture = new CanvasTexture(canvas);
  texture.colorSpace = SRGBColorSpace;
  texture.flipY = false;
  // Both exporters read the output encoding from this member.
  texture.userData.mimeType = mimeType;
  return texture;
}
