import { IMMERSIVE_SCREEN_OPTIONS, type ScreenMap } from '@/navigation/screenMap';

import { ViewCameraScreen } from './ViewCameraScreen';
import { ViewCropScreen, type CropShape, type ViewCropParams } from './ViewCropScreen';

export interface ViewRoutes {
  ViewCamera: { shape: CropShape };
  ViewCrop: ViewCropParams;
}

export const viewScreens: ScreenMap<ViewRoutes> = {
  ViewCamera: { component: ViewCameraScreen, options: IMMERSIVE_SCREEN_OPTIONS },
  ViewCrop: { component: ViewCropScreen, options: IMMERSIVE_SCREEN_OPTIONS },
};
