import { strFromU8 } from 'fflate';
import { USDAParser } from 'three/examples/jsm/loaders/usd/USDAParser.js';
import { USDCParser } from 'three/examples/jsm/loaders/usd/USDCParser.js';

import { ModelEngineError } from '@/domain/modelFile/modelEngineError';

import {
  createLossError,
  isWithinPrim,
  listPrims,
  type UsdFields,
  type UsdSpecs,
} from './usdSpecs';

// The three.js parsers skip these composition arcs without an error, which would drop geometry.
const UNSUPPORTED_TEXT_ARC =
  /^[ \t]*(?:(?:over|class|variantSet)[ \t]+["\w]|(?:(?:add|append|prepend|delete) )?(?:payload|inherits|specializes|subLayers|clips) *=)/m;
const UNSUPPORTED_BINARY_FIELDS = [
  'references',
  'payload',
  'inheritPaths',
  'specializes',
  'subLayers',
  'clips',
];
const REFERENCE_LIST = /^([ \t]*)(?:(?:add|append) )?references *=/gm;
const REFERENCE = /(?:@([^@]+)@\s*)?<([^>]+)>|@([^@]+)@/g;
/** Nested references multiply, so a small package can describe an unbounded scene. */
const MAX_SPEC_COUNT = 1_000_000;

/** Returns the root layer of `entries` with every referenced layer merged into it. */
export function flattenLayers(entries: Record<string, Uint8Array>): UsdSpecs {
  const flattenedLayers = new Map<string, UsdSpecs>();

  function flattenLayer(name: string, ancestorNames: readonly string[]): UsdSpecs {
    const flattened = flattenedLayers.get(name);
    if (flattened) return flattened;
    const bytes = entries[name];
    if (!bytes) throw createLossError('external_files', `The package lacks the layer ${name}`);
    if (ancestorNames.includes(name)) {
      throw new ModelEngineError('file_corrupt', `The layer ${name} references itself`);
    }

    const specs = parseLayer(name, bytes);
    for (const [primPath, fields] of listPrims(specs)) {
      const references = (fields.references ?? []).join().matchAll(REFERENCE);
      delete fields.references;
      for (const [, fileWithPrim, sourcePath, fileAlone] of references) {
        const file = fileWithPrim ?? fileAlone;
        if (!file) throw createLossError('composition', `${primPath} has an internal reference`);
        const source = flattenLayer(resolveAssetPath(name, file), [...ancestorNames, name]);
        mergeReference(specs, primPath, source, sourcePath ?? getDefaultPrimPath(source));
      }
    }
    flattenedLayers.set(name, specs);
    return specs;
  }

  return flattenLayer(Object.keys(entries)[0] ?? '', []);
}

function parseLayer(name: string, bytes: Uint8Array): UsdSpecs {
  const isBinary = strFromU8(bytes.subarray(0, 8)) === 'PXR-USDC';
  const specs = isBinary ? parseBinaryLayer(name, bytes) : parseTextLayer(name, strFromU8(bytes));
  for (const { fields } of specs.values()) {
    if (fields.typeName === 'asset' && typeof fields.default === 'string') {
      fields.default = resolveAssetPath(name, fields.default);
    }
  }
  return specs;
}

function parseBinaryLayer(name: string, bytes: Uint8Array): UsdSpecs {
  const { specsByPath } = new USDCParser().parseData(new Uint8Array(bytes).buffer);
  const arc = UNSUPPORTED_BINARY_FIELDS.find((field) =>
    Object.values(specsByPath).some(({ fields }) => field in fields),
  );
  if (arc) throw createLossError('composition', `The binary layer ${name} uses ${arc}`);
  return new Map(Object.entries(specsByPath));
}

function parseTextLayer(name: string, text: string): UsdSpecs {
  if (!text.startsWith('#usda')) {
    throw new ModelEngineError('file_corrupt', `The layer ${name} has no USD signature`);
  }
  const arc = UNSUPPORTED_TEXT_ARC.exec(text)?.[0].trim();
  if (arc) throw createLossError('composition', `The layer ${name} uses ${arc}`);
  // The parser reads only the `prepend` form, and the forms are equivalent within one layer.
  const { specsByPath } = new USDAParser().parseData(
    text.replace(REFERENCE_LIST, '$1prepend references ='),
  );
  return new Map(Object.entries(specsByPath));
}

function getDefaultPrimPath(specs: UsdSpecs): string {
  const name = specs.get('/')?.fields.defaultPrim;
  if (!name) throw createLossError('composition', 'A referenced layer has no defaultPrim');
  return `/${name}`;
}

/** Copies the subtree at `sourcePath` to `primPath`. Opinions already in `specs` are stronger. */
function mergeReference(specs: UsdSpecs, primPath: string, source: UsdSpecs, sourcePath: string) {
  if (!source.has(sourcePath)) {
    throw createLossError('composition', `The referenced prim ${sourcePath} does not exist`);
  }
  const remapPath = (path: string) =>
    isWithinPrim(path, sourcePath) ? primPath + path.slice(sourcePath.length) : path;

  for (const [path, { specType, fields }] of source) {
    if (!isWithinPrim(path, sourcePath)) continue;
    const localFields = specs.get(remapPath(path))?.fields;
    const mergedFields: UsdFields = {
      ...fields,
      targetPaths: fields.targetPaths?.map(remapPath),
      connectionPaths: fields.connectionPaths?.map(remapPath),
      ...localFields,
    };
    if (mergedFields.typeName === '') mergedFields.typeName = fields.typeName;
    specs.set(remapPath(path), { specType, fields: mergedFields });
  }
  if (specs.size > MAX_SPEC_COUNT) {
    throw createLossError('composition', `The scene exceeds ${MAX_SPEC_COUNT} specs`);
  }
}

function resolveAssetPath(layerName: string, assetPath: string): string {
  const segments = layerName.split('/').slice(0, -1);
  for (const segment of assetPath.split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}
