import { paintCanvas } from '../simulated-ar/paintTextures';

const PALETTE = {
  rust: '#a8472f',
  navy: '#27394d',
  sand: '#ead9bb',
  ochre: '#d29a45',
  sage: '#7f957c',
};

/** Returns the data URI of a flat-woven rug that fills a portrait photo. */
export function paintRugPhoto(): string {
  const [width, height] = [900, 1200];
  const { rust, navy, sand, ochre } = PALETTE;

  return paintCanvas(width, height, (context) => {
    function fillDiamond(x: number, y: number, radius: number, color: string): void {
      context.fillStyle = color;
      for (let step = 0; step < radius; step += 12) {
        context.fillRect(x - radius + step, y - step - 6, 2 * (radius - step), 2 * step + 12);
      }
    }

    [navy, sand, navy, rust].forEach((color, index) => {
      const inset = [0, 44, 56, 124][index] ?? 0;
      context.fillStyle = color;
      context.fillRect(50 + inset, inset, width - 100 - 2 * inset, height - 2 * inset);
    });
    context.fillStyle = navy;
    context.fillRect(0, 0, 51, height);
    context.fillRect(width - 51, 0, 51, height);
    for (let y = 90; y <= height - 90; y += 68) {
      for (const x of [140, width - 140]) fillDiamond(x, y, 24, ochre);
    }
    for (let x = 209; x < width - 190; x += 69) {
      for (const y of [90, height - 90]) fillDiamond(x, y, 24, ochre);
    }
    for (const y of [300, 600, 900]) {
      [sand, navy, ochre, rust, sand].forEach((color, index) => {
        fillDiamond(width / 2, y, 144 - 24 * index, color);
      });
    }
    for (const y of [190, 450, 750, 1010]) {
      for (const x of [260, width - 260]) {
        fillDiamond(x, y, 48, navy);
        fillDiamond(x, y, 24, sand);
      }
    }
    context.fillStyle = 'rgb(0 0 0 / 0.07)';
    for (let y = 0; y < height; y += 5) context.fillRect(0, y, width, 2);
  }).toDataURL('image/jpeg', 0.9);
}

/** Returns the data URI of an abstract landscape. */
export function paintArtworkPhoto(): string {
  const side = 1000;
  const { rust, navy, sand, ochre, sage } = PALETTE;

  return paintCanvas(side, side, (context) => {
    context.fillStyle = sand;
    context.fillRect(0, 0, side, side);
    for (const [x, y, radius, color] of [
      [600, 330, 130, rust],
      [180, 1050, 560, ochre],
      [920, 1200, 640, sage],
      [330, 1560, 780, navy],
    ] as const) {
      context.fillStyle = color;
      context.beginPath();
      context.arc(x, y, radius, 0, 2 * Math.PI);
      context.fill();
    }
  }).toDataURL('image/jpeg', 0.9);
}
