import { getFootprintCorners } from '../roomPlan/footprint';
import { computeBounds } from '../roomPlan/geometry/bounds';
import type { Polygon } from '../roomPlan/geometry/polygon';
import { createSpatialSearch, type SpatialSearch } from '../roomPlan/geometry/spatialIndex';
import { getDoorSwingPolygon, isHingedDoor, listWallOpenings } from '../roomPlan/openings';
import type { DetectedObject, Opening, Placement, PlanLayout, Wall } from '../roomPlan/roomPlan';
import type { FloorTopology } from '../roomPlan/rooms';
import { appendToGroup } from '../roomPlan/wallGraph';
import { getPointOnWall, getWallLengthCm } from '../roomPlan/walls';

export type Furniture = Placement | DetectedObject;

/** A convex area that nothing taller than `undersideCm` can stand in. */
export type Obstacle = { polygon: Polygon; undersideCm: number } & (
  { kind: 'wall' } | { kind: 'doorSwing' } | { kind: 'furniture'; furniture: Furniture }
);

export interface PlanSpace {
  topology: FloorTopology;
  searchObstacles: SpatialSearch<Obstacle>;
}

/** Indexes what is in a plan once, for any number of checks. */
export function createPlanSpace(layout: PlanLayout, topology: FloorTopology): PlanSpace {
  const doorwaysByWallId = new Map<string, Opening[]>();
  for (const opening of layout.openings) {
    if (opening.kind !== 'window') appendToGroup(doorwaysByWallId, opening.wallId, opening);
  }
  const obstacles: Obstacle[] = [
    ...layout.walls
      .filter(({ kind }) => kind === 'solid')
      .flatMap((wall) => createWallObstacles(wall, doorwaysByWallId.get(wall.id) ?? [])),
    ...listWallOpenings(layout)
      .filter(isHingedDoor)
      .map((door): Obstacle => ({
        kind: 'doorSwing',
        polygon: getDoorSwingPolygon(door),
        undersideCm: 0,
      })),
    ...layout.placements
      .filter(({ kind }) => kind !== 'rug')
      .map((item) => createFurnitureObstacle(item, 0)),
    ...layout.detectedObjects.map((object) => createFurnitureObstacle(object, object.elevationCm)),
  ];
  return {
    topology,
    searchObstacles: createSpatialSearch(obstacles, ({ polygon }) => computeBounds(polygon)),
  };
}

/** Returns whether `obstacle` is in the way of `item`. A rug lies under doors and furniture. */
export function isObstacleFor(
  item: Pick<Placement, 'kind' | 'heightCm'>,
  obstacle: Obstacle,
): boolean {
  if (item.kind === 'rug' && obstacle.kind !== 'wall') return false;
  return item.heightCm >= obstacle.undersideCm;
}

function createFurnitureObstacle(furniture: Furniture, undersideCm: number): Obstacle {
  return { kind: 'furniture', furniture, polygon: getFootprintCorners(furniture), undersideCm };
}

/** Cuts the wall at its doorways, where only the part above the opening is in the way. */
function createWallObstacles(wall: Wall, doorways: readonly Opening[]): Obstacle[] {
  const obstacles: Obstacle[] = [];
  let cursorCm = 0;
  function addPart(endCm: number, undersideCm: number) {
    if (endCm <= cursorCm) return;
    const polygon = [getPointOnWall(wall, cursorCm), getPointOnWall(wall, endCm)];
    obstacles.push({ kind: 'wall', polygon, undersideCm });
    cursorCm = endCm;
  }

  for (const { offsetCm, widthCm, heightCm } of [...doorways].sort(
    (a, b) => a.offsetCm - b.offsetCm,
  )) {
    addPart(offsetCm, 0);
    addPart(offsetCm + widthCm, heightCm);
  }
  addPart(getWallLengthCm(wall), 0);
  return obstacles;
}
