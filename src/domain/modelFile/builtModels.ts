import type { SizeCm } from '../length';
import type { BuildViewItemModelRequest } from './engineJobs';

/** The color behind every thumbnail and preview, in both themes. */
export const MODEL_BACKDROP_COLOR = '#EFE6D8';

const RUG_THICKNESS_CM = 1.2;
const PAINTING_DEPTH_CM = 3.5;
const CLOCK_DEPTH_CM = 4.5;
/** Keeps a miniature in proportion. */
const MAX_THICKNESS_RATIO = 0.16;

/** Returns the outer size of the model that `buildViewItemModel` writes for `item`. */
export function computeViewItemSizeCm(
  item: Pick<BuildViewItemModelRequest, 'mode' | 'widthCm' | 'heightCm'>,
): SizeCm {
  const { mode, widthCm } = item;
  const heightCm = mode === 'clock' ? widthCm : item.heightCm;
  const maxThicknessCm = Math.min(widthCm, heightCm) * MAX_THICKNESS_RATIO;
  if (mode === 'rug') {
    return { widthCm, heightCm: Math.min(RUG_THICKNESS_CM, maxThicknessCm), depthCm: heightCm };
  }
  const depthCm = mode === 'clock' ? CLOCK_DEPTH_CM : PAINTING_DEPTH_CM;
  return { widthCm, heightCm, depthCm: Math.min(depthCm, maxThicknessCm) };
}
