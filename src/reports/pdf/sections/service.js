import {
  formatCount,
  formatFullDate,
  formatMileage,
  formatMoney,
  formatQuantity,
  formatUnitCost,
  joinDetails,
} from '../../../domain/format.js';
import { SERVICE_TYPE_LABELS } from '../../../domain/labels.js';
import { TEXT } from '../styles.js';
import { Table } from '../table.js';
import { drawCharts, hasCharts } from './serviceCharts.js';

const COLUMNS = [
  { key: 'date', title: 'Date', width: 84 },
  { key: 'work', title: 'Work and parts' },
  { key: 'quantity', title: 'Qty', width: 48, align: 'right' },
];
const COST_COLUMNS = [
  { key: 'unitCost', title: 'Each', width: 68, align: 'right' },
  { key: 'totalCost', title: 'Total', width: 80, align: 'right' },
];

function createFormatters({ currency }, { mileageUnit }) {
  return {
    formatCost: (cost) => cost && formatMoney(cost, currency),
    formatCostEach: (cost) => cost && formatUnitCost(cost, currency),
    formatReading: (mileage) => formatMileage(mileage, mileageUnit),
  };
}

function buildPartRow(part, entry, { formatCost, formatCostEach, formatReading }) {
  const hasOwnFitting = part.date !== entry.date || part.mileage !== entry.mileage;
  const fitting =
    hasOwnFitting && `Fitted ${formatFullDate(part.date)} at ${formatReading(part.mileage)}`;
  const product = [part.brand, part.partNumber].filter(Boolean).join(' ');
  return {
    work: [
      [joinDetails(part.name, part.position, product), TEXT.small],
      [fitting, TEXT.detail],
      [part.notes, TEXT.detail],
    ],
    quantity: [[formatQuantity(part.quantity), TEXT.detail]],
    unitCost: [[formatCostEach(part.unitCost), TEXT.detail]],
    totalCost: [[formatCost(part.totalCost), TEXT.detail]],
  };
}

function buildEntryRows(entry, formatters) {
  const { formatCost, formatReading } = formatters;
  const rows = [
    {
      date: [
        [formatFullDate(entry.date), TEXT.strong],
        [formatReading(entry.mileage), TEXT.detail],
      ],
      work: [
        [entry.title, TEXT.strong],
        [SERVICE_TYPE_LABELS[entry.type], TEXT.tag],
        [entry.notes, TEXT.detail],
      ],
      totalCost: [[formatCost(entry.totalCost), TEXT.strong]],
    },
    ...entry.parts.map((part) => buildPartRow(part, entry, formatters)),
  ];
  if (entry.laborCost !== null) {
    rows.push({
      work: [['Labor', TEXT.small]],
      totalCost: [[formatCost(entry.laborCost), TEXT.detail]],
    });
  }
  return rows;
}

function buildTotalRows(spending, { formatCost }) {
  return [
    ['Parts', spending.partsTotal, TEXT.body],
    ['Labor', spending.laborTotal, TEXT.body],
    ['Total', spending.total, TEXT.strong],
  ].map(([label, cost, style]) => ({
    work: [[label, style]],
    totalCost: [[formatCost(cost), style]],
  }));
}

export async function drawService({ flow, tracker, report }, chapter) {
  const { service: entries, spending, vehicle } = chapter;
  const formatters = createFormatters(report, vehicle);
  if (hasCharts(entries)) drawCharts(flow, chapter, report.currency);

  const table = new Table(flow, spending ? [...COLUMNS, ...COST_COLUMNS] : COLUMNS);
  for (const year of chapter.years) {
    const yearEntries = entries.filter((entry) => entry.date.startsWith(year));
    const yearTotal = spending?.byPeriod.find(({ period }) => period === year).total;
    const summary = joinDetails(
      formatCount(yearEntries.length, 'entry', 'entries'),
      formatters.formatCost(yearTotal),
    );
    for (const entry of yearEntries) {
      const band = entry === yearEntries[0] ? { title: year, summary } : null;
      table.drawGroup(buildEntryRows(entry, formatters), band);
      await tracker.completeStep();
    }
  }
  if (spending) {
    const summary = formatCount(entries.length, 'entry', 'entries');
    table.drawGroup(buildTotalRows(spending, formatters), { title: 'TOTALS', summary });
  }
}
