/**
 * Newest write wins, for votes and demographics. Returns the timestamp to store, or null if the
 * write must be ignored. A tie keeps the stored value, and a write without a timestamp applies.
 * `requestedAt` is never adjusted to `now`: a delayed request from a fast clock would then win.
 */
export function resolveWriteTime(
  requestedAt: Date | undefined,
  storedAt: Date | null,
  now: Date,
): Date | null {
  if (!storedAt) return requestedAt ?? now;
  if (!requestedAt) return new Date(Math.max(now.getTime(), storedAt.getTime() + 1));
  return requestedAt > storedAt ? requestedAt : null;
}

/** The newest vote per dilemma of two accounts. A tie keeps the existing account's vote. */
export function mergeVotes<Vote extends { dilemmaId: string; answeredAt: Date }>(
  existingVotes: readonly Vote[],
  anonymousVotes: readonly Vote[],
): Vote[] {
  const votesByDilemmaId = new Map(existingVotes.map((vote) => [vote.dilemmaId, vote]));
  for (const vote of anonymousVotes) {
    const existingVote = votesByDilemmaId.get(vote.dilemmaId);
    if (!existingVote || vote.answeredAt > existingVote.answeredAt) {
      votesByDilemmaId.set(vote.dilemmaId, vote);
    }
  }
  return [...votesByDilemmaId.values()];
}
