import { useEffect, useMemo } from 'react';

import type { ArEntity, ArService } from '@/services/ar';

import {
  createFakeRoomCapture,
  type FakeRoomCapture,
  type FakeRoomScanState,
} from '../fakes/roomCapture';
import type { ScenarioStore } from '../scenario';
import { ROOM, TABLE } from '../simulated-ar/roomLayout';
import { listBoxEdges, listRingEdges, SimulatedFeed, type Edge } from './SimulatedFeed';

const DETECTION_INTERVAL_MS = 900;
const NO_ENTITIES: readonly ArEntity[] = [];
const { minX, maxX, minZ, floorY, ceilingY } = ROOM;
/** The side walls end here, since a point behind the camera has no position on screen. */
const NEAR_Z = -1.2;

/** What the camera sees of the room, in the order in which it is found. */
const OUTLINES: readonly Edge[][] = [
  listRectangleEdges([minX, minZ], [maxX, minZ], floorY, ceilingY),
  listBoxEdges(
    { x: TABLE.minX, y: floorY, z: TABLE.minZ },
    { x: TABLE.maxX, y: TABLE.topY, z: TABLE.maxZ },
  ),
  listRectangleEdges([maxX, minZ], [maxX, NEAR_Z], floorY, ceilingY),
  [
    ...listRectangleEdges([minX, minZ], [minX, NEAR_Z], floorY, ceilingY),
    ...listRectangleEdges([minX, -4.05], [minX, -2.85], -0.6, 0.8),
  ],
];

/** A room scanner that finds the simulated room's walls by itself. `ar` is the simulated room. */
export function createSimulatedRoomCapture(options: {
  scenario: ScenarioStore;
  ar: ArService;
}): FakeRoomCapture {
  const { scenario, ar } = options;
  const roomCapture = createFakeRoomCapture({ scenario, Feed });

  function Feed({ isRunning, wallCount }: FakeRoomScanState) {
    const edges = useMemo(
      () => (isRunning ? OUTLINES.slice(0, wallCount).flat() : []),
      [isRunning, wallCount],
    );

    useEffect(() => {
      if (!isRunning) return;
      const timer = setInterval(() => {
        if (scenario.getState().isTrackingLost) roomCapture.failCapture('capture_tracking_failed');
        else roomCapture.detectWalls(1);
      }, DETECTION_INTERVAL_MS);
      return () => {
        clearInterval(timer);
      };
    }, [isRunning]);

    return <SimulatedFeed ar={ar} entities={NO_ENTITIES} edges={edges} />;
  }

  return roomCapture;
}

function listRectangleEdges(
  [startX, startZ]: [number, number],
  [endX, endZ]: [number, number],
  bottomY: number,
  topY: number,
): Edge[] {
  return listRingEdges([
    { x: startX, y: bottomY, z: startZ },
    { x: endX, y: bottomY, z: endZ },
    { x: endX, y: topY, z: endZ },
    { x: startX, y: topY, z: startZ },
  ]);
}
