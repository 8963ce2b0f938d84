import { resolveWriteTime } from '../../../server/src/votes/votes.rules';
import type { Schemas } from '../../../src/services/api/types';
import type { UserRow } from '../database';
import { defineRoute, parseTimestamp } from '../router';

function toMe({ votes, demographicsChangedAt, createdAt, ...fields }: UserRow): Schemas['Me'] {
  return {
    ...fields,
    isAnonymous: fields.email === null,
    demographicsChangedAt: demographicsChangedAt?.toISOString() ?? null,
    createdAt: createdAt.toISOString(),
  };
}

export const userRoutes = [
  defineRoute<Schemas['Me']>('GET /me', ({ getUser }) => toMe(getUser())),

  defineRoute<undefined>('DELETE /me', ({ database, getUser }) => {
    const { id, email } = getUser();
    database.users.delete(id);
    database.emailCodes = database.emailCodes.filter((row) => row.email !== email);
  }),

  defineRoute<Schemas['Me'], Schemas['LocaleRequest']>('PUT /me/locale', ({ body, getUser }) =>
    toMe(Object.assign(getUser(), { locale: body.locale })),
  ),

  defineRoute<Schemas['Me'], Schemas['DemographicsRequest']>(
    'PUT /me/demographics',
    ({ body, getUser }) => {
      const user = getUser();
      const { ageBand, country, changedAt } = body;
      const writeTime = resolveWriteTime(
        parseTimestamp(changedAt),
        user.demographicsChangedAt,
        new Date(),
      );
      if (writeTime) Object.assign(user, { ageBand, country, demographicsChangedAt: writeTime });
      return toMe(user);
    },
  ),
];
