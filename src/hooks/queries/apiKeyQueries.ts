import { useMutation } from '@tanstack/react-query';

import { readData } from '@/services/api/apiClient';

import { useServices } from '../useAppContext';
import { useAccountQuery, useInvalidateAccount } from './useAccountQuery';

export function useApiKeys() {
  const { api } = useServices();
  return useAccountQuery({
    segments: ['apiKeys'],
    fetchData: async (signal) => (await readData(api.client.GET('/api-keys', { signal }))).items,
  });
}

/** The result holds the secret. Mutations are never saved, so it stays in memory only. */
export function useCreateApiKey() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (name: string) => readData(api.client.POST('/api-keys', { body: { name } })),
    onSettled: useInvalidateAccount(),
  });
}

export function useRevokeApiKey() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (id: string) => api.client.DELETE('/api-keys/{id}', { params: { path: { id } } }),
    onSettled: useInvalidateAccount(),
  });
}
