import { useEffect, useEffectEvent, useImperativeHandle, type ComponentType } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import {
  INITIAL_CAPTURE_STATUS,
  type CaptureFeedback,
  type CaptureStatus,
} from '@/domain/scan/objectScanFlow';
import { ScanError, type CaptureErrorCode } from '@/domain/scan/scanError';
import type { FileStorage } from '@/services/fileStorage';
import type {
  ObjectCapture,
  ObjectCaptureViewHandle,
  ObjectCaptureViewProps,
  ReconstructionOptions,
} from '@/services/objectCapture';

import { createUsdz } from '../factories/glb';
import type { ScenarioStore } from '../scenario';

export const PHOTOS_PER_PASS = 36;

export interface FakeObjectScanState {
  status: CaptureStatus;
  passCaptureCount: number;
}

export interface FakeObjectCapture extends ObjectCapture {
  /** Writes photos one at a time, and stops early when the capture ends. */
  takePhotos: (count: number) => Promise<void>;
  giveFeedback: (feedback: CaptureFeedback[]) => void;
  failCapture: (code: CaptureErrorCode) => void;
  /** Holds reconstructions at 50% until the returned function is called. */
  holdReconstruction: () => () => void;
}

interface FakeObjectCaptureOptions {
  scenario: ScenarioStore;
  fileStorage: FileStorage;
  /** Draws the camera image. */
  Feed?: ComponentType<FakeObjectScanState>;
  /** Defaults to writing a USDZ of a box. */
  writeModel?: (outputPath: string, options: ReconstructionOptions) => Promise<void>;
}

const INITIAL_STATE: FakeObjectScanState = {
  status: { ...INITIAL_CAPTURE_STATUS, state: 'ready' },
  passCaptureCount: 0,
};

export function writeFakePhoto(fileStorage: FileStorage, directory: string, index: number) {
  return fileStorage.writeBytes(`${directory}/IMG_${index}.HEIC`, new Uint8Array(16));
}

/** With `scanOutcome: 'failure'`, reconstruction fails. */
export function createFakeObjectCapture(options: FakeObjectCaptureOptions): FakeObjectCapture {
  const { scenario, fileStorage, Feed } = options;
  const writeModel = options.writeModel ?? ((path) => fileStorage.writeBytes(path, createUsdz()));
  const store = createStore(() => INITIAL_STATE);
  const mountedProps = new Set<ObjectCaptureViewProps>();
  let hold = Promise.resolve();

  function setStatus(changes: Partial<CaptureStatus>): Promise<void> {
    store.setState(({ status }) => ({ status: { ...status, ...changes } }));
    return Promise.resolve();
  }

  const handle: ObjectCaptureViewHandle = {
    async startDetecting() {
      if (scenario.getState().isTrackingLost) return false;
      await setStatus({ state: 'detecting' });
      return true;
    },
    resetDetection: () => setStatus({ state: 'ready' }),
    startCapturing: () => setStatus({ state: 'capturing' }),
    beginPass(isFlipped) {
      store.setState({ passCaptureCount: 0 });
      return setStatus({ state: isFlipped ? 'ready' : 'capturing', isPassComplete: false });
    },
    async finish() {
      await setStatus({ state: 'finishing' });
      await setStatus({ state: 'completed' });
    },
  };

  function ObjectCaptureView(props: ObjectCaptureViewProps) {
    const { ref, style } = props;
    const state = useStore(store);
    const isTrackingLimited = useStore(scenario, ({ isTrackingLost }) => isTrackingLost);
    const onStatusChange = useEffectEvent(props.onStatusChange);
    useImperativeHandle(ref, () => handle, []);
    useEffect(() => {
      mountedProps.add(props);
      return () => void mountedProps.delete(props);
    }, [props]);
    useEffect(() => {
      onStatusChange({ ...state.status, isTrackingLimited });
    }, [state.status, isTrackingLimited]);
    useEffect(
      () => () => {
        store.setState(INITIAL_STATE);
      },
      [],
    );
    return (
      <View testID="object-capture-view" style={style}>
        {Feed && <Feed {...state} />}
      </View>
    );
  }

  return {
    isSupported: () => Promise.resolve(scenario.getState().hasLidar),
    ObjectCaptureView,
    async reconstruct({ directories, outputPath }, jobOptions) {
      const { signal, onProgress } = jobOptions;
      if (!(await fileStorage.exists(directories.images))) {
        throw new ScanError('scan_processing_failed', `No photos in "${directories.images}"`);
      }
      onProgress({ stage: 'meshing', fraction: 0.5 });
      await new Promise((resolve) => {
        signal.addEventListener('abort', resolve);
        void hold.then(resolve);
      });
      await writeModel(outputPath, jobOptions);
      if (signal.aborted || scenario.getState().scanOutcome === 'failure') {
        throw new ScanError('scan_processing_failed', 'Simulated failure or cancellation');
      }
    },
    async takePhotos(count) {
      for (let index = 0; index < count; index += 1) {
        const [props] = mountedProps;
        const { status, passCaptureCount } = store.getState();
        if (!props || status.state !== 'capturing') return;
        await writeFakePhoto(fileStorage, props.directories.images, status.captureCount);
        store.setState({ passCaptureCount: passCaptureCount + 1 });
        await setStatus({
          captureCount: status.captureCount + 1,
          isPassComplete: passCaptureCount + 1 >= PHOTOS_PER_PASS,
        });
      }
    },
    giveFeedback: (feedback) => void setStatus({ feedback }),
    failCapture(code) {
      for (const props of mountedProps)
        props.onCaptureError({ code, message: 'Simulated failure' });
    },
    holdReconstruction() {
      let release: (() => void) | undefined;
      hold = new Promise((resolve) => {
        release = resolve;
      });
      return () => release?.();
    },
  };
}
