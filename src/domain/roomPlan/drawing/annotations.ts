import { formatArea, type LengthUnit } from '../../length';
import { getFootprintCorners } from '../footprint';
import { computeBounds } from '../geometry/bounds';
import { getDirectionAtAngle, type Point } from '../geometry/point';
import { createSpatialSearch } from '../geometry/spatialIndex';
import { findRoomCenter, findRoomLabel } from '../roomLabels';
import type { DetectedObject, PlanBox, PlanLayout } from '../roomPlan';
import { isPointInRoom, type FloorTopology, type Room } from '../rooms';
import { drawDimensions, type DimensionOptions } from './dimensions';
import {
  createLabel,
  createLabelSet,
  getUprightAngleDeg,
  truncateLabelText,
  type LabelContent,
  type PlanLabel,
} from './labels';
import type { PlanShape } from './shapes';

export interface AnnotationOptions extends DimensionOptions {
  getObjectName: (object: DetectedObject) => string;
}

/** The parts of a drawing that keep their size on screen or paper, and so depend on its scale. */
export interface PlanAnnotations {
  dimensionLines: PlanShape[];
  labels: readonly PlanLabel[];
}

interface RoomCaption {
  room: Room;
  name: string | null;
  /** Clear of furniture where the room allows. */
  center: Point;
}

export function findRoomCaptions(layout: PlanLayout, rooms: readonly Room[]): RoomCaption[] {
  const boxes = [
    ...layout.placements.filter((placement) => placement.kind !== 'rug'),
    ...layout.detectedObjects,
  ];
  const searchBoxes = createSpatialSearch(boxes, (box) => computeBounds([box]));
  return rooms.map((room) => {
    const obstacles = searchBoxes(room.bounds)
      .filter((box) => isPointInRoom(box, room))
      .map(getFootprintCorners);
    const name = findRoomLabel(layout.roomLabels, room)?.name ?? null;
    return { room, name, center: findRoomCenter(room, obstacles) };
  });
}

/** Marks an area that depends on a virtual wall, as in `≈ 20.0 m²`. */
export function formatRoomsArea(rooms: readonly Room[], unit: LengthUnit): string {
  if (rooms.length === 0) return formatArea(null, unit);
  const text = formatArea(
    rooms.reduce((sum, room) => sum + room.areaM2, 0),
    unit,
  );
  return rooms.some((room) => room.isApproximate) ? `≈ ${text}` : text;
}

/** Where labels compete for space, rooms win over dimensions, and those over furniture names. */
export function drawAnnotations(
  source: { layout: PlanLayout; topology: FloorTopology; captions: readonly RoomCaption[] },
  options: AnnotationOptions,
): PlanAnnotations {
  const { layout, topology, captions } = source;
  const labelSet = createLabelSet();

  captions.forEach((caption, index) => labelSet.tryAdd(createRoomLabels(caption, index, options)));
  const dimensionLines = drawDimensions(layout, topology, { ...options, labelSet });
  for (const object of layout.detectedObjects) {
    const content = { role: 'detectedObject', text: options.getObjectName(object) } as const;
    labelSet.tryAdd(createBoxLabels(object, content, options));
  }
  for (const placement of layout.placements.filter(({ kind }) => kind !== 'rug')) {
    labelSet.tryAdd(
      createBoxLabels(placement, { role: 'placement', text: placement.name }, options),
    );
  }

  return { dimensionLines, labels: labelSet.labels };
}

function createRoomLabels(
  { room, name, center }: RoomCaption,
  roomIndex: number,
  { unit, pointsPerCm }: AnnotationOptions,
): PlanLabel[] {
  const roomWidthCm = room.bounds.maxX - room.bounds.minX;
  const targetId = String(roomIndex);
  const pose = { ...center, rotationDeg: 0 };
  const areaText = formatRoomsArea([room], unit);
  const areaLabel = createLabel({ role: 'roomArea', targetId, text: areaText }, pose, pointsPerCm);
  if (areaLabel.widthCm > roomWidthCm) return [];

  const nameText = name && truncateLabelText(name, 'roomName', roomWidthCm * pointsPerCm);
  if (!nameText) return [areaLabel];
  const nameLabel = createLabel({ role: 'roomName', targetId, text: nameText }, pose, pointsPerCm);
  return [
    { ...nameLabel, y: center.y - nameLabel.depthCm / 2 },
    { ...areaLabel, y: center.y + areaLabel.depthCm / 2 },
  ];
}

/** The name runs along the box's longer side, and is left out when it does not fit inside. */
function createBoxLabels(
  box: PlanBox,
  { role, text }: Omit<LabelContent, 'targetId'>,
  { pointsPerCm }: AnnotationOptions,
): PlanLabel[] {
  const maxWidthPt = Math.max(box.widthCm, box.depthCm) * pointsPerCm;
  const fittedText = truncateLabelText(text, role, maxWidthPt);
  if (!fittedText) return [];

  const longAxis = getDirectionAtAngle(box.rotationDeg + (box.widthCm >= box.depthCm ? 0 : 90));
  const pose = { x: box.x, y: box.y, rotationDeg: getUprightAngleDeg(longAxis) };
  const label = createLabel({ role, targetId: box.id, text: fittedText }, pose, pointsPerCm);
  return label.depthCm <= Math.min(box.widthCm, box.depthCm) ? [label] : [];
}
