declare module '@google/model-viewer/dist/model-viewer.min.js' {
  export { ModelViewerElement } from '@google/model-viewer';
}
