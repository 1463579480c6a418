import { buildVehicleDrawing, DRAWING_SIZE } from '../../../domain/vehicleDrawing.js';
import { COLORS, PAGE, TEXT } from '../styles.js';

export const ARTWORK_BOX = { x: 0, y: 84, width: PAGE.width, height: 320 };

// The width and the horizontal and vertical center of each drawing, by the number of vehicles.
const ARRANGEMENTS = [
  { width: 0, centers: [] },
  { width: 510, centers: [[0.5, 0.54]] },
  {
    width: 330,
    centers: [
      [0.35, 0.28],
      [0.65, 0.72],
    ],
  },
  {
    width: 255,
    centers: [
      [0.5, 0.29],
      [0.28, 0.71],
      [0.72, 0.71],
    ],
  },
  {
    width: 255,
    centers: [
      [0.28, 0.29],
      [0.72, 0.29],
      [0.28, 0.71],
      [0.72, 0.71],
    ],
  },
];

function drawVehicle(canvas, typesetter, vehicle, { x, y, scale }) {
  const { shapes, number } = buildVehicleDrawing(vehicle);
  for (const { path, ...paint } of shapes) canvas.drawPath(path, { x, y, scale, ...paint });
  if (!number) return;

  const style = { ...TEXT.figure, size: number.fontSize * scale, color: number.fill };
  canvas.drawLineAtBaseline(typesetter.wrapLines(number.text, style)[0], {
    x: x + number.x * scale,
    y: y + number.y * scale,
    align: 'center',
  });
}

/** Draws the striped backdrop with the body-style drawings of the first few `vehicles`. */
export function drawArtwork(canvas, typesetter, vehicles) {
  const { y, width, height } = ARTWORK_BOX;
  canvas.fillBox(ARTWORK_BOX, COLORS.headerRaised);
  canvas.drawPath(`M440 0 h70 l-140 ${height} h-70 Z M550 0 h26 l-140 ${height} h-26 Z`, {
    y,
    fill: COLORS.onHeader,
    opacity: 0.06,
  });

  const arrangement = ARRANGEMENTS[vehicles.length] ?? ARRANGEMENTS.at(-1);
  const scale = arrangement.width / DRAWING_SIZE.width;
  arrangement.centers.forEach(([centerX, centerY], index) => {
    drawVehicle(canvas, typesetter, vehicles[index], {
      x: width * centerX - arrangement.width / 2,
      y: y + height * centerY - (DRAWING_SIZE.height * scale) / 2,
      scale,
    });
  });
}
