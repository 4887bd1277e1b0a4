import { z } from 'zod';

import type { ImageSize } from '@/domain/viewItem/crop';
import { TEMPORARY_DIRECTORY } from '@/services/fileStorage';
import {
  ImageEditorError,
  MAX_IMAGE_SIDE_PX,
  type ImageEditor,
  type StoredImage,
} from '@/services/imageEditor';

import type { FakeFileStorage } from './fileStorage';

const imageSizeSchema = z.object({ widthPx: z.number(), heightPx: z.number() });
const THUMBNAIL_SIZE: ImageSize = { widthPx: 512, heightPx: 512 };

/** A fake image has no pixels: its file holds its size as JSON. */
export function encodeFakeImage({ widthPx, heightPx }: ImageSize): Uint8Array {
  return new TextEncoder().encode(JSON.stringify({ widthPx, heightPx }));
}

/** Any file that `encodeFakeImage` did not write is taken for a model's thumbnail. */
export function decodeFakeImage(bytes: Uint8Array): ImageSize {
  const text = new TextDecoder().decode(bytes);
  return text.startsWith('{"widthPx"') ? imageSizeSchema.parse(JSON.parse(text)) : THUMBNAIL_SIZE;
}

export function createFakeImageEditor({
  fileStorage,
}: {
  fileStorage: FakeFileStorage;
}): ImageEditor {
  let imageCount = 0;

  async function storeImage({ widthPx, heightPx }: ImageSize): Promise<StoredImage> {
    imageCount += 1;
    const path = `${TEMPORARY_DIRECTORY}/images/${imageCount}.jpg`;
    await fileStorage.writeBytes(path, encodeFakeImage({ widthPx, heightPx }));
    return { path, widthPx, heightPx };
  }

  return {
    async importImage(uri) {
      const bytes = fileStorage.readUri(uri);
      if (!bytes?.length)
        throw new ImageEditorError('image_unreadable', `No image at uri "${uri}"`);
      const { widthPx, heightPx } = decodeFakeImage(bytes);
      const factor = Math.min(1, MAX_IMAGE_SIDE_PX / Math.max(widthPx, heightPx));
      return storeImage({
        widthPx: Math.round(widthPx * factor),
        heightPx: Math.round(heightPx * factor),
      });
    },
    rotateImage: ({ widthPx, heightPx }) => storeImage({ widthPx: heightPx, heightPx: widthPx }),
    cropImage: (_image, rect) => storeImage(rect),
  };
}
