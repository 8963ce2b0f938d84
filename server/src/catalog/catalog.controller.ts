import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import type { z } from 'zod';
import { Public } from '../auth/public.decorator.js';
import { negotiateEncoding, setCompressedJsonHeaders } from '../compression/content-encoding.js';
import { type CatalogPage, catalogPageSchema, catalogQuerySchema } from './catalog.schemas.js';
import { CatalogService } from './catalog.service.js';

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
    const encoding = negotiateEncoding(reply);
    const page = await this.catalogService.getPage(since ?? '', encoding);
    if (encoding && Buffer.isBuffer(page)) setCompressedJsonHeaders(reply, encoding);
    return page;
  }
}
