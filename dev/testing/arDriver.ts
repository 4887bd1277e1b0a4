import { screen } from '@testing-library/react-native';

import type { Vector3 } from '@/domain/ar/geometry';
import { scaleSize, type SizeCm } from '@/domain/length';

import type { FakeAr } from '../fakes/ar';
import type { FakeFileStorage } from '../fakes/fileStorage';
import { inspectModelBytes } from '../fakes/inspectModelBytes';
import { fillField } from './fillField';
import { fireGesture } from './fireGesture';
import { openTab, pressControl } from './renderApp';

export function tapPosition(ar: FakeAr, position: Vector3): Promise<void> {
  return fireGesture('ar-tap', [{ ...ar.getScreenPoint(position) }]);
}

/** Waits until the AR screen holds an item that the next tap places. */
export async function waitForPendingItem(): Promise<void> {
  await screen.findByRole('button', { name: 'Place here' });
}

/** Returns the size of each entity: that of its file, times its scale. */
export function measureEntities({
  ar,
  fileStorage,
}: {
  ar: FakeAr;
  fileStorage: FakeFileStorage;
}): Promise<SizeCm[]> {
  const sizes = ar.getEntities().map(async ({ fileUri, scale }) => {
    const bytes = fileStorage.readUri(fileUri);
    if (!bytes) throw new Error(`No file at fileUri "${fileUri}"`);
    return scaleSize((await inspectModelBytes(bytes)).sizeCm, scale);
  });
  return Promise.all(sizes);
}

/** Fills the View tab with a 200 × 300 cm rug from the camera. */
export async function draftRugFromCamera(): Promise<void> {
  await openTab('View');
  await pressControl('Rug', 'radio');
  await pressControl('Camera');
  await pressControl('Take photo');
  await pressControl('Use photo');
  await fillField('Width', '200');
  await fillField('Length', '300');
}

/** Opens the AR screen with the featured sample, an armchair. */
export async function openSampleInAr(): Promise<void> {
  await pressControl(/^Featured/);
  await pressControl('Place in AR');
}
