import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useStores } from '@/hooks/useAppContext';
import { ApiError } from '@/services/api/apiError';

export interface UploadProgress {
  name: string;
  position: number;
  total: number;
  fraction: number;
}

/** Uploads those of the given models that the server does not have yet, one after another. */
export function useModelUploads() {
  const { models, sync, upgradePrompt } = useStores();
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const { mutate, isPending, error } = useMutation({
    async mutationFn(modelIds: string[]) {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const pendingIds = modelIds.filter((id) => sync.getState().pendingModels.has(id));

      for (const [index, id] of pendingIds.entries()) {
        const name = models.getState().records.get(id)?.name ?? '';
        const onProgress = (fraction: number) => {
          setProgress({ name, position: index + 1, total: pendingIds.length, fraction });
        };
        onProgress(0);
        await sync.getState().uploadModel(id, { signal, onProgress });
        if (signal.aborted) throw new ApiError('cancelled', 'The uploads were cancelled');
      }
    },
    onError(uploadError) {
      upgradePrompt.getState().openForError(uploadError);
    },
  });

  return {
    uploadModels: mutate,
    cancelUploads: () => controllerRef.current?.abort(),
    isPending,
    progress: isPending ? progress : null,
    error,
  };
}
