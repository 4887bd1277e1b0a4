import type { FileStorage } from '../fileStorage';
import type { ModelEngine, ModelPreviewProps } from '../modelEngine';
import { createEngineClient } from '../modelEngineBridge/engineClient';
import { EngineHost } from '../modelEngineBridge/EngineHost';
import { EnginePreview } from '../modelEngineBridge/EnginePreview';
import { createJobQueue } from '../modelEngineBridge/jobQueue';

/** Runs the engine in an Expo DOM component: a WebView on a phone, the page itself in a browser. */
export function createDeviceModelEngine({
  fileStorage,
}: {
  fileStorage: FileStorage;
}): ModelEngine {
  const queue = createJobQueue(fileStorage);

  function Host() {
    return <EngineHost queue={queue} />;
  }

  function ModelPreview(props: ModelPreviewProps) {
    return <EnginePreview key={props.path} storage={fileStorage} {...props} />;
  }

  return { ...createEngineClient(fileStorage, queue), Host, ModelPreview };
}
