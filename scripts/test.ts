// Checks what the tests need, and then runs the server, app and browser tests.
import { findChromiumPath } from './browser/launchChromium';
import { prepareDevServer } from './support/prepareDevServer';
import { runCommand, runScript } from './support/project';

runScript(async () => {
  findChromiumPath();
  await prepareDevServer();

  for (const script of ['test:server', 'test:app', 'test:browser']) {
    await runCommand('npm', ['run', script]);
  }
});
