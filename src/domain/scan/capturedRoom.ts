import { z } from 'zod';

import { toDegrees } from '../angle';
import { ScanError } from './scanError';

// RoomPlan's JSON, as `JSONEncoder` writes a `CapturedRoom` or a `CapturedStructure`. Lengths are
// meters, with Y up.

export const MAX_SCAN_BYTE_LENGTH = 20 * 1024 ** 2;
export const MAX_SCAN_ELEMENT_COUNT = 1000;
const MAX_EXTENT_M = 100;
const MAX_COORDINATE_M = 200;
const UNIT_AXIS_TOLERANCE = 0.01;

const coordinateSchema = z.number().min(-MAX_COORDINATE_M).max(MAX_COORDINATE_M);
const extentSchema = z.number().nonnegative().max(MAX_EXTENT_M);
const vectorSchema = z.tuple([coordinateSchema, coordinateSchema, coordinateSchema]);

/** Scans from iOS 16 have no stories. */
const storySchema = z.int().default(0);

/** A column-major 4 × 4 matrix. */
const poseSchema = z
  .array(coordinateSchema)
  .length(16)
  .transform((matrix) => {
    const readColumn = (index: number) => {
      const [x = 0, y = 0, z = 0] = matrix.slice(4 * index);
      return { x, y, z };
    };
    return {
      xAxis: readColumn(0),
      yAxis: readColumn(1),
      zAxis: readColumn(2),
      center: readColumn(3),
    };
  })
  .refine(
    ({ xAxis }) => Math.abs(Math.hypot(xAxis.x, xAxis.y, xAxis.z) - 1) < UNIT_AXIS_TOLERANCE,
    'The X axis of transform must have length 1',
  );

/** A Foundation `Measurement<UnitAngle>`, read as degrees. */
const angleSchema = z
  .object({ value: z.number(), unit: z.object({ symbol: z.enum(['°', 'rad']) }) })
  .transform(({ value, unit }) => (unit.symbol === 'rad' ? toDegrees(value) : value));

const curveSchema = z
  .object({
    radius: z.number().positive().max(MAX_EXTENT_M),
    startAngle: angleSchema,
    endAngle: angleSchema,
    /** Local X and Z. Scans from iOS 16 omit it. */
    center: z.tuple([coordinateSchema, coordinateSchema]).nullish(),
  })
  .refine(
    ({ startAngle, endAngle }) => Math.abs(endAngle - startAngle) <= 361,
    'endAngle must be within one turn of startAngle',
  );

const elementSchema = z.object({
  dimensions: z.tuple([extentSchema, extentSchema, extentSchema]),
  transform: poseSchema,
  story: storySchema,
});

const surfaceSchema = elementSchema.extend({
  identifier: z.string(),
  parentIdentifier: z.string().nullish(),
  polygonCorners: createListSchema(vectorSchema),
  curve: curveSchema.nullish(),
});

const objectSchema = elementSchema.extend({
  /** Swift encodes an enum case as an object with one key. */
  category: z.record(z.string().max(64), z.unknown()).transform((value) => Object.keys(value)[0]),
});

const sectionSchema = z.object({ label: z.string(), center: vectorSchema, story: storySchema });

const capturedRoomSchema = z.object({
  walls: createListSchema(surfaceSchema),
  doors: createListSchema(surfaceSchema),
  windows: createListSchema(surfaceSchema),
  openings: createListSchema(surfaceSchema),
  floors: createListSchema(surfaceSchema),
  objects: createListSchema(objectSchema),
  sections: createListSchema(sectionSchema),
});

export type CapturedRoom = z.infer<typeof capturedRoomSchema>;
export type CapturedSurface = z.infer<typeof surfaceSchema>;
export type CapturedObject = z.infer<typeof objectSchema>;
export type CapturedCurve = z.infer<typeof curveSchema>;
export type CapturedPose = z.infer<typeof poseSchema>;

function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z
    .array(itemSchema)
    .max(MAX_SCAN_ELEMENT_COUNT)
    .nullish()
    .transform((items) => items ?? []);
}

export function checkScanByteLength(byteLength: number): void {
  if (byteLength > MAX_SCAN_BYTE_LENGTH) {
    throw new ScanError(
      'scan_file_too_large',
      `byteLength ${byteLength} exceeds ${MAX_SCAN_BYTE_LENGTH}`,
    );
  }
}

/** Throws a `ScanError` that names the cause when `text` is not a RoomPlan export. */
export function parseCapturedRoom(text: string): CapturedRoom {
  const json = parseJson(text);
  if (typeof json !== 'object' || json === null || !('walls' in json)) {
    throw new ScanError('scan_not_room_plan', 'The JSON has no top-level "walls" member');
  }

  const { data, error } = capturedRoomSchema.safeParse(json);
  if (data) return data;
  const issues = error.issues.slice(0, 3);
  const isTooLarge = issues.some(({ code, path }) => code === 'too_big' && path.length === 1);
  throw new ScanError(
    isTooLarge ? 'scan_too_large' : 'scan_malformed',
    issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '),
  );
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch (cause) {
    throw new ScanError('scan_not_json', `The text is not JSON: ${String(cause)}`, { cause });
  }
}
