import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  expectFieldErrors,
  syncCatalog,
  TITLE_FIELDS,
  useContentServer,
} from '../support/content-server.js';

const { server, curator, createTitle, createDilemma, castVote } = useContentServer();
const MERCY_TAG = { axis: 'truthMercy', direction: 1, strength: 3 };
const PRAGMATISM_TAG = { axis: 'pragIdeal', direction: -1, strength: 1 };

describe('creating', () => {
  it('stores an incomplete draft and lists what it lacks', async () => {
    await createTitle({ year: null, synopsisRu: '  ' });
    expect((await curator.get('/curator/titles')).body).toMatchObject([
      { status: 'draft', missingFields: [{ field: 'year' }, { field: 'synopsisRu' }] },
    ]);
  });

  it('normalises spaces, line ends and Unicode composition', async () => {
    const title = await createTitle({ synopsisRu: ' Е\u0308лка  и \r\nснег\t' });
    expect(title.synopsisRu).toBe('Ёлка и\nснег');
  });

  it.each([
    ['nameEn', 'tooLong', { nameEn: 'a'.repeat(121) }],
    ['nameRu', 'invalidCharacter', { nameRu: 'a\0b' }],
    ['synopsisEn', 'invalidCharacter', { synopsisEn: 'a\ud83d' }],
    ['year', 'outOfRange', { year: 99_999 }],
    ['type', 'invalid', { type: 'book' }],
    ['tags.0.strength', 'outOfRange', { tags: [{ ...MERCY_TAG, strength: 4 }] }],
    ['tags.1.axis', 'duplicate', { tags: [MERCY_TAG, { ...MERCY_TAG, direction: -1 }] }],
    ['tags.0', 'invalid', { tags: [null] }],
  ])('reports %s as %s', async (field, code, body) => {
    expectFieldErrors(await curator.post('/curator/titles', body), [field, code]);
  });

  it('makes no duplicate when a request with a client id is repeated', async () => {
    const fields = { id: randomUUID(), tags: [MERCY_TAG, PRAGMATISM_TAG] };
    const [title] = await Promise.all([createTitle(fields), createTitle(fields)]);
    expect((await curator.get('/curator/titles')).body).toEqual([{ ...title, version: 1 }]);
  });

  it('stores text that was edited before the request was repeated', async () => {
    const { id } = await createTitle();
    expect(await createTitle({ id, nameEn: 'Edited' })).toMatchObject({ id, nameEn: 'Edited' });
  });

  it('refuses a delayed create that would overwrite a later save', async () => {
    const { id } = await createTitle();
    await curator.put(`/curator/titles/${id}`, { nameEn: 'Edited' });
    expect(await curator.post('/curator/titles', { ...TITLE_FIELDS, id })).toMatchObject({
      status: 409,
    });
  });

  it('refuses the id of a deleted published title', async () => {
    const { id } = await createTitle({ status: 'published' });
    await curator.delete(`/curator/titles/${id}`);
    expectFieldErrors(await curator.post('/curator/titles', { id }), ['id', 'duplicate']);
  });
});

describe('saving', () => {
  it('keeps omitted fields and increments the version', async () => {
    const { id } = await createTitle({ tags: [MERCY_TAG] });
    await curator.put(`/curator/titles/${id}`, { year: 2001, version: 1 });
    expect((await curator.get(`/curator/titles/${id}`)).body).toMatchObject({
      ...TITLE_FIELDS,
      year: 2001,
      tags: [MERCY_TAG],
      version: 2,
    });
  });

  it('replaces the tags', async () => {
    const { id } = await createTitle({ tags: [MERCY_TAG] });
    const { body } = await curator.put(`/curator/titles/${id}`, { tags: [PRAGMATISM_TAG] });
    expect(body.tags).toEqual([PRAGMATISM_TAG]);
  });

  it('accepts one of two concurrent saves of the same version', async () => {
    const { id, version } = await createTitle();
    const responses = await Promise.all(
      [2001, 2002].map((year) => curator.put(`/curator/titles/${id}`, { year, version })),
    );
    expect(responses.map((response) => response.body.code).sort()).toEqual([
      'staleVersion',
      undefined,
    ]);
  });

  it('refuses to blank a required field of a published title', async () => {
    const { id } = await createTitle({ status: 'published' });
    expectFieldErrors(await curator.put(`/curator/titles/${id}`, { nameRu: '' }), [
      'nameRu',
      'required',
    ]);
  });
});

describe('status', () => {
  it('names every missing field when publishing fails', async () => {
    const { id } = await createTitle({ nameRu: '', year: null });
    const response = await curator.post(`/curator/titles/${id}/publish`);
    expectFieldErrors(response, ['nameRu', 'required'], ['year', 'required']);
  });

  it.each([
    [['publish'], 'published'],
    [['publish', 'retire'], 'retired'],
    [['publish', 'retire', 'publish'], 'published'],
  ])('after %j is %s in the catalog', async (actions, status) => {
    const { id } = await createTitle();
    for (const action of actions) await curator.post(`/curator/titles/${id}/${action}`);
    expect((await syncCatalog(server)).titles).toMatchObject([{ id, status }]);
  });

  it('refuses to retire a draft', async () => {
    const { id } = await createTitle();
    const response = await curator.post(`/curator/titles/${id}/retire`);
    expectFieldErrors(response, ['status', 'invalidStatusChange']);
  });

  it('refuses to make a published title a draft', async () => {
    const { id } = await createTitle({ status: 'published' });
    const response = await curator.put(`/curator/titles/${id}`, { status: 'draft' });
    expectFieldErrors(response, ['status', 'invalidStatusChange']);
  });
});

describe('votes and deletion', () => {
  it('sums the votes of all dilemmas of a title', async () => {
    const { id: titleId } = await createTitle();
    await castVote(await createDilemma({ titleId, status: 'published' }));
    await castVote(await createDilemma({ titleId, status: 'published' }));
    await createTitle();
    expect((await curator.get('/curator/titles')).body).toMatchObject([
      { voteCount: 0 },
      { voteCount: 2 },
    ]);
  });

  it('deletes a title with its dilemmas', async () => {
    const { titleId } = await createDilemma({ status: 'published' });
    expect(await curator.delete(`/curator/titles/${titleId}`)).toMatchObject({ status: 204 });
    expect(await curator.get(`/curator/titles/${titleId}`)).toMatchObject({ status: 404 });
    expect((await curator.get('/curator/dilemmas')).body).toEqual([]);
  });

  it('refuses to delete a title with a voted dilemma', async () => {
    const dilemma = await createDilemma({ status: 'published' });
    await castVote(dilemma);
    expect(await curator.delete(`/curator/titles/${dilemma.titleId}`)).toMatchObject({
      status: 409,
      body: { code: 'titleHasVotes' },
    });
  });
});
