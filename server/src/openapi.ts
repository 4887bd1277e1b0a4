import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from '@nestjs/swagger';
import { errorResponseSchema } from './http/api-error.js';

export function createOpenApiDocument(app: INestApplication): OpenAPIObject {
  const description = new DocumentBuilder()
    .setTitle('Roomwright API')
    .setDescription(
      'Accounts, 3D models, room plans and share links. Lengths are centimeters and timestamps ' +
        'are ISO 8601. An API key can call the Models and Links routes.',
    )
    .setVersion('1.0.0')
    .addTag('Models', 'Records and their files')
    .addTag('Links', 'Share links and their views')
    .addBearerAuth({ type: 'http', description: 'The accessToken of a session.' }, 'accessToken')
    .addBearerAuth(
      { type: 'http', bearerFormat: 'rw_…', description: 'A Business API key.' },
      'apiKey',
    )
    .addGlobalResponse({
      status: 'default',
      description: 'Failure',
      standardSchema: errorResponseSchema,
    })
    .build();
  return SwaggerModule.createDocument(app, description, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
}

export function serveApiReference(app: INestApplication): void {
  SwaggerModule.setup('docs', app, () => createOpenApiDocument(app), {
    customSiteTitle: 'Roomwright API',
    customCss: '.swagger-ui .topbar { display: none }',
    jsonDocumentUrl: 'openapi.json',
    raw: ['json'],
    // By default Swagger UI sends the document's address to an external validator.
    swaggerOptions: { validatorUrl: null },
  });
}
