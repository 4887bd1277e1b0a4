import type { PlanLayout } from '@/domain/roomPlan/roomPlan';

/** A plan from a scan, a file or measured corners, before it is reviewed and saved. */
export interface PlanDraft {
  layout: PlanLayout;
  /** Defaults to a numbered name. */
  name?: string;
  hasMergeFailed?: boolean;
}
