import { pathToFileURL } from 'node:url';

import type { Browser, Page } from 'playwright-core';
import { z } from 'zod';

const nativeActionSchema = z.object({
  type: z.literal('$$native_action'),
  data: z.object({ uid: z.string(), actionId: z.string(), args: z.array(z.unknown()) }),
});

/**
 * Opens the exported page of a DOM component from `file://` with no network, and stands in for the
 * native WebView: function props become actions, and the rest are the initial props.
 */
export async function openDomPage(
  browser: Browser,
  htmlPath: string,
  allProps: Record<string, unknown>,
): Promise<Page> {
  const page = await browser.newPage({ offline: true, viewport: { width: 390, height: 400 } });
  const names = Object.keys(allProps).filter((name) => typeof allProps[name] === 'function');
  // `JSON.stringify` omits the functions from `props`.
  const injectedJson = JSON.stringify({
    EXPO_DOM_HOST_OS: 'ios',
    initialProps: { names, props: allProps },
  });

  async function runAction({ actionId, args }: { actionId: string; args: unknown[] }) {
    const action = allProps[actionId];
    if (typeof action !== 'function') throw new Error(`The prop ${actionId} is not a function`);
    try {
      const result: unknown = await Reflect.apply(action, undefined, args);
      return { result };
    } catch (error) {
      return { error: { message: String(error) } };
    }
  }

  await page.exposeFunction('handleMessage', async (text: string) => {
    const { data: message } = nativeActionSchema.safeParse(JSON.parse(text));
    if (!message) return null;
    const { uid, actionId } = message.data;
    const data = { uid, actionId, ...(await runAction(message.data)) };
    return JSON.stringify({ type: '$$native_action_result', data });
  });
  await page.addInitScript(`
    window.ReactNativeWebView = {
      injectedObjectJson: () => ${JSON.stringify(injectedJson)},
      async postMessage(text) {
        const reply = await window.handleMessage(text);
        if (reply) window.dispatchEvent(new CustomEvent('$$dom_event', { detail: JSON.parse(reply) }));
      },
    };`);
  await page.goto(pathToFileURL(htmlPath).href);
  return page;
}
