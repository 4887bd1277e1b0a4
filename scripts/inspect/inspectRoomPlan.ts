import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';

import { CodedError } from '@/domain/errors';
import type { OpeningKind, PlanLayout } from '@/domain/roomPlan/roomPlan';
import { computeAreaM2 } from '@/domain/roomPlan/rooms';
import { getWallLengthCm } from '@/domain/roomPlan/walls';
import { checkScanByteLength, parseCapturedRoom } from '@/domain/scan/capturedRoom';
import { convertScans } from '@/domain/scan/convertScans';
import { scan } from '@/i18n/en/scan';
import { isNamedSection } from '@/i18n/sectionName';

/** Converts a RoomPlan JSON file as the app's import does. Rejects with a `CodedError`. */
export async function readRoomPlanFile(filePath: string): Promise<PlanLayout> {
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile()) throw new CodedError('file_not_found', `No file at "${filePath}"`);
  checkScanByteLength(stats.size);

  return convertScans([parseCapturedRoom(await readFile(filePath, 'utf8'))], {
    createId: randomUUID,
    getSectionName: (label) => (isNamedSection(label) ? scan.sections[label] : null),
  });
}

/** `wallLengthCm` counts solid walls only. */
export function describeRoomPlan(layout: PlanLayout) {
  const areaM2 = computeAreaM2(layout);
  const wallLengthCm = layout.walls
    .filter(({ kind }) => kind === 'solid')
    .reduce((sum, wall) => sum + getWallLengthCm(wall), 0);
  const countOpenings = (kind: OpeningKind) =>
    layout.openings.filter((opening) => opening.kind === kind).length;

  return {
    areaM2: areaM2 === null ? null : Number(areaM2.toFixed(2)),
    wallLengthCm: Number(wallLengthCm.toFixed(1)),
    doorCount: countOpenings('door'),
    windowCount: countOpenings('window'),
  };
}
