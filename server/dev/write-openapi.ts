import { writeFile } from 'node:fs/promises';
import { parseConfig } from '../src/config/config.js';
import { createApp } from '../src/create-app.js';
import { createDependencies } from '../src/dependencies.js';
import { createOpenApiDocument } from '../src/openapi.js';
import { resolveServerPath } from '../src/server-path.js';

// The application is never started, so it connects to nothing that these settings name.
const config = parseConfig({
  DATABASE_URL: 'postgres://localhost/unused',
  PUBLIC_URL: 'http://localhost',
  SECRET_KEY: 'secret-key-that-signs-no-token-here',
  STORAGE_DIRECTORY: resolveServerPath('storage'),
  LOG_LEVEL: 'error',
});
const document = createOpenApiDocument(await createApp(createDependencies(config)));
await writeFile(resolveServerPath('openapi.json'), `${JSON.stringify(document, null, 2)}\n`);
