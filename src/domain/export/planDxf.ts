import {
  Colors,
  DxfWriter,
  LWPolylineFlags,
  point3d,
  TextHorizontalAlignment,
  TextVerticalAlignment,
  Units,
} from '@tarikjabiri/dxf';

import { MM_PER_CM } from '../length';
import type { LabelRole } from '../roomPlan/drawing/labels';
import { createLine, type PlanShape } from '../roomPlan/drawing/shapes';
import { normalizeAngleDeg, type Point } from '../roomPlan/geometry/point';
import { getWallEnds } from '../roomPlan/walls';
import { toSingleLine, type PlanDocument } from './planDocument';
import { drawPlanForPrint } from './printDrawing';

/** Text is sized for a plot at 1:50. */
const TEXT_SCALE_DENOMINATOR = 50;
/** A DXF text's height is that of its capitals. */
const CAPITAL_HEIGHT_EM = 0.68;
const DASHED_LINE_TYPE = 'DASHED';
const GRAY_COLOR_INDEX = 8;

/** `WALLS` holds each measured wall face as one line. `WALL_OUTLINES` adds a nominal thickness. */
const LAYER_COLORS = {
  WALLS: Colors.White,
  WALL_OUTLINES: GRAY_COLOR_INDEX,
  VIRTUAL_WALLS: GRAY_COLOR_INDEX,
  OPENINGS: Colors.Cyan,
  FURNITURE: Colors.Green,
  DIMENSIONS: Colors.Red,
  ROOMS: Colors.Magenta,
};
type LayerName = keyof typeof LAYER_COLORS;

const LABEL_LAYERS: Record<LabelRole, LayerName> = {
  dimension: 'DIMENSIONS',
  roomName: 'ROOMS',
  roomArea: 'ROOMS',
  placement: 'FURNITURE',
  detectedObject: 'FURNITURE',
};

/** Returns an AutoCAD 2007 drawing in millimeters, to be saved as UTF-8. */
export function buildPlanDxf(document: PlanDocument): string {
  const drawing = drawPlanForPrint(document, TEXT_SCALE_DENOMINATOR);
  const writer = new DxfWriter();
  writer.setUnits(Units.Millimeters);
  writer.setVariable('$MEASUREMENT', { 70: 1 });
  writer.addLType(DASHED_LINE_TYPE, '__ __ __', [150, -100]);

  const solidWalls = document.layout.walls.filter(({ kind }) => kind === 'solid');
  const shapesByLayer: Record<LayerName, PlanShape[]> = {
    ROOMS: drawing.rooms,
    WALL_OUTLINES: drawing.walls,
    WALLS: solidWalls.map((wall) => createLine(...getWallEnds(wall))),
    VIRTUAL_WALLS: drawing.virtualWalls,
    OPENINGS: [
      ...drawing.thresholds,
      ...drawing.doorLeaves,
      ...drawing.doorSwings,
      ...drawing.windows,
    ],
    FURNITURE: [...drawing.detectedObjects, ...drawing.furniture],
    DIMENSIONS: drawing.dimensionLines,
  };
  for (const [name, color] of Object.entries(LAYER_COLORS)) {
    writer.addLayer(name, color, name === 'VIRTUAL_WALLS' ? DASHED_LINE_TYPE : 'Continuous');
  }
  for (const [layerName, shapes] of Object.entries(shapesByLayer)) {
    for (const shape of shapes) addShape(writer, shape, layerName);
  }

  for (const label of drawing.labels) {
    const heightMm = label.fontSizePt * drawing.cmPerTextPoint * CAPITAL_HEIGHT_EM * MM_PER_CM;
    writer.addText(toDxfPoint(label), heightMm, escapeDxfText(label.text), {
      layerName: LABEL_LAYERS[label.role],
      rotation: normalizeAngleDeg(-label.rotationDeg),
      horizontalAlignment: TextHorizontalAlignment.Center,
      verticalAlignment: TextVerticalAlignment.Middle,
      secondAlignmentPoint: toDxfPoint(label),
    });
  }
  return writer.stringify();
}

function addShape(writer: DxfWriter, shape: PlanShape, layerName: string): void {
  switch (shape.kind) {
    case 'line':
      writer.addLine(toDxfPoint(shape.start), toDxfPoint(shape.end), { layerName });
      return;
    case 'polygon':
      for (const ring of [shape.points, ...(shape.holes ?? [])]) {
        const vertices = ring.map((point) => ({ point: toDxfPoint(point) }));
        writer.addLWPolyline(vertices, { layerName, flags: LWPolylineFlags.Closed });
      }
      return;
    case 'arc':
      // Mirroring y turns the plan's clockwise arc into DXF's counterclockwise one, end first.
      writer.addArc(
        toDxfPoint(shape.center),
        shape.radiusCm * MM_PER_CM,
        normalizeAngleDeg(-shape.endDeg),
        normalizeAngleDeg(-shape.startDeg),
        { layerName },
      );
  }
}

/** The plan's y axis points down and CAD's points up. */
function toDxfPoint({ x, y }: Point) {
  const toMm = (valueCm: number) => Math.round(valueCm * MM_PER_CM * 1000) / 1000;
  return point3d(toMm(x), toMm(-y));
}

/** CAD programs read `%%c`, `^J` and `\U+0041` in text as control codes. */
function escapeDxfText(text: string): string {
  return toSingleLine(text)
    .replace(/%{2,}/g, (run) => '%%%'.repeat(run.length))
    .replace(/\^/g, '^ ')
    .replace(/\\(?=[MU]\+)/gi, '\\U+005C');
}
