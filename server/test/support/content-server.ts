import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { beforeEach, expect } from 'vitest';
import { type TestServer, useTestServer } from './test-server.js';

export const TITLE_FIELDS = {
  type: 'film',
  nameEn: 'The Lighthouse Key',
  nameRu: 'Ключ от маяка',
  year: 1999,
  synopsisEn: 'A keeper hides a stranger.',
  synopsisRu: 'Смотритель прячет незнакомца.',
};

export const DILEMMA_FIELDS = {
  setupEn: 'The police are at the door.',
  setupRu: 'Полиция уже у двери.',
  options: [
    { textEn: 'Tell', textRu: 'Расскажу', wPragIdeal: 2, wIndColl: 0, wTruthMercy: -1 },
    { textEn: 'Lie', textRu: 'Солгу', wPragIdeal: 0, wIndColl: -1, wTruthMercy: 2 },
    { textEn: 'Bargain', textRu: 'Договорюсь', wPragIdeal: -2, wIndColl: 1, wTruthMercy: 0 },
  ],
};

export function createImage(background = 'teal', width = 40, height = 60) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function createPosterForm(bytes: Buffer) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'poster.jpg');
  return form;
}

/** Requests pages until `hasMore` is false, and concatenates their lists. */
export async function syncCatalog(server: TestServer, since = '') {
  const pages = [];
  let cursor = since;
  do {
    const { body } = await server.publicClient.get(`/catalog?since=${encodeURIComponent(cursor)}`);
    pages.push(body);
    cursor = body.cursor;
  } while (pages.at(-1).hasMore);
  return {
    pages,
    cursor,
    titles: pages.flatMap((page) => page.titles),
    dilemmas: pages.flatMap((page) => page.dilemmas),
    concepts: pages.flatMap((page) => page.concepts),
    deletedIds: pages.flatMap((page) => page.deletedIds),
  };
}

/** A server whose catalog is empty at the start of each test, with a signed-in curator. */
export function useContentServer(getEnvironment?: () => Record<string, string>) {
  const server = useTestServer(getEnvironment);
  const curator = {} as Awaited<ReturnType<TestServer['createUser']>>;

  beforeEach(async () => {
    await server.database.execute(sql`
      delete from votes; delete from titles; delete from posters; delete from concepts;
      delete from deletions; delete from revision_tokens; delete from catalog_revision`);
    Object.assign(curator, await server.createUser({ isCurator: true }));
  });

  async function createContent(url: string, body: object) {
    const response = await curator.post(url, body);
    expect(response).toMatchObject({ status: 201 });
    return response.body;
  }

  const createTitle = (fields = {}) =>
    createContent('/curator/titles', { ...TITLE_FIELDS, ...fields });

  return {
    server,
    curator,
    createTitle,
    async createDilemma(fields: Record<string, unknown> = {}) {
      const titleId = fields.titleId ?? (await createTitle()).id;
      return createContent('/curator/dilemmas', { ...DILEMMA_FIELDS, ...fields, titleId });
    },
    /** Votes for the first option as a new player, and returns that player. */
    async castVote(dilemma: { id: string; options: { id: string }[] }) {
      const player = await server.createUser();
      const response = await player.put(`/votes/${dilemma.id}`, {
        optionId: dilemma.options[0].id,
      });
      expect(response).toMatchObject({ status: 200 });
      return player;
    },
    uploadPoster(titleId: string, bytes: Buffer) {
      const payload = createPosterForm(bytes);
      return curator.send({ method: 'PUT', url: `/curator/titles/${titleId}/poster`, payload });
    },
  };
}

export function expectFieldErrors(response: object, ...errors: [field: string, code: string][]) {
  const fieldErrors = errors.map(([field, code]) => ({ field, code }));
  expect(response).toMatchObject({ status: 422, body: { fieldErrors } });
}
