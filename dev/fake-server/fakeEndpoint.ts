import type { ErrorCode } from '../../server/src/errors/error-codes';
import { HttpError, type FakeRequest, type FakeResponse } from './router';

export type Fault =
  /** The request reaches the server after `delayMs`, also when the client has aborted it. */
  | { type: 'delay'; delayMs: number }
  /** The server responds with the API error `code` and stores nothing. */
  | { type: 'error'; code: ErrorCode }
  /** A proxy responds with `status` and `body`, by default an HTML page. */
  | { type: 'proxyResponse'; status: number; body?: string }
  | { type: 'refuseConnection' }
  /** The connection is accepted and never answered. */
  | { type: 'hang' }
  /** The server handles the request, and the connection breaks before the response arrives. */
  | { type: 'dropResponse' };

export interface FaultScope {
  /** A prefix of the affected routes, such as `PUT /votes`. Defaults to all routes. */
  route?: string;
  /** The number of affected requests. Defaults to all until `clearFaults`. */
  count?: number;
}

/** One server instance, with its own faults and request log. */
export function createFakeEndpoint(
  url: string,
  handleRequest: (request: FakeRequest) => FakeResponse,
) {
  const requests: FakeRequest[] = [];
  let rules: (Required<FaultScope> & { fault: Fault })[] = [];

  /** Resolves with null when the connection fails. */
  async function receiveRequest(request: FakeRequest): Promise<FakeResponse | null> {
    requests.push(request);
    const rule = rules.find(({ route, count }) => count > 0 && request.route.startsWith(route));
    if (!rule) return handleRequest(request);

    rule.count -= 1;
    const { fault } = rule;
    switch (fault.type) {
      case 'delay':
        await new Promise((resolve) => setTimeout(resolve, fault.delayMs));
        return handleRequest(request);
      case 'error':
        return new HttpError(fault.code).response;
      case 'proxyResponse':
        return { status: fault.status, body: fault.body ?? '<html>Proxy</html>' };
      case 'refuseConnection':
        return null;
      case 'hang':
        return new Promise(() => undefined);
      case 'dropResponse':
        handleRequest(request);
        return null;
    }
  }

  function injectFault(fault: Fault, { route = '', count = Infinity }: FaultScope = {}) {
    rules.push({ fault, route, count });
  }

  function clearFaults() {
    rules = [];
  }

  return { url, requests, receiveRequest, injectFault, clearFaults };
}
