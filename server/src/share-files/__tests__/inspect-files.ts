import { createRequire } from 'node:module';
import { getBounds } from '@gltf-transform/functions';
import { strFromU8, unzipSync } from 'fflate';
import { Box3, Vector3 } from 'three';
import { createGltfIo } from '../derivation/gltf-io.js';

const validator = createRequire(import.meta.url)('gltf-validator');
export const io = await createGltfIo();

/** Returns `[minX, minY, minZ, maxX, maxY, maxZ]` in whole millimeters. */
function toMillimeters(meters: number[]): number[] {
  return meters.map((value) => Math.round(value * 1000) + 0);
}

export async function measureGlb(glb: Uint8Array): Promise<number[]> {
  const { min, max } = getBounds((await io.readBinary(glb)).getRoot().getDefaultScene()!);
  return toMillimeters([...min, ...max]);
}

/** The points of a share USDZ are in world space. */
export function measureUsdz(usdz: Uint8Array): number[] {
  const points = [...readUsdzText(usdz).matchAll(/point3f\[\] points = \[(.*)\]/g)].flatMap(
    ([, list]) => JSON.parse(`[${list!.replaceAll('(', '[').replaceAll(')', ']')}]`),
  );
  const { min, max } = new Box3().setFromPoints(points.map((xyz) => new Vector3().fromArray(xyz)));
  return toMillimeters([...min, ...max]);
}

export function readUsdzText(usdz: Uint8Array): string {
  const layers = unzipSync(usdz, { filter: ({ name }) => name.endsWith('.usda') });
  return Object.values(layers)
    .map((layer) => strFromU8(layer))
    .join('\n');
}

export async function listValidationErrors(glb: Uint8Array): Promise<unknown[]> {
  const { issues } = await validator.validateBytes(glb);
  return issues.messages.filter((message: any) => message.severity === 0);
}
