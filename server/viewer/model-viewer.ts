// The prebuilt bundle holds the version of three.js that model-viewer is tested with.
export { ModelViewerElement } from '@google/model-viewer/dist/model-viewer.min.js';
