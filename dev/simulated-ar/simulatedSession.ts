import {
  MathUtils,
  NeutralToneMapping,
  PerspectiveCamera,
  Raycaster,
  Scene,
  Vector2,
  Vector3 as ThreeVector3,
  WebGLRenderer,
} from 'three';

import { UP, type ScreenPoint, type Vector3 } from '@/domain/ar/geometry';
import type { SurfaceHit } from '@/domain/ar/surface';
import type { ArEntity, ArViewProps, ReticleSurface } from '@/services/ar';

import { buildReticle } from './buildReticle';
import { buildRoom } from './buildRoom';
import { createEntityLayer, type EntityMeasurement } from './entityLayer';
import { ROOM, SURFACE_POINTS, VERTICAL_FIELD_OF_VIEW_DEG } from './roomLayout';

export interface SessionInput {
  entities: readonly ArEntity[];
  reticleSurface: ReticleSurface;
  isTrackingLost: boolean;
}

export interface SessionHost extends Pick<
  ArViewProps,
  'onReticleChange' | 'onEntityLoad' | 'onSessionError'
> {
  readDataUri: (fileUri: string) => Promise<string>;
}

export interface SimulatedSession {
  setInput: (input: SessionInput) => void;
  aimAt: (position: Vector3) => void;
  turnCamera: (leftRad: number, upRad: number) => void;
  raycastSurface: (point: ScreenPoint) => SurfaceHit | null;
  hitTestEntity: (point: ScreenPoint) => string | null;
  projectPoint: (position: Vector3) => ScreenPoint | null;
  measureEntities: () => EntityMeasurement[];
  /** Returns a data URI. */
  captureScreenshot: () => string;
  /** Ends the session with an error. */
  loseContext: () => void;
  dispose: () => void;
}

const MAX_PITCH_RAD = 1.5;

/** Renders the room into `container`, only after a change: WebGL may run in software. */
export function createSimulatedSession(
  container: HTMLElement,
  host: SessionHost,
): SimulatedSession {
  const renderer = new WebGLRenderer({ antialias: true });
  renderer.toneMapping = NeutralToneMapping;
  renderer.shadowMap.enabled = true;
  renderer.setPixelRatio(window.devicePixelRatio);
  container.append(renderer.domElement);

  const camera = new PerspectiveCamera(VERTICAL_FIELD_OF_VIEW_DEG, 1, 0.05, 50);
  camera.rotation.order = 'YXZ';
  camera.lookAt(new ThreeVector3().copy(SURFACE_POINTS.floor));
  const room = buildRoom();
  const reticle = buildReticle();
  const entityLayer = createEntityLayer(renderer, host.readDataUri, (event) => {
    requestRender();
    host.onEntityLoad(event);
  });
  const scene = new Scene().add(room.root, entityLayer.root, reticle);
  scene.updateMatrixWorld();

  const viewSize = new Vector2(1, 1);
  let input: SessionInput = { entities: [], reticleSurface: 'none', isTrackingLost: false };
  let aimedPlaneKey = '';
  let frameRequest = 0;

  function requestRender(): void {
    cancelAnimationFrame(frameRequest);
    frameRequest = requestAnimationFrame(() => {
      renderer.render(scene, camera);
    });
  }

  function createRaycaster({ x, y }: ScreenPoint): Raycaster {
    const raycaster = new Raycaster();
    raycaster.setFromCamera(
      new Vector2((2 * x) / viewSize.x - 1, 1 - (2 * y) / viewSize.y),
      camera,
    );
    return raycaster;
  }

  function raycastSurface(point: ScreenPoint): SurfaceHit | null {
    const [intersection] = createRaycaster(point).intersectObjects(
      [...room.surfaces.keys()],
      false,
    );
    if (input.isTrackingLost || !intersection?.face) return null;
    const { object, face } = intersection;
    return {
      position: toPlainVector(intersection.point),
      normal: toPlainVector(face.normal.clone().transformDirection(object.matrixWorld)),
      classification: room.surfaces.get(object) ?? 'unknown',
      cameraPosition: toPlainVector(camera.position),
      lowestPlaneY: ROOM.floorY,
    };
  }

  function updateView(): void {
    camera.updateMatrixWorld();
    const hit = raycastSurface({ x: viewSize.x / 2, y: viewSize.y / 2 });
    reticle.visible =
      hit !== null &&
      input.reticleSurface === (Math.abs(hit.normal.y) > 0.5 ? 'horizontal' : 'vertical');
    if (hit) {
      reticle.position.copy(hit.position);
      reticle.quaternion.setFromUnitVectors(
        new ThreeVector3().copy(UP),
        new ThreeVector3().copy(hit.normal),
      );
    }

    const planeKey = JSON.stringify([hit?.classification, hit?.normal]);
    if (planeKey !== aimedPlaneKey) {
      aimedPlaneKey = planeKey;
      host.onReticleChange({ hit });
    }
    requestRender();
  }

  const resizeObserver = new ResizeObserver(() => {
    viewSize.set(Math.max(container.clientWidth, 1), Math.max(container.clientHeight, 1));
    renderer.setSize(viewSize.x, viewSize.y);
    camera.aspect = viewSize.x / viewSize.y;
    camera.updateProjectionMatrix();
    updateView();
  });
  resizeObserver.observe(container);

  function reportContextLoss(): void {
    host.onSessionError({ code: 'session_failed', message: 'The WebGL context was lost' });
  }
  renderer.domElement.addEventListener('webglcontextlost', reportContextLoss);

  return {
    raycastSurface,
    measureEntities: entityLayer.measureEntities,
    hitTestEntity: (point) => entityLayer.hitTest(createRaycaster(point)),
    setInput(nextInput) {
      input = nextInput;
      entityLayer.setEntities(input.entities);
      renderer.domElement.style.filter = input.isTrackingLost ? 'blur(5px)' : '';
      updateView();
    },
    aimAt({ x, y, z }) {
      camera.lookAt(x, y, z);
      updateView();
    },
    turnCamera(leftRad, upRad) {
      camera.rotation.y += leftRad;
      camera.rotation.x = MathUtils.clamp(camera.rotation.x + upRad, -MAX_PITCH_RAD, MAX_PITCH_RAD);
      updateView();
    },
    projectPoint(position) {
      const cameraSpace = new ThreeVector3().copy(position).applyMatrix4(camera.matrixWorldInverse);
      if (cameraSpace.z >= 0) return null;
      const { x, y } = cameraSpace.applyMatrix4(camera.projectionMatrix);
      return { x: ((x + 1) * viewSize.x) / 2, y: ((1 - y) * viewSize.y) / 2 };
    },
    captureScreenshot() {
      renderer.render(scene, camera);
      return renderer.domElement.toDataURL('image/jpeg', 0.9);
    },
    loseContext() {
      renderer.forceContextLoss();
    },
    dispose() {
      resizeObserver.disconnect();
      renderer.domElement.removeEventListener('webglcontextlost', reportContextLoss);
      cancelAnimationFrame(frameRequest);
      entityLayer.dispose();
      renderer.dispose();
      renderer.forceContextLoss();
      renderer.domElement.remove();
    },
  };
}

function toPlainVector({ x, y, z }: Vector3): Vector3 {
  return { x, y, z };
}
