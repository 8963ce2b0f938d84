import { z } from 'zod';
import { clientTimestampSchema, idSchema, timestampSchema } from '../validation/common.schemas.js';

export const deleteVoteQuerySchema = z.object({ answeredAt: clientTimestampSchema.optional() });

export const voteRequestSchema = deleteVoteQuerySchema
  .extend({ optionId: idSchema })
  .meta({ id: 'VoteRequest' });

export const voteSchema = z
  .object({
    dilemmaId: idSchema,
    optionId: idSchema.nullable().describe('Null for a removed vote.'),
    answeredAt: timestampSchema,
  })
  .meta({ id: 'Vote' });

export const voteListSchema = z.object({ votes: z.array(voteSchema) }).meta({ id: 'VoteList' });

export type DeleteVoteQuery = z.infer<typeof deleteVoteQuerySchema>;
export type VoteRequest = z.infer<typeof voteRequestSchema>;
export type Vote = z.infer<typeof voteSchema>;
export type VoteList = z.infer<typeof voteListSchema>;
