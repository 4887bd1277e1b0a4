import { findById } from '@/domain/roomPlan/byId';
import type { PlanLabel } from '@/domain/roomPlan/drawing/labels';
import { turnPlacement, type Drag } from '@/domain/roomPlan/edit/drags';
import { addOpening } from '@/domain/roomPlan/edit/openingEdits';
import { findTargetAt } from '@/domain/roomPlan/edit/planTargets';
import { getHandles } from '@/domain/roomPlan/edit/selection';
import { snapPoint } from '@/domain/roomPlan/edit/snapPoint';
import { computeFootprintDistance } from '@/domain/roomPlan/footprint';
import { findMinimum } from '@/domain/roomPlan/geometry/findMinimum';
import {
  addPoints,
  computeDistance,
  subtractPoints,
  type Point,
} from '@/domain/roomPlan/geometry/point';
import {
  computeSegmentDistance,
  getMidpoint,
  projectOntoLine,
} from '@/domain/roomPlan/geometry/segment';
import type { OpeningKind, Placement } from '@/domain/roomPlan/roomPlan';
import { panViewport, toPlanPoint, zoomViewport } from '@/domain/roomPlan/viewport';
import { getWallLine, getWallSegment } from '@/domain/roomPlan/walls';

import {
  commitDraft,
  discardDraft,
  previewDrag,
  showDraft,
  type EditorDependencies,
} from './drafts';

const TOUCH_TOLERANCE_PT = 14;
const HANDLE_TOLERANCE_PT = 22;
const LABEL_TOLERANCE_PT = 10;
const OPENING_TOOL_TOLERANCE_PT = 40;
const TWO_FINGER_TOLERANCE_PT = 30;

type Gesture =
  | { kind: 'edit'; drag: Drag; from: Point }
  | { kind: 'pan'; lastScreenPoint: Point }
  | { kind: 'zoom' }
  | { kind: 'turn'; placement: Placement };

/** What a tap needs the screen to do. */
type TapOutcome = 'done' | 'editDimension' | 'missedWall' | 'wallFull';

/** Turns touches on the canvas, in its own screen points, into edits and viewport changes. */
export function createCanvasController(dependencies: EditorDependencies) {
  const { editor, viewports, haptics, createId } = dependencies;
  let downScreenPoint: Point = { x: 0, y: 0 };
  let focus: Point = { x: 0, y: 0 };
  let gesture: Gesture | null = null;
  let twoFingerRecognizerCount = 0;

  const getViewport = () => viewports.getState().viewport;
  const toPlan = (screenPoint: Point) => toPlanPoint(getViewport(), screenPoint);
  const toCm = (distancePt: number) => distancePt / getViewport().pointsPerCm;

  function findTarget(point: Point) {
    const { layout, topology } = editor.getState();
    return findTargetAt({ layout, rooms: topology.rooms }, point, toCm(TOUCH_TOLERANCE_PT));
  }

  function snapWallStart(point: Point): Point {
    const { layout, unit, wallAnchor } = editor.getState();
    if (wallAnchor && computeDistance(point, wallAnchor) <= toCm(HANDLE_TOLERANCE_PT))
      return wallAnchor;
    return snapPoint(point, { ...getViewport(), unit, walls: layout.walls }).point;
  }

  function findDrag(point: Point): Drag | null {
    const { tool, layout, selectedItem } = editor.getState();
    if (tool === 'wall') return { kind: 'newWall', id: createId(), start: snapWallStart(point) };
    if (tool !== 'select') return null;

    const handles = selectedItem ? getHandles(selectedItem, getViewport().pointsPerCm) : [];
    const handle = findMinimum(
      handles,
      (candidate) => computeDistance(point, candidate.point),
      toCm(HANDLE_TOLERANCE_PT),
    );
    if (handle) return handle.drag;

    const selected = selectedItem?.kind === 'placement' ? selectedItem.placement : null;
    if (selected && computeFootprintDistance(selected, point) === 0 && selected.kind !== 'rug') {
      return { kind: 'placement', id: selected.id };
    }
    const target = findTarget(point);
    if (!target || target.kind === 'room' || target.kind === 'detectedObject') return null;
    if ('point' in target) return { kind: 'corner', point: target.point };
    // A rug can cover most of the floor, where a drag must still pan.
    const isRug = findById(layout.placements, target.id)?.kind === 'rug';
    return isRug && selected?.id !== target.id ? null : { kind: target.kind, id: target.id };
  }

  function finishGesture(isCompleted: boolean): void {
    if (isCompleted) commitDraft(dependencies);
    else discardDraft(dependencies);
    viewports.getState().redraw();
    gesture = null;
  }

  function tapWithWallTool(point: Point): void {
    const { wallAnchor, setTool } = editor.getState();
    if (!wallAnchor) {
      haptics.play('light');
      setTool('wall', snapWallStart(point));
      return;
    }
    const drag = { kind: 'newWall', id: createId(), start: wallAnchor } as const;
    previewDrag(dependencies, drag, { from: wallAnchor, to: point });
    commitDraft(dependencies);
  }

  function tapWithOpeningTool(point: Point, kind: OpeningKind): TapOutcome {
    const { layout, commit, select } = editor.getState();
    const wall = findMinimum(
      layout.walls.filter((candidate) => candidate.kind === 'solid'),
      (candidate) => computeSegmentDistance(point, getWallSegment(candidate)),
      toCm(OPENING_TOOL_TOLERANCE_PT),
    );
    if (!wall) return 'missedWall';

    const id = createId();
    const centerCm = projectOntoLine(point, getWallLine(wall));
    const nextLayout = addOpening(layout, { id, kind, wallId: wall.id, centerCm });
    if (nextLayout === layout) return 'wallFull';
    haptics.play('light');
    commit(nextLayout);
    select({ kind: 'opening', id });
    return 'done';
  }

  function tapToSelect(point: Point, labels: readonly PlanLabel[]): TapOutcome {
    const dimension = findMinimum(
      labels.filter((label) => label.role === 'dimension'),
      (label) => computeFootprintDistance(label, point),
      toCm(LABEL_TOLERANCE_PT),
    );
    const target = dimension
      ? { kind: 'wall' as const, id: dimension.targetId }
      : findTarget(point);
    if (target) haptics.play('selection');
    editor.getState().select(target);
    return dimension ? 'editDimension' : 'done';
  }

  return {
    /** A pan is recognized some points later, so its start is taken from here. */
    touchDown(screenPoint: Point): void {
      downScreenPoint = screenPoint;
    },

    tap(screenPoint: Point, labels: readonly PlanLabel[]): TapOutcome {
      const { tool } = editor.getState();
      const point = toPlan(screenPoint);
      if (tool === 'select') return tapToSelect(point, labels);
      if (tool !== 'wall') return tapWithOpeningTool(point, tool);
      tapWithWallTool(point);
      return 'done';
    },

    startDrag(): void {
      if (twoFingerRecognizerCount > 0) return;
      const from = toPlan(downScreenPoint);
      const drag = findDrag(from);
      gesture = drag
        ? { kind: 'edit', drag, from }
        : { kind: 'pan', lastScreenPoint: downScreenPoint };
    },

    moveDrag(screenPoint: Point): void {
      if (gesture?.kind === 'edit') {
        previewDrag(dependencies, gesture.drag, { from: gesture.from, to: toPlan(screenPoint) });
      } else if (gesture?.kind === 'pan') {
        const change = subtractPoints(screenPoint, gesture.lastScreenPoint);
        gesture = { kind: 'pan', lastScreenPoint: screenPoint };
        viewports.getState().moveViewport(panViewport(getViewport(), change));
      }
    },

    endDrag(isCompleted: boolean): void {
      if (gesture?.kind === 'edit' || gesture?.kind === 'pan') finishGesture(isCompleted);
    },

    /** Pinch and rotation share this focus, because each starts at its own moment. */
    twoFingersDown(first: Point, second: Point): void {
      focus = getMidpoint({ start: first, end: second });
    },

    /** Pinch, rotation and two-finger pan each call this, and together make one gesture. */
    startTwoFingers(): void {
      if (twoFingerRecognizerCount++ > 0) return;
      discardDraft(dependencies);
      const { selectedItem } = editor.getState();
      const isOnSelection =
        selectedItem?.kind === 'placement' &&
        computeFootprintDistance(selectedItem.placement, toPlan(focus)) <=
          toCm(TWO_FINGER_TOLERANCE_PT);
      gesture = isOnSelection
        ? { kind: 'turn', placement: selectedItem.placement }
        : { kind: 'zoom' };
    },

    pinch(factor: number): void {
      if (gesture?.kind !== 'zoom') return;
      viewports.getState().moveViewport(zoomViewport(getViewport(), focus, factor));
    },

    panWithTwoFingers(change: Point): void {
      if (gesture?.kind !== 'zoom') return;
      focus = addPoints(focus, change);
      viewports.getState().moveViewport(panViewport(getViewport(), change));
    },

    rotate(turnDeg: number): void {
      if (gesture?.kind !== 'turn') return;
      const frame = turnPlacement(editor.getState().layout, gesture.placement, turnDeg);
      showDraft(dependencies, frame, gesture.placement);
    },

    endTwoFingers(isCompleted: boolean): void {
      if (--twoFingerRecognizerCount === 0) finishGesture(isCompleted);
    },
  };
}
