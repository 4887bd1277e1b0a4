import { act, screen, userEvent } from '@testing-library/react-native';

import { SETTINGS_URL } from '../../../dev/fakes/linking';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { CameraPermissionGate } from '../CameraPermissionGate';
import { Text } from '../Text';

function renderGate(cameraPermission: 'granted' | 'denied') {
  return renderComponent(
    <CameraPermissionGate reason="Scanning needs the camera.">
      <Text>Camera feed</Text>
    </CameraPermissionGate>,
    { cameraPermission },
  );
}

it('mounts its children once the camera is granted', async () => {
  renderGate('granted');

  expect(await screen.findByText('Camera feed')).toBeOnTheScreen();
});

it('shows the reason instead of its children when the camera is denied', async () => {
  renderGate('denied');

  expect(await screen.findByText('Scanning needs the camera.')).toBeOnTheScreen();
  expect(screen.queryByText('Camera feed')).toBeNull();
});

it('opens the system settings', async () => {
  const { services } = renderGate('denied');

  await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(services.linking.openedUrls).toEqual([SETTINGS_URL]);
});

it('mounts its children when the user returns from granting the camera', async () => {
  const { scenario } = renderGate('denied');
  await screen.findByText('Scanning needs the camera.');

  await act(async () => scenario.setState({ isForeground: false, cameraPermission: 'granted' }));
  await act(async () => scenario.setState({ isForeground: true }));

  expect(screen.getByText('Camera feed')).toBeOnTheScreen();
});
