import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { getBounds, WebIO } from '@gltf-transform/core';
import { KHRTextureTransform } from '@gltf-transform/extensions';

import { SAMPLE_CATEGORIES } from '@/domain/sample/sample';

import { FEATURED_SAMPLE_ID, findSample, SAMPLES } from '../sampleCatalog';

const SAMPLE_DIRECTORY = join(__dirname, '../../../assets/samples');

function readModel(sampleId: string) {
  const bytes = new Uint8Array(readFileSync(join(SAMPLE_DIRECTORY, `${sampleId}.glb`)));
  return new WebIO().registerExtensions([KHRTextureTransform]).readBinary(bytes);
}

it('has at least 24 samples with distinct ids', () => {
  expect(new Set(SAMPLES.map(({ id }) => id)).size).toBe(SAMPLES.length);
  expect(SAMPLES.length).toBeGreaterThanOrEqual(24);
});

it('has samples in every category', () => {
  expect(new Set(SAMPLES.map(({ category }) => category))).toEqual(new Set(SAMPLE_CATEGORIES));
});

it('contains the featured sample', () => {
  expect(findSample(FEATURED_SAMPLE_ID)?.id).toBe(FEATURED_SAMPLE_ID);
});

it('bundles less than 15 MB', () => {
  const sizes = readdirSync(SAMPLE_DIRECTORY).map(
    (name) => statSync(join(SAMPLE_DIRECTORY, name)).size,
  );

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(15_000_000);
});

describe.each(SAMPLES)('$id', ({ id, sizeCm }) => {
  it('has its catalog size in meters, with its base center at the origin', async () => {
    const { min, max } = getBounds((await readModel(id)).getRoot().getDefaultScene());

    const { widthCm, heightCm, depthCm } = sizeCm;
    const expectedBoundsCm = [-widthCm / 2, 0, -depthCm / 2, widthCm / 2, heightCm, depthCm / 2];
    expect([...min, ...max].map((meters) => meters * 100)).toEqual(
      expectedBoundsCm.map((value) => expect.closeTo(value, 2)),
    );
  });

  it('has one UV set, no vertex colors and an occlusion texture on every primitive', async () => {
    const [mesh] = (await readModel(id)).getRoot().listMeshes();

    for (const primitive of mesh.listPrimitives()) {
      expect(primitive.listSemantics()).toEqual(['POSITION', 'NORMAL', 'TEXCOORD_0']);
      expect(primitive.getMaterial().getOcclusionTexture().getMimeType()).toBe('image/jpeg');
    }
  });
});
