// Builds every sample's GLB, thumbnail and top view, and the catalog that lists them.
import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

import { startEngine } from '../engine/startEngine';
import { runScript } from '../support/project';
import { DESIGNS } from './designs/allDesigns';
import { exportGlb } from './exportGlb';
import { SAMPLE_DIRECTORY } from './paths';
import { getFileNames, writeCatalog, type CatalogEntry } from './writeCatalog';

const REVISION_LENGTH = 8;

runScript(async () => {
  await mkdir(SAMPLE_DIRECTORY, { recursive: true });
  const engine = await startEngine();
  try {
    const entries: CatalogEntry[] = [];
    for (const { buildModel, ...description } of DESIGNS) {
      const { glb, sizeCm } = await exportGlb(description.name, buildModel());
      const { model, thumbnail, topView } = getFileNames(description.id);
      const path = join(SAMPLE_DIRECTORY, model);
      await writeFile(path, glb);
      const topViewPath = join(engine.directory, topView);
      await engine.inspectModel({
        path,
        thumbnailPath: join(SAMPLE_DIRECTORY, thumbnail),
        topViewPath,
      });
      // A palette cuts a top view to about a third of its size.
      await sharp(topViewPath).png({ palette: true }).toFile(join(SAMPLE_DIRECTORY, topView));

      const revision = createHash('sha256').update(glb).digest('hex').slice(0, REVISION_LENGTH);
      entries.push({ ...description, sizeCm, byteLength: glb.byteLength, revision });
      console.log(`${model}: ${glb.byteLength} bytes`);
    }
    await writeCatalog(entries);
  } finally {
    await engine.close();
  }
});
