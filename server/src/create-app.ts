import { constants } from 'node:zlib';
import { ConsoleLogger, type LoggerService } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import { AppModule } from './app.module.js';
import type { Dependencies } from './dependencies.js';
import { ErrorFilter } from './http/error.filter.js';
import { createJsonBodyHandlers } from './http/json-body.js';
import { parseQuery } from './http/parse-query.js';
import { logRequest } from './http/request-logger.js';
import { ValidationPipe } from './http/validation.pipe.js';
import { InfrastructureModule } from './infrastructure.module.js';
import { serveApiReference } from './openapi.js';

// Files are served in ranges, and are compressed already.
const COMPRESSED_ROUTES = /^\/(?:changes|models|links|links\/batch|room-plans)$/;

export interface AppOptions {
  logger?: LoggerService | false;
  /** Runs before the body parser and the routes are added. */
  configure?: (app: NestExpressApplication) => void;
}

export async function createApp(
  dependencies: Dependencies,
  { logger, configure }: AppOptions = {},
): Promise<NestExpressApplication> {
  const { config } = dependencies;
  const app = await NestFactory.create<NestExpressApplication>(
    { module: AppModule, imports: [InfrastructureModule.register(dependencies)] },
    {
      logger: logger ?? new ConsoleLogger({ json: true, logLevels: [config.LOG_LEVEL] }),
      abortOnError: false,
      bodyParser: false,
      return503OnClosing: true,
    },
  );

  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.set('query parser', parseQuery);
  app.use(logRequest);
  app.useSecurityHeaders({
    // Every resource is same-origin, and the upgrade would break a server reached over plain HTTP.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  configure?.(app);
  app.use(COMPRESSED_ROUTES, compression({ level: constants.Z_BEST_SPEED }));
  app.use(createJsonBodyHandlers());
  app.useGlobalPipes(new ValidationPipe());
  app.useGlobalFilters(new ErrorFilter());
  serveApiReference(app);
  return app;
}
