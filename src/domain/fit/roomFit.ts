import type { SizeCm } from '../length';
import type { Pose } from '../roomPlan/edit/placementEdits';
import { getFootprintCorners, transformFromBox, type Footprint } from '../roomPlan/footprint';
import { computeBounds, doBoundsOverlap, expandBounds } from '../roomPlan/geometry/bounds';
import { findMinimum } from '../roomPlan/geometry/findMinimum';
import { computeDistance, getAngleDeg, normalizeAngleDeg } from '../roomPlan/geometry/point';
import { getPolygonEdges, type Polygon } from '../roomPlan/geometry/polygon';
import { computeSegmentDistance, getMidpoint, getSegmentLine } from '../roomPlan/geometry/segment';
import { getOpeningSegment, listWallOpenings } from '../roomPlan/openings';
import { findRoomCenter } from '../roomPlan/roomLabels';
import type { PlacementKind, PlanLayout } from '../roomPlan/roomPlan';
import type { Room } from '../roomPlan/rooms';
import { getWallEnds, getWallSegment, JOIN_TOLERANCE_CM } from '../roomPlan/walls';
import { measureClearances, type Clearance } from './clearances';
import { findFreeSpans, listSquareRotations } from './freeSpans';
import { isObstacleFor, type Obstacle, type PlanSpace } from './obstacles';
import { CONTACT_TOLERANCE_CM } from './overlap';

export interface FitItem extends SizeCm {
  kind: PlacementKind;
}

/** `excessCm` is how much shorter the item's sides would have to be. */
export type RoomFit =
  | { verdict: 'fits'; pose: Pose; clearances: Clearance[]; spareCm: SizeCm }
  /** It fits the empty room, but not between the furniture that is there. */
  | { verdict: 'crowded'; excessCm: number }
  | { verdict: 'tooLarge'; excessCm: number }
  | { verdict: 'tooTall'; excessCm: number };

type FootprintSize = Pick<SizeCm, 'widthCm' | 'depthCm'>;

const WIDTH_TOLERANCE_CM = 0.1;
const EXCESS_PRECISION_CM = 0.2;
/** The space to walk in on each side of a doorway, which a suggestion leaves free where it can. */
const DOORWAY_APPROACH_CM = 70;

/** Decides whether `item` can stand upright in `room`, square to one of its longest walls. */
export function checkRoomFit(
  layout: PlanLayout,
  space: PlanSpace,
  room: Room,
  item: FitItem,
): RoomFit {
  const headroomCm = room.heightCm - item.heightCm;
  if (headroomCm < -CONTACT_TOLERANCE_CM) return { verdict: 'tooTall', excessCm: -headroomCm };

  const nearby = space
    .searchObstacles(room.bounds)
    .filter((obstacle) => isObstacleFor(item, obstacle));
  const boundary = [room.shell, ...room.holes]
    .flatMap(getPolygonEdges)
    .map(({ start, end }) => [start, end]);
  const listPolygons = (isIncluded: (obstacle: Obstacle) => boolean) => [
    ...boundary,
    ...nearby.filter(isIncluded).map(({ polygon }) => polygon),
  ];
  const allObstacles = listPolygons(() => true);

  const approaches = item.kind === 'rug' ? [] : listDoorwayApproaches(layout, room);
  const pose =
    suggestPose(
      layout,
      room,
      item,
      findFittingSpans(room, [...allObstacles, ...approaches], item),
    ) ?? suggestPose(layout, room, item, findFittingSpans(room, allObstacles, item));

  if (pose) {
    const clearances = measureClearances({ ...item, ...pose }, allObstacles);
    const sumClearances = (...sides: Clearance['side'][]) =>
      clearances.reduce(
        (sum, { side, distanceCm }) => sum + (sides.includes(side) ? distanceCm : 0),
        0,
      );
    const spareCm = {
      widthCm: sumClearances('left', 'right'),
      depthCm: sumClearances('front', 'back'),
      heightCm: Math.max(headroomCm, 0),
    };
    return { verdict: 'fits', pose, clearances, spareCm };
  }

  const fixedObstacles = listPolygons(({ kind }) => kind !== 'furniture');
  return hasFittingSpan(room, fixedObstacles, item)
    ? { verdict: 'crowded', excessCm: findExcessCm(room, allObstacles, item) }
    : { verdict: 'tooLarge', excessCm: findExcessCm(room, fixedObstacles, item) };
}

function findFittingSpans(
  room: Room,
  obstacles: readonly Polygon[],
  { widthCm, depthCm }: FootprintSize,
): Footprint[] {
  return listSquareRotations(room).flatMap((rotationDeg) =>
    findFreeSpans(room, obstacles, {
      rotationDeg,
      depthCm,
      minWidthCm: widthCm - WIDTH_TOLERANCE_CM,
    }),
  );
}

/** Stops at the first rotation that fits. */
function hasFittingSpan(
  room: Room,
  obstacles: readonly Polygon[],
  { widthCm, depthCm }: FootprintSize,
): boolean {
  return listSquareRotations(room).some(
    (rotationDeg) =>
      findFreeSpans(room, obstacles, {
        rotationDeg,
        depthCm,
        minWidthCm: widthCm - WIDTH_TOLERANCE_CM,
      }).length > 0,
  );
}

/** Bisects for the least whole number of centimeters that, taken off both sides of the footprint, makes it fit. */
function findExcessCm(room: Room, obstacles: readonly Polygon[], item: SizeCm): number {
  let [lowCm, highCm] = [0, Math.max(item.widthCm, item.depthCm)];
  while (highCm - lowCm > EXCESS_PRECISION_CM) {
    const middleCm = (lowCm + highCm) / 2;
    const reducedSize = {
      widthCm: Math.max(item.widthCm - middleCm, 1),
      depthCm: Math.max(item.depthCm - middleCm, 1),
    };
    if (hasFittingSpan(room, obstacles, reducedSize)) highCm = middleCm;
    else lowCm = middleCm;
  }
  return Math.max(Math.ceil(lowCm), 1);
}

/** Tables and rugs go near the room's center. The rest back onto the freest solid wall, if any. */
function suggestPose(
  layout: PlanLayout,
  room: Room,
  item: FitItem,
  spans: readonly Footprint[],
): Pose | undefined {
  const roomCenter = findRoomCenter(room);
  const nearbyBounds = expandBounds(room.bounds, JOIN_TOLERANCE_CM);
  const walls = layout.walls
    .filter((wall) => wall.kind === 'solid')
    .filter((wall) => doBoundsOverlap(computeBounds(getWallEnds(wall)), nearbyBounds))
    .map(getWallSegment);

  function getCost(span: Footprint): number {
    // The width breaks ties, since it adds less than a centimeter's worth.
    const narrowness = 1 / (1 + span.widthCm);
    if (item.kind === 'table' || item.kind === 'rug' || walls.length === 0)
      return Math.round(computeDistance(span, roomCenter)) + narrowness;
    const backCenter = transformFromBox(span, { x: 0, y: -span.depthCm / 2 });
    const wallGapCm = Math.min(...walls.map((wall) => computeSegmentDistance(backCenter, wall)));
    return Math.round(wallGapCm) + narrowness;
  }

  const candidates = spans.flatMap((span) => [
    span,
    { ...span, rotationDeg: span.rotationDeg + 180 },
  ]);
  const best = findMinimum(candidates, getCost);
  return best && { x: best.x, y: best.y, rotationDeg: normalizeAngleDeg(best.rotationDeg) };
}

function listDoorwayApproaches(layout: PlanLayout, room: Room): Polygon[] {
  return listWallOpenings(layout)
    .filter(({ opening }) => opening.kind !== 'window')
    .map((doorway) => {
      const segment = getOpeningSegment(doorway);
      return getFootprintCorners({
        ...getMidpoint(segment),
        rotationDeg: getAngleDeg(getSegmentLine(segment).direction),
        widthCm: doorway.opening.widthCm,
        depthCm: 2 * DOORWAY_APPROACH_CM,
      });
    })
    .filter((approach) => doBoundsOverlap(computeBounds(approach), room.bounds));
}
