// Usage: npm run screenshots -- [--phone large|small] [--theme dark|light] [--scale 2] [--audit]
//   [--jobs 2] [area[/scene]]...
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { launchChromium } from '../browser/launchChromium';
import { LARGE_PHONE, openApp, SMALL_PHONE, type Phone } from '../browser/openApp';
import { servePreview } from '../browser/servePreview';
import { prepareDevServer } from '../support/prepareDevServer';
import { OUTPUT_DIRECTORY, runScript } from '../support/project';
import { auditAccessibility } from './auditAccessibility';
import type { Scene } from './scene';

const SETTLE_MS = 400;

const { values: options, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    phone: { type: 'string' },
    theme: { type: 'string' },
    scale: { type: 'string', default: '1' },
    jobs: { type: 'string', default: '1' },
    audit: { type: 'boolean', default: false },
  },
});
const phones = Object.entries({ large: LARGE_PHONE, small: SMALL_PHONE }).filter(
  ([name]) => (options.phone ?? name) === name,
);
const themes = (['dark', 'light'] as const).filter((name) => (options.theme ?? name) === name);

async function loadScenes(): Promise<Scene[]> {
  const sceneDirectory = path.join(__dirname, 'scenes');
  const isSelected = (name: string) =>
    filters.length === 0 ||
    filters.some((filter) => name.startsWith(filter) || filter.startsWith(name));
  const scenes: Scene[] = [];
  for (const fileName of await readdir(sceneDirectory)) {
    const area = path.parse(fileName).name;
    if (!isSelected(area)) continue;
    const sceneModule = (await import(path.join(sceneDirectory, fileName))) as { scenes: Scene[] };
    scenes.push(
      ...sceneModule.scenes.map((scene) => ({ ...scene, name: `${area}/${scene.name}` })),
    );
  }
  return scenes.filter((scene) => isSelected(scene.name));
}

/** Returns the scene's problems: a failed step and accessibility findings. */
async function runScene(
  browser: Browser,
  previewUrl: string,
  scene: Scene,
  [phoneName, phone]: [string, Phone],
) {
  const problems = new Set<string>();
  const launch = {
    ...scene.launch,
    settings: { theme: 'system' as const, ...scene.launch.settings },
  };
  const page = await openApp(browser, previewUrl, launch, {
    ...phone,
    deviceScaleFactor: Number(options.scale),
  });

  async function capture(stateName: string) {
    for (const theme of themes) {
      await page.emulateMedia({ colorScheme: theme });
      await page.waitForTimeout(SETTLE_MS);
      const filePath = path.join(
        OUTPUT_DIRECTORY,
        'screenshots',
        `${scene.name}-${stateName}.${phoneName}.${theme}.png`,
      );
      await page.screenshot({ path: filePath });
      if (!options.audit) continue;
      for (const finding of await auditAccessibility(page))
        problems.add(`${stateName}: ${finding}`);
    }
  }

  try {
    await scene.run({ page, capture });
  } catch (error) {
    problems.add(String(error));
    await capture('FAILED');
  }
  await page.context().close();
  return [...problems];
}

runScript(async () => {
  const jobCount = Number(options.jobs);
  if (!Number.isInteger(jobCount) || jobCount < 1) {
    throw new Error(`--jobs must be a positive integer, but is "${options.jobs}".`);
  }
  const queue = (await loadScenes()).flatMap((scene) => phones.map((phone) => ({ scene, phone })));
  if (queue.length === 0) throw new Error(`No scene matches "${process.argv.slice(2).join(' ')}".`);
  await prepareDevServer();
  const preview = await servePreview();

  // Each job has its own browser, because the pages of one browser share a single GPU process.
  async function runJob() {
    const browser = await launchChromium();
    try {
      for (let task = queue.shift(); task; task = queue.shift()) {
        const { scene, phone } = task;
        const problems = await runScene(browser, preview.url, scene, phone);
        console.log([`${scene.name} on the ${phone[0]} phone`, ...problems].join('\n  '));
        if (problems.length > 0) process.exitCode = 1;
      }
    } finally {
      await browser.close();
    }
  }

  try {
    await Promise.all(Array.from({ length: jobCount }, runJob));
  } finally {
    preview.close();
  }
  console.log(`Screenshots are in ${path.join(OUTPUT_DIRECTORY, 'screenshots')}`);
});
