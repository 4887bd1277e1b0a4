import { MathUtils } from 'three';

import { createCanvasContext } from '@/model-engine/scene/textures';

export function paintCanvas(
  width: number,
  height: number,
  paint: (context: CanvasRenderingContext2D) => void,
): HTMLCanvasElement {
  const context = createCanvasContext(width, height);
  paint(context);
  return context.canvas;
}

/** Oak planks. The random sequence is seeded, so that screenshots are repeatable. */
export function paintFloor(): HTMLCanvasElement {
  const [width, height, plankWidth, plankLength] = [1152, 1440, 48, 420];
  MathUtils.seededRandom(7);
  const getRandom = () => MathUtils.seededRandom();

  return paintCanvas(width, height, (context) => {
    for (let x = 0; x < width; x += plankWidth) {
      for (let y = -getRandom() * plankLength; y < height; y += plankLength) {
        context.fillStyle = `hsl(32 36% ${59 + getRandom() * 7}%)`;
        context.fillRect(x, y, plankWidth, plankLength);
        for (let grainIndex = 0; grainIndex < 22; grainIndex++) {
          context.fillStyle = `rgb(96 60 28 / ${getRandom() * 0.09})`;
          const grainLength = getRandom() * plankLength;
          context.fillRect(
            x + getRandom() * plankWidth,
            y + getRandom() * (plankLength - grainLength),
            1.2,
            grainLength,
          );
        }
        context.strokeStyle = 'rgb(70 44 22 / 0.3)';
        context.strokeRect(x, y, plankWidth, plankLength);
      }
    }
    shadeEdges(context, 90, 0.26);
  });
}

export function paintWall(color: string): HTMLCanvasElement {
  return paintCanvas(512, 320, (context) => {
    context.fillStyle = color;
    context.fillRect(0, 0, 512, 320);
    shadeEdges(context, 70, 0.13);
  });
}

export function paintWindowView(): HTMLCanvasElement {
  return paintCanvas(8, 128, (context) => {
    const gradient = context.createLinearGradient(0, 0, 0, 128);
    gradient.addColorStop(0, '#c4def2');
    gradient.addColorStop(0.6, '#f6f8f4');
    gradient.addColorStop(1, '#b5c9a0');
    context.fillStyle = gradient;
    context.fillRect(0, 0, 8, 128);
  });
}

/** Darkens the border, as ambient occlusion does where two surfaces meet. */
function shadeEdges(context: CanvasRenderingContext2D, distance: number, opacity: number): void {
  const { width, height } = context.canvas;
  for (const line of [
    [0, 0, distance, 0],
    [width, 0, width - distance, 0],
    [0, 0, 0, distance],
    [0, height, 0, height - distance],
  ] as const) {
    const gradient = context.createLinearGradient(line[0], line[1], line[2], line[3]);
    gradient.addColorStop(0, `rgb(40 26 14 / ${opacity})`);
    gradient.addColorStop(0.4, `rgb(40 26 14 / ${opacity / 3})`);
    gradient.addColorStop(1, 'rgb(40 26 14 / 0)');
    context.fillStyle = gradient;
    context.fillRect(0, 0, width, height);
  }
}
