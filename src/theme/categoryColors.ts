import type { CategoryColor } from '@/domain/category/category';

/** Mid tones that show on both themes. A color always appears beside its category's name. */
export const CATEGORY_COLOR_VALUES: Record<CategoryColor, string> = {
  clay: '#D2744E',
  amber: '#C99A35',
  moss: '#74A05F',
  teal: '#45A096',
  sky: '#5F9BCB',
  plum: '#A17CC0',
  rose: '#D4738F',
  stone: '#998D80',
};
