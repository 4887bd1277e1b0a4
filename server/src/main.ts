import { runCommand } from './bin/run-command.js';
import { parseConfig } from './config/config.js';
import { createApp } from './create-app.js';
import { createDependencies } from './dependencies.js';

await runCommand(async () => {
  const config = parseConfig(process.env);
  const app = await createApp(createDependencies(config));
  app.enableShutdownHooks(['SIGTERM', 'SIGINT']);
  await app.listen(config.PORT, config.HOST);
});
