import type { Demographics } from '../../domain/demographics';
import { compareTimestamps, type SyncStatus } from '../../domain/sync';
import { toServerVote, type ServerVote, type Vote } from '../../domain/votes';
import type { Session } from '../storage/sessionRepository';

export const DEMOGRAPHICS_ITEM_ID = 'demographics';

export type OutboxItem = SyncStatus & {
  /** The dilemma id, or `DEMOGRAPHICS_ITEM_ID`. */
  id: string;
  changedAt: string;
} & (
    | { kind: 'vote' | 'deleteVote'; payload: ServerVote }
    | { kind: 'demographics'; payload: Demographics }
  );

/**
 * Returns the pending and failed changes, oldest first. They are derived from the stored records
 * and not stored separately, so no crash can save a change without queueing it.
 */
export function listOutboxItems(
  votes: Record<string, Vote>,
  demographicsChange: Session['demographicsChange'],
): OutboxItem[] {
  const items = Object.values(votes)
    .filter((vote) => vote.syncState !== 'synced')
    .map((vote): OutboxItem => ({
      id: vote.dilemmaId,
      kind: vote.optionId === null ? 'deleteVote' : 'vote',
      payload: toServerVote(vote),
      changedAt: vote.answeredAt,
      syncState: vote.syncState,
      failureCode: vote.failureCode,
    }));
  if (demographicsChange) {
    const { ageBand, country, ...metadata } = demographicsChange;
    const payload = { ageBand, country };
    items.push({ id: DEMOGRAPHICS_ITEM_ID, kind: 'demographics', payload, ...metadata });
  }
  return items.sort((left, right) => compareTimestamps(left.changedAt, right.changedAt));
}
