import { drawTrackScene, SCENE_SIZE } from './drawTrackScene.js';
import { renderSvg } from './renderSvg.js';

const PHOTO_SCALE = 3;

/** Returns a PNG of `vehicle` on a track. `lighting` is noon, sunset or night. */
export function renderTrackPhoto(vehicle, lighting) {
  return renderSvg(drawTrackScene(vehicle, lighting), { ...SCENE_SIZE, scale: PHOTO_SCALE });
}

/** Returns a PNG of a paper receipt from `storeName`. Each of `lines` is `[label, amount]`. */
export function renderReceiptPhoto(storeName, lines) {
  const rows = lines.map(([label, amount], index) => {
    const y = 170 + index * 32;
    return `<text x="78" y="${y}">${label}</text><text x="282" y="${y}" text-anchor="end">${amount}</text>`;
  });
  const content = `
    <rect width="360" height="480" fill="#7A5C3E"/>
    <path d="M0 120H360M0 250H360M0 380H360" stroke="#5F462E" stroke-width="2"/>
    <g transform="rotate(-3 180 240)" font-family="Inter" font-size="13" fill="#26292B">
      <rect x="62" y="56" width="244" height="376" opacity=".4"/>
      <rect x="58" y="52" width="244" height="376" fill="#F7F4EC"/>
      <text x="180" y="104" text-anchor="middle" font-family="Barlow Condensed" font-weight="700" font-size="26">${storeName}</text>
      <path d="M78 132H282" stroke="#26292B" stroke-dasharray="4"/>
      ${rows.join('')}
      <path d="M110 370H250" stroke="#26292B" stroke-width="40" stroke-dasharray="2 2 5 2 1 3 3 1"/>
    </g>`;
  return renderSvg(content, { width: 360, height: 480, scale: PHOTO_SCALE });
}
