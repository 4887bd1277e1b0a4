import { useQuery, useQueryClient } from '@tanstack/react-query';

import { readData } from '@/services/api/apiClient';

import { useServices } from '../useAppContext';
import { PREPARING_REFRESH_INTERVAL_MS } from './linkQueries';

/** Opens a shared link as a visitor, which the server counts as a view. */
export function useOpenedLink(slug: string) {
  const { api, idGenerator } = useServices();
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: ['openedLink', slug],
    async queryFn({ signal }) {
      // Cached until the app exits, so that a launch counts like one browser session.
      const visitorId = await queryClient.query({
        queryKey: ['visitorId'],
        queryFn: idGenerator.createId,
        staleTime: 'static',
      });
      return readData(
        api.publicClient.POST('/v/{slug}/open', {
          params: { path: { slug } },
          body: { visitorId },
          signal,
        }),
      );
    },
    refetchInterval: ({ state }) =>
      state.data?.state === 'preparing' && PREPARING_REFRESH_INTERVAL_MS,
    // The file URLs expire, and a link can end between two openings.
    gcTime: 0,
  });
}
