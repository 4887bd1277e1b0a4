import type { Category } from '../category/category';
import { normalizeSearchText } from '../searchText';
import type { Model } from './model';

export const MODEL_SORT_ORDERS = ['newest', 'oldest', 'name'] as const;
export type ModelSortOrder = (typeof MODEL_SORT_ORDERS)[number];

export interface ModelQuery {
  searchText: string;
  /** Null selects every category. */
  categoryId: string | null;
  sortOrder: ModelSortOrder;
}

// `localeCompare` with options builds a collator for each call, which is slow on Hermes.
const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

const COMPARATORS: Record<ModelSortOrder, (first: Model, second: Model) => number> = {
  newest: (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  oldest: (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  name: (first, second) => NAME_COLLATOR.compare(first.name, second.name),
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
  return [...models]
    .filter((model) => categoryId === null || model.categoryId === categoryId)
    .filter((model) => terms.length === 0 || matchesTerms(model))
    .sort(
      (first, second) => COMPARATORS[sortOrder](first, second) || (first.id < second.id ? -1 : 1),
    );
}
