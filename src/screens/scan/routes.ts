import type { ScreenMap } from '@/navigation/screenMap';

export interface ScanRoutes {
  ObjectScan: { retrySessionId?: string } | undefined;
  RoomScan: undefined;
}

export const scanScreens: Partial<ScreenMap<ScanRoutes>> = {};
