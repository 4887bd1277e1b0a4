import type { ModelViewerElement } from '@google/model-viewer';

import { initializeArButton } from './ar-button';
import { initializeDimensionLines } from './dimension-lines';
import { getData, getElement } from './dom';
import { detectOperatingSystem } from './platform';
import { initializeUnits } from './units';

function setLoadState(state: 'loaded' | 'failed'): void {
  document.body.dataset.loadState = state;
}

async function loadViewer(): Promise<ModelViewerElement> {
  const element = getElement('model-viewer', HTMLElement);
  const progressBar = getElement('progress', HTMLProgressElement);
  element.addEventListener('progress', (event: Event) => {
    if (!(event instanceof CustomEvent)) return;
    const { totalProgress }: { totalProgress: number } = event.detail;
    progressBar.value = totalProgress;
  });
  element.addEventListener('load', () => setLoadState('loaded'));
  element.addEventListener('error', () => setLoadState('failed'));

  element.addEventListener('pointerdown', () => (getElement('.hint', HTMLElement).hidden = true));

  // model-viewer reads this global when it constructs the element.
  Object.assign(window, {
    ModelViewerElement: { meshoptDecoderLocation: getData(element, 'meshoptUrl') },
  });
  const bundle = await import('./model-viewer');
  return getElement('model-viewer', bundle.ModelViewerElement);
}

document.body.dataset.system = detectOperatingSystem();
document.body.classList.toggle('embedded', window.top !== window.self);
getElement('#retry-button', HTMLButtonElement).addEventListener('click', () => location.reload());
initializeUnits();

loadViewer().then(
  (viewer) => {
    initializeArButton(viewer);
    initializeDimensionLines(viewer);
  },
  () => setLoadState('failed'),
);
