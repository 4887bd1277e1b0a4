import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useAppContext';
import { accountScreens } from '@/screens/account/routes';
import { arScreens } from '@/screens/ar/routes';
import { OnboardingScreen } from '@/screens/auth/OnboardingScreen';
import { authScreens } from '@/screens/auth/routes';
import { exploreScreens } from '@/screens/explore/routes';
import { linksScreens } from '@/screens/links/routes';
import { modelsScreens } from '@/screens/models/routes';
import { roomPlansScreens } from '@/screens/room-plans/routes';
import { scanScreens } from '@/screens/scan/routes';
import { viewScreens } from '@/screens/view/routes';

import { renderScreenLayout } from './ScreenErrorBoundary';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, which takes over orbiting a 3D preview.
  fullScreenGestureEnabled: false,
};

const MAIN_SCREENS = {
  ...accountScreens,
  ...arScreens,
  ...exploreScreens,
  ...linksScreens,
  ...modelsScreens,
  ...roomPlansScreens,
  ...scanScreens,
  ...viewScreens,
};

interface ScreenEntry {
  component: unknown;
  options?: NativeStackNavigationOptions;
}

function renderScreens(screens: Record<string, ScreenEntry>) {
  return Object.entries(screens).map(([name, { component, options }]) => {
    // `ScreenMap` has checked each component against its route's params.
    const ScreenComponent = component as ComponentType<object>;
    return (
      <Stack.Screen key={name} name={name} options={options}>
        {({ route }) => <ScreenComponent {...route.params} />}
      </Stack.Screen>
    );
  });
}

export function RootNavigator() {
  const status = useStore(useStores().session, (session) => session.status);
  const isOnboarding = status === 'onboarding';

  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={SCREEN_OPTIONS}>
      {isOnboarding ? (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      ) : (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      )}
      {/* A changed key closes every pushed screen, so that none outlives a sign-out. */}
      <Stack.Group navigationKey={isOnboarding ? 'onboarding' : 'main'}>
        {renderScreens(MAIN_SCREENS)}
        {status !== 'signedIn' && renderScreens(authScreens)}
      </Stack.Group>
    </Stack.Navigator>
  );
}
