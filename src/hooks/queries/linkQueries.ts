import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { ExpiryDays } from '@/domain/link/linkRules';
import { readData } from '@/services/api/apiClient';
import { readAllPages } from '@/services/api/readAllPages';
import type { Link, LinkChange } from '@/services/api/types';

import { useServices, useStores } from '../useAppContext';
import { useAccountQuery, useAccountQueryKey, useInvalidateAccount } from './useAccountQuery';

export const LINK_REFRESH_INTERVAL_MS = 60_000;
export const PREPARING_REFRESH_INTERVAL_MS = 3_000;

/** Returns every link, newest first. It refetches sooner while `watchedLinkId` is being prepared. */
export function useLinks(watchedLinkId?: string) {
  const { api } = useServices();
  return useAccountQuery<Link[]>({
    segments: ['links'],
    fetchData: (signal) =>
      readAllPages((cursor) =>
        readData(api.client.GET('/links', { params: { query: { cursor } }, signal })),
      ),
    getRefetchIntervalMs: (links) => {
      const link = links?.find(({ id }) => id === watchedLinkId);
      const isPreparing = link?.status === 'active' && link.shareState === 'preparing';
      return isPreparing ? PREPARING_REFRESH_INTERVAL_MS : LINK_REFRESH_INTERVAL_MS;
    },
  });
}

export function useDailyViews(linkId: string) {
  const { api } = useServices();
  return useAccountQuery({
    segments: ['dailyViews', linkId],
    fetchData: (signal) =>
      readData(api.client.GET('/links/{id}/views', { params: { path: { id: linkId } }, signal })),
    getRefetchIntervalMs: () => LINK_REFRESH_INTERVAL_MS,
  });
}

interface NewLinks {
  modelIds: string[];
  expiryDays: ExpiryDays;
  viewLimit: number;
  /** Applies to a single link: each product has its own page in a shop. */
  buyUrl: string | null;
}

/** Creates one link for each model, or none when they would exceed the plan. */
export function useCreateLinks() {
  const { api } = useServices();
  return useLinkMutation(async ({ modelIds, buyUrl, ...limits }: NewLinks) => {
    const [modelId, ...otherModelIds] = modelIds;
    if (modelId !== undefined && otherModelIds.length === 0) {
      const body = { modelId, ...limits, buyUrl: buyUrl ?? undefined };
      return [await readData(api.client.POST('/links', { body }))];
    }
    return (await readData(api.client.POST('/links/batch', { body: { modelIds, ...limits } })))
      .items;
  });
}

export function useChangeLink(linkId: string) {
  const { api } = useServices();
  return useLinkMutation(async (body: LinkChange) => [
    await readData(api.client.PATCH('/links/{id}', { params: { path: { id: linkId } }, body })),
  ]);
}

export function useExtendLink(expiryDays: ExpiryDays) {
  const { api } = useServices();
  const body = { action: 'extend', expiryDays } as const;
  return useLinkMutation(async (id: string) => [
    await readData(api.client.PATCH('/links/{id}', { params: { path: { id } }, body })),
  ]);
}

export function useRevokeLink() {
  const { api } = useServices();
  return useLinkMutation(async (id: string) => [
    await readData(api.client.POST('/links/{id}/revoke', { params: { path: { id } } })),
  ]);
}

/** Puts the saved links in the list at once, and opens the upgrade sheet on a plan limit. */
function useLinkMutation<Input>(saveLinks: (input: Input) => Promise<Link[]>) {
  const queryClient = useQueryClient();
  const queryKey = useAccountQueryKey('links');
  const invalidateAccount = useInvalidateAccount();
  const { upgradePrompt } = useStores();

  return useMutation({
    mutationFn: saveLinks,
    async onSuccess(savedLinks) {
      // A refresh that started before the change would bring the old link back.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Link[]>(queryKey, (links = []) => mergeLinks(links, savedLinks));
    },
    onError(error) {
      upgradePrompt.getState().openForError(error);
    },
    onSettled: invalidateAccount,
  });
}

function mergeLinks(links: Link[], savedLinks: Link[]): Link[] {
  const addedLinks = savedLinks.filter((saved) => !links.some(({ id }) => id === saved.id));
  const updatedLinks = links.map((link) => savedLinks.find(({ id }) => id === link.id) ?? link);
  return [...addedLinks, ...updatedLinks];
}
