import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import { TEMPORARY_DIRECTORY, type FileStorage } from '@/services/fileStorage';
import type { IdGenerator } from '@/services/idGenerator';
import {
  ImageEditorError,
  MAX_IMAGE_SIDE_PX,
  type ImageEditor,
  type StoredImage,
} from '@/services/imageEditor';

const JPEG_QUALITY = 0.9;

export function createDeviceImageEditor(options: {
  fileStorage: FileStorage;
  idGenerator: IdGenerator;
}): ImageEditor {
  const { fileStorage, idGenerator } = options;

  const openImage = ({ path }: StoredImage) =>
    ImageManipulator.manipulate(fileStorage.getUri(path));

  async function storeImage(context: ImageManipulatorContext): Promise<StoredImage> {
    const image = await renderImage(context);
    try {
      const { uri, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      const path = `${TEMPORARY_DIRECTORY}/images/${idGenerator.createId()}.jpg`;
      await fileStorage.copyFromUri(uri, path);
      return { path, widthPx: width, heightPx: height };
    } finally {
      // Native bitmaps are invisible to the JavaScript garbage collector's memory accounting.
      image.release();
      context.release();
    }
  }

  return {
    async importImage(uri) {
      // The decoder applies the EXIF orientation, so only the decoded size names the longer side.
      const context = ImageManipulator.manipulate(uri);
      const { width, height } = await renderImage(context);
      const factor = Math.min(1, MAX_IMAGE_SIDE_PX / Math.max(width, height));
      return storeImage(
        context.resize({
          width: Math.max(1, Math.round(width * factor)),
          height: Math.max(1, Math.round(height * factor)),
        }),
      );
    },
    rotateImage: (image) => storeImage(openImage(image).rotate(90)),
    cropImage: (image, { leftPx, topPx, widthPx, heightPx }) =>
      storeImage(
        openImage(image).crop({
          originX: leftPx,
          originY: topPx,
          width: widthPx,
          height: heightPx,
        }),
      ),
  };
}

async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } catch (cause) {
    throw new ImageEditorError('image_unreadable', 'The image could not be decoded', { cause });
  }
}
