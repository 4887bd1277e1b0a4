import type { DocumentPicker, PickedFile } from '@/services/documentPicker';

export interface FakeDocumentPicker extends DocumentPicker {
  /** The next `pickFiles` call takes these files. While it is empty, the user cancels. */
  queuedFiles: PickedFile[];
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const queuedFiles: PickedFile[] = [];
  return { queuedFiles, pickFiles: () => Promise.resolve(queuedFiles.splice(0)) };
}
