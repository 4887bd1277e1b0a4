import { CENTERED_CROP } from '@/domain/viewItem/crop';

import { paintArtworkPhoto, paintRugPhoto } from '../browser/paintPhotos';
import type { Seed } from './seed';

/** One favorite of each mode. It paints on a canvas, so it runs in the browser only. */
export const seedFavorites: Seed = async ({ stores, services }) => {
  const { createItem, addFavorite } = stores.viewItems.getState();
  for (const { uri, ...fields } of [
    { uri: paintArtworkPhoto(), mode: 'clock', widthCm: 40, heightCm: 40 },
    { uri: paintArtworkPhoto(), mode: 'painting', widthCm: 120, heightCm: 80 },
    { uri: paintRugPhoto(), mode: 'rug', widthCm: 160, heightCm: 230 },
  ] as const) {
    const image = await services.imageEditor.importImage(uri);
    await addFavorite(await createItem({ ...fields, image, crop: CENTERED_CROP }));
  }
};
