import sharp from 'sharp';

import {
  createGlb,
  createUsdBoxPrim,
  createUsdLayer,
  createUsdz,
  DEFAULT_BOX_SIZE,
  packUsdz,
} from '../dev/factories/glb';
import { applyTexture, createEditedGlb } from '../dev/factories/glbVariants';
import { readDominantChannel, readPixel } from './support/images';
import { setUpEngine } from './support/setUpEngine';

const { readOutput, inspectBytes } = setUpEngine();

const packPrims = (prims) => packUsdz({ 'root.usda': createUsdLayer(prims) });
const createXform = (name, metadata, body = '') =>
  `def Xform "${name}" (\n${metadata}\n)\n{\n${body}\n}`;
const createAssetLayer = (body) =>
  createUsdLayer(`def Xform "Asset"\n{\n${body}\n}`, 'defaultPrim = "Asset"');

describe('measuring', () => {
  it('reads the size and triangle count of a GLB', async () => {
    expect(await inspectBytes(createGlb())).toEqual({
      format: 'glb',
      sizeCm: DEFAULT_BOX_SIZE,
      triangleCount: 12,
      hasDeclaredUnit: true,
      isServerDecodable: true,
      hasMissingTextures: false,
    });
  });

  it('measures transformed vertices, not a transformed bounding box', async () => {
    const glb = await createEditedGlb(({ node }) => {
      const [primitive] = node.getMesh().listPrimitives();
      // This triangle spans the box's bounds in X and Z, but leaves out one corner.
      primitive.getIndices().setArray(new Uint16Array([0, 1, 4]));
      node.setRotation([0, Math.sin(Math.PI / 8), 0, Math.cos(Math.PI / 8)]);
    });

    const { sizeCm } = await inspectBytes(glb);

    expect(sizeCm.widthCm).toBeCloseTo(80 * Math.SQRT1_2, 2);
  });

  it('applies the metersPerUnit of a USDZ', async () => {
    expect((await inspectBytes(createUsdz({ metersPerUnit: 0.01 }))).sizeCm).toEqual(
      DEFAULT_BOX_SIZE,
    );
  });

  it('reports a USDZ with no metersPerUnit', async () => {
    expect((await inspectBytes(createUsdz({ metersPerUnit: null }))).hasDeclaredUnit).toBe(false);
  });

  it('follows nested USD references to every mesh', async () => {
    const usdz = packUsdz({
      'root.usda': createUsdLayer(createXform('Room', 'references = @./sets/pair.usda@')),
      'sets/pair.usda': createAssetLayer(
        createXform('Pair', 'prepend references = @../boxes.usda@'),
      ),
      'boxes.usda': createAssetLayer(
        `${createUsdBoxPrim('Low')}\n${createUsdBoxPrim('Tall', { heightCm: 200 })}`,
      ),
    });

    expect(await inspectBytes(usdz)).toMatchObject({
      triangleCount: 24,
      sizeCm: { heightCm: 200 },
    });
  });

  it('omits an invisible USD prim', async () => {
    const hidden = createUsdBoxPrim(
      'Hidden',
      { heightCm: 500 },
      1,
      'token visibility = "invisible"',
    );

    const { sizeCm } = await inspectBytes(packPrims(`${createUsdBoxPrim('Box')}\n${hidden}`));

    expect(sizeCm).toEqual(DEFAULT_BOX_SIZE);
  });

  it('keeps the USD faces that are in no subset', async () => {
    const subset = 'def GeomSubset "Top"\n{\nint[] indices = [0, 1]\n}';

    const inspection = await inspectBytes(packPrims(createUsdBoxPrim('Box', {}, 1, subset)));

    expect(inspection.triangleCount).toBe(12);
  });

  it('applies a USD transform operation that has a suffix', async () => {
    const transform =
      'float3 xformOp:scale:edit = (2, 1, 1)\nuniform token[] xformOpOrder = ["xformOp:scale:edit"]';

    const { sizeCm } = await inspectBytes(packPrims(createUsdBoxPrim('Box', {}, 1, transform)));

    expect(sizeCm.widthCm).toBe(160);
  });
});

describe('refusing', () => {
  const packBesideBox = (prim) => packPrims(`${createUsdBoxPrim('Box')}\n${prim}`);

  it.each([
    ['a truncated USDZ', createUsdz().subarray(0, 300), { code: 'file_truncated' }],
    ['a USDZ with no mesh', packPrims('def Xform "Empty"\n{\n}'), { code: 'no_geometry' }],
    ['a GLB whose scene is empty', createGlb({ json: { scenes: [{}] } }), { code: 'no_geometry' }],
    ['a GLB with no accessors', createGlb({ json: { accessors: [] } }), { code: 'file_corrupt' }],
    ['a GLB with an infinite vertex', createGlb({ widthCm: Infinity }), { code: 'file_corrupt' }],
    [
      'a missing USD layer',
      packBesideBox(createXform('Part', 'prepend references = @./absent.usda@')),
      { lossCause: 'external_files' },
    ],
    [
      'a USD payload',
      packBesideBox(createXform('Part', 'prepend payload = @./part.usda@')),
      { lossCause: 'composition' },
    ],
    [
      'a USD instancer',
      packBesideBox('def PointInstancer "Leaves"\n{\n}'),
      { lossCause: 'instancing' },
    ],
    [
      'USD curves',
      packBesideBox('def BasisCurves "Cord"\n{\n}'),
      { lossCause: 'non_mesh_geometry' },
    ],
    [
      'a USD reference cycle',
      packUsdz({ 'a.usda': createAssetLayer(createXform('Part', 'references = @a.usda@')) }),
      { code: 'file_corrupt' },
    ],
  ])('refuses %s', async (_, bytes, expected) => {
    await expect(inspectBytes(bytes)).rejects.toMatchObject(expected);
  });
});

describe('rendering', () => {
  it('draws the model on the backdrop color', async () => {
    await inspectBytes(createGlb(), { thumbnailPath: 'studio.jpg' });

    const image = await readOutput('studio.jpg');
    const [red, green, blue] = await readPixel(image, 0, 0);
    expect(Math.hypot(red - 0xef, green - 0xe6, blue - 0xd8)).toBeLessThan(4);
    const [centerRed, centerGreen] = await readPixel(image);
    expect(centerGreen).toBeGreaterThan(centerRed * 1.3);
  });

  it('gives the top view the proportions of the footprint, filled to its corners', async () => {
    await inspectBytes(createGlb({ widthCm: 200, depthCm: 50 }), { topViewPath: 'top.png' });

    const image = await readOutput('top.png');
    const { width, height } = await sharp(image).metadata();
    expect(width / height).toBe(4);
    expect((await readPixel(image, 0, 0))[3]).toBe(255);
  });

  it('leaves the top view transparent beside the model', async () => {
    const glb = await createEditedGlb(({ node }) => {
      node.setRotation([0, Math.sin(Math.PI / 8), 0, Math.cos(Math.PI / 8)]);
    });

    await inspectBytes(glb, { topViewPath: 'top.png' });

    expect((await readPixel(await readOutput('top.png'), 0, 0))[3]).toBe(0);
  });

  it('shows the diffuse color of a specular-glossiness material', async () => {
    const extensions = { KHR_materials_pbrSpecularGlossiness: { diffuseFactor: [0.5, 0, 0, 1] } };

    await inspectBytes(createGlb({ json: { materials: [{ extensions }] } }), {
      thumbnailPath: 'studio.jpg',
    });

    expect(await readDominantChannel(await readOutput('studio.jpg'))).toBe('red');
  });
});

describe('missing textures', () => {
  const createPng = () =>
    sharp({ create: { width: 4, height: 4, channels: 3, background: 'red' } })
      .png()
      .toBuffer();
  const createTexturedGlb = (image) =>
    createEditedGlb((parts) => applyTexture(parts, image, 'image/png'));

  it('are not reported for a GLB whose image decodes', async () => {
    const inspection = await inspectBytes(await createTexturedGlb(await createPng()));

    expect(inspection.hasMissingTextures).toBe(false);
  });

  it('are reported for a GLB whose image cannot be decoded', async () => {
    const inspection = await inspectBytes(await createTexturedGlb(new Uint8Array(64)));

    expect(inspection.hasMissingTextures).toBe(true);
  });

  it('are reported for a USDZ that names an image outside its package', async () => {
    const shader = 'def Shader "Color"\n{\nasset inputs:file = @textures/oak.png@\n}';

    const inspection = await inspectBytes(packPrims(`${createUsdBoxPrim('Box')}\n${shader}`));

    expect(inspection.hasMissingTextures).toBe(true);
  });
});
