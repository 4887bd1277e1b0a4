// three.js publishes the stages of its USD loader as modules, and @types/three omits them.

declare module 'three/examples/jsm/loaders/usd/USDAParser.js' {
  import type { UsdLayer } from '@/model-engine/load/usd/usdSpecs';

  export class USDAParser {
    parseData(text: string): UsdLayer;
  }
}

declare module 'three/examples/jsm/loaders/usd/USDCParser.js' {
  import type { UsdLayer } from '@/model-engine/load/usd/usdSpecs';

  export class USDCParser {
    parseData(buffer: ArrayBuffer): UsdLayer;
  }
}

declare module 'three/examples/jsm/loaders/usd/USDComposer.js' {
  import type { Group, Object3D } from 'three';

  import type { UsdLayer } from '@/model-engine/load/usd/usdSpecs';

  export class USDComposer {
    texturePromises: Promise<void>[];
    /** `assets` maps an asset path to its URL. */
    compose(layer: UsdLayer, assets: Record<string, string>): Group;
    applyTransform(object: Object3D, fields: Record<string, unknown>): void;
  }
}
