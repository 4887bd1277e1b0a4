import { CircleGeometry, Group, Mesh, MeshBasicMaterial } from 'three';

const RING_RADIUS_M = 0.2;
const DOT_RADIUS_M = 0.018;
const DOT_COUNT = 20;

/** The native views' ring of dots, enlarged for this camera's wider field of view. Faces +Y. */
export function buildReticle(): Group {
  const geometry = new CircleGeometry(DOT_RADIUS_M, 16).rotateX(-Math.PI / 2);
  const material = new MeshBasicMaterial({ color: '#ffffff', toneMapped: false, depthTest: false });
  const reticle = new Group().add(new Mesh(geometry, material));
  for (let index = 0; index < DOT_COUNT; index++) {
    const dot = new Mesh(geometry, material);
    dot.position.setFromCylindricalCoords(RING_RADIUS_M, (2 * Math.PI * index) / DOT_COUNT, 0);
    reticle.add(dot);
  }
  reticle.renderOrder = 1;
  return reticle;
}
