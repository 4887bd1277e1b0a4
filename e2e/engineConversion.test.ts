import { getBounds, WebIO } from '@gltf-transform/core';
import {
  ALL_EXTENSIONS,
  EXTMeshGPUInstancing,
  KHRMaterialsSheen,
  KHRTextureTransform,
} from '@gltf-transform/extensions';
import { unzipSync } from 'fflate';

import { createUsdz } from '../dev/factories/glb';
import { applyTexture, createEditedGlb, createKtx2Glb } from '../dev/factories/glbVariants';
import { createTwoColorJpeg, readDominantChannel } from './support/images';
import { setUpEngine } from './support/setUpEngine';

const { getEngine, writeInput, readOutput, inspectBytes } = setUpEngine();

async function convertBytes(bytes, format, unitFactor = 1) {
  const path = await writeInput('source', bytes);
  await getEngine().convertModel({ path, format, unitFactor, outputPath: 'converted' });
  return readOutput('converted');
}

/** Returns the dominant channels at the top and the bottom of the box's front. */
async function readFrontColors(bytes) {
  const path = await writeInput('model', bytes);
  await getEngine().renderThumbnail({ path, view: 'studio', outputPath: 'studio.jpg' });
  const image = await readOutput('studio.jpg');
  return Promise.all([0.32, 0.72].map((y) => readDominantChannel(image, 0.4, y)));
}

async function readGlb(bytes) {
  return (await new WebIO().registerExtensions(ALL_EXTENSIONS).readBinary(bytes)).getRoot();
}

async function createTexturedGlb(edit = () => undefined) {
  const jpeg = await createTwoColorJpeg();
  return createEditedGlb((parts) => {
    applyTexture(parts, jpeg, 'image/jpeg');
    edit(parts);
  });
}

it('writes meters with the base center at the origin', async () => {
  const source = await createEditedGlb(({ node }) => {
    node.setTranslation([500, -30, 7]).setScale([100, 100, 100]);
  });

  const root = await readGlb(await convertBytes(source, 'glb', 0.01));

  const { min, max } = getBounds(root.listScenes()[0]);
  const expected = [-0.4, 0, -0.35, 0.4, 0.9, 0.35].map((value) => expect.closeTo(value, 5));
  expect([...min, ...max]).toEqual(expected);
});

it('declares the unit in a USDZ whose source had none', async () => {
  const source = createUsdz({ metersPerUnit: null, widthCm: 8000 });

  const inspection = await inspectBytes(await convertBytes(source, 'usdz', 0.01));

  expect(inspection).toMatchObject({ hasDeclaredUnit: true, sizeCm: { widthCm: 80 } });
});

it('aligns every USDZ entry to 64 bytes', async () => {
  const usdz = await convertBytes(await createTexturedGlb(), 'usdz');

  const remainders = Object.values(unzipSync(usdz)).map((entry) => usdz.indexOf(entry) % 64);

  expect(remainders).toEqual([0, 0, 0]);
});

it('keeps a texture upright from GLB to USDZ and back', async () => {
  const usdz = await convertBytes(await createTexturedGlb(), 'usdz');
  const glb = await convertBytes(usdz, 'glb');

  expect(await readFrontColors(usdz)).toEqual(['red', 'blue']);
  expect(await readFrontColors(glb)).toEqual(['red', 'blue']);
});

it('keeps a JPEG as JPEG from GLB to USDZ and back', async () => {
  const usdz = await convertBytes(await createTexturedGlb(), 'usdz');

  const root = await readGlb(await convertBytes(usdz, 'glb'));

  expect(root.listTextures().map((texture) => texture.getMimeType())).toEqual(['image/jpeg']);
});

it('keeps a texture transform in USDZ', async () => {
  const source = await createTexturedGlb(({ document, material }) => {
    const transform = document.createExtension(KHRTextureTransform).createTransform();
    material
      .getBaseColorTextureInfo()
      .setExtension('KHR_texture_transform', transform.setOffset([0, 0.5]));
  });

  expect(await readFrontColors(await convertBytes(source, 'usdz'))).toEqual(['blue', 'red']);
});

it('keeps the color of a sheen in USDZ', async () => {
  const source = await createEditedGlb(({ document, material }) => {
    const sheen = document.createExtension(KHRMaterialsSheen).createSheen();
    material.setBaseColorFactor([0, 0, 0, 1]);
    material.setExtension('KHR_materials_sheen', sheen.setSheenColorFactor([0, 0, 1]));
  });

  expect(await readFrontColors(await convertBytes(source, 'usdz'))).toEqual(['blue', 'blue']);
});

it('keeps vertex colors in USDZ', async () => {
  const source = await createEditedGlb(({ document, node, material }) => {
    const bottomToTop = [0, 0, 1, 0, 0, 1, 1, 0, 0, 1, 0, 0];
    const colors = new Float32Array([...bottomToTop, ...bottomToTop]);
    const accessor = document.createAccessor().setType('VEC3').setArray(colors);
    node.getMesh().listPrimitives()[0].setAttribute('COLOR_0', accessor);
    material.setBaseColorFactor([0.5, 0.5, 0.5, 1]);
  });

  expect(await readFrontColors(await convertBytes(source, 'usdz'))).toEqual(['red', 'blue']);
});

it('replaces KTX2 with an image that needs no extension', async () => {
  const glb = await convertBytes(await createKtx2Glb(), 'glb');

  expect((await readGlb(glb)).listExtensionsUsed()).toEqual([]);
  expect(await readFrontColors(glb)).toEqual(['red', 'red']);
});

describe.each(['glb', 'usdz'])('to %s', (format) => {
  it('keeps every instance', async () => {
    const source = await createEditedGlb(({ document, node }) => {
      const translations = new Float32Array([0, 0, 0, 1, 0, 0, 2, 0, 0]);
      const accessor = document.createAccessor().setType('VEC3').setArray(translations);
      const batch = document.createExtension(EXTMeshGPUInstancing).createInstancedMesh();
      node.setExtension('EXT_mesh_gpu_instancing', batch.setAttribute('TRANSLATION', accessor));
    });

    const inspection = await inspectBytes(await convertBytes(source, format));

    expect(inspection).toMatchObject({ triangleCount: 36, sizeCm: { widthCm: 280 } });
  });

  it('keeps the outside of a mirrored mesh visible', async () => {
    const source = await createTexturedGlb(({ node }) => node.setScale([1, -1, 1]));

    expect(await readFrontColors(await convertBytes(source, format))).toEqual(['blue', 'red']);
  });
});
