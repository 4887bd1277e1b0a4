import { CodedError } from '@/domain/errors';
import type { CropRect, ImageSize } from '@/domain/viewItem/crop';

/** The longest side of a stored image, which is also the largest texture of a View item. */
export const MAX_IMAGE_SIDE_PX = 2048;

export class ImageEditorError extends CodedError<'image_unreadable'> {}

/** An upright JPEG below `TEMPORARY_DIRECTORY`. */
export interface StoredImage extends ImageSize {
  path: string;
}

/** Each method writes a new file, and rejects with an `ImageEditorError` or `FileStorageError`. */
export interface ImageEditor {
  /** Applies the EXIF orientation, drops all metadata and limits the size to `MAX_IMAGE_SIDE_PX`. */
  importImage(uri: string): Promise<StoredImage>;
  /** Rotates a quarter turn clockwise. */
  rotateImage(image: StoredImage): Promise<StoredImage>;
  /** `rect` is in whole pixels. */
  cropImage(image: StoredImage, rect: CropRect): Promise<StoredImage>;
}
