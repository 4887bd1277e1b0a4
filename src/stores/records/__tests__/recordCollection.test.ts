import { z } from 'zod';

import { createFakeFileStorage } from '../../../../dev/fakes/fileStorage';
import { createRecordCollection } from '../recordCollection';

const type = { name: 'numbers', schemaVersion: 1, schema: z.number() };
const openCollection = (fileStorage) => createRecordCollection({ fileStorage, type, ownerId: 'a' });

it('does not report a record as corrupt when one read of it fails', async () => {
  const fileStorage = createFakeFileStorage();
  await openCollection(fileStorage).change('one', () => 1);
  jest.spyOn(fileStorage, 'readText').mockRejectedValueOnce(new Error('Too many open files'));

  expect(await openCollection(fileStorage).load()).toEqual(new Map([['one', 1]]));
});

it('publishes several changes as one update', async () => {
  const collection = openCollection(createFakeFileStorage());
  await collection.load();
  const publishedSizes = [];
  collection.store.subscribe(({ records }) => publishedSizes.push(records.size));

  await collection.changeAll([
    ['one', () => 1],
    ['two', () => 2],
  ]);

  expect(publishedSizes).toEqual([2]);
});

it('publishes the changes that reached the disk before a failure', async () => {
  const collection = openCollection(createFakeFileStorage());

  const changes = collection.changeAll([
    ['one', () => 1],
    ['two', () => 'invalid'],
  ]);

  await expect(changes).rejects.toThrow();
  expect(collection.store.getState().records).toEqual(new Map([['one', 1]]));
});
