import * as v from 'valibot';
import { PENDING_STATUS } from '../../domain/sync';
import {
  adoptServerVote,
  castVote,
  reconcileVote,
  type ServerVote,
  type Vote,
} from '../../domain/votes';
import { createChunkedCollection } from './chunkedCollection';
import { ACCOUNT_KEY_PREFIX, type DocumentStorage } from './documentStorage';
import { syncStatusEntries, timestampSchema } from './syncSchemas';

const serverVoteSchema = v.object({
  dilemmaId: v.string(),
  optionId: v.nullable(v.string()),
  answeredAt: timestampSchema,
});

const voteSchema = v.object({
  ...serverVoteSchema.entries,
  ...syncStatusEntries,
  previousAnswers: v.array(v.object({ optionId: v.string(), answeredAt: timestampSchema })),
  serverVote: v.nullable(serverVoteSchema),
});

export type VoteRepository = ReturnType<typeof createVoteRepository>;

/** One record holds a vote, its history and its sync state, so one write saves and queues it. */
export function createVoteRepository(storage: DocumentStorage) {
  const collection = createChunkedCollection<Vote>(storage, {
    keyPrefix: `${ACCOUNT_KEY_PREFIX}votes/`,
    version: 1,
    itemSchema: voteSchema,
    itemsPerChunk: 50,
    getId: (vote) => vote.dilemmaId,
  });

  function updateVote(dilemmaId: string, getNext: (current?: Vote) => Vote | undefined) {
    return collection.updateItems((votes) => new Map([[dilemmaId, getNext(votes[dilemmaId])]]));
  }

  /** A null `optionId` removes the vote. */
  function saveVote(dilemmaId: string, optionId: string | null) {
    return updateVote(dilemmaId, (current) =>
      castVote(current, { dilemmaId, optionId }, Date.now()),
    );
  }

  /** Adopts `serverVote`, unless a newer vote replaced `sentVote` during the request. */
  function completeUpload(sentVote: ServerVote, responseBody: ServerVote) {
    // A 200 from a misconfigured proxy must not replace the only copy of the vote.
    const serverVote = v.parse(serverVoteSchema, responseBody);
    return updateVote(sentVote.dilemmaId, (current) =>
      current?.answeredAt === sentVote.answeredAt
        ? adoptServerVote(current, serverVote)
        : reconcileVote(current, serverVote),
    );
  }

  function failUpload(sentVote: ServerVote, failureCode: string) {
    return updateVote(sentVote.dilemmaId, (current) =>
      current?.answeredAt === sentVote.answeredAt
        ? { ...current, syncState: 'failed', failureCode }
        : current,
    );
  }

  function retryVote(dilemmaId: string) {
    return updateVote(dilemmaId, (current) =>
      current?.syncState === 'failed' ? { ...current, ...PENDING_STATUS } : current,
    );
  }

  function discardVote(dilemmaId: string) {
    return updateVote(dilemmaId, (current) => {
      if (current?.syncState !== 'failed') return current;
      return current.serverVote ? adoptServerVote(current, current.serverVote) : undefined;
    });
  }

  /** `serverVotes` must be the account's complete list: a vote absent from it is uploaded again. */
  function reconcileVotes(serverVotes: readonly ServerVote[]) {
    const serverVotesById = new Map(serverVotes.map((vote) => [vote.dilemmaId, vote]));
    return collection.updateItems((votes) => {
      const dilemmaIds = [...new Set([...Object.keys(votes), ...serverVotesById.keys()])];
      return new Map(
        dilemmaIds.map((id) => [id, reconcileVote(votes[id], serverVotesById.get(id))]),
      );
    });
  }

  return {
    state: collection.items,
    loadVotes: collection.loadItems,
    clearVotes: collection.clearItems,
    saveVote,
    completeUpload,
    failUpload,
    retryVote,
    discardVote,
    reconcileVotes,
  };
}
