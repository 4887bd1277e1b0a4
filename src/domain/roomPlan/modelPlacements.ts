import type { PlanLayout } from './roomPlan';

export function hasModelPlacement(plan: PlanLayout, modelId: string): boolean {
  return plan.placements.some((placement) => placement.modelId === modelId);
}

/** Returns `plan` itself when it has no placement of `modelId`. */
export function removeModelPlacements<Plan extends PlanLayout>(plan: Plan, modelId: string): Plan {
  if (!hasModelPlacement(plan, modelId)) return plan;
  const placements = plan.placements.filter((placement) => placement.modelId !== modelId);
  return { ...plan, placements };
}
