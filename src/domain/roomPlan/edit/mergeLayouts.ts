import { planLayoutSchema, type PlanLayout } from '../roomPlan';

interface Versions<Value> {
  /** What both `local` and `remote` were edited from. */
  base: Value;
  local: Value;
  remote: Value;
}

/** Combines two edits of one layout, item by item. Where both changed an item, `local` wins. */
export function mergeLayouts(versions: Versions<PlanLayout>): PlanLayout {
  // Parsing puts the keys in one order, whatever order an edit or the server left them in.
  const base = planLayoutSchema.parse(versions.base);
  const local = planLayoutSchema.parse(versions.local);
  const { remote } = versions;
  const walls = mergeItems(base.walls, local.walls, remote.walls);
  const wallIds = new Set(walls.map(({ id }) => id));
  return {
    walls,
    openings: mergeItems(base.openings, local.openings, remote.openings).filter(({ wallId }) =>
      wallIds.has(wallId),
    ),
    placements: mergeItems(base.placements, local.placements, remote.placements),
    roomLabels: mergeItems(base.roomLabels, local.roomLabels, remote.roomLabels),
    detectedObjects: mergeItems(
      base.detectedObjects,
      local.detectedObjects,
      remote.detectedObjects,
    ),
  };
}

function mergeItems<Item extends { id: string }>(
  base: readonly Item[],
  local: readonly Item[],
  remote: readonly Item[],
): Item[] {
  const baseTexts = new Map(base.map((item) => [item.id, JSON.stringify(item)]));
  const localIds = new Set(local.map(({ id }) => id));
  const merged = new Map(remote.map((item) => [item.id, item]));
  for (const { id } of base) {
    if (!localIds.has(id)) merged.delete(id);
  }
  for (const item of local) {
    if (JSON.stringify(item) !== baseTexts.get(item.id)) merged.set(item.id, item);
  }
  return [...merged.values()];
}
