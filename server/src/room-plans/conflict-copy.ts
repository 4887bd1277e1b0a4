import { isDeepStrictEqual } from 'node:util';
import { v5 as createNameBasedUuid } from 'uuid';
import { MAX_ROOM_PLAN_NAME_LENGTH } from './room-plan.schemas.js';
import type { RoomPlanVersion } from './room-plans.repository.js';

// Fixed, and otherwise arbitrary.
const COPY_ID_NAMESPACE = 'b6c1f0f6-5a0e-4d0b-9a55-0c1f6f2f7c31';

export function isBasedOn(
  stored: RoomPlanVersion,
  baseUpdatedAt: string | null | undefined,
): boolean {
  return Date.parse(baseUpdatedAt ?? '') === Date.parse(stored.updatedAt);
}

export function isSameDevice(first: RoomPlanVersion, second: RoomPlanVersion): boolean {
  return first.deviceId !== null && first.deviceId === second.deviceId;
}

export function hasSameContent(first: RoomPlanVersion, second: RoomPlanVersion): boolean {
  return (
    first.name === second.name &&
    first.unit === second.unit &&
    isDeepStrictEqual(first.layout, second.layout)
  );
}

/** The id depends only on the losing version, so a retried request finds the same copy. */
export function createConflictCopy(
  losingVersion: RoomPlanVersion,
  suffix: string,
): RoomPlanVersion {
  const { id, name, updatedAt, deviceId } = losingVersion;
  const maxNameLength = MAX_ROOM_PLAN_NAME_LENGTH - Array.from(suffix).length;
  const shortName = Array.from(name).slice(0, maxNameLength).join('');
  return {
    ...losingVersion,
    id: createNameBasedUuid(`${id} ${updatedAt} ${deviceId}`, COPY_ID_NAMESPACE),
    name: shortName + suffix,
  };
}
