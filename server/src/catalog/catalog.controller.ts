import { negotiate } from '@fastify/accept-negotiator';
import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import type { z } from 'zod';
import { Public } from '../auth/public.decorator.js';
import { type CatalogPage, catalogPageSchema, catalogQuerySchema } from './catalog.schemas.js';
import { CatalogService } from './catalog.service.js';
import { CONTENT_ENCODINGS } from './full-sync-cache.js';

@Controller('catalog')
export class CatalogController {
  constructor(private readonly catalogService: CatalogService) {}

  @Get()
  @Public()
  @ApiOperation({ summary: 'Get the next page of catalog changes after a cursor' })
  @ApiOkResponse({ standardSchema: catalogPageSchema })
  async getCatalog(
    @Query({ schema: catalogQuerySchema }) { since }: z.infer<typeof catalogQuerySchema>,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<CatalogPage | Buffer> {
    const acceptedEncodings = reply.request.headers['accept-encoding'] ?? '';
    const encoding = negotiate(acceptedEncodings, [...CONTENT_ENCODINGS]);
    const page = await this.catalogService.getPage(since ?? '', encoding);
    if (Buffer.isBuffer(page)) {
      reply.type('application/json; charset=utf-8').header('content-encoding', encoding);
    }
    return page;
  }
}
