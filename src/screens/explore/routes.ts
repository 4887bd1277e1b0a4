import type { ScreenMap } from '@/navigation/screenMap';

import { SampleDetailScreen } from './SampleDetailScreen';

export interface ExploreRoutes {
  SampleDetail: { sampleId: string };
}

export const exploreScreens: ScreenMap<ExploreRoutes> = {
  SampleDetail: { component: SampleDetailScreen },
};
