import { readDateCell } from './dateCells.js';
import { readDecimalCell, readMileageCell } from './numberCells.js';
import { readLineCell, readNotesCell } from './textCells.js';

/** Fields have the same properties as those of PART_FIELDS. */
export const SERVICE_FIELDS = [
  {
    key: 'date',
    label: 'Date',
    header: 'date',
    aliases: ['service date', 'when'],
    headerPattern: /^date/,
    isRequired: true,
    readCell: readDateCell,
    examples: ['2025-03-14', '2025-06-21'],
  },
  {
    key: 'mileage',
    label: 'Mileage',
    header: 'mileage',
    aliases: ['odometer', 'odo', 'miles', 'km', 'kilometers', 'hours'],
    headerPattern: /^(mileage|odometer)/,
    isRequired: true,
    readCell: readMileageCell,
    examples: ['148200', '149050'],
  },
  {
    key: 'type',
    label: 'Type',
    header: 'type',
    aliases: ['service type', 'category'],
    readCell: readLineCell,
    examples: ['Oil', 'Brakes'],
  },
  {
    key: 'title',
    label: 'Title',
    header: 'title',
    aliases: ['service', 'work', 'job', 'description', 'summary', 'task', 'name', 'item'],
    headerPattern: /description|^(work|service)(done|performed)$/,
    isRequired: true,
    readCell: readLineCell,
    examples: ['Oil and filter', 'Front pads and fluid'],
  },
  {
    key: 'notes',
    label: 'Notes',
    header: 'notes',
    aliases: ['note', 'comments', 'comment', 'remarks', 'details', 'description'],
    readCell: readNotesCell,
    examples: ['5W-30, 4 qt', ''],
  },
  {
    key: 'laborCost',
    label: 'Labor cost',
    header: 'labor_cost',
    aliases: ['labour cost', 'labor', 'labour', 'cost', 'total cost', 'price', 'amount', 'total'],
    readCell: readDecimalCell,
    examples: ['', '120.00'],
  },
];
