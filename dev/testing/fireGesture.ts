import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Fires one whole gesture, from its first event to its last, and waits for its async handlers. */
export async function fireGesture(testId: string, events: Record<string, number>[]): Promise<void> {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), events);
    await new Promise(setImmediate);
  });
}
