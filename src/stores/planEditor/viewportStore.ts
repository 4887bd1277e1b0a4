import { createStore, type StoreApi } from 'zustand/vanilla';

import { ANNOTATION_MARGIN_PT, computePlanBounds } from '@/domain/roomPlan/drawing/planDrawing';
import { expandBounds, type Bounds } from '@/domain/roomPlan/geometry/bounds';
import type { Point } from '@/domain/roomPlan/geometry/point';
import type { PlanLayout } from '@/domain/roomPlan/roomPlan';
import {
  fitViewport,
  getVisibleBounds,
  type ScreenSize,
  type Viewport,
} from '@/domain/roomPlan/viewport';

/** The plan is drawn this far past each edge, so that a pan shows no blank paper. */
const OVERSCAN_PT = 120;
/** A zoom is drawn again once it has stretched the drawing this much. */
const MAX_STRETCH = 1.6;
const EMPTY_PLAN_BOUNDS: Bounds = { minX: -50, minY: -50, maxX: 450, maxY: 550 };
const FIT_INSETS = {
  top: ANNOTATION_MARGIN_PT + 14,
  bottom: ANNOTATION_MARGIN_PT + 74,
  horizontal: ANNOTATION_MARGIN_PT + 2,
};

interface ViewportState {
  /** The canvas in window coordinates. Null until it is laid out. */
  frame: (Point & ScreenSize) | null;
  /** Follows the fingers on every frame. */
  viewport: Viewport;
  /** What the drawing is rendered for. A transform covers the difference from `viewport`. */
  drawnViewport: Viewport;
  moveViewport: (viewport: Viewport) => void;
  redraw: () => void;
  fitLayout: (layout: PlanLayout) => void;
}

export type ViewportStore = StoreApi<ViewportState>;

export function createViewportStore(): ViewportStore {
  const initialViewport = { pointsPerCm: 1, offsetX: 0, offsetY: 0 };
  return createStore<ViewportState>((set, get) => ({
    frame: null,
    viewport: initialViewport,
    drawnViewport: initialViewport,
    moveViewport(viewport) {
      const { frame, drawnViewport } = get();
      const isCovered = frame !== null && doesDrawingCover(drawnViewport, viewport, frame);
      set({ viewport, drawnViewport: isCovered ? drawnViewport : viewport });
    },
    redraw() {
      set({ drawnViewport: get().viewport });
    },
    fitLayout(layout) {
      const { frame } = get();
      if (!frame) return;
      const bounds = computePlanBounds(layout) ?? EMPTY_PLAN_BOUNDS;
      const viewport = fitViewport(bounds, frame, FIT_INSETS);
      set({ viewport, drawnViewport: viewport });
    },
  }));
}

export function getDrawnBounds(viewport: Viewport, size: ScreenSize): Bounds {
  return expandBounds(getVisibleBounds(viewport, size), OVERSCAN_PT / viewport.pointsPerCm);
}

function doesDrawingCover(drawnViewport: Viewport, viewport: Viewport, size: ScreenSize): boolean {
  const drawn = getDrawnBounds(drawnViewport, size);
  const visible = getVisibleBounds(viewport, size);
  return (
    viewport.pointsPerCm <= drawnViewport.pointsPerCm * MAX_STRETCH &&
    drawn.minX <= visible.minX &&
    drawn.minY <= visible.minY &&
    drawn.maxX >= visible.maxX &&
    drawn.maxY >= visible.maxY
  );
}
