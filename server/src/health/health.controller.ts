import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { Public } from '../auth/public.decorator.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

@Controller('health')
export class HealthController {
  constructor(@InjectDatabase() private readonly database: Database) {}

  @Get()
  @Public()
  @ApiOperation({ summary: 'Return 200 when the database responds, else 503' })
  @ApiOkResponse({ standardSchema: healthSchema })
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.database.execute(sql`select 1`);
    return { status: 'ok' };
  }
}
