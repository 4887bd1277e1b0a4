import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@/components/Text';

import { renderComponent } from '../../../dev/testing/renderComponent';
import { ScreenErrorBoundary } from '../ScreenErrorBoundary';

function renderFailingScreen() {
  const fault = { isActive: true };
  function FailingScreen() {
    if (fault.isActive) throw new Error('The render failed');
    return <Text>Screen content</Text>;
  }
  renderComponent(
    <ScreenErrorBoundary>
      <FailingScreen />
    </ScreenErrorBoundary>,
  );
  return fault;
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

it('replaces a screen that throws with a message', () => {
  renderFailingScreen();

  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
});

it('renders the screen again on retry', () => {
  const fault = renderFailingScreen();
  fault.isActive = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});
