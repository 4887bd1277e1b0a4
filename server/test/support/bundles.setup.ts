/** The share page and the share file job load bundles from dist/, also when tests run from src/. */
export async function setup(): Promise<void> {
  await import('../../scripts/build-bundles.js');
}
