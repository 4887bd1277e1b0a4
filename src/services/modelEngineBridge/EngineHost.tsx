import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import EnginePage from '@/model-engine/EnginePage';

import type { JobQueue } from './jobQueue';

/** Mounts the engine's page at the first job, so that it costs nothing at launch. */
export function EngineHost({ queue }: { queue: JobQueue }) {
  const pageId = useStore(queue.pageStore, (state) => state.pageId);
  if (pageId === 0) return null;

  // Android cannot reuse a WebView whose renderer is gone, so the page is mounted again by `key`.
  const reportTermination = () => {
    queue.reportTermination();
  };
  return (
    <View style={styles.host} aria-hidden testID="engine-host">
      <EnginePage
        key={pageId}
        purpose="jobs"
        {...queue.bridge}
        dom={{
          onContentProcessDidTerminate: reportTermination,
          onRenderProcessGone: reportTermination,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS suspends a WebView that is hidden or has no area.
  host: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
