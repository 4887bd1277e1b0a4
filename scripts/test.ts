// Checks what the tests need, and then runs the server, app and browser tests.
import { findChromiumPath } from './browser/launchChromium';
import { buildDevServer } from './support/buildDevServer';
import { runCommand, runScript, SERVER_DIRECTORY } from './support/project';

runScript(async () => {
  findChromiumPath();
  await buildDevServer();
  await runCommand(process.execPath, ['dist/dev/check-database.js'], { cwd: SERVER_DIRECTORY });

  for (const script of ['test:server', 'test:app', 'test:browser']) {
    await runCommand('npm', ['run', script]);
  }
});
