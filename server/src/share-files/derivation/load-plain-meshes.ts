import {
  BufferGeometry,
  Color,
  DoubleSide,
  FrontSide,
  Material,
  Mesh,
  MeshBasicMaterial,
  MeshPhysicalMaterial,
  MeshStandardMaterial,
} from 'three';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';

export type PlainMesh = Mesh<BufferGeometry, MeshStandardMaterial>;

const SHEEN_DIFFUSE_WEIGHT = 0.3;
const SHEEN_EMISSIVE_WEIGHT = 0.08;
const GLASS_OPACITY = 0.3;
const MIN_NORMAL_STRENGTH = 0.4;

/**
 * Loads a compatible GLB as meshes in world space with single-sided standard materials, which is
 * all that USDZ and the poster can express. Call `installImageGlobals` first.
 */
export async function loadPlainMeshes(compatibleGlb: Uint8Array): Promise<PlainMesh[]> {
  const { scene } = await new GLTFLoader().parseAsync(new Uint8Array(compatibleGlb).buffer, '');
  scene.updateMatrixWorld(true);

  const meshes: PlainMesh[] = [];
  const materials = new Map<Material, MeshStandardMaterial>();
  scene.traverse((object) => {
    if (!(object instanceof Mesh)) return;
    const { geometry, material: source }: { geometry: unknown; material: unknown } = object;
    if (!(geometry instanceof BufferGeometry && source instanceof Material)) return;

    const plainGeometry = new BufferGeometry().copy(geometry).applyMatrix4(object.matrixWorld);
    orientFaces(plainGeometry, object.matrixWorld.determinant() < 0, source.side === DoubleSide);

    const material = materials.get(source) ?? createPlainMaterial(source);
    materials.set(source, material);
    meshes.push(new Mesh(plainGeometry, tintByVertexColors(material, plainGeometry)));
  });
  return meshes;
}

function orientFaces(geometry: BufferGeometry, isMirrored: boolean, isDoubleSided: boolean): void {
  const indices = geometry.index
    ? Array.from(geometry.index.array)
    : Array.from({ length: geometry.getAttribute('position').count }, (_, index) => index);
  const frontIndices = isMirrored ? indices.toReversed() : indices;
  geometry.setIndex(frontIndices);
  if (!geometry.hasAttribute('normal')) geometry.computeVertexNormals();
  // Quick Look culls back faces, so a double-sided surface needs both windings.
  if (isDoubleSided) geometry.setIndex(frontIndices.concat(frontIndices.toReversed()));
}

function createPlainMaterial(source: Material): MeshStandardMaterial {
  const material = new MeshStandardMaterial();
  if (source instanceof MeshStandardMaterial) material.copy(source);
  if (source instanceof MeshBasicMaterial) {
    const { color, map, opacity, transparent, alphaTest } = source;
    material.setValues({ color, map, opacity, transparent, alphaTest });
  }
  if (source instanceof MeshPhysicalMaterial) {
    if (source.sheen > 0 && !source.sheenColorMap) approximateSheen(material, source.sheenColor);
    if (source.transmission > 0.5)
      material.setValues({ transparent: true, opacity: GLASS_OPACITY });
  }
  // Quick Look supports a normal map only at full strength.
  if (Math.abs(material.normalScale.x) < MIN_NORMAL_STRENGTH) material.normalMap = null;
  material.normalScale.set(1, 1);
  material.side = FrontSide;
  return material;
}

/** Quick Look ignores vertex colors; their average keeps such a mesh from turning white. */
function tintByVertexColors(
  material: MeshStandardMaterial,
  geometry: BufferGeometry,
): MeshStandardMaterial {
  if (!geometry.hasAttribute('color')) return material;
  const colors = geometry.getAttribute('color');
  geometry.deleteAttribute('color');

  const sum = new Color(0, 0, 0);
  for (let index = 0; index < colors.count; index++) {
    sum.add(new Color().fromBufferAttribute(colors, index));
  }
  const tintedMaterial = material.clone();
  tintedMaterial.color.multiply(sum.multiplyScalar(1 / colors.count));
  return tintedMaterial;
}

/** USDZ has no sheen, and velvet often has a black base color that only its sheen lightens. */
function approximateSheen(material: MeshStandardMaterial, sheenColor: Color): void {
  const { color, emissive } = material;
  if (material.map) {
    // The base color multiplies the texture, so it cannot lighten a black one.
    if (!material.emissiveMap)
      emissive.add(sheenColor.clone().multiplyScalar(SHEEN_EMISSIVE_WEIGHT));
    return;
  }
  color.add(sheenColor.clone().multiplyScalar(SHEEN_DIFFUSE_WEIGHT));
  color.multiplyScalar(1 / Math.max(1, color.r, color.g, color.b));
}
