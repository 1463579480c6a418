import { buildVehicleDrawing } from '../../src/domain/vehicleDrawing.js';

export const SCENE_SIZE = { width: 480, height: 360 };

const PALETTES = {
  noon: {
    sky: '#5FA8DE',
    horizon: '#DDEFF7',
    sun: '#FFFFFF',
    farHills: '#8FB8B0',
    hills: '#4F8A62',
    grass: '#6FA556',
    asphalt: '#565D62',
  },
  sunset: {
    sky: '#51457F',
    horizon: '#FFB067',
    sun: '#FFE9B8',
    farHills: '#A9687A',
    hills: '#54425F',
    grass: '#5A6240',
    asphalt: '#453F4B',
  },
  night: {
    sky: '#081226',
    horizon: '#2A4470',
    sun: '#E8EDF5',
    farHills: '#1C2F50',
    hills: '#122038',
    grass: '#183229',
    asphalt: '#272D38',
  },
};

function drawVehicle(vehicle) {
  const { shapes, number } = buildVehicleDrawing(vehicle);
  const paths = shapes.map(({ path, fill = 'none', ...paint }) => {
    const attributes = Object.entries(paint).map(
      ([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
    );
    return `<path d="${path}" fill="${fill}" stroke-linecap="round" stroke-linejoin="round" ${attributes.join(' ')}/>`;
  });
  if (!number) return paths.join('');
  return `${paths.join('')}<text x="${number.x}" y="${number.y}" fill="${number.fill}" text-anchor="middle"
    font-family="Barlow Condensed, sans-serif" font-weight="700" font-size="${number.fontSize}">${number.text}</text>`;
}

/** Returns SVG content that shows `vehicle` on a track. `lighting` is noon, sunset or night. */
export function drawTrackScene(vehicle, lighting) {
  const palette = PALETTES[lighting];
  return `
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${palette.sky}"/><stop offset="1" stop-color="${palette.horizon}"/>
    </linearGradient>
    <rect width="480" height="170" fill="url(#sky)"/>
    <circle cx="352" cy="84" r="36" fill="${palette.sun}" opacity=".18"/>
    <circle cx="352" cy="84" r="20" fill="${palette.sun}"/>
    <path d="M0 128Q70 84 150 120T310 126T480 108V200H0z" fill="${palette.farHills}"/>
    <path d="M0 150Q90 172 200 146T480 156V200H0z" fill="${palette.hills}"/>
    <rect y="186" width="480" height="174" fill="${palette.grass}"/>
    <path d="M0 186H480" stroke="#39423F" stroke-width="16" stroke-dasharray="3 27"/>
    <path d="M0 181H480M0 187H480" stroke="#B9C2C2" stroke-width="4"/>
    <rect y="208" width="480" height="112" fill="${palette.asphalt}"/>
    <path d="M0 211H480M0 316H480" stroke="#E9ECE8" stroke-width="2"/>
    <path d="M0 327H480" stroke="#E9ECE8" stroke-width="14"/>
    <path d="M0 327H900" stroke="#C8402F" stroke-width="14" stroke-dasharray="40" transform="skewX(-30)"/>
    <g transform="translate(69 162) scale(.95)">${drawVehicle(vehicle)}</g>`;
}
