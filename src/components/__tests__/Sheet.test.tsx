import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform } from 'react-native';

import { renderComponent } from '../../../dev/testing/renderComponent';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

function renderSheet({ isVisible = true } = {}) {
  const onClose = jest.fn();
  renderComponent(
    <Sheet title="Sort by" isVisible={isVisible} onClose={onClose}>
      <Text>Newest</Text>
    </Sheet>,
  );
  return { onClose };
}

afterEach(() => jest.restoreAllMocks());

it('does not mount its content while it is closed', () => {
  renderSheet({ isVisible: false });

  expect(screen.queryByText('Newest')).toBeNull();
});

it('closes with its Close button', () => {
  const { onClose } = renderSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes with VoiceOver’s escape gesture', () => {
  const { onClose } = renderSheet();

  fireEvent(screen.getByText('Newest'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes with Android’s back button', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { onClose } = renderSheet();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('dismisses a keyboard that is open when it appears', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
