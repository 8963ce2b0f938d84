import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { writeFile } from 'node:fs/promises';
import { AppModule } from '../app.module.js';
import { errorResponseSchema } from '../errors/error.schemas.js';
import { parseSettings } from '../settings/settings.js';

const OUTPUT_FILE = new URL('../../openapi.json', import.meta.url);

// Preview mode instantiates no provider, so neither settings nor a database are needed.
const app = await NestFactory.create(
  AppModule.forRoot(() => parseSettings(process.env)),
  new FastifyAdapter(),
  { preview: true, logger: ['error'] },
);
const config = new DocumentBuilder()
  .setTitle('Understudy API')
  .setVersion('1.0.0')
  .addBearerAuth()
  .addSecurityRequirements('bearer')
  .addGlobalResponse({
    status: 'default',
    description: 'Error',
    standardSchema: errorResponseSchema,
  })
  .build();
const document = SwaggerModule.createDocument(app, config, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});
await writeFile(OUTPUT_FILE, `${JSON.stringify(document, null, 2)}\n`);
await app.close();
