import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/services/api/apiError';

const planLimitSchema = z.enum(['cloud_models', 'active_links', 'views_per_link', 'api_keys']);

export type PlanLimit = z.infer<typeof planLimitSchema>;

interface UpgradePromptState {
  /** The limit that the sheet explains, or null while it is closed. */
  limit: PlanLimit | null;
  open: (limit: PlanLimit) => void;
  /** Opens the sheet when `error` is a `plan_limit` error, and returns whether it is one. */
  openForError: (error: unknown) => boolean;
  close: () => void;
}

export type UpgradePromptStore = StoreApi<UpgradePromptState>;

export function createUpgradePromptStore(): UpgradePromptStore {
  return createStore<UpgradePromptState>((set, get) => ({
    limit: null,

    open(limit) {
      set({ limit });
    },

    openForError(error) {
      if (!(error instanceof ApiError) || error.code !== 'plan_limit') return false;
      get().open(planLimitSchema.catch('cloud_models').parse(error.limit));
      return true;
    },

    close() {
      set({ limit: null });
    },
  }));
}
