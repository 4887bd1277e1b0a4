import type { SharedFile, Sharing } from '@/services/sharing';

export interface FakeSharing extends Sharing {
  sharedFiles: SharedFile[];
  sharedTexts: string[];
}

export function createFakeSharing(): FakeSharing {
  const sharedFiles: SharedFile[] = [];
  const sharedTexts: string[] = [];
  return {
    sharedFiles,
    sharedTexts,
    shareFile(file) {
      sharedFiles.push(file);
      return Promise.resolve();
    },
    shareText(text) {
      sharedTexts.push(text);
      return Promise.resolve();
    },
  };
}
