import { fireEvent, screen } from '@testing-library/react-native';

import { interpolatePoints, type Point } from '@/domain/roomPlan/geometry/point';
import type { PlanLayout } from '@/domain/roomPlan/roomPlan';

import { fireGesture } from './fireGesture';
import { createPlanLocator } from './planScreenPoints';

const CANVAS_FRAME = { x: 0, y: 100, width: 390, height: 570 };
const TRAY_POINT = { x: 50, y: 750 };
const DRAG_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

type PlanPoint = readonly [xCm: number, yCm: number];

function toTouchEvent({ x, y }: Point) {
  return { x: x - CANVAS_FRAME.x, y: y - CANVAS_FRAME.y, absoluteX: x, absoluteY: y };
}

function listDragEvents(from: Point, to: Point) {
  return DRAG_FRACTIONS.map((fraction) => toTouchEvent(interpolatePoints(from, to, fraction)));
}

/** Lays out an editor that has just opened on `layout`, and touches it at plan coordinates. */
export async function createPlanEditorDriver(layout: PlanLayout) {
  const stage = await screen.findByTestId('plan-stage');
  fireEvent(stage, 'layout', { nativeEvent: { layout: CANVAS_FRAME } });
  const locate = createPlanLocator(CANVAS_FRAME, layout);

  return {
    tap: (point: PlanPoint) => fireGesture('plan-tap', [toTouchEvent(locate(...point))]),
    drag: (from: PlanPoint, to: PlanPoint) =>
      fireGesture('plan-drag', listDragEvents(locate(...from), locate(...to))),
    /** `itemId` is the id of a model, sample or favorite rug in the open tab of the tray. */
    dragFromTray: (itemId: string, to: PlanPoint) =>
      fireGesture(`tray-drag-${itemId}`, listDragEvents(TRAY_POINT, locate(...to))),
  };
}
