import { createSample } from '../../../dev/factories/sample';
import { createFakeFileStorage } from '../../../dev/fakes/fileStorage';
import { createSampleFiles } from '../sampleFiles';

function setUpSampleFiles({ failureCount = 0 } = {}) {
  const fileStorage = createFakeFileStorage({});
  let copyCount = 0;
  const sampleFiles = createSampleFiles({
    fileStorage,
    async copyAsset(sample, assetName, path) {
      copyCount += 1;
      const isFailing = copyCount <= failureCount;
      await fileStorage.writeText(
        path,
        isFailing ? 'truncated' : `${assetName} ${sample.revision}`,
      );
      if (isFailing) throw new Error('Copy interrupted');
    },
  });
  return { fileStorage, sampleFiles, getCopyCount: () => copyCount };
}

it('returns the path of each asset', async () => {
  const { fileStorage, sampleFiles } = setUpSampleFiles();
  const sample = createSample({ revision: 'a' });

  const paths = await Promise.all([
    sampleFiles.getModelPath(sample),
    sampleFiles.getThumbnailPath(sample),
    sampleFiles.getTopViewPath(sample),
  ]);

  const contents = await Promise.all(paths.map((path) => fileStorage.readText(path)));
  expect(contents).toEqual(['model a', 'thumbnail a', 'topView a']);
});

it('copies an asset once for concurrent and later calls', async () => {
  const { sampleFiles, getCopyCount } = setUpSampleFiles();
  const sample = createSample();

  await Promise.all([sampleFiles.getModelPath(sample), sampleFiles.getModelPath(sample)]);
  await sampleFiles.getModelPath(sample);

  expect(getCopyCount()).toBe(1);
});

it('returns a complete file after an interrupted copy', async () => {
  const { fileStorage, sampleFiles } = setUpSampleFiles({ failureCount: 1 });
  const sample = createSample({ revision: 'a' });
  await expect(sampleFiles.getModelPath(sample)).rejects.toThrow('Copy interrupted');

  const path = await sampleFiles.getModelPath(sample);

  expect(await fileStorage.readText(path)).toBe('model a');
});

it('does not reuse the file of another revision', async () => {
  const { fileStorage, sampleFiles } = setUpSampleFiles();
  await sampleFiles.getModelPath(createSample({ revision: 'a' }));

  const path = await sampleFiles.getModelPath(createSample({ revision: 'b' }));

  expect(await fileStorage.readText(path)).toBe('model b');
});
