import { Controller, Get, Header, Param } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { Public } from '../auth/public.decorator.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { ApiError } from '../errors/api-error.js';
import { RateLimit } from '../rate-limit/rate-limit.decorator.js';
import { POSTER_SIZES } from './poster-url.js';
import { findPosterImage } from './posters.repository.js';

const posterParamsSchema = z.object({ id: z.hex(), size: z.enum(POSTER_SIZES) });

@Controller('posters')
export class PostersController {
  constructor(@InjectDatabase() private readonly database: Database) {}

  @Get(':id/:size.webp')
  @Public()
  @RateLimit('exempt')
  @Header('content-type', 'image/webp')
  @Header('cache-control', 'public, max-age=31536000, immutable')
  @Header('access-control-allow-origin', '*')
  @ApiOperation({ summary: 'Get a poster by the hash of its content' })
  @ApiOkResponse({ content: { 'image/webp': { schema: { type: 'string', format: 'binary' } } } })
  async getPoster(
    @Param({ schema: posterParamsSchema }) { id, size }: z.infer<typeof posterParamsSchema>,
  ): Promise<Buffer> {
    const image = await findPosterImage(this.database, id, size);
    if (!image) throw new ApiError('notFound', `No poster has id ${id}.`);
    return image;
  }
}
