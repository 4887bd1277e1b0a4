import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { EngineJobOptions } from '@/services/modelEngine';

type Job = (options: Required<EngineJobOptions>) => Promise<void>;

/** Runs one job at a time with progress. Unmounting aborts the job's signal. */
export function useCancellableJob() {
  const controller = useRef<AbortController>(null);
  const [progress, setProgress] = useState(0);
  const { mutate, isPending, error } = useMutation({
    mutationFn(job: Job) {
      controller.current = new AbortController();
      setProgress(0);
      return job({ signal: controller.current.signal, onProgress: setProgress });
    },
  });

  useEffect(() => () => controller.current?.abort(), []);

  return { runJob: (job: Job) => mutate(job), isRunning: isPending, progress, error };
}
