import { MathUtils, Matrix4 } from 'three';

import { CM_PER_METER } from '@/domain/length';
import { getLargestSideCm } from '@/domain/modelFile/modelUnit';
import type { PlanBox, PlanLayout, Placement } from '@/domain/roomPlan/roomPlan';
import { buildFloorTopology } from '@/domain/roomPlan/rooms';
import { buildWallBodies } from '@/domain/roomPlan/wallBodies';

import type { LoadedModel } from '../../load/modelLoader';
import { FLOOR_THICKNESS_M } from '../../render/cutaway';
import { groundMeshes, transformMeshes, type StaticMesh } from '../../scene/staticMesh';
import { buildBox } from '../buildBox';
import { projectUvs } from '../shapes';
import type { Part } from './buildOpening';
import { buildWall, mergeParts } from './buildWall';
import { extrudePolygon } from './extrudePolygon';
import { createRoomMaterials, FLOOR_TILE_CM } from './roomMaterials';

const DETECTED_OBJECT_COLOR = '#A9A49C';
const FLOOR_BOTTOM_CM = -FLOOR_THICKNESS_M * CM_PER_METER;
/** Separates overlapping rugs, whose top faces would otherwise flicker. */
const RUG_SPACING_CM = 0.1;
const RUG_LAYER_COUNT = 5;

/** Returns the furnished room in meters. `models` is keyed by `Placement.modelId`. */
export function buildRoom(
  layout: PlanLayout,
  models: ReadonlyMap<string, LoadedModel>,
): StaticMesh[] {
  const rugs = layout.placements.filter(({ kind }) => kind === 'rug');
  const furniture = layout.placements.flatMap((placement) => {
    const elevationCm = Math.max(0, rugs.indexOf(placement) % RUG_LAYER_COUNT) * RUG_SPACING_CM;
    const meshes = buildPlacement(placement, models.get(placement.modelId));
    return transformToPlan(meshes, placement, elevationCm);
  });
  const detectedObjects = layout.detectedObjects.flatMap((object) =>
    transformToPlan(
      buildBox(object, DETECTED_OBJECT_COLOR),
      object,
      Math.max(0, object.elevationCm),
    ),
  );
  return [...buildStructure(layout), ...furniture, ...detectedObjects];
}

function buildStructure(layout: PlanLayout): StaticMesh[] {
  const materials = createRoomMaterials();
  const { rooms, columns, edges } = buildFloorTopology(layout);
  const floors = rooms.map(({ shell, holes }): Part => {
    const slab = extrudePolygon(shell, [FLOOR_BOTTOM_CM, 0], holes);
    return ['floor', projectUvs(slab, (x, _, z) => [x / FLOOR_TILE_CM, z / FLOOR_TILE_CM])];
  });
  const columnBases = columns.map((column): Part => [
    'section',
    extrudePolygon(column, [FLOOR_BOTTOM_CM, 0]),
  ]);
  const walls = buildWallBodies(layout, edges).map((body) =>
    buildWall(body, FLOOR_BOTTOM_CM, materials),
  );
  const baseParts = [...floors, ...columnBases, ...walls.flatMap((wall) => wall.baseParts)];
  const meshes = [
    ...mergeParts('Base', baseParts, materials),
    ...walls.flatMap((wall) => wall.upperMeshes),
  ];
  const metersPerCm = 1 / CM_PER_METER;
  for (const { geometry } of meshes) geometry.scale(metersPerCm, metersPerCm, metersPerCm);
  return meshes;
}

function buildPlacement(placement: Placement, model: LoadedModel | undefined): StaticMesh[] {
  if (!model) return buildBox(placement);
  const factor = getLargestSideCm(placement) / getLargestSideCm(model.inspection.sizeCm);
  const meshes = groundMeshes(model.meshes, model.bounds, factor);
  // A placed model may itself be a room, whose walls must not be cut away.
  for (const mesh of meshes) mesh.userData = {};
  return meshes;
}

function transformToPlan(meshes: readonly StaticMesh[], box: PlanBox, elevationCm: number) {
  // Clockwise on the plan is clockwise seen from above, which is negative about +Y.
  const matrix = new Matrix4()
    .makeRotationY(-MathUtils.degToRad(box.rotationDeg))
    .setPosition(box.x / CM_PER_METER, elevationCm / CM_PER_METER, box.y / CM_PER_METER);
  return transformMeshes(meshes, matrix);
}
