import type { Placement, PlanLayout } from '../roomPlan/roomPlan';
import { getTrueSizeCm, type Model } from './model';

type PlacementDetails = Pick<Placement, 'name' | 'kind' | 'widthCm' | 'heightCm' | 'depthCm'>;

/** Returns the fields that a placement copies from its model. */
export function getPlacementDetails(model: Model): PlacementDetails {
  const kind = model.kind === 'room' ? 'other' : model.kind;
  return { name: model.name, kind, ...getTrueSizeCm(model) };
}

/** Copies the name and true size of `model` to its placements. Returns `plan` when all match. */
export function refreshModelPlacements<Plan extends PlanLayout>(plan: Plan, model: Model): Plan {
  const details = getPlacementDetails(model);
  const isStale = (placement: Placement) =>
    placement.modelId === model.id &&
    (['name', 'kind', 'widthCm', 'heightCm', 'depthCm'] as const).some(
      (key) => placement[key] !== details[key],
    );
  if (!plan.placements.some(isStale)) return plan;
  const placements = plan.placements.map((placement) =>
    isStale(placement) ? { ...placement, ...details } : placement,
  );
  return { ...plan, placements };
}
