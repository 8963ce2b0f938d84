import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { z } from 'zod';
import { Public } from '../auth/public.decorator.js';
import { type CatalogPage, catalogPageSchema, catalogQuerySchema } from './catalog.schemas.js';
import { CatalogService } from './catalog.service.js';

@Controller('catalog')
export class CatalogController {
  constructor(private readonly catalogService: CatalogService) {}

  @Get()
  @Public()
  @ApiOperation({ summary: 'Get the next page of catalog changes after a cursor' })
  @ApiOkResponse({ standardSchema: catalogPageSchema })
  getCatalog(
    @Query({ schema: catalogQuerySchema }) { since }: z.infer<typeof catalogQuerySchema>,
  ): Promise<CatalogPage> {
    return this.catalogService.getPage(since);
  }
}
