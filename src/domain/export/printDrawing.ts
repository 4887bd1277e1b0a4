import { drawPlan, type PlanDrawing } from '../roomPlan/drawing/planDrawing';
import { findRoomCenter } from '../roomPlan/roomLabels';
import { nameRooms } from '../roomPlan/roomNames';
import { findRooms } from '../roomPlan/rooms';
import type { PlanDocument } from './planDocument';

export const POINTS_PER_PAPER_CM = 72 / 2.54;
/** Text on paper is this much smaller than on a phone, so that more dimensions fit. */
const PRINT_TEXT_RATIO = 0.58;

interface PrintDrawing extends PlanDrawing {
  /** The size of one point of a label's `fontSizePt`, in plan centimeters. */
  cmPerTextPoint: number;
}

export function getCmPerTextPoint(scaleDenominator: number): number {
  return (PRINT_TEXT_RATIO * scaleDenominator) / POINTS_PER_PAPER_CM;
}

/** Draws the plan for paper at 1:`scaleDenominator`, with each room named as in the schedules. */
export function drawPlanForPrint(
  { layout, unit, texts }: PlanDocument,
  scaleDenominator: number,
): PrintDrawing {
  const roomNames = nameRooms(findRooms(layout), layout.roomLabels, texts.getRoomName);
  const roomLabels = [...roomNames].map(([room, name]) => ({
    id: name,
    name,
    ...findRoomCenter(room),
  }));
  const cmPerTextPoint = getCmPerTextPoint(scaleDenominator);
  const options = {
    unit,
    pointsPerCm: 1 / cmPerTextPoint,
    getObjectName: texts.getObjectName,
    partitionLabelPosition: 'besideWall',
  } as const;
  return { ...drawPlan({ ...layout, roomLabels }, options), cmPerTextPoint };
}
