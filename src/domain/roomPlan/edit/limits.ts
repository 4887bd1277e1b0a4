/** Twice the join tolerance, so that a wall's two ends never count as one corner. */
export const MIN_WALL_LENGTH_CM = 10;
export const MAX_WALL_LENGTH_CM = 10_000;
export const MIN_WALL_HEIGHT_CM = 20;
export const MAX_WALL_HEIGHT_CM = 2_000;
export const MIN_OPENING_SIZE_CM = 10;
