import { LIMITS } from '@live-chat-crm/contract';
import type { FastifyRequest } from 'fastify';
import type { Metadata, Sharp } from 'sharp';
import { ApiError, invalid } from '../http/apiError';
import type { Services } from '../services';
import type { FileFacts, MediaStore, ReadyAttachment, Upload, Uploader } from './mediaStore';

/** No other format is even parsed: an SVG is a document that can run scripts, and can take seconds to read. */
const DECODERS = ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}`);
const AVATAR_SIDE = 256;

export interface ImageLimits {
  maxBytes: number;
  maxSide?: number;
  /** The longer side over the shorter. */
  maxRatio?: number;
}

/** Loaded on first use, which keeps the start quick and an idle server small. */
let library: ReturnType<typeof loadSharp> | undefined;

async function loadSharp(): Promise<(bytes: Buffer) => Sharp> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: DECODERS });
  // Some cameras, Samsung's among them, write JPEGs that raise a harmless warning.
  return (bytes) => sharp(bytes, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
}

async function openImage(bytes: Buffer): Promise<Sharp> {
  return (await (library ??= loadSharp()))(bytes);
}

function readHeader(bytes: Buffer): Promise<Metadata | null> {
  return openImage(bytes)
    .then((image) => image.metadata())
    .catch(() => null);
}

function isWithinLimits({ width, height }: Metadata): boolean {
  return width * height <= LIMITS.imagePixels && Math.max(width, height) <= LIMITS.imageSide;
}

/** Providers take 8-bit JPEGs and PNGs made for screens. A camera's data may hold where the picture was taken. */
function isFitToSend({ format, space, exif, xmp, iptc }: Metadata): boolean {
  return ['jpeg', 'png'].includes(format) && ['srgb', 'b-w'].includes(space) && !(exif ?? xmp ?? iptc);
}

function factsOf({ format, autoOrient }: Metadata): FileFacts {
  return { kind: 'image', mime: `image/${format}`, width: autoOrient.width, height: autoOrient.height };
}

/** Null unless the bytes are an image that a phone can safely show. */
export async function describeImage(bytes: Buffer): Promise<FileFacts | null> {
  const header = await readHeader(bytes);
  return header && isWithinLimits(header) ? factsOf(header) : null;
}

async function storeAsJpeg(media: MediaStore, uploader: Uploader, image: Sharp, maxBytes: number): Promise<Upload> {
  const { data, info } = await image
    .flatten({ background: '#fff' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true });
  if (data.length <= maxBytes)
    return media.store(uploader, data, { kind: 'image', mime: 'image/jpeg', width: info.width, height: info.height });
  const width = Math.floor(info.width * Math.sqrt(maxBytes / data.length) * 0.9);
  return storeAsJpeg(media, uploader, (await openImage(data)).resize({ width }), maxBytes);
}

async function readFilePart(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file();
    if (part) return await part.toBuffer();
  } catch (error) {
    if ((error as { statusCode?: number }).statusCode === 413)
      throw new ApiError('too_large', `Send one image of at most ${LIMITS.imageBytes / 1024 / 1024} MB`);
  }
  throw invalid('file', 'Send the image as the multipart field "file"');
}

/** Stores a request's image as it is if it is fit to send, and otherwise as a plain JPEG. */
export async function receiveImage(media: MediaStore, uploader: Uploader, request: FastifyRequest): Promise<Upload> {
  const bytes = await readFilePart(request);
  const header = await readHeader(bytes);
  if (!header) throw invalid('file', 'Only JPEG, PNG, WebP and GIF images can be sent');
  if (!isWithinLimits(header)) {
    const most = `${LIMITS.imagePixels / 1e6} megapixels, and ${LIMITS.imageSide} pixels a side`;
    throw new ApiError('too_large', `An image can have at most ${most}`);
  }

  const image = await openImage(bytes);
  await image
    .clone()
    .resize(8, 8)
    .raw()
    .toBuffer()
    .catch(() => Promise.reject(invalid('file', 'This image is damaged')));
  return isFitToSend(header)
    ? media.store(uploader, bytes, factsOf(header))
    : storeAsJpeg(media, uploader, image, LIMITS.imageBytes);
}

/** The image itself, or a copy that is within a provider's limits. */
export async function fitImage(
  media: MediaStore,
  uploader: Uploader,
  original: ReadyAttachment,
  limits: ImageLimits,
): Promise<ReadyAttachment> {
  const { bytes = 0, width = 1, height = 1 } = original;
  const { maxBytes, maxSide = Infinity, maxRatio = Infinity } = limits;
  const longSide = Math.max(width, height);
  if (bytes <= maxBytes && longSide <= maxSide && longSide / Math.min(width, height) <= maxRatio) return original;

  const scale = Math.min(1, maxSide / longSide);
  const fitSide = (side: number): number =>
    Math.min(maxSide, Math.ceil(Math.max(side, longSide / maxRatio + 1) * scale));
  const image = (await openImage(await media.read(original.hash))).resize(fitSide(width), fitSide(height), {
    fit: 'contain',
    background: '#fff',
  });
  return (await storeAsJpeg(media, uploader, image, maxBytes)).attachment;
}

/** Crops an upload to a small square, and returns its hash. */
export async function storeAvatar(
  { media, database }: Services,
  uploader: Uploader,
  uploadId: string,
): Promise<string> {
  const original = await media.findUpload(database.read, uploader, uploadId);
  if (!original) throw invalid('avatarId', 'Upload the picture first');
  const square = (await openImage(await media.read(original.hash))).resize(AVATAR_SIDE, AVATAR_SIDE);
  return (await storeAsJpeg(media, uploader, square, LIMITS.imageBytes)).attachment.hash;
}
