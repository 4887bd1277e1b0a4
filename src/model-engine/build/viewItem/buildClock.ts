import {
  CircleGeometry,
  CylinderGeometry,
  LatheGeometry,
  MathUtils,
  MeshStandardMaterial,
  Vector2,
  type BufferGeometry,
  type Vector3,
} from 'three';

import type { StaticMesh } from '../../scene/staticMesh';
import {
  createBoxGeometry,
  createCenteredInterval,
  createMatteMaterial,
  mergeIntoMeshes,
  projectUvs,
  type Interval,
} from '../shapes';
import type { PictureCropper } from './buildViewItem';

const DARK_COLOR = '#211A16';
const LIGHT_COLOR = '#F7F1E6';
const SECOND_HAND_COLOR = '#D9663A';
/** A multiple of 4, so that vertices lie on both axes and the diameter is exact. */
const SEGMENT_COUNT = 96;
// The clock is modeled with a radius and a depth of 1, then scaled.
const FACE_RADIUS = 0.93;
const FACE_Z = 0.55;
const CASE_PROFILE = [
  [0, 0],
  [0.99, 0],
  [1, 0.05],
  [1, 0.85],
  [0.995, 0.95],
  [0.98, 1],
  [0.95, 1],
  [0.935, 0.95],
  [FACE_RADIUS, 0.85],
  [FACE_RADIUS, FACE_Z],
] as const;
const OUTLINE_WIDTH = 0.009;

interface Bar {
  angleDeg: number;
  width: number;
  /** From the center outward. */
  span: Interval;
  z: number;
}

const HOUR_MARKS: Bar[] = Array.from({ length: 12 }, (_, hour) => ({
  angleDeg: hour * 30,
  width: hour % 3 === 0 ? 0.034 : 0.018,
  span: [hour % 3 === 0 ? 0.75 : 0.8, 0.88],
  z: FACE_Z + 0.02,
}));
/** Ten past ten, which leaves the middle of the picture visible. */
const HANDS: Bar[] = [
  { angleDeg: 305, width: 0.052, span: [-0.1, 0.48], z: 0.64 },
  { angleDeg: 60, width: 0.036, span: [-0.1, 0.72], z: 0.74 },
];
const SECOND_HAND: Bar = { angleDeg: 205, width: 0.012, span: [-0.18, 0.76], z: 0.84 };

export function buildClock(size: Vector3, cropPicture: PictureCropper): StaticMesh[] {
  const profile = CASE_PROFILE.map(([radius, z]) => new Vector2(radius, z));
  const body = new LatheGeometry(profile, SEGMENT_COUNT).rotateX(Math.PI / 2);
  const face = projectUvs(new CircleGeometry(FACE_RADIUS, SEGMENT_COUNT), (x, y) => [
    0.5 + x / (2 * FACE_RADIUS),
    0.5 - y / (2 * FACE_RADIUS),
  ]).translate(0, 0, FACE_Z);
  const hub = new CylinderGeometry(0.04, 0.04, 0.35, 24).rotateX(Math.PI / 2).translate(0, 0, 0.75);
  const bars = [...HOUR_MARKS, ...HANDS];

  const createPart = (name: string, parts: BufferGeometry[], material: MeshStandardMaterial) =>
    mergeIntoMeshes(
      name,
      parts.map((part) => part.scale(size.x / 2, size.y / 2, size.z)),
      material,
    );
  return [
    ...createPart('Case', [body], createMatteMaterial(DARK_COLOR, 0.4)),
    ...createPart(
      'Face',
      [face],
      new MeshStandardMaterial({ map: cropPicture(1), roughness: 0.7 }),
    ),
    ...createPart('Hands', bars.map(createBar), createMatteMaterial(DARK_COLOR, 0.5)),
    // A light outline keeps the hands and marks legible on a dark picture.
    ...createPart('Outlines', bars.map(createOutline), createMatteMaterial(LIGHT_COLOR)),
    ...createPart(
      'SecondHand',
      [createBar(SECOND_HAND), hub],
      createMatteMaterial(SECOND_HAND_COLOR, 0.5),
    ),
  ];
}

function createBar({ angleDeg, width, span, z }: Bar): BufferGeometry {
  const bar = createBoxGeometry(createCenteredInterval(width), span, [z, z + 0.04]);
  return bar.rotateZ(-MathUtils.degToRad(angleDeg));
}

function createOutline({ angleDeg, width, span: [start, end], z }: Bar): BufferGeometry {
  return createBar({
    angleDeg,
    width: width + 2 * OUTLINE_WIDTH,
    span: [start - OUTLINE_WIDTH, end + OUTLINE_WIDTH],
    z: z - 0.02,
  });
}
