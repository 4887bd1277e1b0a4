import { Vector2, Vector3, type Box3, type Camera } from 'three';

export type DimensionName = 'width' | 'height' | 'depth';

/** A line in the preview's CSS pixels. */
export interface DimensionLine {
  name: DimensionName;
  start: Vector2;
  end: Vector2;
}

/** The gap between the model and its lines, in stage units. */
export const DIMENSION_GAP = 0.045;

/** Returns a line along each axis of `bounds`, on the edges where the model does not cover it. */
export function layOutDimensionLines(
  bounds: Box3,
  camera: Camera,
  viewport: Vector2,
): DimensionLine[] {
  const { max } = bounds;
  const projectPoint = (x: number, y: number, z: number) => {
    const point = new Vector3(x, y, z).project(camera);
    return new Vector2(point.x + 1, 1 - point.y).multiply(viewport).divideScalar(2);
  };
  const signX = camera.position.x < 0 ? -1 : 1;
  const signZ = camera.position.z < 0 ? -1 : 1;
  const nearX = signX * (max.x + DIMENSION_GAP);
  const nearZ = signZ * (max.z + DIMENSION_GAP);
  // Of the two corners on the silhouette, this is the one on the right of the screen.
  const [heightX, heightZ] = signX === signZ ? [nearX, -nearZ] : [-nearX, nearZ];

  return [
    { name: 'width', start: projectPoint(-max.x, 0, nearZ), end: projectPoint(max.x, 0, nearZ) },
    { name: 'depth', start: projectPoint(nearX, 0, -max.z), end: projectPoint(nearX, 0, max.z) },
    {
      name: 'height',
      start: projectPoint(heightX, 0, heightZ),
      end: projectPoint(heightX, max.y, heightZ),
    },
  ];
}
