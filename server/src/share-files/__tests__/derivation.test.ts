import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { KHRMaterialsSheen, KHRMaterialsUnlit } from '@gltf-transform/extensions';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createGlb } from '../../../test/support/model-files.js';
import { runDerivation } from '../run-derivation.js';
import { io, listValidationErrors, measureGlb, readUsdzText } from './inspect-files.js';
import { createTexturedCube, editCube, editManifest } from './source-files.js';

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'roomwright-test-'));
afterAll(() => rm(temporaryDirectory, { recursive: true }));

async function deriveFiles(glb: Uint8Array, { memoryLimitMb = 2048, timeoutMs = 110_000 } = {}) {
  const outputDirectory = await mkdtemp(path.join(temporaryDirectory, 'output-'));
  const sourcePath = path.join(outputDirectory, 'source.glb');
  await writeFile(sourcePath, glb);
  await runDerivation(
    { sourcePath, outputDirectory, largestSideCm: 100, memoryLimitMb },
    { timeoutMs },
  );
  const readOutput = async (name: string) =>
    new Uint8Array(await readFile(path.join(outputDirectory, name)));
  return {
    webGlb: await readOutput('web.glb'),
    compatibleGlb: await readOutput('compatible.glb'),
    usdz: await readOutput('model.usdz'),
    poster: await readOutput('poster.jpg'),
  };
}

describe('a textured model', () => {
  let files: Awaited<ReturnType<typeof deriveFiles>>;

  beforeAll(async () => {
    const gradient = Buffer.from([200, 0, 0, 120, 0, 0]);
    const image = sharp(gradient, { raw: { width: 2, height: 1, channels: 3 } }).resize(4096, 64, {
      fit: 'fill',
    });
    files = await deriveFiles(await createTexturedCube(await image.png().toBuffer(), 'image/png'));
  });

  async function describeGlb(glb: Uint8Array) {
    const root = (await io.readBinary(glb)).getRoot();
    const [texture] = root.listTextures();
    return {
      requiredExtensions: root.listExtensionsRequired().map((extension) => extension.extensionName),
      texture: [texture!.getMimeType(), texture!.getSize()![0]],
    };
  }

  it('has a web GLB with meshopt and WebP', async () => {
    expect(await describeGlb(files.webGlb)).toEqual({
      requiredExtensions: expect.arrayContaining(['EXT_meshopt_compression', 'EXT_texture_webp']),
      texture: ['image/webp', 1024],
    });
  });

  it('has a compatible GLB that requires no extension', async () => {
    expect(await describeGlb(files.compatibleGlb)).toEqual({
      requiredExtensions: [],
      texture: ['image/jpeg', 2048],
    });
  });

  it('has GLBs that pass gltf-validator', async () => {
    expect(await listValidationErrors(files.webGlb)).toEqual([]);
    expect(await listValidationErrors(files.compatibleGlb)).toEqual([]);
  });

  it("has a USDZ with the compatible GLB's texture", async () => {
    const [texture] = (await io.readBinary(files.compatibleGlb)).getRoot().listTextures();

    const images = unzipSync(files.usdz, { filter: ({ name }) => name.endsWith('.jpg') });

    expect(Object.values(images)).toEqual([texture!.getImage()]);
  });

  it("has a poster with the model's color at its center", async () => {
    const center = { left: 320, top: 320, width: 1, height: 1 };

    const [red, green, blue] = await sharp(files.poster).extract(center).raw().toBuffer();

    expect(red).toBeGreaterThan(60);
    expect(Math.max(green!, blue!)).toBeLessThan(20);
  });
});

describe('the default pose', () => {
  it('includes morph target weights', async () => {
    const glb = await editCube(({ document, node, primitive, createAccessor }) => {
      const positions = primitive.getAttribute('POSITION')!.getArray()!;
      const doubleHeight = positions.map((value: number, index: number) =>
        index % 3 === 1 ? value : 0,
      );
      const offsets = createAccessor('VEC3', doubleHeight);
      primitive.addTarget(document.createPrimitiveTarget().setAttribute('POSITION', offsets));
      node.getMesh()!.setWeights([1]);
    });

    expect(await measureGlb((await deriveFiles(glb)).compatibleGlb)).toEqual([
      -250, 0, -250, 250, 1000, 250,
    ]);
  });

  it('includes the skin', async () => {
    const glb = await editCube(({ document, node, primitive, createAccessor }) => {
      const joint = document.createNode().setScale([4, 1, 1]);
      const weights = Float32Array.from({ length: 32 }, (_, index) => (index % 4 === 0 ? 1 : 0));
      document.getRoot().getDefaultScene()!.addChild(joint);
      primitive.setAttribute('JOINTS_0', createAccessor('VEC4', new Uint8Array(32)));
      primitive.setAttribute('WEIGHTS_0', createAccessor('VEC4', weights));
      node.setSkin(document.createSkin().addJoint(joint));
    });

    expect(await measureGlb((await deriveFiles(glb)).compatibleGlb)).toEqual([
      -500, 0, -125, 500, 250, 125,
    ]);
  });
});

describe('the USDZ', () => {
  it('keeps black velvet in its sheen color', async () => {
    const glb = await editCube(({ document, primitive }) => {
      const sheen = document
        .createExtension(KHRMaterialsSheen)
        .createSheen()
        .setSheenColorFactor([1, 0, 1]);
      const material = document.createMaterial().setBaseColorFactor([0, 0, 0, 1]);
      primitive.setMaterial(material.setExtension('KHR_materials_sheen', sheen));
    });

    expect(readUsdzText((await deriveFiles(glb)).usdz)).toContain('diffuseColor = (0.3, 0, 0.3)');
  });

  it('keeps the color of an unlit material', async () => {
    const glb = await editCube(({ document, primitive }) => {
      const unlit = document.createExtension(KHRMaterialsUnlit).createUnlit();
      const material = document.createMaterial().setBaseColorFactor([0, 1, 0, 1]);
      primitive.setMaterial(material.setExtension('KHR_materials_unlit', unlit));
    });

    expect(readUsdzText((await deriveFiles(glb)).usdz)).toContain('diffuseColor = (0, 1, 0)');
  });
});

describe('a file that cannot be processed', () => {
  it.each<[code: string, cause: string, edit: (manifest: any) => unknown]>([
    ['external_reference', 'names a buffer path', (json) => (json.buffers[0].uri = 'source.glb')],
    [
      'external_reference',
      'names an image URL',
      (json) => (json.images = [{ uri: 'https://shop.invalid/a.png' }]),
    ],
    [
      'unsupported_extension',
      'requires an unknown extension',
      (json) => (json.extensionsRequired = ['ACME_mesh']),
    ],
    ['too_complex', 'declares a billion vertices', (json) => (json.accessors[0].count = 1e9)],
    ['no_geometry', 'has an empty scene', (json) => (json.scenes[0].nodes = [])],
    ['file_corrupt', 'names a missing buffer view', (json) => (json.accessors[0].bufferView = 9)],
  ])('fails with %s when it %s', async (code, _cause, edit) => {
    await expect(deriveFiles(editManifest(edit))).rejects.toMatchObject({ code });
  });

  it('fails with unsupported_texture when a texture is an SVG', async () => {
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>');

    const derivation = deriveFiles(await createTexturedCube(svg, 'image/png'));

    await expect(derivation).rejects.toMatchObject({ code: 'unsupported_texture' });
  });

  it('fails with out_of_memory above the memory limit', async () => {
    const derivation = deriveFiles(createGlb(), { memoryLimitMb: 64 });

    await expect(derivation).rejects.toMatchObject({ code: 'out_of_memory' });
  });

  it('fails with timeout after the timeout', async () => {
    await expect(deriveFiles(createGlb(), { timeoutMs: 1 })).rejects.toMatchObject({
      code: 'timeout',
    });
  });
});
