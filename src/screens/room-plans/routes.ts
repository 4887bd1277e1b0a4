import { IMMERSIVE_SCREEN_OPTIONS, type ScreenMap } from '@/navigation/screenMap';

import { FitCheckScreen } from './fit/FitCheckScreen';
import type { FitSource } from './fit/useFitSubject';
import { PlanEditorScreen } from './PlanEditorScreen';
import { RoomPreviewScreen } from './RoomPreviewScreen';

export interface RoomPlansRoutes {
  PlanEditor: { roomPlanId: string };
  RoomPreview: { roomPlanId: string };
  FitCheck: { source: FitSource };
}

export const roomPlansScreens: ScreenMap<RoomPlansRoutes> = {
  FitCheck: { component: FitCheckScreen },
  PlanEditor: { component: PlanEditorScreen, options: IMMERSIVE_SCREEN_OPTIONS },
  RoomPreview: { component: RoomPreviewScreen, options: IMMERSIVE_SCREEN_OPTIONS },
};
