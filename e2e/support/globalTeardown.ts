export default function tearDownPreview(): void {
  globalThis.closePreview();
}
