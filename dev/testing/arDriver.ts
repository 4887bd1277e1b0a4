import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Vector3 } from '@/domain/ar/geometry';
import { scaleSize, type SizeCm } from '@/domain/length';

import type { FakeAr } from '../fakes/ar';
import type { FakeFileStorage } from '../fakes/fileStorage';
import { inspectModelBytes } from '../fakes/inspectModelBytes';
import { openTab, pressControl } from './renderApp';

/** Fires `events` at the gesture with this test ID, and waits for the AR view's answers. */
export async function fireGesture(testId: string, events: Record<string, number>[]): Promise<void> {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), events);
    await new Promise(setImmediate);
  });
}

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
  fireEvent.changeText(await screen.findByLabelText('Width'), '200');
  fireEvent.changeText(screen.getByLabelText('Length'), '300');
}

/** Opens the AR screen with the featured sample, an armchair. */
export async function openSampleInAr(): Promise<void> {
  await pressControl(/^Featured/);
  await pressControl('Place in AR');
}
