import { IMMERSIVE_SCREEN_OPTIONS, type ScreenMap } from '@/navigation/screenMap';

import { ObjectScanScreen } from './ObjectScanScreen';
import { RoomScanScreen } from './RoomScanScreen';

export interface ScanRoutes {
  ObjectScan: { retrySessionId?: string } | undefined;
  /** With `isForFitCheck`, a plan with a closed room returns to the answer and not to the editor. */
  RoomScan: { isForFitCheck?: boolean } | undefined;
}

export const scanScreens: ScreenMap<ScanRoutes> = {
  ObjectScan: { component: ObjectScanScreen, options: IMMERSIVE_SCREEN_OPTIONS },
  RoomScan: { component: RoomScanScreen, options: IMMERSIVE_SCREEN_OPTIONS },
};
