import { z } from 'zod';

import { storableTextSchema } from '../storableText';

export const MAX_CATEGORY_NAME_LENGTH = 30;

/** Names, not values, so that each theme supplies its own shade. */
export const CATEGORY_COLORS = [
  'clay',
  'amber',
  'moss',
  'teal',
  'sky',
  'plum',
  'rose',
  'stone',
] as const;

export const categoryNameSchema = storableTextSchema.trim().min(1).max(MAX_CATEGORY_NAME_LENGTH);

export const categorySchema = z.object({
  id: z.string().min(1),
  ownerId: z.string().min(1),
  name: categoryNameSchema,
  color: z.enum(CATEGORY_COLORS),
  updatedAt: z.iso.datetime({ offset: true }),
});

export type Category = z.infer<typeof categorySchema>;
export type CategoryColor = Category['color'];

export function findCategoryByName(
  categories: Iterable<Category>,
  name: string,
): Category | undefined {
  const normalizeName = (text: string) => text.trim().normalize().toLowerCase();
  return [...categories].find((category) => normalizeName(category.name) === normalizeName(name));
}

/** Returns the first color that the fewest of `categories` have. */
export function suggestCategoryColor(categories: readonly Category[]): CategoryColor {
  const countUses = (color: CategoryColor) =>
    categories.filter((category) => category.color === color).length;
  return CATEGORY_COLORS.reduce((best, color) =>
    countUses(color) < countUses(best) ? color : best,
  );
}

export function sortCategories(categories: Iterable<Category>): Category[] {
  return [...categories].sort((first, second) => first.name.localeCompare(second.name));
}
