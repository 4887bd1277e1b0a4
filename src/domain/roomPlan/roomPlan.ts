import { z } from 'zod';

import { storableTextSchema } from '../storableText';

// Plan coordinates are centimeters, with x to the right and y down. Rotations are clockwise.

export const MAX_PLAN_NAME_LENGTH = 60;
export const MAX_ROOM_NAME_LENGTH = 40;
export const MAX_COORDINATE_CM = 100_000;
export const DEFAULT_WALL_HEIGHT_CM = 250;

const idSchema = z.string().min(1);
const coordinateSchema = z.number().min(-MAX_COORDINATE_CM).max(MAX_COORDINATE_CM);
const extentSchema = z.number().nonnegative();

export const planNameSchema = storableTextSchema.trim().min(1).max(MAX_PLAN_NAME_LENGTH);

/** An interior wall face with no thickness. A virtual wall closes a gap in a scan. */
const wallSchema = z.object({
  id: idSchema,
  kind: z.enum(['solid', 'virtual']),
  x1: coordinateSchema,
  y1: coordinateSchema,
  x2: coordinateSchema,
  y2: coordinateSchema,
  heightCm: z.number().positive(),
});

const openingSchema = z.object({
  id: idSchema,
  wallId: idSchema,
  kind: z.enum(['door', 'window', 'passage']),
  /** Distance from the wall's start (x1, y1) to the nearer edge of the opening. */
  offsetCm: extentSchema,
  widthCm: extentSchema,
  heightCm: extentSchema,
  sillHeightCm: extentSchema,
  /** Applies to doors. `side` is as seen on screen when facing from the wall's start to its end. */
  swing: z.object({ hinge: z.enum(['start', 'end']), side: z.enum(['left', 'right']) }),
});

/** A box standing on the plan: (x, y) is its center, and its front faces +y at rotation 0. */
const planBoxSchema = z.object({
  id: idSchema,
  x: coordinateSchema,
  y: coordinateSchema,
  rotationDeg: z.number(),
  widthCm: extentSchema,
  depthCm: extentSchema,
  heightCm: extentSchema,
});

/** The name and true size are copied from the model, so it draws on a phone that lacks the model. */
const placementSchema = planBoxSchema.extend({
  modelId: idSchema,
  name: z.string(),
  kind: z.enum(['rug', 'chair', 'table', 'other']),
});

const detectedObjectSchema = planBoxSchema.extend({
  /** RoomPlan's category name, such as `sofa` or `washerDryer`. */
  category: z.string(),
  /** Height of the object's underside above the floor. */
  elevationCm: z.number(),
});

/** Names the room that contains its point. */
export const roomLabelSchema = z.object({
  id: idSchema,
  name: storableTextSchema.max(MAX_ROOM_NAME_LENGTH),
  x: coordinateSchema,
  y: coordinateSchema,
});

export const planLayoutSchema = z.object({
  walls: z.array(wallSchema),
  openings: z.array(openingSchema),
  placements: z.array(placementSchema),
  roomLabels: z.array(roomLabelSchema),
  detectedObjects: z.array(detectedObjectSchema),
});

export const roomPlanSchema = planLayoutSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  name: planNameSchema,
  unit: z.enum(['cm', 'in']),
  /** Null when the walls enclose no room. */
  areaM2: z.number().nonnegative().nullable(),
  updatedAt: z.iso.datetime({ offset: true }),
});

export type Wall = z.infer<typeof wallSchema>;
export type Opening = z.infer<typeof openingSchema>;
export type OpeningKind = Opening['kind'];
export type PlanBox = z.infer<typeof planBoxSchema>;
export type Placement = z.infer<typeof placementSchema>;
export type PlacementKind = Placement['kind'];
export type DetectedObject = z.infer<typeof detectedObjectSchema>;
export type RoomLabel = z.infer<typeof roomLabelSchema>;
/** The drawn part of a plan: what edit operations change and undo restores. */
export type PlanLayout = z.infer<typeof planLayoutSchema>;
export type RoomPlan = z.infer<typeof roomPlanSchema>;

export const EMPTY_LAYOUT: PlanLayout = {
  walls: [],
  openings: [],
  placements: [],
  roomLabels: [],
  detectedObjects: [],
};

export function getLayout(plan: PlanLayout): PlanLayout {
  const { walls, openings, placements, roomLabels, detectedObjects } = plan;
  return { walls, openings, placements, roomLabels, detectedObjects };
}
