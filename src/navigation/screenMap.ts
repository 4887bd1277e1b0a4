import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** An area's pushed screens by route name. Each screen receives its route's params as props. */
export type ScreenMap<Routes> = {
  [Name in keyof Routes]: {
    component: ComponentType<Routes[Name] extends undefined ? object : NonNullable<Routes[Name]>>;
    options?: NativeStackNavigationOptions;
  };
};

/** For camera and canvas screens, where a swipe from the edge is part of the task. */
export const IMMERSIVE_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  gestureEnabled: false,
};
