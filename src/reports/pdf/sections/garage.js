import {
  formatFullDate,
  formatMileage,
  formatQuantity,
  formatUnitCost,
  joinDetails,
} from '../../../domain/format.js';
import { SHOPPING_STATUS_LABELS } from '../../../domain/labels.js';
import { TEXT } from '../styles.js';
import { drawRecordTable } from '../table.js';

const INVENTORY_COLUMNS = [
  { key: 'part', title: 'Part' },
  { key: 'category', title: 'Category', width: 82 },
  { key: 'location', title: 'Location', width: 86 },
  { key: 'onHand', title: 'On hand', width: 60, align: 'right' },
  { key: 'minimum', title: 'Min', width: 44, align: 'right' },
];
const UNIT_COST_COLUMN = { key: 'unitCost', title: 'Each', width: 68, align: 'right' };

const TASK_COLUMNS = [
  { key: 'task', title: 'Task' },
  { key: 'assignee', title: 'Assigned to', width: 100 },
  { key: 'due', title: 'Due', width: 84 },
  { key: 'status', title: 'Status', width: 80 },
];

const SHOPPING_COLUMNS = [
  { key: 'item', title: 'Item' },
  { key: 'quantity', title: 'Qty', width: 64 },
  { key: 'assignee', title: 'Assigned to', width: 120 },
  { key: 'status', title: 'Status', width: 80 },
];

const CHECKLIST_COLUMNS = [
  { key: 'date', title: 'Started', width: 84 },
  { key: 'step', title: 'Checklist' },
  { key: 'done', title: 'Done', width: 164 },
];

export function drawInventory(context, { inventory, hasCosts, currency }) {
  const columns = hasCosts ? [...INVENTORY_COLUMNS, UNIT_COST_COLUMN] : INVENTORY_COLUMNS;
  return drawRecordTable(context, columns, inventory, (part) => [
    {
      part: [
        [part.name, TEXT.strong],
        [joinDetails(part.brand, part.partNumber), TEXT.detail],
      ],
      category: [[part.category, TEXT.body]],
      location: [[part.location, TEXT.body]],
      onHand: [
        [formatQuantity(part.qtyOnHand), TEXT.strong],
        [part.shortage && `Need ${formatQuantity(part.shortage)}`, TEXT.warning],
      ],
      minimum: [[formatQuantity(part.minQty), TEXT.muted]],
      unitCost: [[part.unitCost && formatUnitCost(part.unitCost, currency), TEXT.body]],
    },
  ]);
}

function buildTaskStatusCell({ completedDate, priority }) {
  if (completedDate) {
    return [
      ['Done', TEXT.body],
      [formatFullDate(completedDate), TEXT.detail],
    ];
  }
  return [
    ['Open', TEXT.strong],
    [priority === 'high' && 'High priority', TEXT.danger],
  ];
}

export function drawTasks(context, { tasks, isWholeGarage }) {
  return drawRecordTable(context, TASK_COLUMNS, tasks, (task) => [
    {
      task: [
        [task.title, TEXT.strong],
        [isWholeGarage && task.vehicleName, TEXT.tag],
        [task.notes, TEXT.detail],
      ],
      assignee: [[task.assigneeName, TEXT.body]],
      due: [
        [task.dueDate && formatFullDate(task.dueDate), TEXT.body],
        [task.dueMileage !== null && formatMileage(task.dueMileage, task.mileageUnit), TEXT.body],
      ],
      status: buildTaskStatusCell(task),
    },
  ]);
}

export function drawShopping(context, { shopping }) {
  return drawRecordTable(context, SHOPPING_COLUMNS, shopping, (item) => [
    {
      item: [
        [item.name, TEXT.strong],
        [item.partNumber, TEXT.detail],
        [item.notes, TEXT.detail],
      ],
      quantity: [[formatQuantity(item.quantity), TEXT.body]],
      assignee: [[item.assigneeName, TEXT.body]],
      status: [[SHOPPING_STATUS_LABELS[item.status], TEXT.body]],
    },
  ]);
}

function buildStepRow({ text, isDone, doneByName, doneDate }) {
  return {
    step: [[`${isDone ? '✓' : '○'}  ${text}`, TEXT.small]],
    done: [[isDone && joinDetails(doneByName, formatFullDate(doneDate)), TEXT.detail]],
  };
}

export function drawChecklists(context, { checklists, isWholeGarage }) {
  return drawRecordTable(context, CHECKLIST_COLUMNS, checklists, (run) => {
    const doneCount = run.steps.filter((step) => step.isDone).length;
    return [
      {
        date: [[formatFullDate(run.startedDate), TEXT.strong]],
        step: [
          [run.name, TEXT.strong],
          [isWholeGarage && run.vehicleName, TEXT.tag],
        ],
        done: [[`${doneCount} of ${run.steps.length}`, TEXT.strong]],
      },
      ...run.steps.map(buildStepRow),
    ];
  });
}
