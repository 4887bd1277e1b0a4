export type ModelSyncStatus =
  | { state: 'local'; reason: 'guest' | 'queued' | 'plan_limit' }
  /** `progress` is a fraction from 0 to 1. */
  | { state: 'uploading'; progress: number }
  | { state: 'synced' }
  | { state: 'error'; error: unknown };

// Constants, so that a selector returns the same value until the status changes.
export const GUEST_STATUS: ModelSyncStatus = { state: 'local', reason: 'guest' };
export const QUEUED_STATUS: ModelSyncStatus = { state: 'local', reason: 'queued' };
export const PLAN_LIMIT_STATUS: ModelSyncStatus = { state: 'local', reason: 'plan_limit' };
export const SYNCED_STATUS: ModelSyncStatus = { state: 'synced' };
