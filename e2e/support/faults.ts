import type { Page } from '@playwright/test';

interface ErrorBody {
  statusCode: number;
  code: string;
}

/** Requests whose path starts with `pathPrefix` stay pending until `respondWithError` is called. */
export async function interceptRequests(page: Page, pathPrefix: string) {
  let resolveError: (body: ErrorBody) => void;
  const error = new Promise<ErrorBody>((resolve) => {
    resolveError = resolve;
  });
  const matchesUrl = ({ pathname }: URL) => pathname.startsWith(pathPrefix);
  await page.route(matchesUrl, async (route) => {
    const body = await error;
    await route.fulfill({ status: body.statusCode, json: body });
  });
  return {
    respondWithError: (statusCode: number, code: string) => resolveError({ statusCode, code }),
    stop: () => page.unroute(matchesUrl),
  };
}

/** Runs in the page. Every later read and write of the app's storage rejects. */
export function disableStorage(): void {
  IDBDatabase.prototype.transaction = () => {
    throw new Error('Storage is disabled by the test');
  };
}
