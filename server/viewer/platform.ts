const IN_APP_BROWSER_PATTERN =
  /FBAN|FBAV|FB_IAB|Instagram|MicroMessenger|\bLine\/|musical_ly|Bytedance|Snapchat|LinkedInApp|Pinterest|\bGSA\/|; wv\)/;

export type OperatingSystem = 'ios' | 'android' | 'desktop';

export function detectOperatingSystem(): OperatingSystem {
  const { userAgent, maxTouchPoints } = navigator;
  if (/Android/.test(userAgent)) return 'android';
  // iPadOS reports itself as macOS, which has no touch screen.
  const isIpad = /Macintosh/.test(userAgent) && maxTouchPoints > 1;
  return isIpad || /iPhone|iPad|iPod/.test(userAgent) ? 'ios' : 'desktop';
}

/** The web views of chat and social apps can start neither Quick Look nor Scene Viewer. */
export function isInAppBrowser(): boolean {
  return IN_APP_BROWSER_PATTERN.test(navigator.userAgent);
}

/** Returns a URL that opens `pageUrl` in the system browser from inside a web view. */
export function buildSystemBrowserUrl(pageUrl: URL, system: OperatingSystem): string {
  if (system === 'ios') return `x-safari-${pageUrl.href}`;
  const scheme = pageUrl.protocol.slice(0, -1);
  return `intent://${pageUrl.host}${pageUrl.pathname}#Intent;scheme=${scheme};package=com.android.chrome;end;`;
}

export function buildSceneViewerUrl(glbUrl: string, title: string, fallbackUrl: string): string {
  const query = Object.entries({ file: glbUrl, title, mode: 'ar_preferred', resizable: 'false' })
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return (
    `intent://arvr.google.com/scene-viewer/1.2?${query}#Intent;scheme=https;` +
    'package=com.google.android.googlequicksearchbox;action=android.intent.action.VIEW;' +
    `S.browser_fallback_url=${encodeURIComponent(fallbackUrl)};end;`
  );
}
