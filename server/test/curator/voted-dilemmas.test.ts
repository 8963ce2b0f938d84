import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { CuratorDilemmasService } from '../../src/curator/curator-dilemmas.service.js';
import { VotesRepository } from '../../src/votes/votes.repository.js';
import { useContentServer } from '../support/content-server.js';
import { runWhileLocked } from '../support/run-while-locked.js';

const { server, curator, createDilemma, castVote } = useContentServer();
const NEW_OPTION = { textEn: 'Run', textRu: 'Убегу', wIndColl: -2 };
let dilemma;
let url;

beforeEach(async () => {
  dilemma = await createDilemma({ status: 'published' });
  url = `/curator/dilemmas/${dilemma.id}`;
});

describe('a dilemma with a vote', () => {
  let player;
  beforeEach(async () => {
    player = await castVote(dilemma);
  });

  it('is listed with its vote count', async () => {
    expect((await curator.get('/curator/dilemmas')).body).toMatchObject([{ voteCount: 1 }]);
  });

  it.each([
    ['added', (options) => [...options, NEW_OPTION]],
    ['removed', (options) => options.slice(0, 2)],
    ['replaced', (options) => options.with(2, NEW_OPTION)],
  ])('cannot have an option %s', async (_name, changeOptions) => {
    const response = await curator.put(url, { options: changeOptions(dilemma.options) });
    expect(response).toMatchObject({ status: 409, body: { code: 'optionsLocked' } });
  });

  it('keeps option ids when wording, weights and order are corrected', async () => {
    const [first, second, third] = dilemma.options;
    const options = [third, second, { ...first, textEn: 'Confess', wPragIdeal: 1 }];
    const { body } = await curator.put(url, { options });
    expect(body.options).toEqual(options.map((option, order) => ({ ...option, order })));
  });

  it('cannot be deleted', async () => {
    expect(await curator.delete(url)).toMatchObject({
      status: 409,
      body: { code: 'dilemmaHasVotes' },
    });
  });

  it('keeps the vote when retired', async () => {
    await curator.post(`${url}/retire`);
    const { body } = await player.get('/me/votes');
    expect(body.votes).toMatchObject([{ optionId: dilemma.options[0].id }]);
  });

  it('can be deleted after the vote is removed', async () => {
    await player.delete(`/votes/${dilemma.id}`);
    expect(await curator.delete(url)).toMatchObject({ status: 204 });
  });

  it('can lose the chosen option after the vote is removed', async () => {
    await player.delete(`/votes/${dilemma.id}`);
    const { body } = await curator.put(url, { options: dilemma.options.slice(1) });
    expect(body.options).toHaveLength(2);
  });
});

describe('an uncommitted vote', () => {
  it.each([
    ['dilemmaHasVotes', () => curator.delete(url)],
    ['titleHasVotes', () => curator.delete(`/curator/titles/${dilemma.titleId}`)],
    ['optionsLocked', () => curator.put(url, { options: [...dilemma.options, NEW_OPTION] })],
  ])('makes a concurrent edit fail with %s', async (code, sendEdit) => {
    const { id: userId } = await server.createUser();
    const vote = { userId, dilemmaId: dilemma.id, optionId: dilemma.options[0].id };
    const response = await runWhileLocked(
      server.database,
      (transaction) => new VotesRepository(transaction).writeVote(vote),
      sendEdit,
    );
    expect(response).toMatchObject({ status: 409, body: { code } });
  });
});

describe('an uncommitted edit', () => {
  async function sendVote() {
    const player = await server.createUser();
    return player.put(`/votes/${dilemma.id}`, { optionId: dilemma.options[0].id });
  }

  it.each([
    ['deletes the dilemma', 404, (service) => service.deleteDilemma(dilemma.id)],
    [
      'removes the option',
      422,
      (service) => service.updateDilemma(dilemma.id, { options: dilemma.options.slice(1) }),
    ],
  ])('that %s makes a concurrent vote fail with %i', async (_name, status, applyEdit) => {
    const response = await runWhileLocked(
      server.database,
      (transaction) => applyEdit(new CuratorDilemmasService(transaction)),
      sendVote,
    );
    expect(response).toMatchObject({ status });
    expect((await server.database.execute(sql`select from vote_tallies`)).rowCount).toBe(0);
  });

  it('that corrects wording does not block a vote', async () => {
    const response = await server.database.transaction(async (transaction) => {
      await new CuratorDilemmasService(transaction).updateDilemma(dilemma.id, { setupEn: 'New.' });
      return sendVote();
    });
    expect(response).toMatchObject({ status: 200 });
  });
});
