import type { Clipboard } from '@/services/clipboard';

export function createFakeClipboard(): Clipboard & { copiedTexts: string[] } {
  const copiedTexts: string[] = [];
  return {
    copiedTexts,
    copyText(text) {
      copiedTexts.push(text);
      return Promise.resolve();
    },
  };
}
