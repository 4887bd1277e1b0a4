import type { ModelViewerElement } from '@google/model-viewer';

import { getData, getElement } from './dom';
import {
  buildSceneViewerUrl,
  buildSystemBrowserUrl,
  detectOperatingSystem,
  isInAppBrowser,
} from './platform';

/** Android navigates to this fragment when Scene Viewer is not installed. */
const NO_AR_FRAGMENT = '#no-ar';

export function initializeArButton(viewer: ModelViewerElement): void {
  const button = getElement('#ar-button', HTMLButtonElement);
  const pageUrl = new URL(getData(button, 'pageUrl'));
  const system = detectOperatingSystem();
  const filesExpireAt = Date.now() + Number(getData(button, 'lifetimeMs'));

  getElement('#browser-link', HTMLAnchorElement).href = buildSystemBrowserUrl(pageUrl, system);
  initializeCopyButton();
  window.addEventListener('hashchange', () => {
    if (location.hash !== NO_AR_FRAGMENT) return;
    history.replaceState(null, '', location.pathname);
    showDialog('#no-ar-dialog');
  });

  button.disabled = false;
  button.addEventListener('click', () => {
    if (system === 'desktop') showDialog('#qr-dialog');
    else if (isInAppBrowser()) showDialog('#browser-dialog');
    else if (Date.now() >= filesExpireAt) location.reload();
    else if (viewer.canActivateAR) void viewer.activateAR();
    else if (system === 'android') openSceneViewer(button, pageUrl);
    else showDialog('#browser-dialog');
  });
}

/** model-viewer would pass its own `src`, which is compressed in ways that Scene Viewer rejects. */
function openSceneViewer(button: HTMLButtonElement, pageUrl: URL): void {
  const link = getElement('#scene-viewer-link', HTMLAnchorElement);
  link.href = buildSceneViewerUrl(
    new URL(getData(button, 'compatibleGlbUrl'), location.href).href,
    getElement('h1', HTMLHeadingElement).innerText,
    pageUrl.href + NO_AR_FRAGMENT,
  );
  link.click();
}

function initializeCopyButton(): void {
  const button = getElement('#copy-button', HTMLButtonElement);
  const field = getElement('#page-url', HTMLInputElement);
  const copyUrl = async () => {
    // Web views often refuse clipboard access; the selection then lets the visitor copy by hand.
    field.select();
    await navigator.clipboard.writeText(field.value);
  };
  button.addEventListener('click', () => {
    copyUrl().then(
      () => (button.textContent = 'Link copied'),
      () => (button.textContent = 'Press and hold the link to copy it'),
    );
  });
}

function showDialog(selector: string): void {
  const dialog = getElement(selector, HTMLDialogElement);
  dialog.onclick = (event) => {
    const isBackdropClick = event.target === dialog;
    if (isBackdropClick) dialog.close();
  };
  dialog.showModal();
}
