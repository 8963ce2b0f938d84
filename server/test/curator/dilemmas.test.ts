import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  DILEMMA_FIELDS,
  expectFieldErrors,
  syncCatalog,
  useContentServer,
} from '../support/content-server.js';

const { server, curator, createTitle, createDilemma } = useContentServer();
const [FIRST_OPTION, SECOND_OPTION] = DILEMMA_FIELDS.options;

const saveDilemma = (id: string, body: object) => curator.put(`/curator/dilemmas/${id}`, body);
const publishDilemma = (id: string) => curator.post(`/curator/dilemmas/${id}/publish`);

describe('creating', () => {
  it('stores an empty draft and lists what it lacks', async () => {
    const { id: titleId } = await createTitle();
    await curator.post('/curator/dilemmas', { titleId });
    const [{ missingFields }] = (await curator.get('/curator/dilemmas')).body;
    expect(missingFields).toEqual([
      { field: 'setupEn', code: 'required' },
      { field: 'setupRu', code: 'required' },
      { field: 'options', code: 'tooFewOptions' },
    ]);
  });

  it('puts a new dilemma last in its own title', async () => {
    await createDilemma({ order: 9 });
    const { titleId } = await createDilemma({ order: 4 });
    const { id } = await createDilemma({ titleId });
    const { body } = await curator.get(`/curator/dilemmas?titleId=${titleId}`);
    expect(body).toMatchObject([{ order: 4 }, { id, order: 5 }]);
  });

  it('returns the same dilemma and option ids when the request is repeated', async () => {
    const fields = { id: randomUUID(), titleId: (await createTitle()).id, characterOptionIndex: 1 };
    expect(await createDilemma(fields)).toEqual(await createDilemma(fields));
  });

  it.each([
    ['titleId', 'invalid', { titleId: randomUUID() }],
    ['conceptId', 'invalid', { conceptId: randomUUID() }],
    ['characterOptionId', 'invalid', { characterOptionId: randomUUID() }],
    ['characterOptionIndex', 'invalid', { characterOptionIndex: 3 }],
    ['setupEn', 'tooLong', { setupEn: 'a'.repeat(1501) }],
    ['seasonNumber', 'outOfRange', { seasonNumber: 0 }],
    ['options', 'outOfRange', { options: Array(5).fill(FIRST_OPTION) }],
    ['options.0.wIndColl', 'outOfRange', { options: [{ wIndColl: 3 }] }],
    ['options.0.wIndColl', 'invalid', { options: [{ wIndColl: 0.5 }] }],
  ])('reports %s as %s', async (field, code, fields) => {
    const body = { ...DILEMMA_FIELDS, titleId: (await createTitle()).id, ...fields };
    expectFieldErrors(await curator.post('/curator/dilemmas', body), [field, code]);
  });
});

describe('publishing', () => {
  it('publishes the draft title too', async () => {
    const { id, titleId } = await createDilemma();
    await publishDilemma(id);
    expect(await syncCatalog(server)).toMatchObject({
      titles: [{ id: titleId, status: 'published' }],
      dilemmas: [{ id, status: 'published' }],
    });
  });

  it.each([
    ['setupRu', 'required', { setupRu: '' }],
    ['options', 'tooFewOptions', { options: [FIRST_OPTION] }],
    [
      'options.1.textEn',
      'required',
      { options: [FIRST_OPTION, { ...SECOND_OPTION, textEn: ' ' }] },
    ],
    [
      'options.1.weights',
      'allWeightsZero',
      { options: [FIRST_OPTION, { textEn: 'a', textRu: 'а' }] },
    ],
  ])('reports %s as %s and keeps the draft', async (field, code, fields) => {
    const { id } = await createDilemma(fields);
    expectFieldErrors(await publishDilemma(id), [field, code]);
    expect((await curator.get(`/curator/dilemmas/${id}`)).body.status).toBe('draft');
  });

  it('names a missing field of the draft title', async () => {
    const { id } = await createDilemma({ titleId: (await createTitle({ synopsisRu: '' })).id });
    expectFieldErrors(await publishDilemma(id), ['title.synopsisRu', 'required']);
  });

  it('leaves a retired title retired', async () => {
    const { id } = await createDilemma({ titleId: (await createTitle({ status: 'retired' })).id });
    await publishDilemma(id);
    expect((await syncCatalog(server)).titles).toMatchObject([{ status: 'retired' }]);
  });

  it('publishes a retired dilemma again at the same version', async () => {
    const { id, version } = await createDilemma({ status: 'published' });
    await curator.post(`/curator/dilemmas/${id}/retire`);
    expect((await publishDilemma(id)).body).toMatchObject({ status: 'published', version });
  });
});

describe('saving', () => {
  it('accepts its own response as a request without a change', async () => {
    const dilemma = await createDilemma({ status: 'published', characterOptionIndex: 2 });
    expect((await saveDilemma(dilemma.id, dilemma)).body).toEqual(dilemma);
  });

  it('refuses a stale version', async () => {
    const { id, version } = await createDilemma();
    await saveDilemma(id, { setupEn: 'First.', version });
    expect(await saveDilemma(id, { setupEn: 'Second.', version })).toMatchObject({
      status: 409,
      body: { code: 'staleVersion' },
    });
  });

  it('accepts a repeated save that added an option', async () => {
    const { id, version, options } = await createDilemma();
    const request = { version, options: [...options, { textEn: 'Run' }] };
    const { body } = await saveDilemma(id, request);
    expect(await saveDilemma(id, request)).toMatchObject({ status: 200, body });
  });

  it.each(['published', 'retired'])('requires both languages of a %s dilemma', async (status) => {
    const { id } = await createDilemma({ status });
    expectFieldErrors(await saveDilemma(id, { setupRu: '' }), ['setupRu', 'required']);
  });

  it('allows an optional field in one language only', async () => {
    const { id } = await createDilemma({ status: 'published' });
    const { body } = await saveDilemma(id, { headingEn: 'The door' });
    expect(body).toMatchObject({ headingEn: 'The door', headingRu: '' });
  });

  it('refuses a move to another title', async () => {
    const { id } = await createDilemma();
    const response = await saveDilemma(id, { titleId: (await createTitle()).id });
    expectFieldErrors(response, ['titleId', 'invalid']);
  });

  it('refuses the same option id twice', async () => {
    const { id, options } = await createDilemma();
    const response = await saveDilemma(id, { options: [options[0], options[0]] });
    expectFieldErrors(response, ['options.1.id', 'duplicate']);
  });

  it("does not change another dilemma's option that a request names by id", async () => {
    const other = await createDilemma();
    await createDilemma({ options: [{ ...other.options[0], textEn: 'Overwritten' }] });
    expect((await curator.get(`/curator/dilemmas/${other.id}`)).body).toEqual(other);
  });

  it('returns 404 for an unknown dilemma', async () => {
    expect(await saveDilemma(randomUUID(), {})).toMatchObject({ status: 404 });
  });
});

describe("the character's option", () => {
  it('is set by index before the options have ids', async () => {
    const { characterOptionId, options } = await createDilemma({ characterOptionIndex: 1 });
    expect(characterOptionId).toBe(options[1].id);
  });

  it('is set by id', async () => {
    const { id, options } = await createDilemma();
    const { body } = await saveDilemma(id, { characterOptionId: options[2].id });
    expect(body.characterOptionId).toBe(options[2].id);
  });

  it('is kept when the options are reordered', async () => {
    const { id, options } = await createDilemma({ characterOptionIndex: 0 });
    const { body } = await saveDilemma(id, { options: options.toReversed() });
    expect(body.characterOptionId).toBe(options[0].id);
  });

  it('is cleared by a null index', async () => {
    const { id } = await createDilemma({ characterOptionIndex: 0 });
    expect(
      (await saveDilemma(id, { characterOptionIndex: null })).body.characterOptionId,
    ).toBeNull();
  });

  it('is cleared when that option is removed', async () => {
    const { id, options } = await createDilemma({ characterOptionIndex: 0 });
    expect(
      (await saveDilemma(id, { options: options.slice(1) })).body.characterOptionId,
    ).toBeNull();
  });
});
