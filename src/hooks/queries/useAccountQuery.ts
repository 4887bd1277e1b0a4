import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { ApiError } from '@/services/api/apiError';
import { createAccountQueryKey } from '@/stores/queryClient';

import { useServices, useStores } from '../useAppContext';
import { useIsOnline } from '../useIsOnline';

export function useAccountQueryKey(...segments: string[]) {
  const ownerId = useStore(useStores().session, (session) => session.ownerId);
  return createAccountQueryKey(ownerId, ...segments);
}

export function useIsSignedIn(): boolean {
  return useStore(useStores().session, (session) => session.status === 'signedIn');
}

/** Returns a function that refetches every query of the signed-in account. */
export function useInvalidateAccount(): () => void {
  const queryClient = useQueryClient();
  const queryKey = useAccountQueryKey();
  return () => void queryClient.invalidateQueries({ queryKey });
}

interface AccountQueryOptions<Data> {
  segments: string[];
  fetchData: (signal: AbortSignal) => Promise<Data>;
  getRefetchIntervalMs?: (data: Data | undefined) => number;
}

/**
 * Reads the signed-in account's server state for a screen. It fetches each time the screen becomes
 * visible and never while it is hidden, and offline it returns the last known data.
 */
export function useAccountQuery<Data>({
  segments,
  fetchData,
  getRefetchIntervalMs,
}: AccountQueryOptions<Data>) {
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const { data, error, refetch } = useQuery({
    queryKey: useAccountQueryKey(...segments),
    queryFn: ({ signal }) => fetchData(signal),
    enabled: isSignedIn && isOnline && isVisible,
    refetchInterval: (query) => getRefetchIntervalMs?.(query.state.data) ?? false,
  });

  const isUnavailable = !isOnline && data === undefined;
  return {
    data,
    error: isUnavailable ? new ApiError('network_error', 'Offline with no cached data') : error,
    refetch,
  };
}

function useIsScreenVisible(): boolean {
  const { appLifecycle } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => appLifecycle.subscribe(setIsForeground), [appLifecycle]);
  return useIsFocused() && isForeground;
}
