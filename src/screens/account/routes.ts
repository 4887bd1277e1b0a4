import type { ScreenMap } from '@/navigation/screenMap';
import type { PlanId } from '@/services/api/types';

import { AccountScreen } from './AccountScreen';
import { ApiKeysScreen } from './ApiKeysScreen';
import { PlansScreen } from './PlansScreen';

export interface AccountRoutes {
  Account: undefined;
  Plans: { planId?: PlanId } | undefined;
  ApiKeys: undefined;
}

export const accountScreens: ScreenMap<AccountRoutes> = {
  Account: { component: AccountScreen },
  Plans: { component: PlansScreen },
  ApiKeys: { component: ApiKeysScreen },
};
