import type { ModelViewerElement } from '@google/model-viewer';

import { getElement } from './dom';

type Point = [x: number, y: number, z: number];
type Axis = 'width' | 'height' | 'depth';

const AXES: readonly Axis[] = ['width', 'height', 'depth'];
/** The gap between the model and a line, as a fraction of the largest side. */
const LINE_OFFSET = 0.05;
/** A shorter line is hidden, because its label would cover it. */
const MIN_LINE_LENGTH_PX = 56;
const LABEL_MARGIN_PX = 6;
const STAGE_MARGIN_PX = 20;
const MAX_ZOOM_OUT = 1.25;

/** Draws width, height and depth along the edges of the bounding box that face the camera. */
export function initializeDimensionLines(viewer: ModelViewerElement): void {
  const drawLines = () => {
    const edges = computeEdges(viewer);
    for (const axis of AXES) drawLine(viewer, axis, edges[axis]);
  };
  // The camera's matrices change only when a frame renders, which is after these events.
  const scheduleDraw = () => requestAnimationFrame(drawLines);
  for (const eventName of ['load', 'model-visibility', 'camera-change']) {
    viewer.addEventListener(eventName, scheduleDraw);
  }
  new ResizeObserver(scheduleDraw).observe(viewer);
  viewer.addEventListener('load', () => requestAnimationFrame(() => fitLinesInStage(viewer)));
}

/** model-viewer frames the vertices, and the box around a round model is wider than they are. */
function fitLinesInStage(viewer: ModelViewerElement): void {
  const centerX = viewer.clientWidth / 2;
  const distances = Object.values(computeEdges(viewer))
    .flat()
    .map((point) => projectPoint(viewer, 'hotspot-width-start', point)?.x ?? centerX)
    .map((x) => Math.abs(x - centerX));
  const overflowRatio = Math.max(...distances) / (centerX - STAGE_MARGIN_PX);
  if (!(overflowRatio > 1)) return;
  const { theta, phi, radius } = viewer.getCameraOrbit();
  viewer.cameraOrbit = `${theta}rad ${phi}rad ${radius * Math.min(overflowRatio, MAX_ZOOM_OUT)}m`;
}

function computeEdges(viewer: ModelViewerElement): Record<Axis, [Point, Point]> {
  const size = viewer.getDimensions();
  const { theta } = viewer.getCameraOrbit();
  const offset = Math.max(size.x, size.y, size.z) * LINE_OFFSET;
  const signX = Math.sin(theta) < 0 ? -1 : 1;
  const signZ = Math.cos(theta) < 0 ? -1 : 1;
  const nearX = signX * (size.x / 2 + offset);
  const nearZ = signZ * (size.z / 2 + offset);
  return {
    width: [
      [-size.x / 2, 0, nearZ],
      [size.x / 2, 0, nearZ],
    ],
    depth: [
      [nearX, 0, -size.z / 2],
      [nearX, 0, size.z / 2],
    ],
    // The corner between a near and a far side is on the silhouette, clear of the model.
    height: [
      [nearX, 0, -nearZ],
      [nearX, size.y, -nearZ],
    ],
  };
}

function drawLine(viewer: ModelViewerElement, axis: Axis, [from, to]: [Point, Point]): void {
  const start = projectPoint(viewer, `hotspot-${axis}-start`, from);
  const end = projectPoint(viewer, `hotspot-${axis}-end`, to);
  if (!start || !end) return;

  const line = getElement(`#${axis}-line`, HTMLElement);
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  line.hidden = !(length >= MIN_LINE_LENGTH_PX);
  line.style.width = `${length}px`;
  line.style.translate = `${start.x}px ${start.y}px`;
  line.style.rotate = `${Math.atan2(end.y - start.y, end.x - start.x)}rad`;

  // A wide model's corners reach the edge of the stage, so its labels are kept inside.
  const label = getElement(`#${axis}-label`, HTMLElement);
  label.hidden = line.hidden;
  const margin = label.offsetWidth / 2 + LABEL_MARGIN_PX;
  const centerX = (start.x + end.x) / 2;
  label.style.left = `${Math.min(Math.max(centerX, margin), viewer.clientWidth - margin)}px`;
  label.style.top = `${(start.y + end.y) / 2}px`;
}

function projectPoint(viewer: ModelViewerElement, hotspotName: string, point: Point) {
  viewer.updateHotspot({ name: hotspotName, position: point.join(' ') });
  return viewer.queryHotspot(hotspotName)?.canvasPosition;
}
