import { PRIORITY_LABELS, SHOPPING_STATUS_LABELS } from '../../domain/labels.js';
import {
  defineColumn,
  defineCostColumn,
  NOTES_COLUMN,
  UNIT_COLUMN,
  VEHICLE_COLUMN,
} from './columns.js';

export const GARAGE_SHEETS = [
  {
    name: 'Inventory',
    section: 'inventory',
    // The CSV import's columns, so that this sheet imports again when it is saved as CSV.
    columns: [
      defineColumn('name', 'name', 'text', 38),
      defineColumn('part_number', 'partNumber', 'code'),
      defineColumn('brand', 'brand'),
      defineColumn('category', 'category'),
      defineColumn('qty', 'qtyOnHand', 'number', 16),
      defineColumn('min_qty', 'minQty', 'number', 16),
      defineCostColumn('unit_cost', 'unitCost', 'plainMoney'),
      defineColumn('location', 'location', 'text', 22),
    ],
    listRows: (report) => report.inventory,
  },
  {
    name: 'Tasks',
    section: 'tasks',
    columns: [
      defineColumn('Task', 'title', 'text', 38),
      VEHICLE_COLUMN,
      defineColumn('Status', 'status', 'text', 10),
      defineColumn('Priority', 'priority', 'text', 10),
      defineColumn('Assigned to', 'assigneeName'),
      defineColumn('Due date', 'dueDate', 'date'),
      defineColumn('Due mileage', 'dueMileage', 'mileage'),
      defineColumn('Repeat months', 'repeatMonths', 'number'),
      defineColumn('Repeat mileage', 'repeatMileage', 'mileage'),
      UNIT_COLUMN,
      defineColumn('Completed', 'completedDate', 'date'),
      NOTES_COLUMN,
    ],
    listRows: (report) =>
      report.tasks.map((task) => ({
        ...task,
        status: task.completedDate ? 'Done' : 'Open',
        priority: PRIORITY_LABELS[task.priority],
      })),
  },
  {
    name: 'Shopping',
    section: 'shopping',
    columns: [
      defineColumn('Item', 'name', 'text', 38),
      defineColumn('Part number', 'partNumber', 'code'),
      defineColumn('Quantity', 'quantity', 'number'),
      defineColumn('Status', 'status', 'text', 12),
      defineColumn('Assigned to', 'assigneeName'),
      NOTES_COLUMN,
    ],
    listRows: (report) =>
      report.shopping.map((item) => ({ ...item, status: SHOPPING_STATUS_LABELS[item.status] })),
  },
  {
    name: 'Checklists',
    section: 'checklists',
    columns: [
      defineColumn('Checklist', 'name', 'text', 26),
      VEHICLE_COLUMN,
      defineColumn('Started', 'startedDate', 'date'),
      defineColumn('Completed', 'completedDate', 'date'),
      defineColumn('Step', 'text', 'text', 42),
      defineColumn('Done', 'done', 'text', 8),
      defineColumn('Done by', 'doneByName'),
      defineColumn('Done on', 'doneDate', 'date'),
    ],
    listRows: (report) =>
      report.checklists.flatMap((run) =>
        run.steps.map((step) => ({ ...run, ...step, done: step.isDone ? 'Yes' : 'No' })),
      ),
  },
];
