import { toFailure } from '../../src/domain/failure';
import { createPlayerApi } from '../../src/services/api/playerApi';
import { createTransport } from '../../src/services/api/transport';
import { createObservable } from '../../src/services/createObservable';

/** Starts one server with `content` for the enclosing `describe` block. */
export function setUpFixture(startTarget, content) {
  let target;
  let emailCount = 0;

  beforeAll(async () => {
    target = await startTarget();
    await target.saveContent({ concepts: [], tags: [], ...content });
  });

  afterAll(() => target?.stop());

  /** Returns the app's own API functions with fixed tokens, so that a 401 is not hidden. */
  function createClient(tokens = {}) {
    const { sendRequest: sendPublicRequest } = createTransport({
      config: { primaryApiUrl: target.url, backupApiUrl: target.url },
      isOnline: createObservable(true),
      httpAdapter: target.httpAdapter,
    });
    const headers = { Authorization: `Bearer ${tokens.accessToken}` };
    const sendRequest = (request) => sendPublicRequest({ ...request, headers });
    return {
      ...createPlayerApi({ sendRequest, sendPublicRequest }),
      refreshToken: tokens.refreshToken,
      sendRequest,
      getJson: (url, params) => sendRequest({ method: 'GET', url, params }),
      refreshAccessToken: () =>
        sendPublicRequest({
          method: 'POST',
          url: '/auth/refresh',
          data: { refreshToken: tokens.refreshToken },
        }),
    };
  }

  async function createPlayer(locale = 'en') {
    return createClient(await createClient().createAnonymousAccount({ locale }));
  }

  async function downloadPages(cursor = null) {
    const page = await createClient().getCatalogPage(cursor);
    return page.hasMore ? [page, ...(await downloadPages(page.cursor))] : [page];
  }

  /** Returns the server's ids for the built dilemma `dilemma-<dilemmaNumber>`. */
  async function findDilemma(dilemmaNumber) {
    const { id, titleId, options } = (await downloadPages())
      .flatMap((page) => page.dilemmas)
      .find(({ setupEn }) => setupEn.endsWith(`dilemma-${dilemmaNumber}`));
    return { dilemmaId: id, titleId, optionIds: options.map((option) => option.id) };
  }

  return {
    getTarget: () => target,
    createEmail: () => `player-${++emailCount}@example.com`,
    createClient,
    createPlayer,
    downloadPages,
    findDilemma,
  };
}

export async function expectApiError(request, statusCode, code) {
  expect(await request.catch(toFailure)).toMatchObject({ kind: 'server', statusCode, code });
}
