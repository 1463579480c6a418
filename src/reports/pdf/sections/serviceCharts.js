import { formatFullDate, formatInteger, formatMoney } from '../../../domain/format.js';
import { SERVICE_TYPE_LABELS } from '../../../domain/labels.js';
import { COLORS, CONTENT, TEXT } from '../styles.js';

const GAP = 12;
const CARD = { width: (CONTENT.width - GAP) / 2, height: 132, padding: 12 };
const PLOT = { top: 36, height: 68, axisWidth: 44 };
const BAR = { rowHeight: 15.5, height: 7, labelWidth: 54 };
const MIN_ENTRY_COUNT = 3;

export const CHARTS_HEIGHT = CARD.height + GAP;

export function hasCharts(entries) {
  return entries.length >= MIN_ENTRY_COUNT && entries[0].date !== entries.at(-1).date;
}

function drawCard(flow, x, title) {
  flow.canvas.drawRoundedBox(
    { x, y: flow.y, ...CARD },
    { radius: 8, stroke: COLORS.border, strokeWidth: 0.75 },
  );
  flow.drawText(title, TEXT.label, { x: x + CARD.padding, y: flow.y + CARD.padding });
  return { left: x + CARD.padding, right: x + CARD.width - CARD.padding };
}

function drawMileageChart(flow, { service: entries, vehicle }) {
  const title = `MILEAGE AT EACH SERVICE, ${vehicle.mileageUnit.toUpperCase()}`;
  const card = drawCard(flow, CONTENT.left, title);
  const left = card.left + PLOT.axisWidth;
  const width = card.right - left;
  const bottom = flow.y + PLOT.top + PLOT.height;

  const mileages = entries.map((entry) => entry.mileage).sort((first, second) => first - second);
  const [minMileage, maxMileage] = [mileages[0], mileages.at(-1)];
  const [firstDate, lastDate] = [entries.at(-1).date, entries[0].date];
  const getElapsedTime = (date) => Date.parse(date) - Date.parse(firstDate);
  const getX = (date) => left + (width * getElapsedTime(date)) / getElapsedTime(lastDate);
  const getY = (mileage) =>
    bottom - (PLOT.height * (mileage - minMileage)) / Math.max(maxMileage - minMileage, 1);

  for (const mileage of new Set([minMileage, maxMileage])) {
    flow.canvas.fillBox({ x: left, y: getY(mileage), width, height: 0.5 }, COLORS.border);
    flow.drawText(formatInteger(mileage), TEXT.detail, { x: card.left, y: getY(mileage) - 5.5 });
  }
  flow.drawText(formatFullDate(firstDate), TEXT.detail, { x: left, y: bottom + 5 });
  flow.drawText(formatFullDate(lastDate), TEXT.detail, {
    x: card.right,
    y: bottom + 5,
    align: 'right',
  });

  const points = entries.map(
    ({ date, mileage }) => `${getX(date).toFixed(1)} ${getY(mileage).toFixed(1)}`,
  );
  const line = `M${points.join(' L')}`;
  flow.canvas.drawPath(`${line} V${bottom} H${card.right} Z`, {
    fill: COLORS.link,
    opacity: 0.1,
  });
  flow.canvas.drawPath(line, { stroke: COLORS.link, strokeWidth: 1.5 });
}

function listTypeBars({ service: entries, spending }, currency) {
  if (spending) {
    return spending.byType.map(({ type, total }) => ({
      type,
      value: Number(total),
      label: formatMoney(total, currency),
    }));
  }
  return [...new Set(entries.map((entry) => entry.type))]
    .map((type) => ({ type, value: entries.filter((entry) => entry.type === type).length }))
    .map((bar) => ({ ...bar, label: formatInteger(bar.value) }))
    .sort((left, right) => right.value - left.value);
}

function drawTypeChart(flow, chapter, currency) {
  const title = chapter.spending ? 'SPENDING BY TYPE' : 'ENTRIES BY TYPE';
  const card = drawCard(flow, CONTENT.right - CARD.width, title);
  const bars = listTypeBars(chapter, currency);
  const labels = bars.map((bar) => flow.typesetter.wrapLines(bar.label, TEXT.small)[0]);
  const x = card.left + BAR.labelWidth;
  const maxWidth = card.right - x - Math.max(...labels.map((label) => label.width)) - 8;

  bars.forEach((bar, index) => {
    const y = flow.y + 30 + index * BAR.rowHeight;
    const width = Math.max(3, (maxWidth * bar.value) / (bars[0].value || 1));
    flow.drawText(SERVICE_TYPE_LABELS[bar.type], TEXT.detail, { x: card.left, y });
    flow.canvas.drawRoundedBox(
      { x, y: y + 2.25, width, height: BAR.height },
      { radius: 1.5, fill: index === 0 ? COLORS.accent : COLORS.link },
    );
    flow.canvas.drawLines([labels[index]], { x: card.right, y, align: 'right' });
  });
}

export function drawCharts(flow, chapter, currency) {
  flow.ensureHeight(CHARTS_HEIGHT);
  drawMileageChart(flow, chapter);
  drawTypeChart(flow, chapter, currency);
  flow.y += CHARTS_HEIGHT;
}
