import jsQR from 'jsqr';
import type { PNG } from 'pngjs';
import sharp from 'sharp';

export function decodeQrCode({ data, width, height }: PNG): string | undefined {
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

/** Returns the RGBA of the pixel at the fractions `x` and `y` of the image's width and height. */
export async function readPixel(image: Uint8Array, x = 0.5, y = 0.5): Promise<number[]> {
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const offset = 4 * (Math.floor(y * info.height) * info.width + Math.floor(x * info.width));
  return [...data.subarray(offset, offset + 4)];
}

/** Names the channel that is at least 1.5 times each other one, so that lighting does not matter. */
export async function readDominantChannel(image: Uint8Array, x?: number, y?: number) {
  const channels = (await readPixel(image, x, y)).slice(0, 3);
  const index = channels.findIndex(
    (value) => channels.filter((other) => value > 1.5 * other).length === 2,
  );
  return ['red', 'green', 'blue'][index] ?? 'none';
}

/** Returns a JPEG whose stored upper half is red and lower half is blue. */
export function createTwoColorJpeg(width = 64, height = 64, orientation = 1): Promise<Buffer> {
  return sharp({ create: { width, height: height / 2, channels: 3, background: 'red' } })
    .extend({ bottom: height / 2, background: 'blue' })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}
