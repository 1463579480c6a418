import {
  formatFullDate,
  formatInteger,
  formatMileage,
  formatQuantity,
  joinDetails,
} from '../../../domain/format.js';
import { TEXT } from '../styles.js';
import { drawRecordTable } from '../table.js';

const COLUMNS = [
  { key: 'part', title: 'Part' },
  { key: 'position', title: 'Position', width: 80 },
  { key: 'quantity', title: 'Qty', width: 44, align: 'right' },
  { key: 'fitted', title: 'Fitted', width: 92, align: 'right' },
];
const WEAR_COLUMN = { key: 'wear', title: 'Wear', width: 124, align: 'right' };
const WEAR_STYLES = { good: TEXT.success, worn: TEXT.warning, expired: TEXT.danger };

function buildWearCell({ usedMileage, lifeMileage, level }, mileageUnit) {
  const percentage = Math.floor((100 * usedMileage) / lifeMileage);
  return [
    [level === 'expired' ? 'Past its life' : `${percentage}% used`, WEAR_STYLES[level]],
    [`${formatInteger(usedMileage)} of ${formatMileage(lifeMileage, mileageUnit)}`, TEXT.detail],
  ];
}

export function drawInstalled(context, { installed, vehicle }) {
  const columns = installed.some((part) => part.wear) ? [...COLUMNS, WEAR_COLUMN] : COLUMNS;
  return drawRecordTable(context, columns, installed, (part) => [
    {
      part: [
        [part.name, TEXT.strong],
        [joinDetails(part.brand, part.partNumber), TEXT.detail],
      ],
      position: [[part.position, TEXT.body]],
      quantity: [[formatQuantity(part.quantity), TEXT.body]],
      fitted: [
        [formatFullDate(part.date), TEXT.body],
        [formatMileage(part.mileage, vehicle.mileageUnit), TEXT.detail],
      ],
      wear: part.wear && buildWearCell(part.wear, vehicle.mileageUnit),
    },
  ]);
}
