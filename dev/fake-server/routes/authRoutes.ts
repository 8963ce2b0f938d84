import {
  CODE_LENGTH,
  findRequestLimit,
  isCodeActive,
} from '../../../server/src/email-codes/email-codes.rules';
import { mergeDemographics } from '../../../server/src/users/users.rules';
import { mergeVotes } from '../../../server/src/votes/votes.rules';
import type { Schemas } from '../../../src/services/api/types';
import { createId, findUserByEmail, insertUser, type Database, type UserRow } from '../database';
import { defineRoute, HttpError } from '../router';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

function issueAccessToken(database: Database, userId: string) {
  const accessToken = createId(database, 'access');
  const expiresAtMs = Date.now() + ACCESS_TOKEN_LIFETIME_MS;
  database.accessTokens.set(accessToken, { userId, expiresAtMs });
  return accessToken;
}

function issueTokens(database: Database, userId: string): Schemas['Tokens'] {
  const refreshToken = createId(database, 'refresh');
  database.userIdsByRefreshToken.set(refreshToken, userId);
  return { accessToken: issueAccessToken(database, userId), refreshToken };
}

function mergeUsers(database: Database, source: UserRow, target: UserRow) {
  const votes = mergeVotes([...target.votes.values()], [...source.votes.values()]);
  Object.assign(target, mergeDemographics(target, source), { locale: source.locale });
  target.votes = new Map(votes.map((vote) => [vote.dilemmaId, vote]));
  for (const [refreshToken, userId] of database.userIdsByRefreshToken) {
    if (userId === source.id) database.userIdsByRefreshToken.set(refreshToken, target.id);
  }
  database.users.delete(source.id);
}

/** Returns the account that holds both `email` and the data of `user` afterwards. */
function linkEmail(database: Database, user: UserRow, email: string) {
  if (user.email === email) return user;
  if (user.email !== null) throw new HttpError('accountAlreadyLinked');
  const emailOwner = findUserByEmail(database, email);
  if (emailOwner) mergeUsers(database, user, emailOwner);
  else user.email = email;
  return emailOwner ?? user;
}

function findEmailCodes(database: Database, typedEmail: string) {
  const email = typedEmail.trim().toLowerCase();
  return { email, codes: database.emailCodes.filter((row) => row.email === email) };
}

export const authRoutes = [
  defineRoute<Schemas['Tokens'], Schemas['LocaleRequest']>(
    'POST /auth/anonymous',
    ({ database, body }) => issueTokens(database, insertUser(database, body).id),
    201,
  ),

  defineRoute<Schemas['AccessToken'], Schemas['RefreshTokenRequest']>(
    'POST /auth/refresh',
    ({ database, body }) => {
      const userId = database.userIdsByRefreshToken.get(body.refreshToken);
      if (!userId || !database.users.has(userId)) throw new HttpError('unauthorized');
      return { accessToken: issueAccessToken(database, userId) };
    },
  ),

  defineRoute<undefined, Schemas['RefreshTokenRequest']>(
    'POST /auth/logout',
    ({ database, body, getUser }) => {
      const { userIdsByRefreshToken } = database;
      if (userIdsByRefreshToken.get(body.refreshToken) === getUser().id) {
        userIdsByRefreshToken.delete(body.refreshToken);
      }
    },
  ),

  defineRoute<undefined, Schemas['EmailCodeRequest']>(
    'POST /auth/email/request',
    ({ database, body, getUser }) => {
      const { locale } = getUser();
      const { email, codes } = findEmailCodes(database, body.email);
      const createdAt = new Date();
      const limit = findRequestLimit(
        codes.map((row) => row.createdAt),
        createdAt,
      );
      if (limit) throw new HttpError(limit.code);
      const code = String(++database.lastId).padStart(CODE_LENGTH, '7');
      database.emailCodes.push({ email, code, locale, createdAt, attemptCount: 0, isUsed: false });
    },
  ),

  defineRoute<Schemas['Tokens'], Schemas['EmailVerifyRequest']>(
    'POST /auth/email/verify',
    ({ database, body, getUser }) => {
      const user = getUser();
      const { email, codes } = findEmailCodes(database, body.email);
      const storedCode = codes.at(-1);
      if (!storedCode || !isCodeActive(storedCode, new Date())) throw new HttpError('codeExpired');
      if (storedCode.code !== body.code.replace(/\D/g, '')) {
        storedCode.attemptCount += 1;
        throw new HttpError('codeInvalid');
      }
      const linkedUser = linkEmail(database, user, email);
      storedCode.isUsed = true;
      return issueTokens(database, linkedUser.id);
    },
  ),
];
