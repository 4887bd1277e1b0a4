import type { SizeCm } from '../length';
import { findMinimum } from '../roomPlan/geometry/findMinimum';
import { listOpeningRooms, type WallOpening } from '../roomPlan/openings';
import type { FloorTopology, PlanStructure, Room } from '../roomPlan/rooms';
import { appendToGroup } from '../roomPlan/wallGraph';
import { checkDoorPassage, type DoorPassage } from './doorPassage';

/** A door or passage. An entrance has a room on one side only. */
export interface Doorway extends WallOpening {
  rooms: Room[];
}

export interface RouteStep extends DoorPassage {
  doorway: Doorway;
}

export interface DoorRoute {
  /** From the entrance to the room. */
  steps: RouteStep[];
  tightestStep: RouteStep;
}

export function listDoorways(structure: PlanStructure, topology: FloorTopology): Doorway[] {
  return listOpeningRooms(structure, topology.rooms)
    .filter(({ opening }) => opening.kind !== 'window')
    .map(({ left, right, ...wallOpening }) => ({
      ...wallOpening,
      rooms: [left, right].filter((room) => room !== null),
    }));
}

export function isEntrance(doorway: Doorway): boolean {
  return doorway.rooms.length === 1;
}

/**
 * Returns the route from `entrance` to `room` whose tightest door leaves `box` the most space, or
 * null when no doors connect them.
 */
export function findDoorRoute(
  plan: { doorways: readonly Doorway[]; topology: FloorTopology },
  { entrance, room, box }: { entrance: Doorway; room: Room; box: SizeCm },
): DoorRoute | null {
  const createStep = (doorway: Doorway): RouteStep => ({
    doorway,
    ...checkDoorPassage(box, doorway.opening),
  });
  const connections = [
    ...plan.doorways.map((doorway) => ({ rooms: doorway.rooms, step: createStep(doorway) })),
    // Rooms that only a virtual wall divides are open to each other.
    ...plan.topology.edges
      .filter(({ wall }) => wall.kind === 'virtual')
      .map(({ leftRoom, rightRoom }) => ({
        rooms: [leftRoom, rightRoom].filter((side) => side !== null),
        step: null,
      })),
  ];
  const connectionsByRoom = new Map<Room, typeof connections>();
  for (const connection of connections) {
    for (const side of connection.rooms) appendToGroup(connectionsByRoom, side, connection);
  }

  // Dijkstra's algorithm, with a route's tightest margin in place of its length.
  const firstStep = createStep(entrance);
  let frontier = entrance.rooms.map((at) => ({
    at,
    route: { steps: [firstStep], tightestStep: firstStep },
  }));
  const visitedRooms = new Set<Room>();
  for (;;) {
    const best = findMinimum(frontier, ({ route }) => -route.tightestStep.marginCm);
    if (!best) return null;
    if (best.at === room) return best.route;

    visitedRooms.add(best.at);
    const onward = (connectionsByRoom.get(best.at) ?? []).flatMap(({ rooms, step }) =>
      rooms.map((at) => ({ at, route: appendStep(best.route, step) })),
    );
    frontier = [...frontier, ...onward].filter(({ at }) => !visitedRooms.has(at));
  }
}

function appendStep(route: DoorRoute, step: RouteStep | null): DoorRoute {
  if (!step) return route;
  const tightestStep = step.marginCm < route.tightestStep.marginCm ? step : route.tightestStep;
  return { steps: [...route.steps, step], tightestStep };
}
