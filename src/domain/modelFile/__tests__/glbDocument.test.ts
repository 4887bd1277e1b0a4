import { createGlb } from '../../../../dev/factories/glb';
import { isServerDecodable, parseGlbDocument } from '../glbDocument';

it.each([
  ['no mesh', { meshes: [] }, { code: 'no_geometry' }],
  [
    'a point cloud',
    { meshes: [{ primitives: [{ mode: 0 }] }] },
    { lossCause: 'non_mesh_geometry' },
  ],
  ['an external buffer', { buffers: [{ uri: 'chair.bin' }] }, { lossCause: 'external_files' }],
  ['an external image', { images: [{ uri: 'oak.jpg' }] }, { lossCause: 'external_files' }],
  [
    'an unknown required extension',
    { extensionsRequired: ['VENDOR_mesh_codec'] },
    { lossCause: 'required_extension' },
  ],
  ['a malformed mesh list', { meshes: 'chair' }, { code: 'file_corrupt' }],
])('refuses a GLB with %s', (_, json, expected) => {
  expect(() => parseGlbDocument(createGlb({ json }))).toThrow(expect.objectContaining(expected));
});

it('refuses a GLB whose JSON chunk is not JSON', () => {
  const glb = createGlb().fill(0, 20, 40);

  expect(() => parseGlbDocument(glb)).toThrow(expect.objectContaining({ code: 'file_corrupt' }));
});

it.each([
  ['KHR_draco_mesh_compression', true],
  ['EXT_meshopt_compression', true],
  ['KHR_meshopt_compression', false],
  ['KHR_texture_basisu', false],
])('with %s, is decodable by the server: %s', (extension, expected) => {
  const json = { extensionsUsed: [extension], extensionsRequired: [extension] };

  expect(isServerDecodable(parseGlbDocument(createGlb({ json })))).toBe(expected);
});
