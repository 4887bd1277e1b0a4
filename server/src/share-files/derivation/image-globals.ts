import sharp from 'sharp';

/** Stands for an `ImageBitmap`, but keeps the encoded bytes instead of pixels. */
export class EncodedImage {
  constructor(
    readonly blob: Blob,
    readonly width: number,
    readonly height: number,
  ) {}
}

/** Returns the image that was drawn on it unchanged, so no texture is encoded a second time. */
class PassthroughCanvas {
  private image: EncodedImage | undefined;

  getContext(): this {
    return this;
  }

  drawImage(image: EncodedImage): void {
    this.image = image;
  }

  toBlob(callback: (blob: Blob | undefined) => void): void {
    callback(this.image?.blob);
  }
}

/**
 * Defines the browser globals through which three.js loads and exports images. They affect only
 * the derivation process.
 */
export function installImageGlobals(): void {
  Object.assign(globalThis, {
    self: globalThis,
    ImageBitmap: EncodedImage,
    document: { createElement: () => new PassthroughCanvas() },
    createImageBitmap: async (blob: Blob) => {
      const { width, height } = await sharp(await blob.arrayBuffer()).metadata();
      return new EncodedImage(blob, width, height);
    },
  });
}
