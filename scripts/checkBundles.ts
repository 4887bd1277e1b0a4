// Exports the production entry for both platforms, and fails when a bundle holds development code.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { exportProductionApp } from './support/exportBundles';
import { runScript } from './support/project';

const DEVELOPMENT_SOURCE = /^(\.\.\/|\/)*(dev|e2e|scripts)\//;

/** Returns the source files of the app bundle and of each DOM component's bundle. */
async function listBundledSources(exportDirectory: string): Promise<string[]> {
  const fileNames = await readdir(exportDirectory, { recursive: true });
  const sourceLists = await Promise.all(
    fileNames
      .filter((fileName) => fileName.endsWith('.map'))
      .map(async (fileName) => {
        const text = await readFile(path.join(exportDirectory, fileName), 'utf8');
        return (JSON.parse(text) as { sources: string[] }).sources;
      }),
  );
  return sourceLists.flat();
}

runScript(async () => {
  for (const platform of ['ios', 'android'] as const) {
    const exportDirectory = await exportProductionApp(platform, ['--source-maps']);
    const sources = await listBundledSources(exportDirectory);
    if (!sources.includes('/src/App.tsx')) {
      throw new Error(`The ${platform} source maps do not list /src/App.tsx.`);
    }
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
    if (developmentSources.length > 0) {
      throw new Error(
        `The ${platform} bundle holds development code: ${developmentSources.join(', ')}`,
      );
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/`);
  }
});
