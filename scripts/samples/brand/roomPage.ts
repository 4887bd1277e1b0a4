// Runs in Chromium: `main.ts` bundles this file and calls `window.renderRoom`.
import {
  DirectionalLight,
  MathUtils,
  NeutralToneMapping,
  OrthographicCamera,
  PMREMGenerator,
  Scene,
  Vector3,
  WebGLRenderer,
  type Camera,
} from 'three';
import { RoomEnvironment } from 'three/addons/environments/RoomEnvironment.js';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';

import { COLORS } from '@/theme/colors';

import { ROOM_SIZE_CM, SHELL_THICKNESS_CM, type RoomItem } from './roomLayout';

export interface RoomRequest {
  models: (Omit<RoomItem, 'sampleId'> & { url: string })[];
  fontUrl: string;
}

declare global {
  interface Window {
    /** Returns a transparent PNG as base64. */
    renderRoom(request: RoomRequest): Promise<string>;
  }
}

const CANVAS_SIZE = 2400;
const VIEW_SIZE_M = 6.4;
const METERS_PER_CM = 0.01;
const SKY_LIGHT_COUNT = 8;
const LINE_OFFSET_CM = 34;
const TICK_LENGTH_CM = 9;
const ROOM_CENTER = new Vector3(ROOM_SIZE_CM.width / 2, 70, ROOM_SIZE_CM.depth / 2).multiplyScalar(
  METERS_PER_CM,
);

window.renderRoom = async ({ models, fontUrl }) => {
  const renderer = new WebGLRenderer({ alpha: true });
  renderer.setSize(CANVAS_SIZE, CANVAS_SIZE);
  renderer.toneMapping = NeutralToneMapping;
  renderer.shadowMap.enabled = true;

  const scene = new Scene().add(...createLights(), ...(await Promise.all(models.map(loadModel))));
  scene.environment = new PMREMGenerator(renderer).fromScene(new RoomEnvironment(), 0.04).texture;
  scene.environmentIntensity = 0.5;

  const half = VIEW_SIZE_M / 2;
  const camera = new OrthographicCamera(-half, half, half, -half, 0.1, 30);
  camera.position.set(7, 5.4, 8.4).add(ROOM_CENTER);
  camera.lookAt(ROOM_CENTER);

  document.fonts.add(await new FontFace('Label', `url(${fontUrl})`).load());
  const canvas = Object.assign(document.createElement('canvas'), {
    width: CANVAS_SIZE,
    height: CANVAS_SIZE,
  });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The 2D canvas context is unavailable.');
  renderer.render(scene, camera);
  context.drawImage(renderer.domElement, 0, 0);

  const { width, depth, height } = ROOM_SIZE_CM;
  const [xAxis, yAxis, zAxis] = [new Vector3(1, 0, 0), new Vector3(0, 1, 0), new Vector3(0, 0, 1)];
  drawDimensionLine(context, camera, {
    start: new Vector3(0, -SHELL_THICKNESS_CM, depth),
    axis: xAxis,
    lengthCm: width,
    outward: zAxis,
  });
  drawDimensionLine(context, camera, {
    start: new Vector3(width, -SHELL_THICKNESS_CM, 0),
    axis: zAxis,
    lengthCm: depth,
    outward: xAxis,
  });
  drawDimensionLine(context, camera, {
    start: new Vector3(-SHELL_THICKNESS_CM, 0, depth),
    axis: yAxis,
    lengthCm: height,
    outward: zAxis,
  });
  return canvas.toDataURL().replace('data:image/png;base64,', '');
};

async function loadModel({ url, position, rotationDeg = 0 }: RoomRequest['models'][number]) {
  const { scene } = await new GLTFLoader().loadAsync(url);
  scene.position.set(...position).multiplyScalar(METERS_PER_CM);
  scene.rotation.y = MathUtils.degToRad(rotationDeg);
  scene.traverse((object) => {
    object.castShadow = true;
    object.receiveShadow = true;
  });
  return scene;
}

/** One warm key light, and a fan of weak lights whose overlapping shadows read as soft daylight. */
function createLights(): DirectionalLight[] {
  const skyLights = Array.from({ length: SKY_LIGHT_COUNT }, (_, index) => {
    const azimuth = (index / (SKY_LIGHT_COUNT - 1)) * (Math.PI / 2);
    return createLight(
      '#FFF6EC',
      0.24,
      new Vector3().setFromSphericalCoords(1, index % 2 === 0 ? 0.3 : 0.85, azimuth),
    );
  });
  return [createLight('#FFEBD2', 1.3, new Vector3(0.8, 0.75, 0.42)), ...skyLights];
}

function createLight(color: string, intensity: number, direction: Vector3): DirectionalLight {
  const light = new DirectionalLight(color, intensity);
  light.position.copy(direction).setLength(10);
  light.castShadow = true;
  light.shadow.mapSize.setScalar(2048);
  light.shadow.radius = 7;
  light.shadow.normalBias = 0.03;
  return light;
}

interface DimensionLine {
  start: Vector3;
  axis: Vector3;
  lengthCm: number;
  outward: Vector3;
}

function drawDimensionLine(context: CanvasRenderingContext2D, camera: Camera, line: DimensionLine) {
  function projectPoint(fraction: number, offsetCm: number): [number, number] {
    const { x, y } = line.start
      .clone()
      .addScaledVector(line.axis, fraction * line.lengthCm)
      .addScaledVector(line.outward, LINE_OFFSET_CM + offsetCm)
      .multiplyScalar(METERS_PER_CM)
      .project(camera);
    return [((1 + x) * CANVAS_SIZE) / 2, ((1 - y) * CANVAS_SIZE) / 2];
  }

  context.beginPath();
  context.moveTo(...projectPoint(0, 0));
  context.lineTo(...projectPoint(1, 0));
  for (const fraction of [0, 1]) {
    context.moveTo(...projectPoint(fraction, -TICK_LENGTH_CM));
    context.lineTo(...projectPoint(fraction, TICK_LENGTH_CM));
  }
  context.strokeStyle = COLORS.dark.accent;
  context.lineWidth = 8;
  context.lineCap = 'round';
  context.stroke();

  // The label has its own fill, so that it is legible on the background of either theme.
  const [x, y] = projectPoint(0.5, 0);
  context.beginPath();
  context.roundRect(x - 150, y - 58, 300, 116, 58);
  context.fillStyle = COLORS.dark.accent;
  context.fill();
  context.font = '74px Label';
  context.textAlign = 'center';
  context.fillStyle = COLORS.dark.onAccent;
  context.fillText(`${line.lengthCm} cm`, x, y + 24);
}
