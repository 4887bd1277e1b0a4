// Checks the native code as far as is possible without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkProjects } from './checkProjects';
import { checkSources } from './checkSources';
import { prebuildCopy } from './prebuild';

async function checkNative(): Promise<void> {
  const sources = checkSources('modules');
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'roomwright-prebuild-'));
  const failures = [...sources.failures];
  try {
    prebuildCopy(process.cwd(), outputDirectory);
    failures.push(...(await checkProjects(outputDirectory, sources.moduleClasses)));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }

  for (const failure of failures) console.error(failure);
  console.log(
    `Checked 2 prebuilt projects, ${sources.fileCount} native files and ` +
      `${sources.moduleClasses.length} module classes: ${failures.length} failures`,
  );
  process.exitCode = failures.length === 0 ? 0 : 1;
}

void checkNative();
