import { createHash } from 'node:crypto';
import sharp, { type Metadata } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { ApiError } from '../errors/api-error.js';
import { MAX_POSTER_BYTES, MAX_POSTER_PIXELS } from './poster-limits.js';
import type { Poster } from './posters.repository.js';

const LARGE_SIZE = { width: 600, height: 900 };
const GRID_SIZE = { width: 330, height: 495 };
const THUMBHASH_SIZE = { width: 32, height: 48 };
/** Effort 2 encodes twice as fast as the default, for 4% more bytes. */
const WEBP_EFFORT = 2;
const LARGE_WEBP_OPTIONS = { quality: 88, effort: WEBP_EFFORT };
const GRID_WEBP_OPTIONS = { quality: 82, effort: WEBP_EFFORT };
/** Above the size of pure noise encoded as a large image. */
const MAX_LARGE_IMAGE_BYTES = 1024 * 1024;

// Each image is processed once, so libvips' operation cache would only retain memory.
sharp.cache(false);

export function hashImage(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex').slice(0, 32);
}

/** The format is read from the bytes, never from a file name or a content type. */
export async function renderPoster(source: Buffer, { isSvgAllowed = false } = {}): Promise<Poster> {
  if (source.length > MAX_POSTER_BYTES) {
    const message = `The image has ${source.length} bytes; the limit is ${MAX_POSTER_BYTES}.`;
    throw new ApiError('posterTooLarge', message);
  }
  // Checked before decoding, so that an uploaded SVG never reaches the XML parser.
  if (!isSvgAllowed && !hasRasterSignature(source)) {
    throw new ApiError('posterInvalid', 'The file is not a JPEG, PNG or WebP image.');
  }
  try {
    const largeImage = await renderLargeImage(source);
    const gridImage = await renderGridImage(largeImage);
    const thumbhash = await calculateThumbhash(gridImage);
    const hashes = { id: hashImage(largeImage), sourceHash: hashImage(source) };
    return { ...hashes, largeImage, gridImage, thumbhash };
  } catch (error) {
    if (error instanceof ApiError || !(error instanceof Error)) throw error;
    throw new ApiError('posterInvalid', `The image cannot be decoded: ${error.message.trim()}`);
  }
}

function hasRasterSignature(bytes: Buffer): boolean {
  return /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s.test(bytes.toString('latin1', 0, 12));
}

async function renderLargeImage(source: Buffer): Promise<Buffer> {
  const metadata = await sharp(source, { limitInputPixels: false }).metadata();
  const { width, height } = metadata.autoOrient;
  if (width * height > MAX_POSTER_PIXELS) {
    const message = `The image has ${width * height} pixels; the limit is ${MAX_POSTER_PIXELS}.`;
    throw new ApiError('posterTooLarge', message);
  }
  // An exported poster is kept byte for byte: encoding it again would lose quality.
  if (isLargeImage(source, metadata)) return source;

  // Some cameras write JPEG files that decode correctly with a warning.
  return sharp(source, { autoOrient: true, failOn: 'error' })
    .resize({ ...LARGE_SIZE, fit: 'cover' })
    .flatten({ background: 'white' })
    .webp(LARGE_WEBP_OPTIONS)
    .toBuffer();
}

function isLargeImage(bytes: Buffer, metadata: Metadata): boolean {
  // WebP's simple lossy layout is a 20-byte header and one chunk: no metadata, alpha or animation.
  const isSimpleWebp =
    metadata.format === 'webp' &&
    bytes.toString('latin1', 12, 16) === 'VP8 ' &&
    bytes.length === 20 + bytes.readUInt32LE(16);
  return (
    isSimpleWebp &&
    bytes.length <= MAX_LARGE_IMAGE_BYTES &&
    metadata.width === LARGE_SIZE.width &&
    metadata.height === LARGE_SIZE.height
  );
}

function renderGridImage(largeImage: Buffer): Promise<Buffer> {
  return sharp(largeImage).resize(GRID_SIZE).webp(GRID_WEBP_OPTIONS).toBuffer();
}

async function calculateThumbhash(gridImage: Buffer): Promise<string> {
  const pixels = await sharp(gridImage).resize(THUMBHASH_SIZE).ensureAlpha().raw().toBuffer();
  const hash = rgbaToThumbHash(THUMBHASH_SIZE.width, THUMBHASH_SIZE.height, pixels);
  return Buffer.from(hash).toString('base64');
}
