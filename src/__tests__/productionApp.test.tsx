// Runs the production services and the JavaScript of their libraries, for iOS and for Android.
// Only native modules are mocked.
import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { createMemoryServer, type MemoryServer } from '../../dev/memory-server/memoryServer';
import { SERVER_URL, TEST_PASSWORD } from '../../dev/memory-server/state';
import { createNativeFetchModule } from '../../dev/testing/createNativeFetchModule';
import { fillField } from '../../dev/testing/fillField';
import { mockNativeModules } from '../../dev/testing/mockNativeModules';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const ASSET_URI = 'file:///mock/cache/asset';
const ASSET_BYTES = new Uint8Array([1, 2, 3]);
const keychain = new Map<string, string>();
const injectJavaScript = jest.fn();
let server: MemoryServer;
let launchUrl: string | null;

mockNativeModules({
  ExpoAppleAuthentication: { isAvailableAsync: async () => Platform.OS === 'ios' },
  ExpoAsset: { downloadAsync: async () => ASSET_URI },
  ExpoCamera: {
    requestCameraPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  },
  ExpoCrypto: { randomUUID },
  ExpoFetchModule: createNativeFetchModule((url, init) => server.fetch(url, init)),
  ExpoHaptics: { performHapticsAsync: async () => undefined },
  ExpoLinking: { getLinkingURL: () => launchUrl },
  ExpoMediaLibraryNext: { Asset: jest.fn(), Album: jest.fn(), Query: jest.fn() },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => keychain.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => keychain.delete(key),
  },
  RoomwrightBilling: {
    getActivePurchases: async () => [],
    getUnfinishedPurchases: async () => [],
  },
  SpatialAr: { isSupported: async () => true },
  // The scanners have no Kotlin side.
  ...(Platform.OS === 'ios' && {
    SpatialObjectCapture: { isSupported: async () => true },
    SpatialRoomCapture: { isSupported: async () => true },
  }),
});
// Expo reads the methods of a native view from its global registry.
globalThis.expo.modules.ExpoDomWebViewModule = {
  ViewPrototypes: { ExpoDomWebViewModule: { injectJavaScript } },
};
NativeModules.SourceCode.getConstants = () => ({ scriptURL: 'http://localhost:8081/index.bundle' });

// A phone has React Native's polyfills of these classes, and Hermes has no `Intl.PluralRules`.
const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
Object.assign(globalThis, { Headers, Request, Response });
Object.assign(Intl, { PluralRules: undefined });
process.env.EXPO_PUBLIC_API_URL = SERVER_URL;

// These load their native modules, so they come after the mocks.
const { File, Paths } = jest.requireActual('expo-file-system');
const { App } = jest.requireActual('@/App');
const { createDeviceServices } = jest.requireActual('@/services/device/createDeviceServices');
const { openTab, pressControl } = jest.requireActual('../../dev/testing/renderApp');

beforeEach(async () => {
  server = createMemoryServer();
  launchUrl = null;
  keychain.clear();
  injectJavaScript.mockClear();
  await AsyncStorage.clear();
  for (const entry of Paths.document.list()) entry.delete();
  new File(ASSET_URI).write(ASSET_BYTES);
});

async function launchApp() {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(<App services={createDeviceServices()} />);
  await screen.findAllByRole('button');
}

async function restartApp() {
  screen.unmount();
  await launchApp();
}

async function launchAsGuest() {
  await launchApp();
  await pressControl('Continue as guest');
  await screen.findByRole('tab', { name: 'Explore' });
}

async function signIn() {
  await pressControl('Sign in');
  await fillField('Email', 'pro@roomwright.test');
  await fillField('Password', TEST_PASSWORD);
  await pressControl('Sign in');
  await screen.findByRole('tab', { name: 'Explore' });
}

async function openPreviewWebView() {
  await pressControl('Alder armchair');
  const preview = await screen.findByRole('img', { name: '3D preview of Alder armchair' });
  return preview.findAll(({ props }) => 'injectedJavaScriptObject' in props)[0];
}

it('opens on onboarding at the first launch', async () => {
  await launchApp();

  expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeOnTheScreen();
});

it.each(['Models', 'View', 'Room Plan', 'Links'])('opens the %s tab', async (name) => {
  await launchAsGuest();

  await openTab(name);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

it('words a plural count without Intl.PluralRules', async () => {
  await launchAsGuest();

  expect(await screen.findByText(/^\d+ items$/)).toBeOnTheScreen();
});

it('stays signed in to the server after a restart', async () => {
  await launchApp();
  await signIn();

  await restartApp();
  await pressControl('Account');

  expect(await screen.findByText('pro@roomwright.test')).toBeOnTheScreen();
  await waitFor(() => expect(server.requests).toContain('GET /account'));
});

it('keeps a saved sample after a restart', async () => {
  await launchAsGuest();
  await pressControl('Alder armchair');
  await pressControl('Save to my Models');
  await screen.findByText('Alder armchair is in your Models.');

  await restartApp();
  await openTab('Models');

  expect(await screen.findByRole('button', { name: 'Alder armchair' })).toHaveAccessibilityValue({
    text: /On this phone/,
  });
});

it('loads the engine’s page in a WebView for a preview', async () => {
  await launchAsGuest();

  const webView = await openPreviewWebView();

  expect(webView.props.source.uri).toContain('EnginePage');
});

it('answers the engine’s page when it reads the model', async () => {
  await launchAsGuest();
  const webView = await openPreviewWebView();
  const call = { type: '$$native_action', data: { actionId: 'readModelChunk', args: [0] } };

  fireEvent(webView, 'message', { nativeEvent: { data: JSON.stringify(call) } });

  await waitFor(() =>
    expect(injectJavaScript).toHaveBeenCalledWith(
      expect.stringContaining(`"fileByteLength":${ASSET_BYTES.length}`),
    ),
  );
});

it('offers Settings when the camera is denied for good', async () => {
  await launchAsGuest();
  await pressControl('Alder armchair');

  await pressControl('Place in AR');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('enables object scanning only on iOS', async () => {
  await launchAsGuest();

  await openTab('Models');

  expect(
    await screen.findByRole('button', { name: 'Scan object', disabled: Platform.OS !== 'ios' }),
  ).toBeOnTheScreen();
});

it('opens a share link that arrived before the app had mounted', async () => {
  launchUrl = `${SERVER_URL}/v/abcdefghij`;

  await launchApp();

  await waitFor(() => expect(server.requests).toContain('POST /v/{slug}/open'));
});
