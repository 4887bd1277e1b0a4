import {
  Group,
  Matrix4,
  MeshStandardMaterial,
  Vector3,
  type Raycaster,
  type Texture,
  type WebGLRenderer,
} from 'three';

import { createModelLoader } from '@/model-engine/load/modelLoader';
import { createEnvironment } from '@/model-engine/render/environment';
import {
  computeBounds,
  releaseMeshes,
  transformMeshes,
  type StaticMesh,
} from '@/model-engine/scene/staticMesh';
import type { ArEntity, EntityLoadEvent } from '@/services/ar';

export interface EntityMeasurement {
  id: string;
  /** The extent of the rendered vertices along the entity's own axes, in meters. */
  size: { x: number; y: number; z: number };
  /** The bounds of the rendered vertices in the session's frame. */
  min: { x: number; y: number; z: number };
  max: { x: number; y: number; z: number };
}

interface EntityLayer {
  root: Group;
  setEntities: (entities: readonly ArEntity[]) => void;
  hitTest: (raycaster: Raycaster) => string | null;
  measureEntities: () => EntityMeasurement[];
  dispose: () => void;
}

interface SceneEntry {
  fileUri: string;
  group: Group;
  meshes: StaticMesh[];
}

/** Like the native views, it applies only a pose and a uniform scale to each file. */
export function createEntityLayer(
  renderer: WebGLRenderer,
  readDataUri: (fileUri: string) => Promise<string>,
  onLoad: (event: EntityLoadEvent) => void,
): EntityLayer {
  const root = new Group();
  const modelLoader = createModelLoader(renderer);
  const entries = new Map<string, SceneEntry>();
  let environment: Texture | undefined;

  /** Metal is black with nothing to reflect. Other materials do without the slow environment. */
  function addReflections({ material }: StaticMesh): void {
    if (!(material instanceof MeshStandardMaterial) || material.metalness === 0) return;
    environment ??= createEnvironment(renderer);
    material.envMap = environment;
    material.envMapIntensity = 0.35;
  }

  async function loadEntry(id: string, entry: SceneEntry): Promise<void> {
    let errorMessage: string | null = null;
    try {
      const response = await fetch(await readDataUri(entry.fileUri));
      entry.meshes = (await modelLoader.loadModel(await response.arrayBuffer())).meshes;
      for (const mesh of entry.meshes) {
        mesh.castShadow = !mesh.material.transparent;
        mesh.receiveShadow = true;
        addReflections(mesh);
        entry.group.add(mesh);
      }
    } catch (error) {
      errorMessage = String(error);
    }
    if (entries.get(id) === entry) onLoad({ id, errorMessage });
  }

  function addEntry({ id, fileUri }: ArEntity): SceneEntry {
    const entry: SceneEntry = { fileUri, group: new Group(), meshes: [] };
    entry.group.name = id;
    entries.set(id, entry);
    root.add(entry.group);
    void loadEntry(id, entry);
    return entry;
  }

  return {
    root,
    setEntities(entities) {
      for (const [id, entry] of entries) {
        if (entities.some((entity) => entity.id === id && entity.fileUri === entry.fileUri))
          continue;
        entries.delete(id);
        root.remove(entry.group);
        releaseMeshes(entry.meshes);
      }
      for (const entity of entities) {
        const { group } = entries.get(entity.id) ?? addEntry(entity);
        const { x, y, z, w } = entity.orientation;
        group.position.copy(entity.position);
        group.quaternion.set(x, y, z, w);
        group.scale.setScalar(entity.scale);
      }
    },
    dispose() {
      entries.clear();
      modelLoader.dispose();
    },
    hitTest(raycaster) {
      root.updateMatrixWorld(true);
      return raycaster.intersectObject(root)[0]?.object.parent?.name ?? null;
    },
    measureEntities() {
      root.updateMatrixWorld(true);
      return [...entries]
        .filter(([, { meshes }]) => meshes.length > 0)
        .map(([id, { group, meshes }]) => {
          const worldMeshes = transformMeshes(meshes, group.matrixWorld);
          const inverseRotation = new Matrix4()
            .makeRotationFromQuaternion(group.quaternion)
            .invert();
          const size = computeBounds(transformMeshes(worldMeshes, inverseRotation)).getSize(
            new Vector3(),
          );
          const { min, max } = computeBounds(worldMeshes);
          return { id, size, min, max };
        });
    },
  };
}
