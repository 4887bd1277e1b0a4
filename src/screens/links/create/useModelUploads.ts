import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useStores } from '@/hooks/useAppContext';
import { ApiError } from '@/services/api/apiError';

export interface UploadProgress {
  modelId: string;
  position: number;
  total: number;
}

/** Uploads those of the given models that the server does not have yet, one after another. */
export function useModelUploads() {
  const { sync, upgradePrompt } = useStores();
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const { mutate, isPending, error } = useMutation({
    async mutationFn(modelIds: string[]) {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setProgress(null);
      const pendingIds = modelIds.filter((id) => sync.getState().pendingModels.has(id));

      for (const [index, modelId] of pendingIds.entries()) {
        setProgress({ modelId, position: index + 1, total: pendingIds.length });
        await sync.getState().uploadModel(modelId, { signal });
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
