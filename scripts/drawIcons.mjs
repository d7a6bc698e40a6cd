import { writeFileSync } from 'node:fs';
import sharp from 'sharp';

const COLORS = { ground: '#17633A', bowl: '#FAFBF4', steam: '#B2E0BF', ribbon: '#A0441F' };

// A steaming bowl with a bookmark over its rim, on a square of 100 around the origin.
const BOWL =
  'M-31 -3H31Q34 -3 33.8 0C33 12 26 21 15 25.5V29Q15 32 12 32H-12Q-15 32 -15 29V25.5C-26 21 -33 12 -33.8 0Q-34 -3 -31 -3Z';
const RIBBON = 'M5 -3.2H17V17L11 12.5L5 17Z';
const STEAM = [-14, 0, 14].map(x => `M${x} ${x ? -11 : -13}c-7 -7 7 -10 0 -17`).join('');

const steam = color =>
  `<path d="${STEAM}" fill="none" stroke="${color}" stroke-width="4.5" stroke-linecap="round"/>`;
const IN_COLOR = `${steam(COLORS.steam)}<path d="${BOWL}" fill="${COLORS.bowl}"/><path d="${RIBBON}" fill="${COLORS.ribbon}"/>`;
const SILHOUETTE = `${steam('#FFF')}<mask id="cut"><path d="${BOWL}" fill="#FFF"/><path d="${RIBBON}"/></mask><path d="${BOWL}" fill="#FFF" mask="url(#cut)"/>`;

function drawing({ mark = IN_COLOR, scale = 1, corner }) {
  const ground =
    corner === undefined
      ? ''
      : `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${COLORS.ground}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${ground}<g transform="scale(${scale})">${mark}</g></svg>\n`;
}

// Android shows only the middle 61% of an adaptive icon for certain, and browsers 80% of a maskable one.
const PICTURES = {
  'src/assets/icon.png': { size: 1024, corner: 0 },
  'src/assets/adaptive-icon.png': { size: 1024, scale: 0.66 },
  'src/assets/monochrome-icon.png': { size: 1024, scale: 0.66, mark: SILHOUETTE },
  'src/assets/notification-icon.png': { size: 96, scale: 1.3, mark: SILHOUETTE },
  'src/assets/splash-icon.png': { size: 1024, scale: 0.9, corner: 50 },
  'public/icons/icon-192.png': { size: 192, corner: 22 },
  'public/icons/icon-512.png': { size: 512, corner: 22 },
  'public/icons/maskable-512.png': { size: 512, scale: 0.9, corner: 0 },
};

for (const [file, { size, ...design }] of Object.entries(PICTURES)) {
  await sharp(Buffer.from(drawing(design)), { density: size })
    .resize(size)
    .png()
    .toFile(file);
}
writeFileSync('public/icons/favicon.svg', drawing({ scale: 1.15, corner: 22 }));
