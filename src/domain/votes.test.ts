import { buildTimestamp, buildVote } from '../../dev/testing/builders';
import { adoptServerVote, castVote, listAnswers, reconcileVote } from './votes';

function buildServerVote(optionId, offsetSeconds) {
  return { dilemmaId: 'dilemma-1', optionId, answeredAt: buildTimestamp(offsetSeconds) };
}

function castVoteAt(current, optionId, offsetSeconds) {
  return castVote(
    current,
    { dilemmaId: 'dilemma-1', optionId },
    Date.parse(buildTimestamp(offsetSeconds)),
  );
}

const listOptionIds = (vote) => listAnswers(vote).map((answer) => answer.optionId);

const syncedVote = buildVote(buildServerVote('a', 10));

describe('castVote', () => {
  it('uses the current time as answeredAt', () => {
    expect(castVoteAt(syncedVote, 'b', 20).answeredAt).toBe(buildTimestamp(20));
  });

  it('uses 1 ms after the known vote when the clock is behind it', () => {
    expect(castVoteAt(syncedVote, 'b', 5).answeredAt).toBe('2026-01-01T00:00:10.001Z');
  });

  it('appends a changed answer to the history', () => {
    expect(listOptionIds(castVoteAt(syncedVote, 'b', 20))).toEqual(['a', 'b']);
  });

  it('adds no history entry when the same option is confirmed again', () => {
    expect(listOptionIds(castVoteAt(syncedVote, 'a', 20))).toEqual(['a']);
  });

  it('starts a new history after a removal', () => {
    expect(listOptionIds(castVoteAt(castVoteAt(syncedVote, null, 20), 'b', 30))).toEqual(['b']);
  });

  it('retains the synced value across several pending changes', () => {
    const vote = castVoteAt(castVoteAt(syncedVote, 'b', 20), 'c', 30);
    expect(vote.serverVote).toEqual(buildServerVote('a', 10));
  });
});

describe('adoptServerVote', () => {
  it('restores the history when a removal is undone', () => {
    const removal = castVoteAt(castVoteAt(syncedVote, 'b', 20), null, 30);
    expect(listOptionIds(adoptServerVote(removal, buildServerVote('b', 20)))).toEqual(['a', 'b']);
  });

  it('erases the history once a removal is synced', () => {
    const removal = castVoteAt(syncedVote, null, 20);
    expect(adoptServerVote(removal, buildServerVote(null, 20)).previousAnswers).toEqual([]);
  });
});

describe('reconcileVote', () => {
  it('returns the same object for an unchanged vote', () => {
    expect(reconcileVote(syncedVote, buildServerVote('a', 10))).toBe(syncedVote);
  });

  it('adds one answer for a newer vote from another device', () => {
    expect(listOptionIds(reconcileVote(syncedVote, buildServerVote('b', 20)))).toEqual(['a', 'b']);
  });

  it('keeps a pending vote that is newer than the server vote', () => {
    const vote = reconcileVote(castVoteAt(syncedVote, 'b', 30), buildServerVote('c', 20));
    expect(vote).toMatchObject({ optionId: 'b', syncState: 'pending' });
  });

  it('replaces a pending vote that is older than the server vote', () => {
    const vote = reconcileVote(castVoteAt(syncedVote, 'b', 20), buildServerVote('c', 30));
    expect(vote).toMatchObject({ optionId: 'c', syncState: 'synced' });
  });

  it('queues a synced vote that the server lacks', () => {
    expect(reconcileVote(syncedVote, undefined)).toMatchObject({
      optionId: 'a',
      syncState: 'pending',
    });
  });

  it('drops a synced removal that the server lacks', () => {
    expect(reconcileVote(buildVote({ optionId: null }), undefined)).toBeUndefined();
  });
});
