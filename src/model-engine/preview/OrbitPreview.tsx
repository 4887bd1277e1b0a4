import { useEffect, useEffectEvent, useRef, useState, type CSSProperties } from 'react';

import {
  serializeFailure,
  type EngineFailure,
  type FileChunk,
} from '@/domain/modelFile/engineProtocol';

import { receiveFile } from '../bridge/transferFile';
import type { DimensionLine, DimensionName } from './dimensionLines';
import { DimensionOverlay } from './DimensionOverlay';
import { createOrbitView, type OrbitView } from './orbitView';

/** The rest of the progress covers parsing and the first frame. */
const TRANSFER_PROGRESS_SHARE = 0.7;

/** Shows one file for its lifetime. Function props are calls across the bridge. */
export interface OrbitPreviewProps {
  mode: 'object' | 'room';
  labels?: Record<DimensionName, string>;
  insetTop: number;
  insetBottom: number;
  readModelChunk: (offset: number) => Promise<FileChunk>;
  onProgress: (fraction: number) => void;
  onLoad: () => void;
  onFailure: (failure: EngineFailure) => void;
}

export function OrbitPreview(props: OrbitPreviewProps) {
  const { mode, labels, insetTop, insetBottom } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const viewRef = useRef<OrbitView>(null);
  const [lines, setLines] = useState<DimensionLine[]>([]);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const lifetime = new AbortController();
    const reportFailure = (failure: EngineFailure) => {
      if (!lifetime.signal.aborted) getProps().onFailure(failure);
    };

    async function loadView(element: HTMLElement): Promise<void> {
      const view = createOrbitView(element, {
        mode,
        onLinesChange: setLines,
        onContextLost() {
          reportFailure({ code: 'engine_terminated', message: 'The WebGL context is lost' });
        },
      });
      viewRef.current = view;
      const buffer = await receiveFile(
        (offset) => {
          lifetime.signal.throwIfAborted();
          return getProps().readModelChunk(offset);
        },
        (fraction) => {
          getProps().onProgress(fraction * TRANSFER_PROGRESS_SHARE);
        },
      );
      await view.showModel(buffer);
      if (!lifetime.signal.aborted) getProps().onLoad();
    }

    loadView(container).catch((error: unknown) => {
      reportFailure(serializeFailure(error));
    });
    return () => {
      lifetime.abort();
      viewRef.current?.dispose();
      viewRef.current = null;
    };
  }, [mode]);

  useEffect(() => {
    viewRef.current?.setInsets(insetTop, insetBottom);
  }, [mode, insetTop, insetBottom]);

  return (
    <div style={styles.fill}>
      <div ref={containerRef} style={styles.fill} />
      {labels && <DimensionOverlay lines={lines} labels={labels} />}
    </div>
  );
}

const styles = {
  fill: { position: 'absolute', inset: 0, overflow: 'hidden', WebkitUserSelect: 'none' },
} satisfies Record<string, CSSProperties>;
