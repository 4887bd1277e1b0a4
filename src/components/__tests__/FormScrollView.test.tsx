import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';

import { FormScrollView } from '../FormScrollView';

const FRAME = { top: 100, height: 300 };

function createMeasuredView({ top, height }: typeof FRAME) {
  return {
    measureInWindow: (onMeasure: (...rectangle: number[]) => void) =>
      onMeasure(0, top, 390, height),
  };
}

/** Returns the native `scrollTo` of a scroll view at offset 20. */
function renderWithFocusedField(field: typeof FRAME) {
  render(<FormScrollView testID="form" />);
  const { instance } = screen.UNSAFE_getByType(ScrollView);
  const scrollTo = jest.fn();
  Object.assign(instance, { scrollTo, getNativeScrollRef: () => createMeasuredView(FRAME) });

  const form = screen.getByTestId('form');
  fireEvent.scroll(form, { nativeEvent: { contentOffset: { y: 20 } } });
  fireEvent(form, 'focus', { target: createMeasuredView(field), stopPropagation: jest.fn() });
  return scrollTo;
}

function openKeyboard() {
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400 } });
}

it('scrolls a covered field and the room for its error into view', () => {
  const scrollTo = renderWithFocusedField({ top: 450, height: 50 });

  openKeyboard();

  expect(scrollTo).toHaveBeenCalledWith({ y: 168 });
});

it('scrolls to the top of a field that is taller than the frame', () => {
  const scrollTo = renderWithFocusedField({ top: 450, height: 500 });

  openKeyboard();

  expect(scrollTo).toHaveBeenCalledWith({ y: 370 });
});

it('does not scroll for a visible field', () => {
  const scrollTo = renderWithFocusedField({ top: 150, height: 50 });

  openKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});

it('does not scroll after the field has lost focus', () => {
  const scrollTo = renderWithFocusedField({ top: 450, height: 50 });
  fireEvent(screen.getByTestId('form'), 'blur');

  openKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});
