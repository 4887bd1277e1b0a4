import { createLayout, createOpening, createWall } from '../../../../dev/factories/roomPlan';
import { drawStructure } from '../drawing/structureLayers';
import { buildFloorTopology } from '../rooms';

it.each([
  [150, 1, 1],
  [151, 0, 2],
])('draws a door of %d cm with %d swings and %d leaves', (widthCm, swingCount, leafCount) => {
  const wall = createWall({ x1: 0, y1: 0, x2: 400, y2: 0 });
  const door = createOpening({ wallId: wall.id, kind: 'door', offsetCm: 50, widthCm });
  const layout = createLayout({ walls: [wall], openings: [door] });

  const { doorSwings, doorLeaves } = drawStructure(layout, buildFloorTopology(layout));

  expect([doorSwings.length, doorLeaves.length]).toEqual([swingCount, leafCount]);
});
