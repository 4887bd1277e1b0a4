import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { OUTPUT_DIRECTORY, PROJECT_DIRECTORY } from './project';

async function exportBundle(projectRoot: string, directoryName: string, args: string[]) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, directoryName);
  // Expo's output appears only in the error of a failed export.
  await promisify(execFile)('npx', ['expo', 'export', '--output-dir', outputDirectory, ...args], {
    // The production entry requires a server address; an exported bundle under test never calls it.
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://roomwright.invalid',
    },
    cwd: path.join(PROJECT_DIRECTORY, projectRoot),
  });
  return outputDirectory;
}

/** Exports the dev entry for the browser, and returns its directory. */
export function exportBrowserPreview(): Promise<string> {
  return exportBundle('dev', 'preview', ['--platform', 'web']);
}

/** Exports the production entry, and returns its directory. `extraArgs` go to `expo export`. */
export function exportProductionApp(
  platform: 'ios' | 'android',
  extraArgs: string[] = [],
): Promise<string> {
  return exportBundle('.', platform, ['--platform', platform, '--no-bytecode', ...extraArgs]);
}
