import { printToFileAsync } from 'expo-print';

import type { Printer } from '../printer';

export function createDevicePrinter(): Printer {
  return {
    async printToPdf({ html, pageWidthPt, pageHeightPt }) {
      const { uri } = await printToFileAsync({ html, width: pageWidthPt, height: pageHeightPt });
      return uri;
    },
  };
}
