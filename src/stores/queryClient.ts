import { dehydrate, hydrate, QueryClient, type DehydratedState } from '@tanstack/react-query';

import type { KeyValueStore } from '@/services/keyValueStore';

import type { ConnectivityStore } from './connectivityStore';
import type { SessionStore } from './sessionStore';

/** Raise the version when a cached response changes shape. */
const STORAGE_KEY = 'queryCache.v1';

export function createQueryClient(): QueryClient {
  // The connectivity store decides what "offline" means, and screens offer their own retry.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...options, gcTime: Infinity },
      mutations: { ...options, gcTime: 0 },
    },
  });
}

/** Queries under this prefix are saved for offline reading. */
export function createAccountQueryKey(ownerId: string, ...segments: string[]) {
  return ['account', ownerId, ...segments] as const;
}

interface QueryCacheDependencies {
  queryClient: QueryClient;
  session: SessionStore;
  connectivity: ConnectivityStore;
  keyValueStore: KeyValueStore;
}

/** Loads the saved queries. Call it before the first screen renders. */
export async function restoreQueryCache({ queryClient, keyValueStore }: QueryCacheDependencies) {
  // Android cannot read a value above 2 MB, and a lost cache must not keep the app from opening.
  const stored = await keyValueStore.getItem(STORAGE_KEY).catch(() => null);
  if (stored) hydrate(queryClient, JSON.parse(stored) as DehydratedState);
}

/**
 * Saves the signed-in account's queries, drops them at sign-out, and refetches after a
 * reconnection. Returns the function that stops it.
 */
export function startQueryCache({
  queryClient,
  session,
  connectivity,
  keyValueStore,
}: QueryCacheDependencies): () => void {
  function saveQueries() {
    const { ownerId } = session.getState();
    const state = dehydrate(queryClient, {
      shouldDehydrateQuery: ({ queryKey: [scope, queryOwnerId], state: { status } }) =>
        scope === 'account' && queryOwnerId === ownerId && status !== 'pending',
      shouldDehydrateMutation: () => false,
    });
    // A query whose last refetch failed still holds the last known data.
    const queries = state.queries
      .filter((query) => query.state.data !== undefined)
      .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }));
    // The copy is a cache: after a failed write, only offline reading is out of date.
    keyValueStore
      .setItem(STORAGE_KEY, JSON.stringify({ ...state, queries }))
      .catch(() => undefined);
  }

  const unsubscribers = [
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') saveQueries();
    }),
    session.subscribe(({ ownerId }, previous) => {
      if (ownerId === previous.ownerId || previous.status === 'loading') return;
      queryClient.removeQueries({ queryKey: createAccountQueryKey(previous.ownerId) });
      saveQueries();
    }),
    connectivity.subscribe(({ isOnline }, previous) => {
      if (isOnline && !previous.isOnline)
        void queryClient.invalidateQueries({ queryKey: ['account'] });
    }),
  ];
  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
