import { Matrix4 } from 'three';

import { computeDistance, getRightNormal } from '@/domain/roomPlan/geometry/point';
import type { Polygon } from '@/domain/roomPlan/geometry/polygon';
import { getSegmentLine, projectOntoLine } from '@/domain/roomPlan/geometry/segment';
import type { WallBody, WallSlice } from '@/domain/roomPlan/wallBodies';

import { setCutaway } from '../../render/cutaway';
import type { StaticMesh } from '../../scene/staticMesh';
import { createBoxGeometry, mergeIntoMeshes, type Interval } from '../shapes';
import { buildOpening, type Part } from './buildOpening';
import { extrudePolygon } from './extrudePolygon';
import type { RoomMaterials } from './roomMaterials';

/** The height of the part of a wall that stays visible when the rest is cut away. */
const BASE_HEIGHT_CM = 22;
const SECTION_THICKNESS_CM = 0.6;
const SKIRTING_HEIGHT_CM = 9;
const SKIRTING_THICKNESS_CM = 1.2;
const MIN_PART_HEIGHT_CM = 0.1;

export interface WallParts {
  /** Always visible, so the caller merges these across walls. */
  baseParts: Part[];
  upperMeshes: StaticMesh[];
}

/** Returns one wall in centimeters, with the floor at y = 0 and its foundation at `bottomCm`. */
export function buildWall(body: WallBody, bottomCm: number, materials: RoomMaterials): WallParts {
  const { edge } = body;
  const topCm = edge.wall.heightCm;
  const cutCm = Math.min(BASE_HEIGHT_CM, topCm / 2);
  const baseParts: Part[] = [];
  const upperParts: Part[] = [];

  for (const slice of body.slices) {
    const { outline, opening } = slice;
    const sillCm = Math.min(opening?.sillHeightCm ?? topCm, topCm);
    const headCm = Math.min(sillCm + (opening?.heightCm ?? 0), topCm - SECTION_THICKNESS_CM);
    const extrude = (material: Part[0], span: Interval) => extrudePart(material, outline, span);

    if (sillCm >= cutCm) {
      baseParts.push(...extrude('wall', [bottomCm, cutCm - SECTION_THICKNESS_CM]));
      // While the upper part is visible it hides this section, which is inset from both faces.
      baseParts.push(...extrudePart('section', insetOutline(outline), [0, cutCm]));
      baseParts.push(...buildSkirting(body, slice));
      const upperTopCm = Math.min(sillCm, topCm - SECTION_THICKNESS_CM);
      upperParts.push(...extrude('wall', [cutCm - SECTION_THICKNESS_CM, upperTopCm]));
    } else {
      baseParts.push(...extrude('trim', [bottomCm, sillCm + 0.3]));
    }
    upperParts.push(...extrude('wall', [headCm, topCm - SECTION_THICKNESS_CM]));
    upperParts.push(...extrude('section', [topCm - SECTION_THICKNESS_CM, topCm]));

    if (opening && headCm - sillCm > MIN_PART_HEIGHT_CM) {
      const z: Interval = [-body.leftCm, body.rightCm];
      const parts = buildOpening(opening, { x: measureSlice(body, slice), y: [sillCm, headCm], z });
      upperParts.push(...placeOnWall(parts, body));
    }
  }

  const upperMeshes = mergeParts('Wall', upperParts, materials);
  const normal = getRightNormal(getSegmentLine(edge).direction);
  const outwardSign = edge.rightRoom ? -1 : 1;
  for (const mesh of upperMeshes) {
    setCutaway(mesh, {
      normalX: normal.x * outwardSign,
      normalZ: normal.y * outwardSign,
      isExterior: (edge.leftRoom === null) !== (edge.rightRoom === null),
    });
  }
  return { baseParts, upperMeshes };
}

/** Returns one mesh for each material that `parts` use. */
export function mergeParts(name: string, parts: readonly Part[], materials: RoomMaterials) {
  return Object.entries(materials).flatMap(([materialName, material]) => {
    const geometries = parts.filter((part) => part[0] === materialName).map((part) => part[1]);
    return mergeIntoMeshes(`${name}_${materialName}`, geometries, material);
  });
}

function extrudePart(material: Part[0], outline: Polygon, span: Interval): Part[] {
  return span[1] - span[0] < MIN_PART_HEIGHT_CM ? [] : [[material, extrudePolygon(outline, span)]];
}

/** Moves each point 3 mm toward the center on both axes. */
function insetOutline(outline: Polygon): Polygon {
  const centerX = outline.reduce((sum, { x }) => sum + x, 0) / outline.length;
  const centerY = outline.reduce((sum, { y }) => sum + y, 0) / outline.length;
  return outline.map(({ x, y }) => ({
    x: x + 0.3 * Math.sign(centerX - x),
    y: y + 0.3 * Math.sign(centerY - y),
  }));
}

function buildSkirting(body: WallBody, slice: WallSlice): Part[] {
  const { edge, leftCm, rightCm } = body;
  const x = measureSlice(body, slice);
  if (x[1] <= x[0]) return [];
  const faces: Interval[] = [];
  if (edge.leftRoom) faces.push([-leftCm - SKIRTING_THICKNESS_CM, -leftCm]);
  if (edge.rightRoom) faces.push([rightCm, rightCm + SKIRTING_THICKNESS_CM]);
  const y: Interval = [0, Math.min(SKIRTING_HEIGHT_CM, edge.wall.heightCm / 4)];
  return placeOnWall(
    faces.map((z) => ['trim', createBoxGeometry(x, y, z)]),
    body,
  );
}

/** Returns the extent of `slice` along the wall, without the miters past its ends. */
function measureSlice({ edge }: WallBody, { outline }: WallSlice): Interval {
  const axis = getSegmentLine(edge);
  const offsets = outline.map((point) => projectOntoLine(point, axis));
  const lengthCm = computeDistance(edge.start, edge.end);
  return [Math.max(0, Math.min(...offsets)), Math.min(lengthCm, Math.max(...offsets))];
}

/** Moves parts from the wall's frame (x along it, z to its right) to the plan's. */
function placeOnWall(parts: Part[], { edge }: WallBody): Part[] {
  const { origin, direction } = getSegmentLine(edge);
  const matrix = new Matrix4()
    .makeRotationY(-Math.atan2(direction.y, direction.x))
    .setPosition(origin.x, 0, origin.y);
  return parts.map(([material, geometry]) => [material, geometry.applyMatrix4(matrix)]);
}
