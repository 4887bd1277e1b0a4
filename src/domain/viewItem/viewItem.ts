import { z } from 'zod';

export const VIEW_MODES = ['rug', 'clock', 'painting'] as const;
export const MIN_VIEW_ITEM_SIDE_CM = 1;
export const MAX_VIEW_ITEM_SIDE_CM = 1000;

export const viewItemSideSchema = z.number().min(MIN_VIEW_ITEM_SIDE_CM).max(MAX_VIEW_ITEM_SIDE_CM);

export const viewItemSchema = z.object({
  id: z.string().min(1),
  mode: z.enum(VIEW_MODES),
  /** The `FileStorage` path of the item's own JPEG, upright and cropped to the item's shape. */
  imageUri: z.string().min(1),
  /** The diameter of a clock. */
  widthCm: viewItemSideSchema,
  /** The length of a rug along the floor. Equal to `widthCm` for a clock. */
  heightCm: viewItemSideSchema,
  isFavorite: z.boolean(),
  lastUsedAt: z.iso.datetime(),
});

export type ViewItem = z.infer<typeof viewItemSchema>;
export type ViewMode = ViewItem['mode'];
export type ViewItemSize = Pick<ViewItem, 'widthCm' | 'heightCm'>;
