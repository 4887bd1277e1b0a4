import type { ScreenMap } from '@/navigation/screenMap';

import { CategoriesScreen } from './categories/CategoriesScreen';
import { ModelDetailScreen } from './detail/ModelDetailScreen';

export interface ModelsRoutes {
  ModelDetail: { modelId: string };
  Categories: undefined;
}

export const modelsScreens: ScreenMap<ModelsRoutes> = {
  ModelDetail: { component: ModelDetailScreen },
  Categories: { component: CategoriesScreen },
};
