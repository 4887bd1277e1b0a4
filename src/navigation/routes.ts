import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { AccountRoutes } from '@/screens/account/routes';
import type { ArRoutes } from '@/screens/ar/routes';
import type { AuthRoutes } from '@/screens/auth/routes';
import type { ExploreRoutes } from '@/screens/explore/routes';
import type { LinksRoutes } from '@/screens/links/routes';
import type { ModelsRoutes } from '@/screens/models/routes';
import type { RoomPlansRoutes } from '@/screens/room-plans/routes';
import type { ScanRoutes } from '@/screens/scan/routes';
import type { ViewRoutes } from '@/screens/view/routes';

export type TabName = 'Explore' | 'Models' | 'View' | 'RoomPlans' | 'Links';
export type TabRoutes = Record<TabName, undefined>;

interface AllRoutes
  extends
    AccountRoutes,
    ArRoutes,
    AuthRoutes,
    ExploreRoutes,
    LinksRoutes,
    ModelsRoutes,
    RoomPlansRoutes,
    ScanRoutes,
    ViewRoutes {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
}

/** React Navigation requires an index signature, which a mapped type has and an interface lacks. */
type RootRoutes = { [Name in keyof AllRoutes]: AllRoutes[Name] };

/** `useNavigation<RootNavigation>()` adds the stack's `replace`, `popTo` and `push`. */
export type RootNavigation = NativeStackNavigationProp<RootRoutes>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
