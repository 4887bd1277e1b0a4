import { MathUtils, Vector2, Vector3, type Box3 } from 'three';
import { OrbitControls } from 'three/examples/jsm/controls/OrbitControls.js';

import { createModelLoader } from '../load/modelLoader';
import { applyCutaway, computeRoomShadowOptions, isRoom } from '../render/cutaway';
import {
  createStudioCamera,
  getRoomViewDirection,
  getViewDirection,
  OBJECT_SHADOW,
} from '../render/framing';
import { createStudio, type StagedModel } from '../render/studio';
import { DIMENSION_GAP, layOutDimensionLines, type DimensionLine } from './dimensionLines';

const MAX_PIXEL_RATIO = 2;
/** The share of the free area that the model and its dimension lines fill at first. */
const FILL = { object: 0.82, room: 0.96 };
const MIN_ZOOM_DISTANCE = { object: 1, room: 0.5 };
const MAX_POLAR_ANGLE_DEG = { object: 92, room: 80 };

interface OrbitViewOptions {
  mode: 'object' | 'room';
  onLinesChange: (lines: DimensionLine[]) => void;
  onContextLost: () => void;
}

export interface OrbitView {
  /** Resolves after the first frame of the model is drawn. */
  showModel(buffer: ArrayBuffer): Promise<void>;
  setInsets(top: number, bottom: number): void;
  dispose(): void;
}

/** Fills `container` with a canvas that draws only while the camera moves. */
export function createOrbitView(container: HTMLElement, options: OrbitViewOptions): OrbitView {
  const { mode } = options;
  const studio = createStudio();
  const { renderer, scene } = studio;
  const canvas = renderer.domElement;
  const modelLoader = createModelLoader(renderer);
  const camera = createStudioCamera();
  const controls = new OrbitControls(camera, canvas);
  const viewport = new Vector2();
  const insets = { top: 0, bottom: 0 };
  let model: StagedModel | null = null;
  let frameId: number | null = null;
  let isDisposed = false;

  function drawFrame(): void {
    frameId = null;
    if (!model) return;
    // While damping continues, this emits `change`, which requests the next frame.
    controls.update();
    const cameraDirection = camera.position.clone().sub(controls.target);
    applyCutaway(model.meshes, cameraDirection);
    studio.aimLights(cameraDirection);
    renderer.render(scene, camera);
    options.onLinesChange(layOutDimensionLines(model.bounds, camera, viewport));
  }

  function requestFrame(): void {
    frameId ??= requestAnimationFrame(drawFrame);
  }

  function fitView(): void {
    viewport.set(container.clientWidth, container.clientHeight);
    // A screen below the top of the stack has no size.
    if (!model || viewport.x === 0 || viewport.y === 0) return;
    renderer.setSize(viewport.x, viewport.y);
    // The frustum is defined on the free area and extended over the insets.
    const freeHeight = Math.max(viewport.y - insets.top - insets.bottom, viewport.y / 4);
    camera.setViewOffset(viewport.x, freeHeight, 0, -insets.top, viewport.x, viewport.y);

    const direction = camera.position.clone().sub(controls.target).normalize();
    const distance = computeFitDistance(model.bounds, direction);
    camera.position.copy(controls.target).addScaledVector(direction, distance);
    controls.maxDistance = 1.6 * distance;
    drawFrame();
  }

  function computeFitDistance(bounds: Box3, direction: Vector3): number {
    camera.position.copy(controls.target).add(direction);
    camera.lookAt(controls.target);
    const worldToView = camera.quaternion.clone().invert();
    const slope = Math.tan(MathUtils.degToRad(camera.fov / 2)) * FILL[mode];
    const gap = mode === 'object' ? DIMENSION_GAP : 0;
    const distances = listCorners(bounds, gap).map((corner) => {
      const { x, y, z } = corner.sub(controls.target).applyQuaternion(worldToView);
      return z + Math.max(Math.abs(x) / camera.aspect, Math.abs(y)) / slope;
    });
    return Math.max(...distances);
  }

  renderer.setPixelRatio(Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO));
  canvas.style.position = 'absolute';
  canvas.addEventListener('webglcontextlost', options.onContextLost);
  container.append(canvas);
  controls.enableDamping = !window.matchMedia('(prefers-reduced-motion: reduce)').matches;
  controls.dampingFactor = 0.15;
  controls.enablePan = mode === 'room';
  controls.screenSpacePanning = false;
  controls.maxTargetRadius = 0.5;
  controls.minDistance = MIN_ZOOM_DISTANCE[mode];
  controls.maxPolarAngle = MathUtils.degToRad(MAX_POLAR_ANGLE_DEG[mode]);
  controls.addEventListener('change', requestFrame);
  const resizeObserver = new ResizeObserver(fitView);
  resizeObserver.observe(container);

  return {
    async showModel(buffer) {
      const { meshes, bounds } = await modelLoader.loadModel(buffer);
      if (isDisposed) return;
      model = studio.stageModel(meshes, bounds);
      const isOverhead = mode === 'room' || isRoom(meshes);
      studio.addContactShadow(
        model.meshes,
        isRoom(meshes) ? computeRoomShadowOptions(model) : OBJECT_SHADOW,
      );
      controls.target.set(0, model.bounds.max.y * (isOverhead ? 0.25 : 0.45), 0);
      const direction = isOverhead
        ? getRoomViewDirection(bounds, container.clientWidth / container.clientHeight)
        : getViewDirection(bounds, false);
      camera.position.copy(controls.target).add(direction);
      fitView();
    },
    setInsets(top, bottom) {
      Object.assign(insets, { top, bottom });
      fitView();
    },
    dispose() {
      isDisposed = true;
      model = null;
      resizeObserver.disconnect();
      controls.dispose();
      canvas.removeEventListener('webglcontextlost', options.onContextLost);
      canvas.remove();
      modelLoader.dispose();
      studio.dispose();
    },
  };
}

function listCorners({ max }: Box3, gap: number): Vector3[] {
  return [-1, 1].flatMap((signX) =>
    [-1, 1].flatMap((signZ) =>
      [0, max.y].map((y) => new Vector3(signX * (max.x + gap), y, signZ * (max.z + gap))),
    ),
  );
}
