import type { SizeCm } from '../length';
import type { PlanLayout } from '../roomPlan/roomPlan';
import type { ViewMode } from '../viewItem/viewItem';
import type { ModelFormat } from './modelFormat';

export interface ModelInspection {
  format: ModelFormat;
  /** The size as read: in the file's declared unit, or in meters when it declares none. */
  sizeCm: SizeCm;
  triangleCount: number;
  /** False for a USDZ with no `metersPerUnit`. A GLB is in meters by specification. */
  hasDeclaredUnit: boolean;
  /** False for USDZ, KTX2 and `KHR_meshopt_compression`: the server needs a converted GLB. */
  isServerDecodable: boolean;
  /** True when a material's image is absent or cannot be decoded. The model loads without it. */
  hasMissingTextures: boolean;
}

export interface InspectModelRequest {
  path: string;
  /** Also writes the studio thumbnail, so that the file crosses the bridge once. */
  thumbnailPath?: string;
  /** Also writes the top view. */
  topViewPath?: string;
}

/**
 * `studio` is a square JPEG of the three-quarter view on the backdrop color. `top` is a transparent
 * PNG that the footprint fills exactly, with the model's front (+Z) at the bottom edge.
 */
type ThumbnailView = 'studio' | 'top';

export interface RenderThumbnailRequest {
  path: string;
  view: ThumbnailView;
  outputPath: string;
}

/** Every written model is in meters, Y up, front toward +Z, with its base center at the origin. */
export interface ModelOutput {
  format: ModelFormat;
  outputPath: string;
  /** Also writes the studio thumbnail of the result. */
  thumbnailPath?: string;
}

export interface ConvertModelRequest extends ModelOutput {
  path: string;
  /** The factor from the size as read to the size to write, such as `UNIT_FACTORS.cm`. */
  unitFactor: number;
}

/**
 * A rug lies flat, `widthCm` along X and `heightCm` along Z, with the image's top edge toward -Z.
 * A painting or clock stands upright and faces +Z. A clock's diameter is `widthCm`.
 */
export interface BuildViewItemModelRequest extends ModelOutput {
  mode: ViewMode;
  /** A JPEG or PNG. It is cropped around its center to the item's shape, never stretched. */
  imagePath: string;
  widthCm: number;
  heightCm: number;
}

export interface BuildBoxModelRequest extends ModelOutput {
  sizeCm: SizeCm;
}

export interface BuildRoomModelRequest extends ModelOutput {
  roomPlan: PlanLayout;
  /**
   * Model files by `Placement.modelId`, in any unit: each is scaled to its placement's size.
   * A placement with no entry, or whose file is missing or unreadable, becomes a box.
   */
  modelPaths: Record<string, string>;
}

export interface WrittenModel {
  /** The outer size of the written model. */
  sizeCm: SizeCm;
  byteLength: number;
}
