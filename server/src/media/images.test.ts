import { endpoints, LIMITS } from '@live-chat-crm/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { download, noisyPng, plainPng } from '../channels/testing/pictures';
import { fileForm } from '../testing/apiClient';
import { TestServer } from '../testing/testServer';

const picture = () => sharp({ create: { width: 60, height: 40, channels: 3, background: '#2a6' } });
const JPEG = await picture().jpeg().toBuffer();
const PNG = await plainPng();
const SCAN_START = JPEG.indexOf(Buffer.from([0xff, 0xda]));
const GPS = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };

let server: TestServer;
let conversationId: string;

beforeAll(async () => {
  server = await TestServer.start();
  conversationId = (await (await server.addGateway()).open('Kim', 'Hi')).id;
});
afterAll(() => server.stop());

async function sentCopyOf(bytes: Buffer) {
  const { attachmentUrl } = await server.admin.send(conversationId, '', {
    attachmentId: await server.admin.upload(bytes),
  });
  return download(attachmentUrl!);
}

/** Samsung's cameras leave the end of the scan's range at zero. */
function withEmptyScanRange(jpeg: Buffer) {
  return Buffer.from(jpeg).fill(0, SCAN_START + 12, SCAN_START + 13);
}

const paddedTo = (size: number) => Buffer.concat([PNG], size);

test.each<[string, () => Buffer | Promise<Buffer>]>([
  ['a Samsung JPEG', () => withEmptyScanRange(JPEG)],
  [
    'a JPEG with stray bytes',
    () => Buffer.concat([JPEG.subarray(0, SCAN_START), Buffer.of(1, 2), JPEG.subarray(SCAN_START)]),
  ],
  ['a photo with its location', () => picture().withExif(GPS).jpeg().toBuffer()],
  ['a photo stored on its side', () => picture().rotate(90).withMetadata({ orientation: 8 }).jpeg().toBuffer()],
  ['a CMYK JPEG', () => picture().toColourspace('cmyk').jpeg().toBuffer()],
  ['a 16-bit screenshot', () => picture().toColourspace('rgb16').png().toBuffer()],
  ['a WebP', () => picture().webp().toBuffer()],
  ['a GIF', () => picture().gif().toBuffer()],
])('%s is sent upright, as 8-bit RGB with no camera data', async (_kind, make) => {
  const sent = await sharp(await sentCopyOf(await make())).metadata();
  expect(sent).toMatchObject({ format: 'jpeg', space: 'srgb', width: 60, height: 40 });
  expect(sent.exif).toBeUndefined();
});

test('a plain PNG of the most bytes allowed is sent as it is', async () => {
  const largest = paddedTo(LIMITS.imageBytes);
  expect((await sentCopyOf(largest)).equals(largest)).toBe(true);
});

test('an image with the longest side allowed can be converted, and made an avatar', async () => {
  const avatarId = await server.admin.upload(
    await sharp(await plainPng(LIMITS.imageSide, 1))
      .gif()
      .toBuffer(),
  );
  const { avatarUrl } = await server.admin.call(endpoints.updateMe, { body: { avatarId } });
  expect(await sharp(await download(avatarUrl!)).metadata()).toMatchObject({ width: 256, height: 256 });
});

/** Only the header is read before the refusal, so the pixels need not be there. */
function claiming(width: number, height: number) {
  const jpeg = Buffer.from(JPEG);
  const frameStart = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(height, frameStart + 5);
  jpeg.writeUInt16BE(width, frameStart + 7);
  return jpeg;
}

test.each<[string, () => Buffer | Promise<Buffer>, number, string]>([
  ['a byte too many', () => paddedTo(LIMITS.imageBytes + 1), 413, 'at most 10 MB'],
  ['a row too many', () => claiming(8000, 8001), 413, 'at most 64 megapixels'],
  ['too long a side', () => plainPng(1, LIMITS.imageSide + 1), 413, '65000 pixels a side'],
  [
    'half a file',
    async () =>
      (
        await sharp(await noisyPng(200))
          .jpeg()
          .toBuffer()
      ).subarray(0, 9000),
    400,
    'damaged',
  ],
  ['an empty file', () => Buffer.alloc(0), 400, 'Only JPEG, PNG, WebP and GIF'],
  ['a TIFF', () => picture().tiff().toBuffer(), 400, 'Only JPEG, PNG, WebP and GIF'],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 400, 'Only JPEG'],
])('%s is refused, with the cause', async (_kind, make, status, cause) => {
  expect(await server.admin.attempt(endpoints.uploadImage, { body: fileForm(await make()) })).toMatchObject({
    status,
    body: { error: { message: expect.stringContaining(cause) } },
  });
});
