import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { WAVE_MARK } from '../src/design/waveMarkShapes';

const { skyColors, sun, waves } = WAVE_MARK;
const DEFINITIONS = `<linearGradient id="sky" x2="0.8" y2="0.7"><stop stop-color="${skyColors.start}"/><stop offset="1" stop-color="${skyColors.end}"/></linearGradient><clipPath id="disc"><circle cx="50" cy="50" r="50"/></clipPath>`;
const SCENE = `<rect width="100" height="100" fill="url(#sky)"/><circle cx="${sun.cx}" cy="${sun.cy}" r="${sun.r}" fill="${sun.fill}"/>${waves.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join('')}`;
const SILHOUETTE = `<circle cx="${sun.cx}" cy="${sun.cy - 6}" r="${sun.r}" fill="#fff"/><path d="${waves[0].d}" fill="#fff"/>`;

/** `padding` is in the mark's units. Android shows only the middle two thirds of an adaptive icon. */
async function writeIcon(
  fileName: string,
  size: number,
  content: string,
  padding = 0,
): Promise<void> {
  const viewBox = [-padding, -padding, 100 + 2 * padding, 100 + 2 * padding].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}"><defs>${DEFINITIONS}</defs>${content}</svg>`;
  await sharp(Buffer.from(svg))
    .png()
    .toFile(fileURLToPath(new URL(`../assets/${fileName}`, import.meta.url)));
}

const clipToDisc = (content: string): string => `<g clip-path="url(#disc)">${content}</g>`;

await writeIcon('icon.png', 1024, SCENE);
await writeIcon('splash-icon.png', 512, clipToDisc(SCENE));
await writeIcon('adaptive-icon.png', 1024, clipToDisc(SCENE), 42);
await writeIcon('monochrome-icon.png', 1024, clipToDisc(SILHOUETTE), 42);
await writeIcon('notification-icon.png', 96, clipToDisc(SILHOUETTE), 4);
