import { HttpError, PAGE_SIZE, type Routes, type Schemas } from '../route';
import { createId, type AccountRecord, type SyncedRecord } from '../state';
import {
  assertNewerThanTombstone,
  clampTimestamp,
  deleteValue,
  findLiveValue,
  saveValue,
} from '../syncedRecords';

type RoomPlan = Schemas['RoomPlan'];

const MAX_ROOM_PLAN_NAME_LENGTH = 60;

export const syncRoutes: Routes = {
  'PUT /categories/{id}': ({
    state,
    authenticate,
    params: { id },
    body: { name, color, ...body },
  }) => {
    const account = authenticate();
    const category = {
      id,
      ownerId: account.user.id,
      name,
      color,
      updatedAt: clampTimestamp(state, body.updatedAt),
    };
    assertNewerThanTombstone(account.categories, category);
    const stored = findLiveValue(account.categories, id);
    const isStale = stored !== undefined && stored.updatedAt > category.updatedAt;
    return {
      status: 200,
      body: isStale ? stored : saveValue(account, account.categories, category),
    };
  },

  'DELETE /categories/{id}': ({ state, authenticate, params: { id }, query }) => {
    const account = authenticate();
    deleteValue(account, account.categories, {
      id,
      deletedAt: clampTimestamp(state, query.deletedAt),
    });
    return { status: 204 };
  },

  'PUT /room-plans/{id}': ({ state, authenticate, params: { id }, body }) => {
    const account = authenticate();
    const { name, unit, areaM2, layout } = body;
    if (name.trim() === '') throw new HttpError(400, 'invalid_request');
    const updatedAt = clampTimestamp(state, body.updatedAt);
    const incoming = { id, ownerId: account.user.id, name, unit, areaM2, layout, updatedAt };
    return { status: 200, body: saveRoomPlan(account, incoming, body) };
  },

  'DELETE /room-plans/{id}': ({ state, authenticate, params: { id }, query }) => {
    const account = authenticate();
    deleteValue(account, account.roomPlans, {
      id,
      deletedAt: clampTimestamp(state, query.deletedAt),
    });
    return { status: 204 };
  },

  'GET /changes': ({ authenticate, query }) => ({
    status: 200,
    body: listChanges(authenticate(), Number(query.cursor ?? 0)),
  }),
};

function saveRoomPlan(
  account: AccountRecord,
  incoming: RoomPlan,
  { baseUpdatedAt, deviceId, conflictCopySuffix = ' (copy)' }: Schemas['SaveRoomPlanRequest'],
): Schemas['SavedRoomPlan'] {
  function saveVersion(roomPlan: RoomPlan) {
    account.deviceIdsByRoomPlanId.set(roomPlan.id, deviceId);
    return saveValue(account, account.roomPlans, roomPlan);
  }

  assertNewerThanTombstone(account.roomPlans, incoming);
  const stored = findLiveValue(account.roomPlans, incoming.id);
  if (!stored) return { roomPlan: saveVersion(incoming), conflictCopy: null };

  const isSuccessor = Date.parse(baseUpdatedAt ?? '') === Date.parse(stored.updatedAt);
  const isSameDevice =
    deviceId !== undefined && deviceId === account.deviceIdsByRoomPlanId.get(stored.id);
  const isConflict =
    !isSuccessor && !isSameDevice && serializeContent(stored) !== serializeContent(incoming);
  const isIncomingLater = incoming.updatedAt > stored.updatedAt;
  const updatedAt = new Date(
    Math.max(Date.parse(incoming.updatedAt), Date.parse(stored.updatedAt) + 1),
  ).toISOString();

  return {
    roomPlan: isSuccessor || isIncomingLater ? saveVersion({ ...incoming, updatedAt }) : stored,
    conflictCopy: isConflict
      ? saveConflictCopy(account, isIncomingLater ? stored : incoming, conflictCopySuffix)
      : null,
  };
}

function serializeContent({ name, unit, layout }: RoomPlan): string {
  return JSON.stringify([name, unit, layout]);
}

/** A retried request finds the copy that its first attempt made. */
function saveConflictCopy(
  account: AccountRecord,
  losingVersion: RoomPlan,
  suffix: string,
): RoomPlan | null {
  const version = `${losingVersion.id} ${losingVersion.updatedAt}`;
  const storedCopyId = account.conflictCopyIdsByVersion.get(version);
  if (storedCopyId) return findLiveValue(account.roomPlans, storedCopyId) ?? null;

  const id = createId();
  const name = losingVersion.name.slice(0, MAX_ROOM_PLAN_NAME_LENGTH - suffix.length) + suffix;
  account.conflictCopyIdsByVersion.set(version, id);
  return saveValue(account, account.roomPlans, { ...losingVersion, id, name });
}

function listChanges(account: AccountRecord, cursor: number): Schemas['Changes'] {
  const start = cursor > account.lastChangeNumber ? 0 : cursor;
  const end = Math.min(start + PAGE_SIZE, account.lastChangeNumber);
  const tombstones: Schemas['Tombstone'][] = [];

  function collectValues<Value>(
    type: Schemas['Tombstone']['type'],
    collection: Map<string, SyncedRecord<Value>>,
  ) {
    const values: Value[] = [];
    for (const [id, { value, changeNumber, deletedAt }] of collection) {
      if (changeNumber <= start || changeNumber > end) continue;
      if (deletedAt) tombstones.push({ type, id, deletedAt });
      else values.push(value);
    }
    return values;
  }

  return {
    models: collectValues('model', account.models).filter((model) => model.fileVersion > 0),
    categories: collectValues('category', account.categories),
    roomPlans: collectValues('roomPlan', account.roomPlans),
    tombstones,
    cursor: String(end),
    hasMore: end < account.lastChangeNumber,
  };
}
