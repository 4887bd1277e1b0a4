import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { MODEL_BACKDROP_COLOR } from '@/domain/modelFile/builtModels';
import { deserializeFailure, type EngineFailure } from '@/domain/modelFile/engineProtocol';
import EnginePage from '@/model-engine/EnginePage';

import type { ModelPreviewProps } from '../modelEngine';
import { readFileChunk, type EngineStorage } from './readModelFile';

interface EnginePreviewProps extends ModelPreviewProps {
  storage: EngineStorage;
}

/** The React Native end of the orbit view. Key it by `path`: a page shows one file. */
export function EnginePreview(props: EnginePreviewProps) {
  const { storage, path, mode = 'object', contentInsets, onProgress, onLoad, onError } = props;
  // The bridge reduces an error to its message, so a storage error is kept on this side.
  const storageErrorRef = useRef<unknown>(null);

  async function readModelChunk(offset: number) {
    try {
      return await readFileChunk(storage, path, offset);
    } catch (error) {
      storageErrorRef.current = error;
      throw error;
    }
  }

  function reportFailure(failure: EngineFailure): void {
    onError?.(storageErrorRef.current ?? deserializeFailure(failure));
  }

  function reportTermination(): void {
    reportFailure({ code: 'engine_terminated', message: 'The preview page terminated' });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={props.accessibilityLabel}
      style={[styles.preview, props.style ?? styles.fill]}
    >
      <EnginePage
        purpose="preview"
        mode={mode}
        labels={props.dimensionLabels}
        insetTop={contentInsets?.top ?? 0}
        insetBottom={contentInsets?.bottom ?? 0}
        readModelChunk={readModelChunk}
        onProgress={(fraction) => onProgress?.(fraction)}
        onLoad={() => {
          onProgress?.(1);
          onLoad?.();
        }}
        onFailure={reportFailure}
        dom={{
          scrollEnabled: false,
          bounces: false,
          contentInsetAdjustmentBehavior: 'never',
          onContentProcessDidTerminate: reportTermination,
          onRenderProcessGone: reportTermination,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { backgroundColor: MODEL_BACKDROP_COLOR, overflow: 'hidden' },
  fill: { flex: 1 },
});
