import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

export function plainPng(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: '#2a6' } })
    .png()
    .toBuffer();
}

/** Noise does not compress, so the file has about three bytes for each pixel. */
export function noisyPng(side: number) {
  return sharp(randomBytes(side * side * 3), { raw: { width: side, height: side, channels: 3 } })
    .png({ compressionLevel: 0 })
    .toBuffer();
}

export async function download(url: string) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The download answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
