import type { Category } from '../category/category';
import { normalizeSearchText } from '../searchText';
import type { Model } from './model';

export const MODEL_SORT_ORDERS = ['newest', 'oldest', 'name'] as const;
type ModelSortOrder = (typeof MODEL_SORT_ORDERS)[number];

export interface ModelQuery {
  searchText: string;
  /** Null selects every category. */
  categoryId: string | null;
  sortOrder: ModelSortOrder;
}

// `localeCompare` with options builds a collator for each call, which is slow on Hermes.
const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

interface SortItem {
  model: Model;
  createdAtMs: number;
}

const COMPARATORS: Record<ModelSortOrder, (first: SortItem, second: SortItem) => number> = {
  newest: (first, second) => second.createdAtMs - first.createdAtMs,
  oldest: (first, second) => first.createdAtMs - second.createdAtMs,
  name: (first, second) => NAME_COLLATOR.compare(first.model.name, second.model.name),
};

/** Returns the models whose name, notes or category name contain every search term, in order. */
export function queryModels(
  models: Iterable<Model>,
  categories: ReadonlyMap<string, Category>,
  { searchText, categoryId, sortOrder }: ModelQuery,
): Model[] {
  const terms = normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
  const matchesTerms = (model: Model) => {
    const categoryName = categories.get(model.categoryId ?? '')?.name ?? '';
    const text = normalizeSearchText(`${model.name} ${model.notes} ${categoryName}`);
    return terms.every((term) => text.includes(term));
  };
  const compare = COMPARATORS[sortOrder];
  return [...models]
    .filter((model) => categoryId === null || model.categoryId === categoryId)
    .filter((model) => terms.length === 0 || matchesTerms(model))
    .map((model) => ({ model, createdAtMs: Date.parse(model.createdAt) }))
    .sort((first, second) => compare(first, second) || (first.model.id < second.model.id ? -1 : 1))
    .map(({ model }) => model);
}
