/** Bundles the share page's assets and the process that derives share files into dist/. */
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { build, type OutputFile } from 'esbuild';
import { resolveServerPath } from '../src/server-path.js';
import { DERIVATION_PROCESS_PATH } from '../src/share-files/run-derivation.js';
import {
  VIEWER_DIRECTORY,
  VIEWER_MANIFEST_PATH,
  VIEWER_URL_PATH,
  type ViewerManifest,
} from '../src/share-page/viewer-manifest.js';

await Promise.all([buildViewer(), buildDerivationProcess()]);

async function buildViewer(): Promise<void> {
  const { outputFiles } = await build({
    absWorkingDir: resolveServerPath('viewer'),
    entryPoints: ['page.ts', 'page.css', 'wait.ts', 'meshopt.ts', 'icon.svg'],
    outdir: VIEWER_DIRECTORY,
    publicPath: VIEWER_URL_PATH,
    entryNames: '[name]-[hash]',
    loader: { '.woff2': 'file', '.svg': 'copy' },
    target: ['chrome100', 'safari15.4', 'firefox100'],
    format: 'esm',
    bundle: true,
    splitting: true,
    minify: true,
    write: false,
  });
  for (const file of outputFiles) await writeAsset(file);

  const findFile = (pattern: RegExp): OutputFile => {
    const file = outputFiles.find((output) => pattern.test(path.basename(output.path)));
    if (!file) throw new Error(`No viewer asset matches ${pattern}`);
    return file;
  };
  const findUrl = (pattern: RegExp) =>
    `${VIEWER_URL_PATH}/${path.basename(findFile(pattern).path)}`;
  const manifest: ViewerManifest = {
    fileNames: outputFiles.map((file) => path.basename(file.path)),
    css: findFile(/^page-.*\.css$/).text,
    pageScript: findUrl(/^page-.*\.js$/),
    modelViewerScript: findUrl(/^model-viewer-.*\.js$/),
    waitScript: findUrl(/^wait-.*\.js$/),
    meshoptScript: findUrl(/^meshopt-.*\.js$/),
    icon: findUrl(/^icon-.*\.svg$/),
  };
  await writeAtomically(VIEWER_MANIFEST_PATH, JSON.stringify(manifest));
}

/** A name holds the hash of its content, so an existing file is never compressed again. */
async function writeAsset({ path: filePath, contents }: OutputFile): Promise<void> {
  if (existsSync(filePath)) return;
  await writeAtomically(`${filePath}.br`, brotliCompressSync(contents));
  await writeAtomically(`${filePath}.gzip`, gzipSync(contents));
  await writeAtomically(filePath, contents);
}

async function buildDerivationProcess(): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: [resolveServerPath('src/share-files/derivation/derivation-process.ts')],
    outfile: DERIVATION_PROCESS_PATH,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    bundle: true,
    write: false,
  });
  for (const file of outputFiles) await writeAtomically(file.path, file.contents);
}

/** A running dev server or test reads these files while another command rebuilds them. */
async function writeAtomically(filePath: string, contents: string | Uint8Array): Promise<void> {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, contents);
  await rename(temporaryPath, filePath);
}
