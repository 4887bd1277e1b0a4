import { PLAN_COLORS } from '@/theme/planColors';

/** The outline of an item that does not fit. It is dashed, so that color is not its only sign. */
export const CONFLICT_STYLE = {
  fill: `${PLAN_COLORS.danger}44`,
  stroke: PLAN_COLORS.danger,
  strokeWidthPt: 2.5,
  dashPt: 5,
};
