// three.js publishes the stages of its USD loader as modules, and @types/three omits them.

declare module 'three/examples/jsm/loaders/usd/USDAParser.js' {
  export class USDAParser {
    parseData(text: string): import('./usdSpecs').UsdLayer;
  }
}

declare module 'three/examples/jsm/loaders/usd/USDCParser.js' {
  export class USDCParser {
    parseData(buffer: ArrayBuffer): import('./usdSpecs').UsdLayer;
  }
}

declare module 'three/examples/jsm/loaders/usd/USDComposer.js' {
  export class USDComposer {
    texturePromises: Promise<void>[];
    /** `assets` maps an asset path to its URL. */
    compose(
      layer: import('./usdSpecs').UsdLayer,
      assets: Record<string, string>,
    ): import('three').Group;
    applyTransform(object: import('three').Object3D, fields: Record<string, unknown>): void;
  }
}
