/** The entry point of the child process that derives the share files of one model. */
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import sharp from 'sharp';

import { DerivationError } from './derivation-error.js';
import { type DerivationFailure, derivationRequestSchema } from './derivation-protocol.js';
import { deriveShareFiles } from './derive-share-files.js';
import { installImageGlobals } from './image-globals.js';

const BYTES_PER_MB = 1024 * 1024;

/**
 * V8's heap limit covers neither typed arrays nor libvips, and the main thread is blocked while it
 * allocates, so a second thread watches the resident set size.
 */
const MEMORY_MONITOR_SOURCE = `
  const { workerData: limitBytes } = require('node:worker_threads');
  setInterval(() => {
    if (process.memoryUsage.rss() > limitBytes) process.kill(process.pid, 'SIGKILL');
  }, 20);
`;

function toFailure(error: unknown): DerivationFailure {
  if (error instanceof DerivationError) return { code: error.code, message: error.message };
  return { code: 'file_corrupt', message: String(error) };
}

const request = derivationRequestSchema.parse(JSON.parse(process.argv[2] ?? ''));
new Worker(MEMORY_MONITOR_SOURCE, {
  eval: true,
  execArgv: [],
  workerData: request.memoryLimitMb * BYTES_PER_MB,
}).unref();

// An SVG, for one, can name files and URLs, so libvips gets only the loaders that glTF needs.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`),
});
installImageGlobals();

const sourceGlb = await readFile(request.sourcePath);
const files = await deriveShareFiles(sourceGlb, request.largestSideCm).catch((error: unknown) => {
  process.send?.(toFailure(error));
  return {};
});
for (const [fileName, bytes] of Object.entries<Uint8Array>(files)) {
  await writeFile(path.join(request.outputDirectory, fileName), bytes);
}
