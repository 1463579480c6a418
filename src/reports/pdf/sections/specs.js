import { formatMileage } from '../../../domain/format.js';
import { COLORS, CONTENT, TEXT } from '../styles.js';
import { measureHeight } from '../typesetter.js';

const COLUMN_GAP = 28;
const COLUMN_WIDTH = (CONTENT.width - COLUMN_GAP) / 2;
const NAME_WIDTH = 92;
const VALUE_WIDTH = COLUMN_WIDTH - NAME_WIDTH - 8;
const ROW_PADDING = 6;
const MIN_BLOCK_HEIGHT = 80;

function listVehicleFields(vehicle) {
  return [
    { name: 'Year', value: String(vehicle.year) },
    { name: 'Make', value: vehicle.make },
    { name: 'Model', value: vehicle.model },
    { name: 'Trim', value: vehicle.trim },
    { name: 'VIN', value: vehicle.vin },
    { name: 'Chassis number', value: vehicle.chassisNumber },
    { name: 'Mileage', value: formatMileage(vehicle.mileage, vehicle.mileageUnit) },
    { name: 'Class', value: vehicle.class },
    { name: 'Race number', value: vehicle.raceNumber },
  ].filter((field) => field.value);
}

function drawFieldRow(flow, fields) {
  const cells = fields.map(({ name, value }) => [
    flow.typesetter.wrapLines(name, TEXT.muted, NAME_WIDTH),
    flow.typesetter.wrapLines(value, TEXT.strong, VALUE_WIDTH),
  ]);
  const height = Math.max(...cells.flat().map(measureHeight)) + 2 * ROW_PADDING;
  flow.ensureHeight(height);

  cells.forEach(([nameLines, valueLines], index) => {
    const x = CONTENT.left + index * (COLUMN_WIDTH + COLUMN_GAP);
    const y = flow.y + ROW_PADDING;
    flow.canvas.drawLines(nameLines, { x, y });
    flow.canvas.drawLines(valueLines, { x: x + COLUMN_WIDTH, y, align: 'right' });
    flow.canvas.fillBox({ x, y: flow.y + height, width: COLUMN_WIDTH, height: 0.5 }, COLORS.border);
  });
  flow.y += height;
}

function drawFields(flow, fields) {
  for (let index = 0; index < fields.length; index += 2) {
    drawFieldRow(flow, fields.slice(index, index + 2));
  }
}

function drawSubheading(flow, title) {
  flow.y += 18;
  flow.ensureHeight(MIN_BLOCK_HEIGHT);
  flow.drawParagraph(title, TEXT.subheading);
  flow.y += 3;
}

export async function drawSpecs({ flow, tracker }, { vehicle, specs }) {
  drawFields(flow, listVehicleFields(vehicle));
  if (specs.length > 0) {
    drawSubheading(flow, 'BUILD AND SETUP');
    drawFields(flow, specs);
  }
  if (vehicle.notes) {
    drawSubheading(flow, 'NOTES');
    flow.drawParagraph(vehicle.notes, TEXT.body);
  }
  await tracker.completeStep();
}
