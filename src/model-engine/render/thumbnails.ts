import { OrthographicCamera, Vector3, type Camera } from 'three';

import { countTriangles, visitVertices } from '../scene/staticMesh';
import type { ImageMimeType } from '../scene/textures';
import { applyCutaway, computeRoomShadowOptions, isRoom } from './cutaway';
import { createStudioCamera, frameCamera, getViewDirection, OBJECT_SHADOW } from './framing';
import type { StagedModel, Studio } from './studio';

const STUDIO_SIDE_PX = 640;
const STUDIO_FILL = 0.76;
const TOP_VIEW_LONG_SIDE_PX = 384;
const JPEG_QUALITY = 0.88;
const MAX_FRAMING_POINT_COUNT = 20_000;

/** Returns the three-quarter view of the staged `model` as a square JPEG. */
export function renderStudioView(studio: Studio, model: StagedModel): Promise<Blob> {
  const { meshes, bounds } = model;
  const direction = getViewDirection(bounds, isRoom(meshes));
  applyCutaway(meshes, direction);
  const shadowOptions = isRoom(meshes) ? computeRoomShadowOptions(model) : OBJECT_SHADOW;
  const shadow = studio.addContactShadow(meshes, shadowOptions);

  const points: Vector3[] = [];
  const step = Math.ceil((3 * countTriangles(meshes)) / MAX_FRAMING_POINT_COUNT);
  const visibleMeshes = meshes.filter((mesh) => mesh.visible);
  visitVertices(visibleMeshes, (point) => points.push(point.clone()), step);
  const camera = createStudioCamera();
  frameCamera(camera, direction, points, STUDIO_FILL);

  const image = renderImage(studio, camera, [STUDIO_SIDE_PX, STUDIO_SIDE_PX], 'image/jpeg');
  shadow.visible = false;
  return image;
}

/** Returns the staged `model` from above as a transparent PNG that its footprint fills. */
export function renderTopView(studio: Studio, { bounds }: StagedModel): Promise<Blob> {
  // A model with no depth still needs a frustum and one row of pixels.
  const size = bounds.getSize(new Vector3()).max(new Vector3().setScalar(1e-4));
  const camera = new OrthographicCamera(-size.x / 2, size.x / 2, size.z / 2, -size.z / 2, 0, 3);
  camera.position.y = 2;
  camera.rotation.x = -Math.PI / 2;
  const toPixels = (length: number) =>
    Math.max(1, Math.round((length / Math.max(size.x, size.z)) * TOP_VIEW_LONG_SIDE_PX));

  const { background } = studio.scene;
  studio.scene.background = null;
  const image = renderImage(studio, camera, [toPixels(size.x), toPixels(size.z)], 'image/png');
  studio.scene.background = background;
  return image;
}

function renderImage(
  { renderer, scene }: Studio,
  camera: Camera,
  [width, height]: [number, number],
  mimeType: ImageMimeType,
): Promise<Blob> {
  renderer.setSize(width, height, false);
  renderer.render(scene, camera);
  if (renderer.getContext().isContextLost()) throw new Error('The WebGL context is lost');

  // `toBlob` waits for idle time, which a hidden page may not get; `toDataURL` is synchronous.
  return fetch(renderer.domElement.toDataURL(mimeType, JPEG_QUALITY)).then((response) =>
    response.blob(),
  );
}
