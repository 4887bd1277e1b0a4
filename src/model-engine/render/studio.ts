import {
  Box3,
  Color,
  DirectionalLight,
  Group,
  MathUtils,
  NeutralToneMapping,
  Scene,
  Vector3,
  WebGLRenderer,
} from 'three';

import { MODEL_BACKDROP_COLOR } from '@/domain/modelFile/builtModels';

import { groundMeshes, releaseMeshes, type StaticMesh } from '../scene/staticMesh';
import { listTextures } from '../scene/textures';
import {
  createContactShadowBaker,
  type ContactShadow,
  type ContactShadowOptions,
} from './contactShadow';
import { createEnvironment } from './environment';
import { AZIMUTH_DEG } from './framing';

const ENVIRONMENT_INTENSITY = 0.75;
const KEY_LIGHT_INTENSITY = 1.5;
const KEY_LIGHT_POSITION = new Vector3(-0.7, 1.7, 1.1);
const TEXTURE_ANISOTROPY = 4;

/** A model on the stage, scaled to a diagonal of 1 so that one light setup suits every size. */
export interface StagedModel {
  meshes: StaticMesh[];
  bounds: Box3;
  /** Stage units per meter. */
  scale: number;
}

/** The one light setup and backdrop of every thumbnail and preview. */
export interface Studio {
  renderer: WebGLRenderer;
  scene: Scene;
  /** Replaces the staged model. */
  stageModel(meshes: readonly StaticMesh[], bounds: Box3): StagedModel;
  addContactShadow(meshes: readonly StaticMesh[], options: ContactShadowOptions): ContactShadow;
  /** Turns the lights with the camera, so that every side is lit like the three-quarter view. */
  aimLights(cameraDirection: Vector3): void;
  /** Removes the staged model and frees its GPU memory. */
  clearStage(): void;
  dispose(): void;
}

export function createStudio(): Studio {
  const renderer = new WebGLRenderer({ antialias: true, alpha: true });
  renderer.toneMapping = NeutralToneMapping;
  renderer.shadowMap.enabled = true;

  const stage = new Group();
  const lightRig = new Group().add(createKeyLight());
  const scene = new Scene().add(stage, lightRig);
  scene.background = new Color(MODEL_BACKDROP_COLOR);
  scene.environmentIntensity = ENVIRONMENT_INTENSITY;
  const bakeContactShadow = createContactShadowBaker(renderer);
  const stagedMeshes: StaticMesh[] = [];

  function addToStage(mesh: StaticMesh): void {
    stage.add(mesh);
    stagedMeshes.push(mesh);
  }

  function clearStage(): void {
    releaseMeshes(stagedMeshes.splice(0));
    stage.clear();
  }

  return {
    renderer,
    scene,
    stageModel(sourceMeshes, sourceBounds) {
      clearStage();
      // A job that only measures or converts a model never needs the environment.
      scene.environment ??= createEnvironment(renderer);
      const sourceSize = sourceBounds.getSize(new Vector3());
      const scale = 1 / sourceSize.length();
      const meshes = groundMeshes(sourceMeshes, sourceBounds, scale);
      for (const mesh of meshes) {
        mesh.castShadow = !mesh.material.transparent;
        mesh.receiveShadow = true;
        for (const [, texture] of listTextures(mesh.material)) {
          texture.anisotropy = TEXTURE_ANISOTROPY;
        }
        addToStage(mesh);
      }
      const size = sourceSize.multiplyScalar(scale);
      const bounds = new Box3().setFromCenterAndSize(new Vector3(0, size.y / 2, 0), size);
      return { meshes, bounds, scale };
    },
    addContactShadow(meshes, options) {
      const shadow = bakeContactShadow(meshes, options);
      addToStage(shadow);
      return shadow;
    },
    aimLights({ x, z }) {
      lightRig.rotation.y = Math.atan2(x, z) - MathUtils.degToRad(AZIMUTH_DEG);
      scene.environmentRotation.y = lightRig.rotation.y;
    },
    clearStage,
    dispose() {
      clearStage();
      renderer.dispose();
      // Browsers cap the number of live WebGL contexts.
      renderer.forceContextLoss();
    },
  };
}

function createKeyLight(): DirectionalLight {
  const light = new DirectionalLight(0xfff6ea, KEY_LIGHT_INTENSITY);
  light.position.copy(KEY_LIGHT_POSITION);
  light.castShadow = true;
  light.shadow.mapSize.set(1024, 1024);
  light.shadow.radius = 3;
  light.shadow.intensity = 0.8;
  light.shadow.normalBias = 0.004;
  light.shadow.bias = -0.001;
  const bounds = { left: -0.6, right: 0.6, top: 0.85, bottom: -0.55, near: 0.8, far: 3 };
  Object.assign(light.shadow.camera, bounds);
  return light;
}
