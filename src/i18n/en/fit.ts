export const fit = {
  errors: {},
} as const;
