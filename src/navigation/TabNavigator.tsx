import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ExploreScreen } from '@/screens/explore/ExploreScreen';
import { LinksScreen } from '@/screens/links/LinksScreen';
import { ModelsScreen } from '@/screens/models/ModelsScreen';
import { RoomPlansScreen } from '@/screens/room-plans/RoomPlansScreen';
import { ViewScreen } from '@/screens/view/ViewScreen';

import { GlassTabBar } from './GlassTabBar';
import type { TabRoutes } from './routes';
import { renderScreenLayout } from './ScreenErrorBoundary';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(props) => <GlassTabBar {...props} />}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Models" component={ModelsScreen} />
      <Tab.Screen name="View" component={ViewScreen} />
      <Tab.Screen name="RoomPlans" component={RoomPlansScreen} />
      <Tab.Screen name="Links" component={LinksScreen} />
    </Tab.Navigator>
  );
}
