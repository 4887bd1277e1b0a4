import {
  AmbientLight,
  BoxGeometry,
  CanvasTexture,
  CylinderGeometry,
  DirectionalLight,
  Group,
  HemisphereLight,
  Mesh,
  MeshBasicMaterial,
  MeshLambertMaterial,
  PlaneGeometry,
  SRGBColorSpace,
  type Material,
  type Object3D,
} from 'three';

import type { PlaneClassification } from '@/domain/ar/surface';

import { paintFloor, paintWall, paintWindowView } from './paintTextures';
import { ROOM, TABLE } from './roomLayout';

interface SimulatedRoom {
  root: Group;
  /** The meshes that count as detected planes. */
  surfaces: Map<Object3D, PlaneClassification>;
}

const WIDTH = ROOM.maxX - ROOM.minX;
const DEPTH = ROOM.maxZ - ROOM.minZ;
const HEIGHT = ROOM.ceilingY - ROOM.floorY;
const CENTER = { x: ROOM.minX + WIDTH / 2, y: ROOM.floorY + HEIGHT / 2, z: ROOM.minZ + DEPTH / 2 };
const TRIM_COLOR = '#f7f3ec';

export function buildRoom(): SimulatedRoom {
  const floor = new Mesh(
    new PlaneGeometry(WIDTH, DEPTH).rotateX(-Math.PI / 2),
    createPaintedMaterial(paintFloor()),
  );
  floor.position.set(CENTER.x, ROOM.floorY, CENTER.z);
  floor.receiveShadow = true;

  const ceiling = new Mesh(
    new PlaneGeometry(WIDTH, DEPTH).rotateX(Math.PI / 2),
    new MeshBasicMaterial({ color: '#e9e3d9' }),
  );
  ceiling.position.set(CENTER.x, ROOM.ceilingY, CENTER.z);

  const windowWall = buildWall(DEPTH, '#faf3e6', ROOM.minX, CENTER.z, Math.PI / 2).add(
    buildWindow(),
  );
  const walls = [
    windowWall,
    buildWall(WIDTH, '#bcc8b5', CENTER.x, ROOM.minZ, 0),
    buildWall(DEPTH, '#e6ddcd', ROOM.maxX, CENTER.z, -Math.PI / 2),
    buildWall(WIDTH, '#e6ddcd', CENTER.x, ROOM.maxZ, Math.PI),
  ];
  const table = buildTable();

  return {
    root: new Group().add(floor, ceiling, table, ...walls, ...createLights()),
    surfaces: new Map<Object3D, PlaneClassification>([
      [floor, 'floor'],
      [ceiling, 'ceiling'],
      [table, 'table'],
      ...walls.map((wall) => [wall, 'wall'] as const),
    ]),
  };
}

function buildWall(length: number, color: string, x: number, z: number, yawRad: number): Mesh {
  const wall = new Mesh(new PlaneGeometry(length, HEIGHT), createPaintedMaterial(paintWall(color)));
  wall.position.set(x, CENTER.y, z);
  wall.rotation.y = yawRad;
  wall.receiveShadow = true;

  const trim = new MeshLambertMaterial({ color: TRIM_COLOR });
  return wall.add(
    buildBox([length, 0.11, 0.03], [0, 0.055 - HEIGHT / 2, 0], trim),
    buildBox([length, 0.06, 0.06], [0, HEIGHT / 2 - 0.03, 0], trim),
  );
}

function buildWindow(): Group {
  const [width, height] = [1.2, 1.4];
  const trim = new MeshLambertMaterial({ color: TRIM_COLOR });
  const pane = new Mesh(
    new PlaneGeometry(width, height),
    new MeshBasicMaterial({ map: createTexture(paintWindowView()) }),
  );
  pane.position.z = 0.005;

  const group = new Group().add(
    pane,
    ...[-0.5, 0, 0.5].map((fraction) =>
      buildBox([0.05, height, 0.05], [fraction * width, 0, 0], trim),
    ),
    ...[0.2, 0.5].map((fraction) =>
      buildBox([width + 0.05, 0.05, 0.048], [0, fraction * height, 0], trim),
    ),
    buildBox([width + 0.16, 0.04, 0.18], [0, -height / 2, 0], trim),
  );
  group.position.set(1.35, 0.25, 0);
  return group;
}

function buildTable(): Mesh {
  const [width, depth, thickness] = [TABLE.maxX - TABLE.minX, TABLE.maxZ - TABLE.minZ, 0.035];
  const wood = new MeshLambertMaterial({ color: '#6b4730' });
  const top = buildBox(
    [width, thickness, depth],
    [TABLE.minX + width / 2, TABLE.topY - thickness / 2, TABLE.minZ + depth / 2],
    wood,
  );
  top.castShadow = true;

  const legLength = TABLE.topY - ROOM.floorY - thickness;
  for (const xSign of [-1, 1]) {
    for (const zSign of [-1, 1]) {
      const leg = new Mesh(new CylinderGeometry(0.024, 0.014, legLength, 12), wood);
      leg.position.set(
        xSign * (width / 2 - 0.07),
        -(legLength + thickness) / 2,
        zSign * (depth / 2 - 0.07),
      );
      leg.castShadow = true;
      top.add(leg);
    }
  }
  return top;
}

function createLights(): Object3D[] {
  const daylight = new DirectionalLight('#fff3e2', 1.5);
  daylight.position.set(CENTER.x - 2.2, 4, CENTER.z + 0.7);
  daylight.target.position.set(CENTER.x, ROOM.floorY, CENTER.z);
  daylight.castShadow = true;
  daylight.shadow.mapSize.set(1024, 1024);
  daylight.shadow.radius = 4;
  daylight.shadow.normalBias = 0.02;
  Object.assign(daylight.shadow.camera, {
    left: -3.6,
    right: 3.6,
    top: 3.6,
    bottom: -3.6,
    near: 1,
    far: 11,
  });
  return [
    daylight,
    daylight.target,
    new HemisphereLight('#ffffff', '#e6d6c0', 1.0),
    new AmbientLight('#ffffff', 1.7),
  ];
}

type Triple = [number, number, number];

function buildBox(size: Triple, position: Triple, material: Material): Mesh {
  const box = new Mesh(new BoxGeometry(...size), material);
  box.position.set(...position);
  return box;
}

function createPaintedMaterial(canvas: HTMLCanvasElement): Material {
  return new MeshLambertMaterial({ map: createTexture(canvas) });
}

function createTexture(canvas: HTMLCanvasElement): CanvasTexture {
  const texture = new CanvasTexture(canvas);
  texture.colorSpace = SRGBColorSpace;
  texture.anisotropy = 4;
  return texture;
}
