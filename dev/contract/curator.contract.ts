import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import appManifest from '../../app.json';
import { toFailure } from '../../src/domain/failure';
import { buildCatalog } from '../testing/builders';
import { expectApiError, setUpFixture } from './fixture';
import { TARGETS } from './targets';

const TITLE_FIELDS = {
  nameEn: 'Stalker',
  nameRu: 'Сталкер',
  year: 1979,
  synopsisEn: 'The Zone.',
  synopsisRu: 'Зона.',
};
const WEIGHTS = { wPragIdeal: 1, wIndColl: 0, wTruthMercy: 0 };
const DILEMMA_FIELDS = {
  setupEn: 'You reach the Room.',
  setupRu: 'Вы дошли до Комнаты.',
  options: [
    { textEn: 'Enter.', textRu: 'Войду.', ...WEIGHTS },
    { textEn: 'Leave.', textRu: 'Уйду.', ...WEIGHTS },
    { textEn: 'Wait.', textRu: 'Подожду.', ...WEIGHTS },
  ],
};

describe.each(TARGETS)('the curator routes on %s', (_name, startTarget) => {
  const fixture = setUpFixture(startTarget, buildCatalog(1, 1));
  let curator;

  beforeAll(async () => {
    const email = fixture.createEmail();
    await fixture.getTarget().grantCurator(email);
    const player = await fixture.createPlayer();
    await player.requestEmailCode({ email });
    const code = await fixture.getTarget().getEmailCode(email);
    curator = fixture.createClient(await player.verifyEmailCode({ email, code }));
  });

  const sendRequest = (method, path, data) =>
    curator.sendRequest({ method, url: `/curator/${path}`, data });
  const createTitle = (fields) => sendRequest('POST', 'titles', { ...TITLE_FIELDS, ...fields });

  async function createDilemma(fields = {}) {
    const titleId = fields.titleId ?? (await createTitle()).id;
    return sendRequest('POST', 'dilemmas', { ...DILEMMA_FIELDS, ...fields, titleId });
  }

  async function createVotedDilemma() {
    const dilemma = await createDilemma({ status: 'published' });
    await curator.sendVote({ dilemmaId: dilemma.id, optionId: dilemma.options[0].id });
    return dilemma;
  }

  async function findCatalogRecord(id) {
    const pages = await fixture.downloadPages();
    return pages
      .flatMap((page) => [...page.titles, ...page.dilemmas])
      .find((record) => record.id === id);
  }

  async function uploadPoster(bytes, type) {
    const body = new FormData();
    body.append('file', new Blob([bytes], { type }), 'poster');
    return sendRequest('PUT', `titles/${(await createTitle()).id}/poster`, body);
  }

  it.each(
    ['titles', 'dilemmas'].flatMap((kind) => [
      ['GET', kind],
      ['POST', kind],
      ['GET', `${kind}/{id}`],
      ['PUT', `${kind}/{id}`],
      ['POST', `${kind}/{id}/publish`],
      ['POST', `${kind}/{id}/retire`],
      ['DELETE', `${kind}/{id}`],
    ]),
  )('refuses %s %s from a player', async (method, path) => {
    const player = await fixture.createPlayer();
    const url = `/curator/${path.replace('{id}', randomUUID())}`;
    await expectApiError(player.sendRequest({ method, url }), 403, 'forbidden');
  });

  it('lists an incomplete draft title with what it lacks', async () => {
    const title = await createTitle({
      year: null,
      tags: [{ axis: 'indColl', direction: -1, strength: 2 }],
    });
    expect(await sendRequest('GET', 'titles')).toContainEqual({
      ...TITLE_FIELDS,
      id: title.id,
      updatedAt: title.updatedAt,
      status: 'draft',
      type: 'film',
      year: null,
      isPsychologyThemed: false,
      posterUrl: null,
      posterGridUrl: null,
      posterThumbhash: null,
      tags: [{ axis: 'indColl', direction: -1, strength: 2 }],
      version: 1,
      voteCount: 0,
      missingFields: [{ field: 'year', code: 'required' }],
    });
  });

  it('lists the dilemmas of a title in order, with their vote counts', async () => {
    const { titleId } = await createVotedDilemma();
    await createDilemma({ titleId });
    expect(await sendRequest('GET', `titles/${titleId}`)).toMatchObject({ voteCount: 1 });
    expect(await curator.getJson('/curator/dilemmas', { titleId })).toMatchObject([
      { order: 0, voteCount: 1, status: 'published' },
      { order: 1, voteCount: 0, status: 'draft' },
    ]);
  });

  it('keeps a draft out of the catalog', async () => {
    const title = await createTitle({ status: 'published' });
    const { id } = await createDilemma({ titleId: title.id });
    expect(await findCatalogRecord(id)).toBeUndefined();
  });

  it('publishes a draft title with its dilemma', async () => {
    const { id, titleId } = await createDilemma();
    await sendRequest('POST', `dilemmas/${id}/publish`);
    expect(await findCatalogRecord(titleId)).toMatchObject({ status: 'published' });
  });

  it('names every missing field of the dilemma and its title', async () => {
    const title = await createTitle({ nameRu: '' });
    const { id } = await createDilemma({ titleId: title.id, setupRu: '' });
    const failure = await sendRequest('POST', `dilemmas/${id}/publish`).catch(toFailure);
    expect(failure.fieldErrors).toEqual([
      { field: 'setupRu', code: 'required' },
      { field: 'title.nameRu', code: 'required' },
    ]);
  });

  it('returns the same dilemma for a repeated creation', async () => {
    const fields = { id: randomUUID(), titleId: (await createTitle()).id };
    const dilemma = await createDilemma(fields);
    expect(await createDilemma(fields)).toEqual(dilemma);
  });

  it('resolves a character choice that names a client-generated option id', async () => {
    const options = DILEMMA_FIELDS.options.map((option) => ({ ...option, id: randomUUID() }));
    const dilemma = await createDilemma({ options, characterOptionId: options[1].id });
    expect(dilemma.characterOptionId).toBe(dilemma.options[1].id);
  });

  it('refuses a save with a stale version', async () => {
    const { id, version } = await createTitle();
    await sendRequest('PUT', `titles/${id}`, { version, year: 1980 });
    const request = sendRequest('PUT', `titles/${id}`, { version, year: 1981 });
    await expectApiError(request, 409, 'staleVersion');
  });

  it('keeps a retired dilemma in the catalog at the same version', async () => {
    const { id, version } = await createVotedDilemma();
    await sendRequest('POST', `dilemmas/${id}/retire`);
    expect(await findCatalogRecord(id)).toMatchObject({ status: 'retired', version });
  });

  it('keeps the option ids when a voted dilemma is reordered', async () => {
    const dilemma = await createVotedDilemma();
    const options = dilemma.options.toReversed();
    const saved = await sendRequest('PUT', `dilemmas/${dilemma.id}`, { options });
    expect(saved.options).toEqual(options.map((option, order) => ({ ...option, order })));
  });

  it('refuses to remove an option of a voted dilemma', async () => {
    const { id, options } = await createVotedDilemma();
    const request = sendRequest('PUT', `dilemmas/${id}`, { options: options.slice(0, 2) });
    await expectApiError(request, 409, 'optionsLocked');
  });

  it('refuses to delete content with votes', async () => {
    const { id, titleId } = await createVotedDilemma();
    await expectApiError(sendRequest('DELETE', `dilemmas/${id}`), 409, 'dilemmaHasVotes');
    await expectApiError(sendRequest('DELETE', `titles/${titleId}`), 409, 'titleHasVotes');
  });

  it('deletes the dilemmas of a deleted title', async () => {
    const { id, titleId } = await createDilemma();
    await sendRequest('DELETE', `titles/${titleId}`);
    await expectApiError(sendRequest('GET', `dilemmas/${id}`), 404, 'notFound');
  });

  it('stores a poster without a new version of the title', async () => {
    const title = await uploadPoster(await readFile(appManifest.expo.icon), 'image/png');
    expect(title).toMatchObject({ posterUrl: expect.stringMatching(/^\/posters\//), version: 1 });
  });

  it('refuses an SVG poster', async () => {
    await expectApiError(uploadPoster('<svg/>', 'image/svg+xml'), 422, 'posterInvalid');
  });

  it('refuses a poster of more than 10 MB', async () => {
    const request = uploadPoster(new Uint8Array(10 * 1024 * 1024 + 1), 'image/png');
    await expectApiError(request, 413, 'posterTooLarge');
  });
});
