import { createChangeTimestamp, PENDING_STATUS, SYNCED_STATUS, type SyncStatus } from './sync';

/** A vote as the server stores it. `optionId` is null for a removed vote. */
export interface ServerVote {
  dilemmaId: string;
  optionId: string | null;
  answeredAt: string;
}

interface Answer {
  optionId: string;
  answeredAt: string;
}

export interface Vote extends ServerVote, SyncStatus {
  /** The answers that this vote replaced, oldest first. */
  previousAnswers: Answer[];
  /** While the vote is not synced: the last synced value, which a discard restores. */
  serverVote: ServerVote | null;
}

/** Returns the confirmed answers of `vote`, oldest first. A removed vote has none. */
export function listAnswers(vote: Vote | undefined): Answer[] {
  if (!vote || vote.optionId === null) return [];
  return [...vote.previousAnswers, { optionId: vote.optionId, answeredAt: vote.answeredAt }];
}

export function toServerVote({ dilemmaId, optionId, answeredAt }: ServerVote): ServerVote {
  return { dilemmaId, optionId, answeredAt };
}

/** Returns the pending vote that replaces `current`. A null `optionId` removes the vote. */
export function castVote(
  current: Vote | undefined,
  { dilemmaId, optionId }: Omit<ServerVote, 'answeredAt'>,
  nowMs: number,
): Vote {
  return {
    dilemmaId,
    optionId,
    answeredAt: createChangeTimestamp(current?.answeredAt ?? null, nowMs),
    // Confirming the same option again, as a double tap does, adds no point to the history.
    previousAnswers:
      current?.optionId === optionId ? current.previousAnswers : listAnswers(current),
    serverVote:
      current?.syncState === 'synced' ? toServerVote(current) : (current?.serverVote ?? null),
    ...PENDING_STATUS,
  };
}

/** Returns `serverVote` as a synced vote whose history is the earlier answers of `current`. */
export function adoptServerVote(current: Vote | undefined, serverVote: ServerVote): Vote {
  const isRemovalUndone = current?.optionId === null && serverVote.answeredAt < current.answeredAt;
  const knownAnswers = isRemovalUndone ? current.previousAnswers : listAnswers(current);
  const previousAnswers =
    serverVote.optionId === null
      ? []
      : knownAnswers.filter((answer) => answer.answeredAt < serverVote.answeredAt);
  return { ...toServerVote(serverVote), previousAnswers, serverVote: null, ...SYNCED_STATUS };
}

/**
 * Merges one dilemma's local and downloaded vote; the newer one wins. A synced vote that the server
 * lacks (a new account, or a database restored from a backup) becomes pending again. Returns
 * `current` itself when nothing changes, and undefined when no record is needed.
 */
export function reconcileVote(
  current: Vote | undefined,
  serverVote: ServerVote | undefined,
): Vote | undefined {
  if (!current) return serverVote && adoptServerVote(undefined, serverVote);
  const isSynced = current.syncState === 'synced';

  if (serverVote && serverVote.answeredAt >= current.answeredAt) {
    const isEqual =
      serverVote.answeredAt === current.answeredAt && serverVote.optionId === current.optionId;
    return isSynced && isEqual ? current : adoptServerVote(current, serverVote);
  }
  if (!isSynced) return { ...current, serverVote: serverVote ?? null };
  if (!serverVote && current.optionId === null) return undefined;
  return { ...current, serverVote: serverVote ?? null, ...PENDING_STATUS };
}
