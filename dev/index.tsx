import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { DevApp, type DevEnvironment } from './DevApp';

// Several device libraries throw on import in a browser, so only one side is evaluated.
async function startEnvironment(): Promise<DevEnvironment> {
  if (Platform.OS === 'web') {
    const { startBrowserPreview } = await import('./browser/startBrowserPreview');
    return startBrowserPreview();
  }
  const { startPhoneEnvironment } = await import('./phone/startPhoneEnvironment');
  return startPhoneEnvironment();
}

const environment = startEnvironment();

registerRootComponent(() => <DevApp environment={environment} />);
