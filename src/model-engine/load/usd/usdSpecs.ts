import { ModelEngineError, type GeometryLossCause } from '@/domain/modelFile/modelEngineError';

export const SPEC_TYPES = { attribute: 1, prim: 6 } as const;

export interface UsdFields {
  typeName?: string;
  /** 0 is `def`; `over` and `class` prims are not drawn. */
  specifier?: number;
  active?: boolean;
  default?: unknown;
  timeSamples?: { values: unknown[] };
  targetPaths?: string[] | null;
  connectionPaths?: string[] | null;
  /** The source text of the list in a text layer. Null in a binary layer, where it is not parsed. */
  references?: string[] | null;
  xformOpOrder?: string[];
  defaultPrim?: string;
  metersPerUnit?: number;
}

export interface UsdSpec {
  specType: number;
  fields: UsdFields;
}

/** Prims by path (`/Chair/Seat`) and properties by path (`/Chair/Seat.points`). */
export type UsdSpecs = Map<string, UsdSpec>;

/** A layer as the three.js parsers return it. */
export interface UsdLayer {
  specsByPath: Record<string, UsdSpec>;
}

export function listPrims(specs: UsdSpecs): [path: string, fields: UsdFields][] {
  return [...specs]
    .filter(([path, spec]) => path !== '/' && spec.specType === SPEC_TYPES.prim)
    .map(([path, spec]) => [path, spec.fields]);
}

export function getAttributeValue(specs: UsdSpecs, primPath: string, name: string): unknown {
  const fields = specs.get(`${primPath}.${name}`)?.fields;
  return fields?.default ?? fields?.timeSamples?.values[0];
}

export function setAttributeValue(specs: UsdSpecs, primPath: string, name: string, value: unknown) {
  specs.set(`${primPath}.${name}`, { specType: SPEC_TYPES.attribute, fields: { default: value } });
}

/** Whether `path` is the prim at `primPath`, one of its properties, or a descendant. */
export function isWithinPrim(path: string, primPath: string): boolean {
  return path.startsWith(primPath) && ['', '/', '.'].includes(path.charAt(primPath.length));
}

export function createLossError(cause: GeometryLossCause, message: string): ModelEngineError {
  return new ModelEngineError('geometry_unsupported', message, cause);
}
