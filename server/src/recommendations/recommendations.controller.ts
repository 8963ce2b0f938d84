import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { CurrentUserId } from '../auth/current-user-id.decorator.js';
import { AXES } from '../catalog/content.rules.js';
import { idSchema } from '../validation/common.schemas.js';
import { POLES } from './recommendations.rules.js';
import { RecommendationsService } from './recommendations.service.js';

const recommendationSchema = z
  .object({
    titleId: idSchema,
    axis: z.enum(AXES),
    reason: z.enum(POLES.map((pole) => pole.reason)),
  })
  .meta({ id: 'Recommendation' });

@Controller('recommendations')
export class RecommendationsController {
  constructor(private readonly service: RecommendationsService) {}

  @Get()
  @ApiOperation({ summary: "List up to 5 titles tagged opposite to the user's strongest axes" })
  @ApiOkResponse({ standardSchema: z.array(recommendationSchema) })
  listRecommendations(
    @CurrentUserId() userId: string,
  ): Promise<z.infer<typeof recommendationSchema>[]> {
    return this.service.listRecommendations(userId);
  }
}
