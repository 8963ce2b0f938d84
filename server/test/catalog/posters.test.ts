import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { describe, expect, it } from 'vitest';
import { posters } from '../../src/database/schema/index.js';
import { SVG_POSTER } from '../support/catalog-directory.js';
import {
  createImage,
  expectFieldErrors,
  syncCatalog,
  useContentServer,
} from '../support/content-server.js';

const REQUEST_LIMIT = 20;
const { server, curator, createTitle, uploadPoster } = useContentServer(() => ({
  REQUEST_LIMIT_PER_MINUTE: String(REQUEST_LIMIT),
}));
const png = await createImage().png().toBuffer();

async function uploadToNewTitle(bytes: Buffer) {
  const { id } = await createTitle({ status: 'published' });
  return uploadPoster(id, bytes);
}

async function sendMultipartBody(payload: string | Readable) {
  const { id } = await createTitle();
  const headers = {
    'content-type': 'multipart/form-data; boundary=x',
    'transfer-encoding': 'chunked',
  };
  return curator.send({ method: 'PUT', url: `/curator/titles/${id}/poster`, headers, payload });
}

async function downloadImage(url: string) {
  return sharp((await server.publicClient.get(url)).body);
}

describe('upload', () => {
  it.each(['jpeg', 'png', 'webp'] as const)('converts %s to WebP in two sizes', async (format) => {
    const { body } = await uploadToNewTitle(await createImage().toFormat(format).toBuffer());
    const large = await downloadImage(body.posterUrl);
    const grid = await downloadImage(body.posterGridUrl);
    expect(await large.metadata()).toMatchObject({ format: 'webp', width: 600, height: 900 });
    expect(await grid.metadata()).toMatchObject({ format: 'webp', width: 330, height: 495 });
  });

  it('stores a placeholder in the colour of the image', async () => {
    const { body } = await uploadToNewTitle(await createImage('red').png().toBuffer());
    const { r, g, b } = thumbHashToAverageRGBA(Buffer.from(body.posterThumbhash, 'base64'));
    expect([r, g, b].map(Math.round)).toEqual([1, 0, 0]);
  });

  it('applies the EXIF orientation', async () => {
    const whiteOnLeft = await createImage('white', 30, 40)
      .extend({ right: 30, background: 'black' })
      .png()
      .toBuffer();
    const { body } = await uploadToNewTitle(
      await sharp(whiteOnLeft).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );
    const image = await downloadImage(body.posterUrl);
    const [topRightValue] = await image
      .extract({ left: 590, top: 10, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(topRightValue).toBeGreaterThan(200);
  });

  it.each(['jpeg', 'webp'] as const)('strips the metadata of %s', async (format) => {
    const source = createImage('teal', 600, 900).withExif({ IFD0: { Artist: 'Private' } });
    const { body } = await uploadToNewTitle(await source.toFormat(format).toBuffer());
    const image = await downloadImage(body.posterUrl);
    expect(await image.metadata()).not.toHaveProperty('exif');
  });

  it.each([
    ['text', Buffer.from('not an image')],
    ['an empty file', Buffer.alloc(0)],
    ['SVG', Buffer.from(SVG_POSTER)],
    ['GIF', Buffer.from('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7', 'base64')],
    ['a truncated PNG', png.subarray(0, png.length - 40)],
  ])('refuses %s that is declared as JPEG', async (_name, bytes) => {
    expect(await uploadToNewTitle(bytes)).toMatchObject({
      status: 422,
      body: { code: 'posterInvalid' },
    });
  });

  it('refuses a file over 10 MB', async () => {
    const response = await uploadToNewTitle(Buffer.concat([png], 10 * 1024 * 1024 + 1));
    expect(response).toMatchObject({ status: 413, body: { code: 'posterTooLarge' } });
  });

  it('refuses an oversized file when a network chunk ends exactly at the limit', async () => {
    async function* generateChunks() {
      yield '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
      for (let index = 0; index < 11; index++) {
        await setImmediate();
        yield Buffer.concat([png], 1024 * 1024);
      }
      yield '\r\n--x--\r\n';
    }
    const response = await sendMultipartBody(Readable.from(generateChunks()));
    expect(response).toMatchObject({ status: 413, body: { code: 'posterTooLarge' } });
  });

  it('refuses an image over 50 megapixels', async () => {
    const response = await uploadToNewTitle(
      await createImage('teal', 10_000, 5001).png().toBuffer(),
    );
    expect(response).toMatchObject({ status: 413, body: { code: 'posterTooLarge' } });
  });

  it('refuses a JSON body', async () => {
    const { id } = await createTitle();
    expect(await curator.put(`/curator/titles/${id}/poster`, {})).toMatchObject({ status: 415 });
  });

  it.each([
    ['no file', '--x--\r\n', 'required'],
    [
      'an unterminated file',
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab',
      'invalid',
    ],
  ])('refuses a multipart body with %s', async (_name, payload, code) => {
    expectFieldErrors(await sendMultipartBody(payload), ['file', code]);
  });

  it('returns 404 for an unknown title', async () => {
    expect(await uploadPoster(randomUUID(), png)).toMatchObject({ status: 404 });
  });
});

describe('replacement and removal', () => {
  it('sends a new URL in the next sync after a replacement', async () => {
    const { body: original } = await uploadToNewTitle(png);
    const { cursor } = await syncCatalog(server);
    await uploadPoster(original.id, await createImage('red').png().toBuffer());
    const [{ posterUrl }] = (await syncCatalog(server, cursor)).titles;
    expect(posterUrl).toMatch(/^\/posters\//);
    expect(posterUrl).not.toBe(original.posterUrl);
  });

  it('keeps the version, so that an open form can still be saved', async () => {
    expect((await uploadToNewTitle(png)).body.version).toBe(1);
  });

  it('deletes the images of a removed poster', async () => {
    const { body: title } = await uploadToNewTitle(png);
    const { body } = await curator.delete(`/curator/titles/${title.id}/poster`);
    expect(body.posterUrl).toBeNull();
    expect(await server.database.$count(posters)).toBe(0);
  });

  it('keeps a poster that another title still uses', async () => {
    const { body: deleted } = await uploadToNewTitle(png);
    const { body: remaining } = await uploadToNewTitle(png);
    await curator.delete(`/curator/titles/${deleted.id}`);
    expect(await server.publicClient.get(remaining.posterUrl)).toMatchObject({ status: 200 });
  });
});

describe('download', () => {
  it('is immutable and readable from any origin without a token', async () => {
    const { body } = await uploadToNewTitle(png);
    expect((await server.publicClient.get(body.posterGridUrl)).headers).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=31536000, immutable',
      'access-control-allow-origin': '*',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('is exempt from the rate limit', async () => {
    const { body } = await uploadToNewTitle(png);
    for (let index = 0; index < REQUEST_LIMIT; index++) await curator.get(body.posterGridUrl);
    expect(await curator.get(body.posterGridUrl)).toMatchObject({ status: 200 });
  });

  it('returns an uncacheable 404 for an unknown poster', async () => {
    expect(await server.publicClient.get('/posters/abc123/grid.webp')).toMatchObject({
      status: 404,
      headers: { 'cache-control': 'no-store' },
    });
  });
});
