import { writeFile } from 'node:fs/promises';

import { renderSvg } from './renderSvg.js';

const SIZE = 1024;
const GREEN = '#12302F';
const RAISED_GREEN = '#204543';
const AMBER = '#FFB81F';

const FILL = `<rect width="${SIZE}" height="${SIZE}" fill="${GREEN}"/>`;
const STRIPES = `<path d="M690 0h250L540 1024H290zM1010 0h80L690 1024h-80z" fill="${RAISED_GREEN}"/>`;
const LETTER = `<text x="496" y="822" text-anchor="middle" font-family="Barlow Condensed"
  font-weight="800" font-style="italic" font-size="886" fill="${AMBER}">P</text>`;

function scaleAboutCenter(content, factor) {
  const offset = (SIZE * (1 - factor)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${factor})">${content}</g>`;
}

function drawRoundel(content) {
  const radius = SIZE / 2;
  return `<clipPath id="circle"><circle cx="${radius}" cy="${radius}" r="${radius}"/></clipPath>
    <g clip-path="url(#circle)">${content}</g>
    <circle cx="${radius}" cy="${radius}" r="${radius - 12}" fill="none" stroke="${AMBER}" stroke-width="26"/>`;
}

// Android masks an adaptive icon, and the splash image, to the central two thirds.
const IMAGES = {
  'icon.png': FILL + STRIPES + LETTER,
  'adaptive-icon-background.png': FILL + scaleAboutCenter(STRIPES, 0.8),
  'adaptive-icon-foreground.png': scaleAboutCenter(LETTER, 2 / 3),
  'splash.png': scaleAboutCenter(drawRoundel(STRIPES + LETTER), 0.6),
};

for (const [fileName, content] of Object.entries(IMAGES)) {
  await writeFile(`assets/${fileName}`, renderSvg(content, { width: SIZE, height: SIZE }));
}
