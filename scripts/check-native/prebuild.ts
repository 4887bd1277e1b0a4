import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

/** Only an https server address adds the settings for share links. Nothing connects to it. */
export const LINK_HOST = 'roomwright.example';

const COPIED_PATHS = ['package.json', 'app.config.ts', 'plugins', 'modules'];
const LINKED_PATHS = ['node_modules', 'assets'];

/** Prebuilds a copy of the project, because prebuild also rewrites package.json. */
export function prebuildCopy(projectDirectory: string, outputDirectory: string): void {
  for (const name of COPIED_PATHS) {
    cpSync(path.join(projectDirectory, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  for (const name of LINKED_PATHS) {
    symlinkSync(path.join(projectDirectory, name), path.join(outputDirectory, name));
  }
  runPackageCommand(outputDirectory, ['expo', 'prebuild', '--no-install', '--platform', 'all']);
}

/** Runs an installed package's command in `directory` and returns its standard output. */
export function runPackageCommand(directory: string, commandArguments: string[]): string {
  return execFileSync('npx', ['--no', '--', ...commandArguments], {
    cwd: directory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: `https://${LINK_HOST}`,
    },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'pipe'],
  });
}
