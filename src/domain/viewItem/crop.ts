import { clamp } from '../clamp';

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

/** The part of an image to use, independent of the item's shape so that it survives a resize. */
export interface Crop {
  /** Fractions of the image's width and height. */
  centerX: number;
  centerY: number;
  /** 1 is the largest rectangle that fits in the image. */
  zoom: number;
}

export interface CropRect extends ImageSize {
  leftPx: number;
  topPx: number;
}

export const MIN_CROP_ZOOM = 1;
export const MAX_CROP_ZOOM = 5;
export const CENTERED_CROP: Crop = { centerX: 0.5, centerY: 0.5, zoom: MIN_CROP_ZOOM };

/** Returns a rectangle of exactly `aspectRatio` (width / height) that lies inside `image`. */
export function computeCropRect(image: ImageSize, aspectRatio: number, crop: Crop): CropRect {
  const widthPx = Math.min(image.widthPx, image.heightPx * aspectRatio) / clampZoom(crop.zoom);
  const heightPx = widthPx / aspectRatio;
  return {
    leftPx: clamp(crop.centerX * image.widthPx - widthPx / 2, 0, image.widthPx - widthPx),
    topPx: clamp(crop.centerY * image.heightPx - heightPx / 2, 0, image.heightPx - heightPx),
    widthPx,
    heightPx,
  };
}

/** Moves the rectangle by fractions of its own size, stopping at the edges of `image`. */
export function moveCrop(
  image: ImageSize,
  aspectRatio: number,
  crop: Crop,
  offset: { x: number; y: number },
): Crop {
  const { leftPx, topPx, widthPx, heightPx } = computeCropRect(image, aspectRatio, crop);
  const movedLeftPx = clamp(leftPx + offset.x * widthPx, 0, image.widthPx - widthPx);
  const movedTopPx = clamp(topPx + offset.y * heightPx, 0, image.heightPx - heightPx);
  return {
    centerX: (movedLeftPx + widthPx / 2) / image.widthPx,
    centerY: (movedTopPx + heightPx / 2) / image.heightPx,
    zoom: crop.zoom,
  };
}

export function zoomCrop(crop: Crop, zoom: number): Crop {
  return { ...crop, zoom: clampZoom(zoom) };
}

/** Rounds `rect` to whole pixels. The result is never empty and stays inside `image`. */
export function roundCropRect(image: ImageSize, rect: CropRect): CropRect {
  const widthPx = clamp(Math.round(rect.widthPx), 1, image.widthPx);
  const heightPx = clamp(Math.round(rect.heightPx), 1, image.heightPx);
  return {
    leftPx: clamp(Math.round(rect.leftPx), 0, image.widthPx - widthPx),
    topPx: clamp(Math.round(rect.topPx), 0, image.heightPx - heightPx),
    widthPx,
    heightPx,
  };
}

function clampZoom(zoom: number): number {
  return clamp(zoom, MIN_CROP_ZOOM, MAX_CROP_ZOOM);
}
