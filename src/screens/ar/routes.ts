import type { ArSource } from '@/domain/ar/arSource';
import { IMMERSIVE_SCREEN_OPTIONS, type ScreenMap } from '@/navigation/screenMap';

import { ArPlacementScreen } from './ArPlacementScreen';
import { ArPreviewScreen } from './ArPreviewScreen';

export interface ArRoutes {
  ArPlacement: { source: ArSource };
  ArPreview: { source: ArSource };
}

export const arScreens: ScreenMap<ArRoutes> = {
  ArPlacement: { component: ArPlacementScreen, options: IMMERSIVE_SCREEN_OPTIONS },
  ArPreview: { component: ArPreviewScreen, options: IMMERSIVE_SCREEN_OPTIONS },
};
