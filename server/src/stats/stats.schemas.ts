import { z } from 'zod';
import { idSchema } from '../validation/common.schemas.js';

export const statsQuerySchema = z.object({ by: z.enum(['age', 'country']).optional() });

const statsGroupSchema = z
  .object({
    key: z.string().describe('`all`, an age band, a country code, `unknown` or `other`.'),
    option: idSchema,
    pct: z.int().min(0).max(100),
  })
  .meta({ id: 'StatsGroup' });

const totalSchema = z.int().nonnegative();
const unlockedStatsSchema = z.object({ total: totalSchema, groups: z.array(statsGroupSchema) });
const lockedStatsSchema = z.object({ locked: z.literal(true), total: totalSchema });

export const statsSchema = z.union([unlockedStatsSchema, lockedStatsSchema]).meta({ id: 'Stats' });

const dilemmaStatsSchema = z
  .union([
    unlockedStatsSchema.extend({ dilemmaId: idSchema }),
    lockedStatsSchema.extend({ dilemmaId: idSchema }),
  ])
  .meta({ id: 'DilemmaStats' });

export const statsListSchema = z
  .object({ stats: z.array(dilemmaStatsSchema) })
  .meta({ id: 'StatsList' });

export type StatsQuery = z.infer<typeof statsQuerySchema>;
export type StatsList = z.infer<typeof statsListSchema>;
