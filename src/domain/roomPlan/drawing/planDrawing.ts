import { getFootprintCorners } from '../footprint';
import { computeBounds, expandBounds, type Bounds } from '../geometry/bounds';
import { getDoorSwingPolygon, isHingedDoor, listWallOpenings } from '../openings';
import type { Placement, PlanLayout } from '../roomPlan';
import { buildFloorTopology } from '../rooms';
import { EXTERIOR_WALL_THICKNESS_CM } from '../wallBodies';
import { getWallEnds } from '../walls';
import {
  drawAnnotations,
  findRoomCaptions,
  type AnnotationOptions,
  type PlanAnnotations,
} from './annotations';
import type { PlanShape } from './shapes';
import { drawFootprint, drawStructure, type StructureLayers } from './structureLayers';

/** Dimension lines and their labels reach at most this far outside `computePlanBounds`. */
export const ANNOTATION_MARGIN_PT = 26;

const STACKING_ORDER: Record<Placement['kind'], number> = { rug: 0, chair: 1, table: 2, other: 2 };

export interface PlanDrawing extends StructureLayers, PlanAnnotations {
  /** Dashed outlines. */
  detectedObjects: PlanShape[];
  /** Footprints from bottom to top. They lie above `columns` and below `doorSwings`. */
  furniture: PlanShape[];
}

/** Returns the whole drawing at one scale. The editor calls the parts to redraw less often. */
export function drawPlan(layout: PlanLayout, options: AnnotationOptions): PlanDrawing {
  const topology = buildFloorTopology(layout);
  const captions = findRoomCaptions(layout, topology.rooms);
  return {
    ...drawStructure(layout, topology),
    ...drawAnnotations({ layout, topology, captions }, options),
    detectedObjects: layout.detectedObjects.map(drawFootprint),
    furniture: sortByStacking(layout.placements).map(drawFootprint),
  };
}

/** Returns `placements` from bottom to top: rugs, chairs, then the rest with the largest lowest. */
export function sortByStacking(placements: readonly Placement[]): Placement[] {
  return [...placements].sort(
    (a, b) =>
      STACKING_ORDER[a.kind] - STACKING_ORDER[b.kind] ||
      b.widthCm * b.depthCm - a.widthCm * a.depthCm,
  );
}

/** Returns the extent of everything but annotations, or null for an empty plan. */
export function computePlanBounds(layout: PlanLayout): Bounds | null {
  const points = [
    ...layout.walls.flatMap(getWallEnds),
    ...[...layout.placements, ...layout.detectedObjects].flatMap(getFootprintCorners),
    ...listWallOpenings(layout).filter(isHingedDoor).flatMap(getDoorSwingPolygon),
  ];
  if (points.length === 0) return null;
  return expandBounds(computeBounds(points), EXTERIOR_WALL_THICKNESS_CM);
}
