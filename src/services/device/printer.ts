import { printToFileAsync } from 'expo-print';

import type { Printer } from '../printer';

export function createDevicePrinter(): Printer {
  return {
    async printToPdf({ html, pageWidthPt, pageHeightPt }) {
      const { uri } = await printToFileAsync({
        html,
        width: pageWidthPt,
        height: pageHeightPt,
        // Android's WebView otherwise applies the phone's text size to the page.
        textZoom: 100,
      });
      return uri;
    },
  };
}
