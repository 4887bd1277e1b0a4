import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { listPageLayouts } from '@/domain/export/pageLayout';
import { buildPlanPrintJob } from '@/domain/export/planPrintJob';
import { TEXT_EXPORTS } from '@/domain/export/textExports';
import { MODEL_FORMATS } from '@/domain/modelFile/modelFormat';
import type { PlanLayout } from '@/domain/roomPlan/roomPlan';
import { createI18n } from '@/i18n/createI18n';
import { createPlanDocument } from '@/i18n/planDocument';

import { launchChromium } from '../browser/launchChromium';
import { renderPdf } from '../browser/renderPdf';
import type { RunningEngine } from '../engine/startEngine';

/** Writes every export of `layout` to `outputDirectory`, as `<name>.<extension>`. */
export async function exportRoomPlan(
  engine: RunningEngine,
  layout: PlanLayout,
  { name, outputDirectory }: { name: string; outputDirectory: string },
): Promise<void> {
  const document = createPlanDocument(createI18n().t, { ...layout, name, unit: 'cm' }, new Date());
  const getPath = (extension: string) => path.join(outputDirectory, `${name}.${extension}`);
  await mkdir(outputDirectory, { recursive: true });

  for (const [extension, { buildText }] of Object.entries(TEXT_EXPORTS)) {
    await writeFile(getPath(extension), buildText(document));
  }
  for (const format of MODEL_FORMATS) {
    await engine.buildRoomModel({
      roomPlan: layout,
      modelPaths: {},
      format,
      outputPath: getPath(format),
    });
  }

  const [page] = listPageLayouts(layout, document.unit, 'a4');
  if (!page) throw new Error(`Plan "${name}" fits A4 at no scale.`);
  const browser = await launchChromium();
  try {
    await writeFile(getPath('pdf'), await renderPdf(browser, buildPlanPrintJob(document, page)));
  } finally {
    await browser.close();
  }
}
