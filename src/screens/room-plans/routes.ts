import { IMMERSIVE_SCREEN_OPTIONS, type ScreenMap } from '@/navigation/screenMap';

import { PlanEditorScreen } from './PlanEditorScreen';
import { RoomPreviewScreen } from './RoomPreviewScreen';

export interface RoomPlansRoutes {
  PlanEditor: { roomPlanId: string };
  RoomPreview: { roomPlanId: string };
  FitCheck: { source: { kind: 'model'; modelId: string } | { kind: 'sample'; sampleId: string } };
}

export const roomPlansScreens: Partial<ScreenMap<RoomPlansRoutes>> = {
  PlanEditor: { component: PlanEditorScreen, options: IMMERSIVE_SCREEN_OPTIONS },
  RoomPreview: { component: RoomPreviewScreen, options: IMMERSIVE_SCREEN_OPTIONS },
};
