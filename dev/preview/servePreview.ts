import sirv from 'sirv';
import { startHttpServer } from '../ports';

/** Serves the output of `buildPreview` on a free loopback port. */
export function servePreview(previewDirectory: string) {
  return startHttpServer(sirv(previewDirectory, { etag: true }));
}
