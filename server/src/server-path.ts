import { createRequire } from 'node:module';
import path from 'node:path';

const SERVER_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('#package.json'));

/** Resolves a path against the package root, whether the caller runs from src/ or from dist/. */
export function resolveServerPath(...segments: string[]): string {
  return path.join(SERVER_DIRECTORY, ...segments);
}
