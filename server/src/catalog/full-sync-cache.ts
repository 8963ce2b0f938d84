import { promisify } from 'node:util';
import zlib from 'node:zlib';
import type { ContentEncoding } from '../compression/content-encoding.js';
import type { CatalogPage } from './catalog.schemas.js';

type CompressedPage = Record<ContentEncoding, Buffer>;

const compressBrotli = promisify(zlib.brotliCompress);
const compressGzip = promisify(zlib.gzip);

/** About 0.3 s of CPU time per page, which is too much to spend on each request. */
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 10 } };
const GZIP_OPTIONS = { level: zlib.constants.Z_BEST_COMPRESSION };

/** The pages of a full sync at one revision, each read and compressed once, on the thread pool. */
export class FullSyncCache {
  private readonly cursors = new Set(['']);
  private readonly pagesByCursor = new Map<string, Promise<CompressedPage>>();

  constructor(
    readonly revisionToken: string,
    private readonly readPage: (since: string) => Promise<CatalogPage>,
  ) {}

  /** Only the cursors of cached pages qualify, so forged ones cost neither CPU time nor memory. */
  hasCursor(since: string): boolean {
    return this.cursors.has(since);
  }

  getPage(since: string): Promise<CompressedPage> {
    let page = this.pagesByCursor.get(since);
    if (!page) {
      page = this.compressPage(since);
      this.pagesByCursor.set(since, page);
      page.catch(() => this.pagesByCursor.delete(since));
    }
    return page;
  }

  private async compressPage(since: string): Promise<CompressedPage> {
    const page = await this.readPage(since);
    if (page.hasMore) this.cursors.add(page.cursor);
    const json = JSON.stringify(page);
    const [br, gzip] = await Promise.all([
      compressBrotli(json, BROTLI_OPTIONS),
      compressGzip(json, GZIP_OPTIONS),
    ]);
    return { br, gzip };
  }
}
