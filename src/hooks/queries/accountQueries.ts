import { useQuery } from '@tanstack/react-query';

import { readData, type ApiClient } from '@/services/api/apiClient';

import { useServices } from '../useAppContext';
import { useAccountQuery, useAccountQueryKey } from './useAccountQuery';

export function useAccount() {
  const { api } = useServices();
  return useAccountQuery({
    segments: ['summary'],
    fetchData: (signal) => fetchAccount(api, signal),
  });
}

/** For components outside a screen, which have no focus to follow. It fetches once, on mount. */
export function useAccountOutsideScreen() {
  const { api } = useServices();
  return useQuery({
    queryKey: useAccountQueryKey('summary'),
    queryFn: ({ signal }) => fetchAccount(api, signal),
  }).data;
}

function fetchAccount(api: ApiClient, signal: AbortSignal) {
  return readData(api.client.GET('/account', { signal }));
}

/** Returns every plan's limits, from the smallest plan to the largest. */
export function useSubscriptionPlans() {
  const { api } = useServices();
  return useQuery({
    queryKey: useAccountQueryKey('plans'),
    queryFn: async ({ signal }) =>
      (await readData(api.publicClient.GET('/plans', { signal }))).items,
  });
}

/** Returns the app store's prices. */
export function useStorePlans() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['storePlans'], queryFn: () => billing.getPlans() });
}
