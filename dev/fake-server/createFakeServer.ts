import type { Demographics } from '../../src/domain/demographics';
import {
  createDatabase,
  deleteContent,
  findUserByEmail,
  insertUser,
  saveContent,
  type CatalogContent,
} from './database';
import { createFakeEndpoint, type Fault, type FaultScope } from './fakeEndpoint';
import { createHttpAdapter } from './httpAdapter';
import { routeRequest, type FakeRequest } from './router';
import { authRoutes } from './routes/authRoutes';
import { catalogRoutes } from './routes/catalogRoutes';
import { curatorRoutes } from './routes/curatorRoutes';
import { statsRoutes } from './routes/statsRoutes';
import { userRoutes } from './routes/userRoutes';
import { voteRoutes } from './routes/voteRoutes';

const ROUTES = [
  ...authRoutes,
  ...catalogRoutes,
  ...curatorRoutes,
  ...statsRoutes,
  ...userRoutes,
  ...voteRoutes,
];

export type FakeServer = ReturnType<typeof createFakeServer>;

/** An in-memory API with a primary and a backup endpoint on one database. It opens no socket. */
export function createFakeServer(content: CatalogContent = {}) {
  const database = createDatabase();
  saveContent(database, content);

  const handleRequest = (request: FakeRequest) => routeRequest(ROUTES, database, request);
  const primary = createFakeEndpoint('https://primary.invalid', handleRequest);
  const backup = createFakeEndpoint('https://backup.invalid', handleRequest);
  const endpoints = [primary, backup];
  const requests: FakeRequest[] = [];

  const httpAdapter = createHttpAdapter((baseUrl, request) => {
    requests.push(request);
    return (baseUrl === backup.url ? backup : primary).receiveRequest(request);
  });

  /** Adds `voteCount` users, each with one vote for `optionId`. */
  function castVotes(optionId: string, voteCount: number, demographics?: Partial<Demographics>) {
    const dilemma = [...database.dilemmas.values()].find(({ options }) =>
      options.some(({ id }) => id === optionId),
    );
    if (!dilemma) throw new Error(`No dilemma has the option ${optionId}`);
    for (let index = 0; index < voteCount; index += 1) {
      const vote = { dilemmaId: dilemma.id, optionId, answeredAt: new Date() };
      insertUser(database, demographics).votes.set(dilemma.id, vote);
    }
  }

  function getEmailCode(email: string) {
    const storedCode = database.emailCodes.findLast((row) => row.email === email);
    if (!storedCode) throw new Error(`No sign-in code was sent to ${email}`);
    return storedCode.code;
  }

  function grantCurator(email: string) {
    const user = findUserByEmail(database, email) ?? insertUser(database, { email });
    user.isCurator = true;
  }

  return {
    database,
    primary,
    backup,
    httpAdapter,
    castVotes,
    getEmailCode,
    grantCurator,
    saveContent: (newContent: CatalogContent) => saveContent(database, newContent),
    deleteContent: (id: string) => deleteContent(database, id),
    /** Returns the requests to both endpoints whose route starts with `routePrefix`, oldest first. */
    listRequests: (routePrefix = '') =>
      requests.filter(({ route }) => route.startsWith(routePrefix)),
    /** Injects `fault` into both endpoints. `scope.count` applies to each. */
    injectFault: (fault: Fault, scope?: FaultScope) =>
      endpoints.forEach((endpoint) => endpoint.injectFault(fault, scope)),
    clearFaults: () => endpoints.forEach((endpoint) => endpoint.clearFaults()),
  };
}
