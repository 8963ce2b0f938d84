import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { errorResponseSchema } from '../../src/errors/error.schemas.js';
import { createImage, createPosterForm } from '../support/content-server.js';
import { buildRequest, ROUTES } from '../support/openapi-routes.js';
import { useTestServer } from '../support/test-server.js';
import { insertDilemma } from '../support/vote-fixtures.js';

const SAMPLE_COUNT = 4;
const NESTING_DEPTH = 40_000;
/** Any text is well-formed; a separate test covers unknown values. */
const OPAQUE_FIELDS = ['since', 'refreshToken'];
/** Any id is valid: it is a filter, names new content, or is replaced by the server. */
const UNCHECKED_ID_FIELD = /^GET \S+ titleId$|^POST \/curator\/\w+ id$|options\.0\.id$/;

const POSTER = await createImage().png().toBuffer();

const server = useTestServer();
let curator;
let dilemma;
let foreignIds;

beforeAll(async () => {
  curator = await server.createUser({ isCurator: true });
  dilemma = await insertDilemma(server.database);
  const otherDilemma = await insertDilemma(server.database);
  const [unknownId] = fc.sample(fc.uuid(), { seed: 1, numRuns: 1 });
  foreignIds = [unknownId, (await server.createUser()).id, otherDilemma.optionIds[0]];
});

function getValidValues({ path }) {
  const ids = { titles: dilemma.titleId, dilemmas: dilemma.id };
  return {
    id: ids[path.split('/')[2]] ?? 'abcdef',
    size: 'grid',
    titleId: dilemma.titleId,
    dilemmaId: dilemma.id,
    optionId: dilemma.optionIds[0],
    locale: 'en',
    ageBand: null,
    country: null,
    email: 'player@understudy.test',
    code: '123456',
    refreshToken: 'token',
    axis: 'indColl',
    direction: 1,
    strength: 1,
  };
}

function hasType(value, { type, nullable }) {
  if (value === null) return Boolean(nullable);
  if (type === 'integer') return Number.isInteger(value);
  return type === (Array.isArray(value) ? 'array' : typeof value);
}

function createTextArbitrary(character: string) {
  return fc.tuple(fc.string(), fc.string()).map((parts) => parts.join(character));
}

function generateInvalidValues({ in: location, name, schema }, seed: number) {
  const sampleValues = (arbitrary) => fc.sample(arbitrary, { seed, numRuns: SAMPLE_COUNT });
  const values = [];
  if (location === 'body') {
    const candidates = [null, true, 0.5, 'text', [], {}, ...sampleValues(fc.jsonValue())];
    values.push(...candidates.filter((value) => !hasType(value, schema)));
  }
  if (schema.type === 'integer') values.push(schema.minimum - 1, schema.maximum + 1, 1e308);
  if (schema.type === 'array') values.push(Array(10_000).fill({}));
  if (schema.type === 'string' && !OPAQUE_FIELDS.includes(name)) {
    const arbitraries = ['\0', '\ud800', '\udfff'].map(createTextArbitrary);
    values.push('x'.repeat(10_000), ...arbitraries.flatMap(sampleValues));
  }
  return values;
}

async function expectClientError(request, expectedStatuses: number[]) {
  const { status, body } = await curator.send(request);
  const description = `${request.url} ${request.payload}`.slice(0, 300);
  expect(status, `Status for ${description}`).toBeOneOf(expectedStatuses);
  expect(errorResponseSchema.strict().parse(body).statusCode).toBe(status);
  return body;
}

describe.each(ROUTES)('$name', (route) => {
  const createRequest = (field?, value?) => ({
    ...buildRequest(route, getValidValues(route), field, value),
    ...(route.isMultipart && { headers: {}, payload: createPosterForm(POSTER) }),
  });
  const bodyFields = route.fields.filter((field) => field.in === 'body');
  const parameters = route.fields.filter(
    (field) => field.in !== 'body' && !OPAQUE_FIELDS.includes(field.name),
  );
  const idFields = route.fields.filter(
    ({ name, schema }) =>
      schema.format === 'uuid' && !UNCHECKED_ID_FIELD.test(`${route.name} ${name}`),
  );

  it.each(bodyFields)('rejects invalid values of body field $name', async (field) => {
    for (const value of generateInvalidValues(field, route.fields.indexOf(field))) {
      const { fieldErrors } = await expectClientError(createRequest(field, value), [422]);
      expect(fieldErrors[0].field).toContain(field.name);
    }
  });

  it.each(bodyFields)('rejects deep nesting in body field $name', async (field) => {
    const request = createRequest(field, 'NESTED');
    const nestedArrays = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
    const payload = request.payload.replace('"NESTED"', nestedArrays);
    await expectClientError({ ...request, payload }, [422]);
  });

  it.each(parameters)('rejects invalid values of parameter $name', async (field) => {
    for (const value of generateInvalidValues(field, route.fields.indexOf(field))) {
      await expectClientError(createRequest(field, value), [404, 422]);
    }
  });

  it.each(idFields)('rejects a foreign id as $name', async (field) => {
    for (const id of foreignIds) await expectClientError(createRequest(field, id), [404, 422]);
  });

  it('rejects a malformed URL', async () => {
    const request = createRequest();
    for (const suffix of ['%00', '%', '%ED%A0%80']) {
      await expectClientError({ ...request, url: request.url + suffix }, [404, 422]);
    }
  });
});

describe.each(ROUTES.filter(({ method }) => method !== 'GET'))('$name', (route) => {
  it.each([
    ['a huge body', JSON.stringify({ padding: 'x'.repeat(1_000_000) }), 413],
    ['unterminated nesting', '{"a":'.repeat(10_000), 422],
    ['binary data', Buffer.from([0, 0xff, 0xed, 0xa0, 0x80]), 422],
  ])('rejects %s', async (_description, payload, expectedStatus) => {
    const request = buildRequest(route, getValidValues(route));
    await expectClientError({ ...request, payload }, [expectedStatus]);
  });
});

it.each(ROUTES.filter(({ isPublic }) => !isPublic))(
  '$name rejects a forged token',
  async (route) => {
    const request = buildRequest(route, getValidValues(route));
    for (const signature of fc.sample(fc.base64String(), { seed: 1, numRuns: SAMPLE_COUNT })) {
      const authorization = `Bearer ${curator.accessToken.replace(/[^.]+$/, signature)}`;
      await expectClientError(
        { ...request, headers: { ...request.headers, authorization } },
        [401],
      );
    }
  },
);

it.each(['\0', '\ud800'])('treats %j as an unknown cursor or refresh token', async (value) => {
  const route = ROUTES.find(({ name }) => name === 'GET /catalog');
  const catalog = await curator.send(buildRequest(route, {}, route.fields[0], value));
  const refresh = await curator.post('/auth/refresh', { refreshToken: value });
  const logout = await curator.post('/auth/logout', { refreshToken: value });

  expect([catalog.body.isFullSync, refresh.status, logout.status]).toEqual([true, 401, 204]);
});

it('rejects generated bytes as a poster', async () => {
  const url = `/curator/titles/${dilemma.titleId}/poster`;
  for (const signature of ['', '\xff\xd8\xff', '\x89PNG\r\n\x1a\n', 'RIFF\0\0\0\0WEBPVP8 ']) {
    for (const bytes of fc.sample(fc.uint8Array(), { seed: 1, numRuns: SAMPLE_COUNT })) {
      const payload = createPosterForm(Buffer.concat([Buffer.from(signature, 'latin1'), bytes]));
      await expectClientError({ method: 'PUT', url, payload }, [422]);
    }
  }
});
