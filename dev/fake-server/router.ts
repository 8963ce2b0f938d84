import { ERROR_STATUS_CODES, type ErrorCode } from '../../server/src/errors/error-codes';
import type { Schemas } from '../../src/services/api/types';
import type { Database, UserRow } from './database';

export interface FakeRequest {
  /** The method and the path, such as `PUT /votes/dilemma-1`. */
  route: string;
  query: Record<string, string | undefined>;
  body: unknown;
  accessToken: string | undefined;
}

export interface FakeResponse {
  status: number;
  body: unknown;
}

interface RouteContext<Body> {
  database: Database;
  /** The value of the path's `{parameter}`, or '' when it has none. */
  pathId: string;
  query: FakeRequest['query'];
  body: Body;
  /** Returns the authenticated user, or throws 401. A route that never calls it is public. */
  getUser: () => UserRow;
}

type RouteHandler<Result, Body> = (context: RouteContext<Body>) => Result;

export interface Route {
  pattern: RegExp;
  handleRequest: RouteHandler<FakeResponse, unknown>;
}

export class HttpError extends Error {
  readonly response: FakeResponse;

  constructor(code: ErrorCode, fieldErrors?: Schemas['FieldError'][]) {
    super(`Request failed with code ${code}`);
    const statusCode = ERROR_STATUS_CODES[code];
    const body = { statusCode, code, message: this.message, fieldErrors };
    this.response = { status: statusCode, body };
  }
}

/**
 * Defines a route such as `PUT /votes/{dilemmaId}`. The body is trusted to have the type `Body`:
 * only the real server validates the shape of its input.
 */
export function defineRoute<Result, Body = undefined>(
  template: string,
  handler: RouteHandler<Result, Body>,
  successStatus = 200,
): Route {
  return {
    pattern: new RegExp(`^${template.replace(/\{\w+\}/, '([^/]+)')}$`),
    handleRequest(context) {
      const body = handler(context as RouteContext<Body>);
      return { status: body === undefined ? 204 : successStatus, body };
    },
  };
}

function authenticateUser(database: Database, accessToken = '') {
  const token = database.accessTokens.get(accessToken);
  const user = token && token.expiresAtMs > Date.now() && database.users.get(token.userId);
  if (!user) throw new HttpError('unauthorized');
  return user;
}

export function routeRequest(
  routes: readonly Route[],
  database: Database,
  request: FakeRequest,
): FakeResponse {
  const route = routes.find(({ pattern }) => pattern.test(request.route));
  if (!route) return new HttpError('notFound').response;
  try {
    return route.handleRequest({
      database,
      pathId: route.pattern.exec(request.route)?.[1] ?? '',
      query: request.query,
      body: request.body,
      getUser: () => authenticateUser(database, request.accessToken),
    });
  } catch (error) {
    if (error instanceof HttpError) return error.response;
    throw error;
  }
}

export function parseTimestamp(timestamp: string | undefined): Date | undefined {
  return timestamp === undefined ? undefined : new Date(timestamp);
}
