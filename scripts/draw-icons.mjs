// Draws every icon of the app from the mark in app/src/theme/brand.json. Run it after changing that file.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const inApp = (path) => fileURLToPath(new URL(`../app/${path}`, import.meta.url));
const brand = JSON.parse(await readFile(inApp('src/theme/brand.json'), 'utf8'));

// On a canvas of 100: `corner` is the blue tile's radius (no tile without it), and `scale` the mark's size.
const ICONS = {
  'assets/icon.png': { pixels: 1024, corner: 0, scale: 0.74 },
  'assets/adaptive-icon.png': { pixels: 1024, scale: 0.52 },
  'assets/splash.png': { pixels: 512, corner: 50, scale: 0.64 },
  'assets/notification-icon.png': { pixels: 96, scale: 1.15 },
  'assets/favicon.png': { pixels: 48, corner: 26, scale: 0.86 },
  'public/icon-192.png': { pixels: 192, corner: 0, scale: 0.66 },
  'public/icon-512.png': { pixels: 512, corner: 0, scale: 0.66 },
};

for (const [path, { pixels, corner, scale }] of Object.entries(ICONS)) {
  const inset = 50 * (1 - scale);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    ${corner === undefined ? '' : `<rect width="100" height="100" rx="${corner}" fill="${brand.blue}"/>`}
    <path d="${brand.mark}" fill="white" fill-rule="evenodd" transform="translate(${inset} ${inset}) scale(${scale})"/>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  await (corner === 0 ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(inApp(path));
}
