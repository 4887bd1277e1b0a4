import { Vector3, type Texture } from 'three';

import { CM_PER_METER } from '@/domain/length';
import { computeViewItemSizeCm } from '@/domain/modelFile/builtModels';
import type { BuildViewItemModelRequest } from '@/domain/modelFile/engineJobs';
import { ModelEngineError } from '@/domain/modelFile/modelEngineError';

import type { StaticMesh } from '../../scene/staticMesh';
import { createCanvasContext, createColorTexture } from '../../scene/textures';
import { buildClock } from './buildClock';
import { buildPainting } from './buildPainting';
import { buildRug } from './buildRug';

const MAX_PICTURE_SIDE_PX = 2048;
const BUILDERS = { rug: buildRug, painting: buildPainting, clock: buildClock };

/** Returns the image cropped around its center to `aspectRatio` (width over height). */
export type PictureCropper = (aspectRatio: number) => Texture;

/** Returns the item in meters, at exactly the size of `computeViewItemSizeCm`. */
export async function buildViewItem(
  request: BuildViewItemModelRequest,
  imageFile: Blob,
): Promise<StaticMesh[]> {
  // `createImageBitmap` applies the EXIF orientation.
  const image = await createImageBitmap(imageFile).catch((error: unknown) => {
    throw new ModelEngineError('file_corrupt', `imagePath is not an image: ${String(error)}`);
  });
  try {
    const { widthCm, heightCm, depthCm } = computeViewItemSizeCm(request);
    const size = new Vector3(widthCm, heightCm, depthCm).divideScalar(CM_PER_METER);
    return BUILDERS[request.mode](size, (aspectRatio) => cropPicture(image, aspectRatio));
  } finally {
    image.close();
  }
}

function cropPicture(image: ImageBitmap, aspectRatio: number): Texture {
  const cropWidth = Math.min(image.width, image.height * aspectRatio);
  const cropHeight = cropWidth / aspectRatio;
  const scale = Math.min(1, MAX_PICTURE_SIDE_PX / Math.max(cropWidth, cropHeight));
  const width = Math.ceil(cropWidth * scale);
  const height = Math.ceil(cropHeight * scale);

  const context = createCanvasContext(width, height);
  // JPEG has no alpha, and a transparent pixel would become black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  const left = (image.width - cropWidth) / 2;
  const top = (image.height - cropHeight) / 2;
  context.drawImage(image, left, top, cropWidth, cropHeight, 0, 0, width, height);
  return createColorTexture(context.canvas, 'image/jpeg');
}
