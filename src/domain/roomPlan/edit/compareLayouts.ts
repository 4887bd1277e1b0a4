import { planLayoutSchema, type PlanLayout } from '../roomPlan';

/** Returns the items of `layout` that `previous` does not hold, by identity, at the same index. */
function pickChangedItems(layout: PlanLayout, previous: PlanLayout): PlanLayout {
  return {
    walls: filterChanged(layout.walls, previous.walls),
    openings: filterChanged(layout.openings, previous.openings),
    placements: filterChanged(layout.placements, previous.placements),
    roomLabels: filterChanged(layout.roomLabels, previous.roomLabels),
    detectedObjects: filterChanged(layout.detectedObjects, previous.detectedObjects),
  };
}

function filterChanged<Item>(items: readonly Item[], previousItems: readonly Item[]): Item[] {
  return items.filter((item, index) => item !== previousItems[index]);
}

/** Edits keep the identity of untouched items, so only the others need validation. */
export function isValidEdit(layout: PlanLayout, previous: PlanLayout): boolean {
  return planLayoutSchema.safeParse(pickChangedItems(layout, previous)).success;
}

export function areLayoutsEqual(a: PlanLayout, b: PlanLayout): boolean {
  // Parsing puts the keys in one order, whatever order an edit or the server left them in.
  const serializeLayout = (layout: PlanLayout) => JSON.stringify(planLayoutSchema.parse(layout));
  return serializeLayout(pickChangedItems(a, b)) === serializeLayout(pickChangedItems(b, a));
}
