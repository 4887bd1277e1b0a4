import type { PlanLayout } from '@/domain/roomPlan/roomPlan';

/** A plan from a scan, a file or measured corners, before it is reviewed and saved. */
export interface PlanDraft {
  layout: PlanLayout;
  /** Defaults to a numbered name. */
  name?: string;
  /** Identifies the scan's copy on disk, which saving or discarding the draft deletes. */
  backupId?: string;
  hasMergeFailed?: boolean;
}
