import type { FakeDocumentPicker } from '../fakes/documentPicker';
import type { FakeFileStorage } from '../fakes/fileStorage';

/** Makes the next document picker return this file. `byteLength` may exceed `bytes.length`. */
export function queuePickedFile(
  services: { documentPicker: FakeDocumentPicker; fileStorage: FakeFileStorage },
  file: { name: string; bytes: Uint8Array; byteLength?: number },
): void {
  const { name, bytes, byteLength = bytes.length } = file;
  const uri = services.fileStorage.addExternalFile(name, bytes, byteLength);
  services.documentPicker.queuedFiles.push({ uri, name, byteLength });
}
