import { getBounds, WebIO } from '@gltf-transform/core';
import sharp from 'sharp';

import { createGlb } from '../dev/factories/glb';
import {
  createDetectedObject,
  createLayout,
  createOpening,
  createPlacement,
  createWall,
} from '../dev/factories/roomPlan';
import { createTwoColorJpeg, readDominantChannel } from './support/images';
import { setUpEngine } from './support/setUpEngine';

const { getEngine, writeInput, readOutput } = setUpEngine();

async function readBuiltGlb() {
  return (await new WebIO().readBinary(await readOutput('built'))).getRoot();
}

async function measureBuiltModel() {
  return (await getEngine().inspectModel({ path: 'built' })).sizeCm;
}

describe('view items', () => {
  async function buildItem(item, image) {
    const imagePath = await writeInput('photo', image ?? (await createTwoColorJpeg()));
    return getEngine().buildViewItemModel({
      format: 'glb',
      outputPath: 'built',
      imagePath,
      ...item,
    });
  }

  it.each([
    ['rug', 'usdz', 200, 300, { widthCm: 200, heightCm: 1.2, depthCm: 300 }],
    ['rug', 'glb', 1, 1000, { widthCm: 1, heightCm: 0.16, depthCm: 1000 }],
    ['painting', 'usdz', 60, 80, { widthCm: 60, heightCm: 80, depthCm: 3.5 }],
    ['painting', 'glb', 1000, 1, { widthCm: 1000, heightCm: 1, depthCm: 0.16 }],
    ['clock', 'usdz', 35, 35, { widthCm: 35, heightCm: 35, depthCm: 4.5 }],
    ['clock', 'glb', 1, 1, { widthCm: 1, heightCm: 1, depthCm: 0.16 }],
  ])(
    'builds a %s as %s at exactly %d × %d cm',
    async (mode, format, widthCm, heightCm, expected) => {
      const { sizeCm } = await buildItem({ mode, format, widthCm, heightCm });

      expect([sizeCm, await measureBuiltModel()]).toEqual([expected, expected]);
    },
  );

  it("lays the top of a rug's image at the back", async () => {
    await buildItem({ mode: 'rug', widthCm: 100, heightCm: 100 });

    await getEngine().renderThumbnail({ path: 'built', view: 'top', outputPath: 'top.png' });

    expect(await readDominantChannel(await readOutput('top.png'), 0.5, 0.2)).toBe('red');
  });

  it('turns a 4032 × 3024 photo with EXIF orientation 6 upright', async () => {
    await buildItem(
      { mode: 'rug', widthCm: 150, heightCm: 200 },
      await createTwoColorJpeg(4032, 3024, 6),
    );

    const image = (await readBuiltGlb()).listTextures()[0].getImage();

    // Orientation 6 turns the stored top edge to the right.
    expect(await readDominantChannel(image, 0.9, 0.9)).toBe('red');
    expect(await readDominantChannel(image, 0.1, 0.1)).toBe('blue');
  });

  it('crops the image to the shape of the item instead of stretching it', async () => {
    await buildItem({ mode: 'rug', widthCm: 200, heightCm: 50 });

    const image = (await readBuiltGlb()).listTextures()[0].getImage();

    expect(await sharp(image).metadata()).toMatchObject({ width: 64, height: 16 });
  });

  it('refuses a file that is not an image', async () => {
    const result = buildItem({ mode: 'rug', widthCm: 100, heightCm: 100 }, createGlb());

    await expect(result).rejects.toMatchObject({ code: 'file_corrupt' });
  });
});

it('builds a box of the typed size', async () => {
  const sizeCm = { widthCm: 220, heightCm: 85, depthCm: 95 };

  await getEngine().buildBoxModel({ sizeCm, format: 'usdz', outputPath: 'built' });

  expect(await measureBuiltModel()).toEqual(sizeCm);
});

describe('rooms', () => {
  function buildRoom(layout, request = {}) {
    const roomPlan = createLayout(layout);
    return getEngine().buildRoomModel({
      roomPlan,
      modelPaths: {},
      format: 'glb',
      outputPath: 'built',
      ...request,
    });
  }

  /** Returns the center and size in centimeters of the last node, which is the last item placed. */
  async function measureLastNode() {
    const { min, max } = getBounds((await readBuiltGlb()).listNodes().at(-1));
    const toCm = (meters) => Math.round(meters * 100) + 0;
    return {
      center: min.map((value, axis) => toCm((value + max[axis]) / 2)),
      size: min.map((value, axis) => toCm(max[axis] - value)),
    };
  }

  it.each(['glb', 'usdz'])('puts the walls outside the measured floor in %s', async (format) => {
    await buildRoom({}, { format });

    expect(await measureBuiltModel()).toEqual({ widthCm: 432, heightCm: 252, depthCm: 532 });
  });

  it('omits a virtual wall', async () => {
    const walls = createLayout().walls.map((wall, index) =>
      index === 0 ? { ...wall, kind: 'virtual' } : wall,
    );

    expect((await buildRoom({ walls })).sizeCm.depthCm).toBe(516);
  });

  it('cuts a passage through its wall', async () => {
    const opening = createOpening({ kind: 'passage', offsetCm: 100, widthCm: 200 });

    await buildRoom({ walls: [createWall()], openings: [opening] });

    const spansOpening = (primitive) => {
      const positions = primitive.getAttribute('POSITION');
      const indices = primitive.getIndices().getArray();
      return Array.from({ length: indices.length / 3 }, (_, triangle) =>
        [0, 1, 2].map((corner) => positions.getElement(indices[3 * triangle + corner], [])),
      ).some((corners) =>
        [2, 1].every(
          (value, axis) =>
            corners.some((corner) => corner[axis] < value) &&
            corners.some((corner) => corner[axis] > value),
        ),
      );
    };
    const primitives = (await readBuiltGlb()).listMeshes().flatMap((mesh) => mesh.listPrimitives());
    expect(primitives.length).toBeGreaterThan(0);
    expect(primitives.some(spansOpening)).toBe(false);
  });

  it('scales, turns and moves a model to its placement, whatever its unit', async () => {
    const placement = createPlacement({ x: 100, y: 300, rotationDeg: 90 });
    const glb = createGlb({ widthCm: 22_000, heightCm: 8500, depthCm: 9500 });
    const modelPaths = { [placement.modelId]: await writeInput('sofa', glb) };

    await buildRoom({ placements: [placement] }, { modelPaths });

    expect(await measureLastNode()).toEqual({
      center: [-100, expect.any(Number), 50],
      size: [95, 85, 220],
    });
  });

  it('shows a box for a model whose file is unreadable', async () => {
    const placement = createPlacement();
    const modelPaths = { [placement.modelId]: await writeInput('sofa', new Uint8Array(50)) };

    await buildRoom({ placements: [placement] }, { modelPaths });

    expect((await measureLastNode()).size).toEqual([220, 85, 95]);
  });

  it('shows a box for a model whose file is missing', async () => {
    const placement = createPlacement();

    await buildRoom({ placements: [placement] }, { modelPaths: { [placement.modelId]: 'absent' } });

    expect((await measureLastNode()).size).toEqual([220, 85, 95]);
  });

  it('raises a detected object to its elevation', async () => {
    await buildRoom({
      detectedObjects: [createDetectedObject({ heightCm: 60, elevationCm: 100 })],
    });

    expect((await measureLastNode()).center).toEqual([0, 132, 0]);
  });

  it('refuses an empty plan', async () => {
    await expect(buildRoom({ walls: [] })).rejects.toMatchObject({ code: 'no_geometry' });
  });
});
