import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Circle, G, Line } from 'react-native-svg';

import { addVectors, createYawQuaternion } from '@/domain/ar/geometry';
import type { Sample } from '@/domain/sample/sample';
import type { ArService } from '@/services/ar';
import type { FileStorage } from '@/services/fileStorage';
import type { ModelEngine } from '@/services/modelEngine';
import { findSample } from '@/services/sampleCatalog';
import type { SampleFiles } from '@/services/sampleFiles';
import { COLORS } from '@/theme/colors';

import {
  createFakeObjectCapture,
  PHOTOS_PER_PASS,
  type FakeObjectCapture,
  type FakeObjectScanState,
} from '../fakes/objectCapture';
import type { ScenarioStore } from '../scenario';
import { ROOM } from '../simulated-ar/roomLayout';
import { listBoxEdges, SimulatedFeed, type Edge } from './SimulatedFeed';

interface SimulatedObjectCaptureOptions {
  scenario: ScenarioStore;
  /** The simulated room. */
  ar: ArService;
  fileStorage: FileStorage;
  modelEngine: ModelEngine;
  sampleFiles: SampleFiles;
}

const SAMPLE_ID = 'alder-armchair';
const PHOTO_INTERVAL_MS = 250;
const POSITION = { x: -0.8, y: ROOM.floorY, z: -2.2 };
const BOX_EDGES = listBoxEdges(
  addVectors(POSITION, { x: -0.46, y: 0, z: -0.46 }),
  addVectors(POSITION, { x: 0.46, y: 0.9, z: 0.46 }),
);
const NO_EDGES: readonly Edge[] = [];
const RING_RADIUS = 44;

/** An object scanner that photographs a sample armchair by itself, and returns it as a USDZ. */
export function createSimulatedObjectCapture(
  options: SimulatedObjectCaptureOptions,
): FakeObjectCapture {
  const { scenario, ar, fileStorage, modelEngine, sampleFiles } = options;
  const objectCapture = createFakeObjectCapture({
    scenario,
    fileStorage,
    Feed,
    async writeModel(outputPath, { signal, onProgress }) {
      const path = await sampleFiles.getModelPath(getSample());
      await modelEngine.convertModel(
        { path, outputPath, format: 'usdz', unitFactor: 1 },
        {
          signal,
          onProgress(fraction) {
            onProgress({ stage: 'texturing', fraction: (1 + fraction) / 2 });
          },
        },
      );
    },
  });

  function Feed({ status, passCaptureCount }: FakeObjectScanState) {
    const { width, height } = useWindowDimensions();
    const [fileUri, setFileUri] = useState<string>();
    // As on a phone, no photo is taken while the session has a complaint.
    const isShooting =
      status.state === 'capturing' && !status.isPassComplete && status.feedback.length === 0;

    useEffect(() => {
      void sampleFiles.getModelPath(getSample()).then((path) => {
        setFileUri(fileStorage.getUri(path));
      });
    }, []);

    useEffect(() => {
      if (!isShooting) return;
      const timer = setTimeout(() => {
        objectCapture.takePhotos(1).catch(() => {
          objectCapture.failCapture('capture_storage_full');
        });
      }, PHOTO_INTERVAL_MS);
      return () => {
        clearTimeout(timer);
      };
    }, [isShooting, status.captureCount]);

    // The armchair turns, since the camera cannot walk around it.
    const orientation = createYawQuaternion((2 * Math.PI * passCaptureCount) / PHOTOS_PER_PASS);
    const pose = { id: SAMPLE_ID, scale: 1, position: POSITION, orientation };
    return (
      <SimulatedFeed
        ar={ar}
        entities={fileUri === undefined ? [] : [{ ...pose, fileUri }]}
        edges={status.state === 'detecting' ? BOX_EDGES : NO_EDGES}
      >
        {status.state === 'ready' && (
          <Circle cx={width / 2} cy={height / 2} r={6} fill={COLORS.dark.qrBackground} />
        )}
        {status.state === 'capturing' && (
          <CoverageRing x={width / 2} y={height * 0.26} filledCount={passCaptureCount} />
        )}
      </SimulatedFeed>
    );
  }

  return objectCapture;
}

function CoverageRing({ x, y, filledCount }: { x: number; y: number; filledCount: number }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={RING_RADIUS + 8} fill={COLORS.dark.overlay} />
      {Array.from({ length: PHOTOS_PER_PASS }, (_, index) => (
        <Line
          key={index}
          y1={-RING_RADIUS}
          y2={index < filledCount ? 16 - RING_RADIUS : 7 - RING_RADIUS}
          transform={`rotate(${(360 * index) / PHOTOS_PER_PASS})`}
          stroke={index < filledCount ? COLORS.dark.textPrimary : COLORS.dark.borderStrong}
          strokeWidth={3}
          strokeLinecap="round"
        />
      ))}
    </G>
  );
}

function getSample(): Sample {
  const sample = findSample(SAMPLE_ID);
  if (!sample) throw new Error(`No sample with id "${SAMPLE_ID}"`);
  return sample;
}
