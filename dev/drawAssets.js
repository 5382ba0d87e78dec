// Draws the mark into frontend/assets and frontend/public: an arch bridge whose deck is a stick of chalk.
// Run `node dev/drawAssets.js` after changing it.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ASSETS = path.join(import.meta.dirname, '../frontend/assets');
const [BLUE, WHITE, CHALK] = ['#006adb', '#ffffff', '#ffd866'];

const bridge = ({ scale = 1, deck = CHALK } = {}) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)"
    fill="none" stroke="${WHITE}" stroke-linecap="round" stroke-linejoin="round">
    <path d="M24 72C27 43 37 28 50 28S73 43 76 72" stroke-width="7.5" />
    <path d="M43 32V56M57 32V56" stroke-width="3.5" />
    <path d="M15 54H81L86 60H15Z" fill="${deck}" stroke="${deck}" stroke-width="3" />
  </g>`;

const tile = (corner) => `<rect width="100" height="100" rx="${corner}" fill="${BLUE}" />`;

// Android may mask an adaptive icon down to a circle of 61% of its width.
const INSIDE_MASK = 0.68;
// An installed web app's icon keeps a circle of 80%.
const INSIDE_WEB_MASK = 0.88;

const PICTURES = {
  icon: { size: 1024, shapes: tile(0) + bridge(), opaque: true },
  'adaptive-icon': { size: 1024, shapes: bridge({ scale: INSIDE_MASK }) },
  'monochrome-icon': { size: 1024, shapes: bridge({ scale: INSIDE_MASK, deck: WHITE }) },
  splash: { size: 512, shapes: tile(23) + bridge() },
  logo: { size: 240, shapes: tile(23) + bridge() },
  favicon: { size: 64, shapes: tile(23) + bridge({ scale: 1.15 }) },
  '../public/icon-192': { size: 192, shapes: tile(23) + bridge() },
  '../public/icon-512': { size: 512, shapes: tile(23) + bridge() },
  '../public/icon-maskable': { size: 512, shapes: tile(0) + bridge({ scale: INSIDE_WEB_MASK }) },
  '../public/apple-touch-icon': { size: 180, shapes: tile(0) + bridge(), opaque: true },
};

const svgOf = (size, shapes) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">${shapes}</svg>`;

await writeFile(path.join(ASSETS, '../public/logo.svg'), svgOf(100, PICTURES.logo.shapes));
for (const [name, { size, shapes, opaque }] of Object.entries(PICTURES)) {
  const picture = sharp(Buffer.from(svgOf(size, shapes)));
  // The App Store refuses an icon that has an alpha channel.
  if (opaque) picture.removeAlpha();
  await picture.png({ compressionLevel: 9 }).toFile(path.join(ASSETS, `${name}.png`));
}
