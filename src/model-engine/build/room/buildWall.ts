import { Matrix4 } from 'three';

import { computeDistance, getRightNormal, type Point } from '@/domain/roomPlan/geometry/point';
import { getPolygonEdges, slicePolygon, type Polygon } from '@/domain/roomPlan/geometry/polygon';
import {
  computeSegmentDistance,
  getMidpoint,
  getSegmentLine,
  projectOntoLine,
  type Segment,
} from '@/domain/roomPlan/geometry/segment';
import type { WallBody, WallSlice } from '@/domain/roomPlan/wallBodies';

import { setCutaway } from '../../render/cutaway';
import type { StaticMesh } from '../../scene/staticMesh';
import { createBoxGeometry, mergeIntoMeshes, type Interval } from '../shapes';
import { buildOpening, type Part } from './buildOpening';
import { extrudeEdge, extrudePolygon } from './extrudePolygon';
import type { RoomMaterials } from './roomMaterials';

/** The height of the part of a wall that stays visible when the rest is cut away. */
const BASE_HEIGHT_CM = 22;
const SECTION_THICKNESS_CM = 0.6;
const SECTION_INSET_CM = 0.3;
const SKIRTING_HEIGHT_CM = 9;
const SKIRTING_THICKNESS_CM = 1.2;
const THRESHOLD_HEIGHT_CM = 0.3;
const TOLERANCE_CM = 0.01;

interface WallParts {
  /** Always visible, so the caller merges these across walls. */
  baseParts: Part[];
  upperMeshes: StaticMesh[];
}

/** Returns one wall in centimeters, with the floor at y = 0 and its foundation at `bottomCm`. */
export function buildWall(body: WallBody, bottomCm: number, materials: RoomMaterials): WallParts {
  const { edge } = body;
  const upperParts = body.slices.flatMap((slice) => buildUpperSlice(body, slice));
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
  const baseParts = body.slices.flatMap((slice) => buildBaseSlice(body, slice, bottomCm));
  return { baseParts, upperMeshes };
}

/** Returns the heights at which the wall over `slice` changes. A solid slice has its sill on top. */
function getLevels({ edge }: WallBody, { opening }: WallSlice) {
  const topCm = edge.wall.heightCm - SECTION_THICKNESS_CM;
  const sillCm = Math.min(opening?.sillHeightCm ?? topCm, topCm);
  const headCm = Math.min(sillCm + (opening?.heightCm ?? 0), topCm);
  return { cutCm: Math.min(BASE_HEIGHT_CM, topCm / 2), sillCm, headCm, topCm };
}

function buildBaseSlice(body: WallBody, slice: WallSlice, bottomCm: number): Part[] {
  const { cutCm, sillCm } = getLevels(body, slice);
  if (sillCm < cutCm) {
    return [['trim', extrudePolygon(slice.outline, [bottomCm, sillCm + THRESHOLD_HEIGHT_CM])]];
  }
  const parts = [
    ...buildFaces(getPolygonEdges(slice.outline), [bottomCm, cutCm]),
    ...buildSkirting(body, slice),
  ];
  // This section is inset from the faces, so that the upper part hides it entirely.
  const section = insetFromFaces(body, slice.outline);
  if (section.length < 3) return parts;
  return [...parts, ['section', extrudePolygon(section, [cutCm - SECTION_THICKNESS_CM, cutCm])]];
}

function buildUpperSlice(body: WallBody, slice: WallSlice): Part[] {
  const { outline, opening } = slice;
  const { cutCm, sillCm, headCm, topCm } = getLevels(body, slice);
  // A face between two slices would show as a seam, and an opening's frame covers its reveal.
  const otherOutlines = body.slices
    .filter((other) => other !== slice)
    .map((other) => other.outline);
  const faces = getPolygonEdges(outline).filter(
    (face) => !otherOutlines.some((other) => isOnOutline(getMidpoint(face), other)),
  );
  const parts: Part[] = [
    ...buildFaces(faces, [cutCm, sillCm]),
    ...buildFaces(faces, [headCm, topCm]),
    ['section', extrudePolygon(outline, [topCm, topCm + SECTION_THICKNESS_CM])],
  ];
  if (!opening || headCm - sillCm < TOLERANCE_CM) return parts;

  const z: Interval = [-body.leftCm, body.rightCm];
  const frame = buildOpening(opening, { x: measureSlice(body, slice), y: [sillCm, headCm], z });
  return [...parts, ...transformFromWall(frame, body)];
}

/** Returns one mesh for each material that `parts` use. */
export function mergeParts(name: string, parts: readonly Part[], materials: RoomMaterials) {
  return Object.entries(materials).flatMap(([materialName, material]) => {
    const geometries = parts.filter((part) => part[0] === materialName).map((part) => part[1]);
    return mergeIntoMeshes(`${name}_${materialName}`, geometries, material);
  });
}

function buildFaces(edges: readonly Segment[], span: Interval): Part[] {
  if (span[1] - span[0] < TOLERANCE_CM) return [];
  return edges
    .filter(({ start, end }) => computeDistance(start, end) > TOLERANCE_CM)
    .map((edge) => ['wall', extrudeEdge(edge, span)]);
}

function isOnOutline(point: Point, outline: Polygon): boolean {
  return getPolygonEdges(outline).some(
    (edge) => computeSegmentDistance(point, edge) < TOLERANCE_CM,
  );
}

function insetFromFaces({ edge, leftCm, rightCm }: WallBody, outline: Polygon): Polygon {
  const { origin, direction } = getSegmentLine(edge);
  const across = { origin, direction: getRightNormal(direction) };
  return slicePolygon(outline, across, SECTION_INSET_CM - leftCm, rightCm - SECTION_INSET_CM);
}

function buildSkirting(body: WallBody, slice: WallSlice): Part[] {
  const { edge, leftCm, rightCm } = body;
  const x = measureSlice(body, slice);
  if (x[1] <= x[0]) return [];
  const faces: Interval[] = [];
  if (edge.leftRoom) faces.push([-leftCm - SKIRTING_THICKNESS_CM, -leftCm]);
  if (edge.rightRoom) faces.push([rightCm, rightCm + SKIRTING_THICKNESS_CM]);
  const y: Interval = [0, Math.min(SKIRTING_HEIGHT_CM, edge.wall.heightCm / 4)];
  return transformFromWall(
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
function transformFromWall(parts: Part[], { edge }: WallBody): Part[] {
  const { origin, direction } = getSegmentLine(edge);
  const matrix = new Matrix4()
    .makeRotationY(-Math.atan2(direction.y, direction.x))
    .setPosition(origin.x, 0, origin.y);
  return parts.map(([material, geometry]) => [material, geometry.applyMatrix4(matrix)]);
}
