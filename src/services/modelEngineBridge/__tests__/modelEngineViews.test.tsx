import { act, render, screen } from '@testing-library/react-native';

import { createFakeFileStorage } from '../../../../dev/fakes/fileStorage';
import { createDeviceModelEngine } from '../../device/modelEngine';

// A DOM component needs the development server's address and a native WebView. Jest has neither.
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  default: () => ({ url: 'http://localhost:8081/' }),
}));

jest.mock('@expo/dom-webview', () => ({
  WebView: class extends jest.requireActual('react').Component {
    injectJavaScript = () => undefined;
    render = () => null;
  },
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const boxRequest = {
  sizeCm: { widthCm: 80, heightCm: 90, depthCm: 70 },
  format: 'glb',
  outputPath: 'box.glb',
};

const findWebView = () =>
  screen.UNSAFE_root.findAll((node) => 'onRenderProcessGone' in node.props)[0];

/** Sends the message that the page's proxy for a function prop posts. */
function callFromPage(actionId, ...args) {
  const data = JSON.stringify({ type: '$$native_action', data: { uid: '1', actionId, args } });
  return act(async () => findWebView().props.onMessage({ nativeEvent: { data } }));
}

it('mounts no WebView before the first job', () => {
  const { Host } = createDeviceModelEngine({ fileStorage: createFakeFileStorage() });

  render(<Host />);

  expect(findWebView()).toBeUndefined();
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'fails the running job at %s',
  async (eventName) => {
    const engine = createDeviceModelEngine({ fileStorage: createFakeFileStorage() });
    const result = engine.buildBoxModel(boxRequest).catch((error) => error);
    render(<engine.Host />);
    await callFromPage('takeJob');

    act(() => findWebView().props[eventName]());

    expect(await result).toMatchObject({ code: 'engine_terminated' });
  },
);

it('reports a missing preview file with its storage code', async () => {
  const { ModelPreview } = createDeviceModelEngine({ fileStorage: createFakeFileStorage() });
  const errors = [];
  render(
    <ModelPreview
      path="a.glb"
      accessibilityLabel="Chair"
      onError={(error) => errors.push(error)}
    />,
  );

  await callFromPage('readModelChunk', 0);
  await callFromPage('onFailure', { code: 'engine_failed', message: 'No file' });

  expect(errors).toMatchObject([{ code: 'file_not_found' }]);
});
