import type { Schemas } from './route';

export const SERVER_URL = 'https://roomwright.test';
export const TEST_PASSWORD = 'roomwright-dev';

export const SUBSCRIPTION_PLANS = {
  free: { id: 'free', maxCloudModels: 5, maxActiveLinks: 1, maxViewsPerLink: 50 },
  pro: { id: 'pro', maxCloudModels: 100, maxActiveLinks: 20, maxViewsPerLink: 2_000 },
  business: { id: 'business', maxCloudModels: 1_000, maxActiveLinks: 200, maxViewsPerLink: 10_000 },
} satisfies Record<Schemas['PlanId'], Schemas['SubscriptionPlan']>;

/** A record with `deletedAt` is a tombstone. */
export interface SyncedRecord<Value> {
  value: Value;
  changeNumber: number;
  deletedAt: string | null;
}

export type FileDescription = Pick<
  Schemas['Model'],
  'fileId' | 'fileUnit' | 'format' | 'byteLength' | 'widthCm' | 'heightCm' | 'depthCm'
>;

export type FileKind = 'file' | 'glb' | 'thumbnail';

export interface LinkRecord extends Pick<
  Schemas['Link'],
  'id' | 'slug' | 'modelId' | 'viewLimit' | 'viewCount' | 'buyUrl' | 'expiresAt' | 'createdAt'
> {
  isPaused: boolean;
  isRevoked: boolean;
  viewCountsByDate: Record<string, number>;
  visitTimesByVisitorId: Map<string, number>;
}

export interface AccountRecord {
  user: Schemas['User'];
  password: string | null;
  appleSubject: string | null;
  resetCode: string | null;
  subscription: Schemas['Account']['subscription'];
  lastChangeNumber: number;
  models: Map<string, SyncedRecord<Schemas['Model']>>;
  categories: Map<string, SyncedRecord<Schemas['Category']>>;
  roomPlans: Map<string, SyncedRecord<Schemas['RoomPlan']>>;
  filesByModelId: Map<string, Partial<Record<FileKind, Uint8Array<ArrayBuffer>>>>;
  /** Declared replacements, which take effect when their upload completes. */
  pendingFilesByModelId: Map<string, FileDescription>;
  deviceIdsByRoomPlanId: Map<string, string | undefined>;
  conflictCopyIdsByVersion: Map<string, string>;
  /** Newest first. */
  links: LinkRecord[];
  apiKeys: Schemas['ApiKey'][];
}

export interface SessionRecord {
  userId: string;
  generation: number;
  /** Access tokens of an earlier generation have expired. */
  minAccessGeneration: number;
  isRevoked: boolean;
}

export interface ServerState {
  clockOffsetMs: number;
  accounts: Map<string, AccountRecord>;
  sessions: Map<string, SessionRecord>;
  appleNonces: Set<string>;
}

export function createServerState(): ServerState {
  const state: ServerState = {
    clockOffsetMs: 0,
    accounts: new Map(),
    sessions: new Map(),
    appleNonces: new Set(),
  };
  for (const [index, { id: planId }] of Object.values(SUBSCRIPTION_PLANS).entries()) {
    // A fixed ID keeps a test login's local records when a page reload creates a new server.
    const id = `00000000-0000-4000-8000-00000000000${index + 1}`;
    addAccount(state, { id, planId, email: `${planId}@roomwright.test`, password: TEST_PASSWORD });
  }
  return state;
}

interface NewAccount {
  id?: string;
  planId?: Schemas['PlanId'];
  email: string;
  password?: string;
  appleSubject?: string;
}

export function addAccount(
  state: ServerState,
  { id = createId(), planId = 'free', email, password, appleSubject }: NewAccount,
): AccountRecord {
  const signInMethod = appleSubject === undefined ? 'password' : 'apple';
  const account: AccountRecord = {
    user: { id, email, planId, signInMethod, isGuest: false, createdAt: getTimestamp(state) },
    password: password ?? null,
    appleSubject: appleSubject ?? null,
    resetCode: null,
    subscription: null,
    lastChangeNumber: 0,
    models: new Map(),
    categories: new Map(),
    roomPlans: new Map(),
    filesByModelId: new Map(),
    pendingFilesByModelId: new Map(),
    deviceIdsByRoomPlanId: new Map(),
    conflictCopyIdsByVersion: new Map(),
    links: [],
    apiKeys: [],
  };
  state.accounts.set(id, account);
  return account;
}

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function findPasswordAccount(state: ServerState, email: string): AccountRecord | undefined {
  return [...state.accounts.values()].find(
    ({ user, password }) => password !== null && user.email === normalizeEmail(email),
  );
}

export function getTimeMs(state: ServerState): number {
  return Date.now() + state.clockOffsetMs;
}

export function getTimestamp(state: ServerState, offsetMs = 0): string {
  return new Date(getTimeMs(state) + offsetMs).toISOString();
}

export function createId(): string {
  return crypto.randomUUID();
}
