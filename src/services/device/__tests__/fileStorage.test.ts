import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

import { createDeviceFileStorage } from '../fileStorage';

// These tests run on the in-memory file system that expo-file-system provides for Jest.
const fileStorage = createDeviceFileStorage();

beforeEach(async () => {
  await fileStorage.delete('records');
  await fileStorage.writeText('records/a.json', 'old');
});

it('replaces text and leaves no other file', async () => {
  await fileStorage.writeText('records/a.json', 'new');

  expect(await fileStorage.readText('records/a.json')).toBe('new');
  expect(await fileStorage.listNames('records')).toEqual(['a.json']);
});

it('keeps the old text after termination during a write', async () => {
  new File(Paths.document, 'records/a.json.partial').write('ne');

  expect(await fileStorage.listNames('records')).toEqual(['a.json']);
  expect(await fileStorage.readText('records/a.json')).toBe('old');
});

it('has the new text after termination between the deletion and the rename', async () => {
  new File(Paths.document, 'records/a.json.committed').write('new');
  new File(Paths.document, 'records/a.json').delete();

  expect(await fileStorage.listNames('records')).toEqual(['a.json']);
  expect(await fileStorage.readText('records/a.json')).toBe('new');
});

it('reads a byte range of appended chunks', async () => {
  await fileStorage.appendBase64('records/b.bin', 'AQID');
  await fileStorage.appendBase64('records/b.bin', 'BAUG');

  const bytes = await fileStorage.readBytes('records/b.bin', { offset: 2, length: 10 });

  expect([...bytes]).toEqual([3, 4, 5, 6]);
});

it('rejects a read of a missing file with file_not_found', async () => {
  await expect(fileStorage.readText('missing')).rejects.toMatchObject({ code: 'file_not_found' });
});

it('escapes the characters of a file name that a URI cannot hold', () => {
  expect(fileStorage.getUri('exports/Sofa [v2] é.glb')).toBe(
    `${Paths.document.uri}exports/Sofa%20%5Bv2%5D%20%C3%A9.glb`,
  );
});

it('lists a file under its unescaped name', async () => {
  await fileStorage.writeText('records/Sofa [v2].json', 'text');

  expect(await fileStorage.listNames('records')).toEqual(['a.json', 'Sofa [v2].json']);
});

it('copies again as a stream when a provider’s file arrives empty', async () => {
  const uri = fileStorage.getUri('records/a.json');
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (file) => file.create());

  await fileStorage.copyFromUri(uri, 'records/b.json');

  expect(copyAsync).toHaveBeenCalledWith({ from: uri, to: fileStorage.getUri('records/b.json') });
});
