import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ArItem } from '@/domain/ar/arItem';
import type { ArSource } from '@/domain/ar/arSource';
import type { ModelFormat } from '@/domain/modelFile/modelFormat';
import { useServices, useStores } from '@/hooks/useAppContext';
import type { EngineJobOptions } from '@/services/modelEngine';

import { loadArItem } from './loadArItem';

export type LoadState =
  | { status: 'idle' }
  | { status: 'loading'; fraction: number }
  | { status: 'failed'; error: unknown };

interface ArItemLoader {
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

  const startLoad = useEffectEvent((source: ArSource, jobOptions: EngineJobOptions) =>
    loadArItem(source, {
      services,
      stores,
      format,
      jobOptions,
      getModeName: (mode) => t(`view.modes.${mode}`),
    }),
  );
  const reportLoad = useEffectEvent(onLoad);

  useEffect(() => {
    if (!request) return;
    const abortController = new AbortController();
    const { signal } = abortController;

    function onProgress(fraction: number): void {
      if (!signal.aborted) setState({ status: 'loading', fraction });
    }

    startLoad(request.source, { signal, onProgress }).then(
      (item) => {
        if (signal.aborted) return;
        setState({ status: 'idle' });
        reportLoad(item);
      },
      (error: unknown) => {
        if (!signal.aborted) setState({ status: 'failed', error });
      },
    );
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
