import type { Accessor, Document, Node, Primitive, Skin } from '@gltf-transform/core';
import { Matrix3, Matrix4, Vector3 } from 'three';

const MORPHED_SEMANTICS = ['POSITION', 'NORMAL'];

/**
 * Replaces skins and morph targets with static vertices in the default pose, which is the pose
 * that the app measures. Attributes must be dequantized first.
 */
export function bakePose(document: Document): void {
  for (const node of document.getRoot().listNodes()) {
    const mesh = node.getMesh();
    const skin = node.getSkin();
    const hasTargets = mesh?.listPrimitives().some((part) => part.listTargets().length > 0);
    if (!mesh || !(skin ?? hasTargets)) continue;

    // Nodes that share a mesh can pose it differently.
    const posedMesh = document.createMesh(mesh.getName());
    const weights = node.getWeights().length > 0 ? node.getWeights() : mesh.getWeights();
    for (const source of mesh.listPrimitives()) {
      const primitive = clonePrimitive(source);
      applyMorphTargets(primitive, weights);
      if (skin) applySkin(primitive, computeJointMatrices(skin, node));
      posedMesh.addPrimitive(primitive);
    }
    node.setMesh(posedMesh).setSkin(null).setWeights([]);
  }
}

function clonePrimitive(source: Primitive): Primitive {
  // Viewers derive tangents, so they are dropped instead of posed.
  const primitive = source.clone().setAttribute('TANGENT', null);
  for (const semantic of MORPHED_SEMANTICS) {
    primitive.setAttribute(semantic, source.getAttribute(semantic)?.clone() ?? null);
  }
  return primitive;
}

function applyMorphTargets(primitive: Primitive, weights: number[]): void {
  primitive.listTargets().forEach((target, targetIndex) => {
    primitive.removeTarget(target);
    const weight = weights[targetIndex] ?? 0;
    if (weight === 0) return;

    for (const semantic of MORPHED_SEMANTICS) {
      const offsets = target.getAttribute(semantic);
      if (!offsets) continue;
      updateVectors(primitive.getAttribute(semantic), (vector, index) =>
        vector.addScaledVector(new Vector3().fromArray(offsets.getElement(index, [])), weight),
      );
    }
  });
  updateVectors(primitive.getAttribute('NORMAL'), (normal) => normal.normalize());
}

/** Returns matrices from bind space to the local space of `node`. */
function computeJointMatrices(skin: Skin, node: Node): Matrix4[] {
  const worldToNode = new Matrix4().fromArray(node.getWorldMatrix()).invert();
  return skin.listJoints().map((joint, index) => {
    const matrix = new Matrix4().fromArray(joint.getWorldMatrix()).premultiply(worldToNode);
    const inverseBind = skin.getInverseBindMatrices()?.getElement(index, []);
    return inverseBind ? matrix.multiply(new Matrix4().fromArray(inverseBind)) : matrix;
  });
}

function applySkin(primitive: Primitive, jointMatrices: Matrix4[]): void {
  const joints = primitive.getAttribute('JOINTS_0');
  const weights = primitive.getAttribute('WEIGHTS_0');
  if (!joints || !weights) return;

  const blendMatrices = (vertexIndex: number): Matrix4 => {
    const jointIndices: number[] = joints.getElement(vertexIndex, []);
    const jointWeights: number[] = weights.getElement(vertexIndex, []);
    return new Matrix4().fromArray(
      Array.from({ length: 16 }, (_, elementIndex) =>
        jointIndices.reduce(
          (sum, jointIndex, slot) =>
            sum +
            (jointWeights[slot] ?? 0) * (jointMatrices[jointIndex]?.elements[elementIndex] ?? 0),
          0,
        ),
      ),
    );
  };

  updateVectors(primitive.getAttribute('POSITION'), (position, index) =>
    position.applyMatrix4(blendMatrices(index)),
  );
  updateVectors(primitive.getAttribute('NORMAL'), (normal, index) =>
    normal.applyNormalMatrix(new Matrix3().getNormalMatrix(blendMatrices(index))),
  );
  for (const semantic of primitive.listSemantics()) {
    if (/^(JOINTS|WEIGHTS)_/.test(semantic)) primitive.setAttribute(semantic, null);
  }
}

function updateVectors(
  accessor: Accessor | null,
  update: (vector: Vector3, index: number) => Vector3,
): void {
  if (!accessor) return;
  const vector = new Vector3();
  for (let index = 0; index < accessor.getCount(); index++) {
    vector.fromArray(accessor.getElement(index, []));
    accessor.setElement(index, update(vector, index).toArray());
  }
}
