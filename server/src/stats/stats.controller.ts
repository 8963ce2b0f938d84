import { Controller, Get, Param, Query, Res } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { CurrentUserId } from '../auth/current-user-id.decorator.js';
import { getCompressedJson } from '../compression/get-compressed-json.js';
import { negotiateEncoding, setCompressedJsonHeaders } from '../compression/content-encoding.js';
import { idSchema } from '../validation/common.schemas.js';
import type { Stats } from './stats.rules.js';
import {
  statsListSchema,
  statsQuerySchema,
  statsSchema,
  type StatsList,
  type StatsQuery,
} from './stats.schemas.js';
import { StatsService } from './stats.service.js';

@Controller()
export class StatsController {
  constructor(private readonly service: StatsService) {}

  @Get('stats/:dilemmaId')
  @ApiOperation({ summary: "Get a dilemma's percentages, overall or by age band or country" })
  @ApiOkResponse({ standardSchema: statsSchema })
  async getStats(
    @CurrentUserId() userId: string,
    @Param('dilemmaId', { schema: idSchema }) dilemmaId: string,
    @Query({ schema: statsQuerySchema }) query: StatsQuery,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Stats | Buffer> {
    const stats = await this.service.getStats(userId, dilemmaId, query.by ?? 'all');
    const encoding = negotiateEncoding(reply);
    if (!encoding) return stats;
    setCompressedJsonHeaders(reply, encoding);
    return getCompressedJson(stats, encoding);
  }

  @Get('me/stats')
  @ApiOperation({ summary: 'List the overall statistics of every dilemma that the user answered' })
  @ApiOkResponse({ standardSchema: statsListSchema })
  listMyStats(@CurrentUserId() userId: string): Promise<StatsList> {
    return this.service.listAnsweredStats(userId);
  }
}
