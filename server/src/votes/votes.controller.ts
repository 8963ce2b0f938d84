import { Body, Controller, Delete, Get, Param, Put, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user-id.decorator.js';
import { idSchema } from '../validation/common.schemas.js';
import {
  deleteVoteQuerySchema,
  voteListSchema,
  voteRequestSchema,
  voteSchema,
  type DeleteVoteQuery,
  type Vote,
  type VoteList,
  type VoteRequest,
} from './votes.schemas.js';
import { VotesService } from './votes.service.js';

@Controller()
export class VotesController {
  constructor(private readonly service: VotesService) {}

  @Put('votes/:dilemmaId')
  @ApiOperation({ summary: 'Store a vote unless a newer one exists; return the stored vote' })
  @ApiOkResponse({ standardSchema: voteSchema })
  putVote(
    @CurrentUserId() userId: string,
    @Param('dilemmaId', { schema: idSchema }) dilemmaId: string,
    @Body({ schema: voteRequestSchema }) { optionId, answeredAt }: VoteRequest,
  ): Promise<Vote> {
    return this.service.writeVote({ userId, dilemmaId, optionId, answeredAt });
  }

  @Delete('votes/:dilemmaId')
  @ApiOperation({ summary: 'Remove a vote unless a newer one exists; return the stored vote' })
  @ApiOkResponse({ standardSchema: voteSchema })
  deleteVote(
    @CurrentUserId() userId: string,
    @Param('dilemmaId', { schema: idSchema }) dilemmaId: string,
    @Query({ schema: deleteVoteQuerySchema }) { answeredAt }: DeleteVoteQuery,
  ): Promise<Vote> {
    return this.service.writeVote({ userId, dilemmaId, optionId: null, answeredAt });
  }

  @Get('me/votes')
  @ApiOperation({ summary: "List the user's votes, removed ones included, oldest first" })
  @ApiOkResponse({ standardSchema: voteListSchema })
  async listMyVotes(@CurrentUserId() userId: string): Promise<VoteList> {
    return { votes: await this.service.listVotes(userId) };
  }
}
