import { MathUtils, MeshStandardMaterial, RepeatWrapping, type Texture } from 'three';

import { createCanvasContext, createColorTexture } from '../../scene/textures';
import { createMatteMaterial } from '../shapes';

/** The side of the square of floor that one repeat of the oak texture covers. */
export const FLOOR_TILE_CM = 240;
const TEXTURE_SIDE_PX = 1024;
const PLANK_ROW_COUNT = 14;
const PLANKS_PER_ROW = 2;
const GRAIN_LINES_PER_PLANK = 26;

export type RoomMaterials = ReturnType<typeof createRoomMaterials>;

export function createRoomMaterials() {
  return {
    floor: new MeshStandardMaterial({ map: createOakTexture(), roughness: 0.7 }),
    wall: createMatteMaterial('#F0EEE9', 0.95),
    /** The top of a wall, dark like a section in a drawing. */
    section: createMatteMaterial('#3F3129', 1),
    trim: createMatteMaterial('#FBF8F2', 0.6),
    door: createMatteMaterial('#86603F', 0.6),
    handle: createMatteMaterial('#26201C', 0.4),
    glass: new MeshStandardMaterial({
      color: '#B9DCEC',
      roughness: 0.1,
      transparent: true,
      opacity: 0.45,
    }),
  };
}

/** Draws staggered planks that tile in both directions. */
function createOakTexture(): Texture {
  const context = createCanvasContext(TEXTURE_SIDE_PX, TEXTURE_SIDE_PX);
  const height = TEXTURE_SIDE_PX / PLANK_ROW_COUNT;
  const length = TEXTURE_SIDE_PX / PLANKS_PER_ROW;
  for (let row = 0; row < PLANK_ROW_COUNT; row++) {
    const stagger = ((row * 0.38) % 1) * length;
    // The plank at -1 is the wrapped end of the last one, so it has the same seed.
    for (let column = -1; column < PLANKS_PER_ROW; column++) {
      const seed = row * PLANKS_PER_ROW + MathUtils.euclideanModulo(column, PLANKS_PER_ROW);
      drawPlank(
        context,
        new DOMRect(stagger + column * length, row * height, length, height),
        seed,
      );
    }
  }
  const texture = createColorTexture(context.canvas, 'image/jpeg');
  texture.wrapS = texture.wrapT = RepeatWrapping;
  return texture;
}

function drawPlank(context: CanvasRenderingContext2D, plank: DOMRect, seed: number): void {
  const { x, y, width, height } = plank;
  MathUtils.seededRandom(seed * 7919 + 1);
  const getRandom = (min: number, max: number) =>
    MathUtils.lerp(min, max, MathUtils.seededRandom());

  context.fillStyle = `hsl(${getRandom(30, 34)} 33% ${getRandom(52, 60)}%)`;
  context.fillRect(x, y, width, height);
  for (let line = 0; line < GRAIN_LINES_PER_PLANK; line++) {
    const lineY = y + getRandom(3, height - 3);
    context.strokeStyle = `rgb(110 72 38 / ${getRandom(0.03, 0.11)})`;
    context.lineWidth = getRandom(0.6, 2.4);
    context.beginPath();
    context.moveTo(x, lineY);
    context.quadraticCurveTo(x + width / 2, lineY + getRandom(-6, 6), x + width, lineY);
    context.stroke();
  }
  context.strokeStyle = 'rgb(84 54 28 / 0.4)';
  context.lineWidth = 1.5;
  context.strokeRect(x, y, width, height);
}
