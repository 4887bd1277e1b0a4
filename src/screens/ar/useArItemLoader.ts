import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ArItem } from '@/domain/ar/arItem';
import type { ArSource } from '@/domain/ar/arSource';
import type { ModelFormat } from '@/domain/modelFile/modelFormat';
import { useServices, useStores } from '@/hooks/useAppContext';

import { loadArItem } from './loadArItem';

export type LoadState =
  | { status: 'idle' }
  | { status: 'loading'; fraction: number }
  | { status: 'failed'; error: unknown };

export interface ArItemLoader {
  state: LoadState;
  /** Cancels the current load and starts another. */
  load: (source: ArSource) => void;
  retry: () => void;
  cancel: () => void;
}

const LOADING: LoadState = { status: 'loading', fraction: 0 };

/** Loads `initialSource` on mount, and one source at a time after that. */
export function useArItemLoader(
  initialSource: ArSource,
  format: ModelFormat,
  onLoad: (item: ArItem) => void,
): ArItemLoader {
  const { t } = useTranslation();
  const services = useServices();
  const stores = useStores();
  // A new object restarts the effect, also for the same source.
  const [request, setRequest] = useState<{ source: ArSource } | null>({ source: initialSource });
  const [state, setState] = useState<LoadState>(LOADING);

  const runLoad = useEffectEvent(async (source: ArSource, signal: AbortSignal) => {
    function onProgress(fraction: number): void {
      if (!signal.aborted) setState({ status: 'loading', fraction });
    }

    try {
      const item = await loadArItem(source, {
        services,
        stores,
        format,
        jobOptions: { signal, onProgress },
        getModeName: (mode) => t(`view.modes.${mode}`),
      });
      if (signal.aborted) return;
      setState({ status: 'idle' });
      onLoad(item);
    } catch (error) {
      if (!signal.aborted) setState({ status: 'failed', error });
    }
  });

  useEffect(() => {
    if (!request) return;
    const abortController = new AbortController();
    void runLoad(request.source, abortController.signal);
    return () => {
      abortController.abort();
    };
  }, [request]);

  function load(source: ArSource): void {
    setState(LOADING);
    setRequest({ source });
  }

  return {
    state,
    load,
    retry() {
      load(request?.source ?? initialSource);
    },
    cancel() {
      setState({ status: 'idle' });
      setRequest(null);
    },
  };
}
