import { request as sendRequest } from 'node:http';
import { startHttpServer } from '../../dev/ports';

/** Forwards requests to `targetUrl`. After `suspend`, it accepts connections and never responds. */
export async function startSuspendableProxy(targetUrl: string) {
  let isSuspended = false;
  let unansweredRequestCount = 0;

  const server = await startHttpServer((request, response) => {
    if (isSuspended) {
      unansweredRequestCount += 1;
      return;
    }
    const { method, headers, url: path } = request;
    const targetRequest = sendRequest(targetUrl, { method, headers, path }, (targetResponse) => {
      response.writeHead(targetResponse.statusCode ?? 502, targetResponse.headers);
      targetResponse.pipe(response);
    });
    request.pipe(targetRequest).on('error', () => response.destroy());
  });

  function suspend() {
    isSuspended = true;
  }

  return { ...server, suspend, getUnansweredRequestCount: () => unansweredRequestCount };
}
