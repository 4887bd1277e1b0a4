import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { Toast } from '@/stores/toastStore';

import { renderComponent } from '../../../dev/testing/renderComponent';
import { ToastHost } from '../ToastHost';

const SUCCESS_VISIBLE_MS = 3500;

function renderToastHost() {
  const { stores } = renderComponent(<ToastHost />);
  return (toast: Toast) => act(() => stores.toasts.setState({ toast }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('announces a toast to screen readers', () => {
  const showToast = renderToastHost();

  showToast({ message: 'Plan saved', tone: 'success' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Plan saved');
});

it('hides a toast after its timeout', () => {
  const showToast = renderToastHost();
  showToast({ message: 'Saved', tone: 'success' });

  act(() => jest.advanceTimersByTime(SUCCESS_VISIBLE_MS));

  expect(screen.queryByText('Saved')).toBeNull();
});

it('restarts the timeout for a toast that replaces another', () => {
  const showToast = renderToastHost();
  showToast({ message: 'Saved', tone: 'success' });
  act(() => jest.advanceTimersByTime(SUCCESS_VISIBLE_MS - 1));

  showToast({ message: 'Copied', tone: 'success' });
  act(() => jest.advanceTimersByTime(SUCCESS_VISIBLE_MS - 1));

  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

it('runs the action of a toast and hides it', () => {
  const showToast = renderToastHost();
  const onPress = jest.fn();
  showToast({ message: 'Deleted', tone: 'info', action: { label: 'Undo', onPress } });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});
