import { randomUUID } from 'node:crypto';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { describe, expect, it, vi } from 'vitest';
import { FullSyncCache } from '../../src/catalog/full-sync-cache.js';
import { syncCatalog, useContentServer } from '../support/content-server.js';

const { server, curator, createTitle } = useContentServer();
const DECOMPRESSORS = { br: brotliDecompressSync, gzip: gunzipSync };

async function getCompressedPage(encoding: string, since = '') {
  const { headers, body } = await server.publicClient.send({
    url: `/catalog?since=${since}`,
    headers: { 'accept-encoding': encoding },
  });
  expect(headers['content-encoding']).toBe(encoding);
  return JSON.parse(DECOMPRESSORS[encoding](body));
}

describe('a compressed full sync', () => {
  it.each(['br', 'gzip'])('has the same pages in %s as without compression', async (encoding) => {
    for (let index = 0; index < 21; index += 1) await createTitle({ status: 'published' });

    const firstPage = await getCompressedPage(encoding);
    const secondPage = await getCompressedPage(encoding, firstPage.cursor);

    expect([firstPage, secondPage]).toEqual((await syncCatalog(server)).pages);
  });

  it('uses Brotli for a client that lists gzip first', async () => {
    const { headers } = await server.publicClient.send({
      url: '/catalog',
      headers: { 'accept-encoding': 'gzip, deflate, br' },
    });

    expect(headers['content-encoding']).toBe('br');
  });

  it('includes an edit made after the page was cached', async () => {
    const title = await createTitle({ status: 'published' });
    await getCompressedPage('br');

    await curator.put(`/curator/titles/${title.id}`, { year: 2001 });

    expect((await getCompressedPage('br')).titles).toMatchObject([{ year: 2001 }]);
  });
});

describe('FullSyncCache', () => {
  const PAGE = { cursor: 'next', hasMore: true };

  it('reads a page once for concurrent requests', async () => {
    const readPage = vi.fn().mockResolvedValue(PAGE);
    const cache = new FullSyncCache(randomUUID(), readPage);

    await Promise.all([cache.getPage(''), cache.getPage('')]);

    expect(readPage).toHaveBeenCalledOnce();
  });

  it('does not keep a failed read', async () => {
    const readPage = vi.fn().mockRejectedValueOnce(new Error('Timeout')).mockResolvedValue(PAGE);
    const cache = new FullSyncCache(randomUUID(), readPage);

    await expect(cache.getPage('')).rejects.toThrow('Timeout');
    await expect(cache.getPage('')).resolves.toHaveProperty('br');
  });

  it('accepts only the cursors of its own pages', async () => {
    const cache = new FullSyncCache(randomUUID(), vi.fn().mockResolvedValue(PAGE));

    await cache.getPage('');

    expect([cache.hasCursor('next'), cache.hasCursor('forged')]).toEqual([true, false]);
  });
});
