import { COLORS, CONTENT, TEXT } from './styles.js';
import { measureHeight } from './typesetter.js';

const CELL_PADDING = 7;
const ROW_GAP = 2.5;
const HEADER_HEIGHT = 20;
const BAND_HEIGHT = 24;
// A taller group starts on the current page and splits, instead of leaving a large gap.
const MAX_UNSPLIT_HEIGHT = 220;
const MIN_SPLIT_HEIGHT = 60;

function positionColumns(columns) {
  const fixedWidth = columns.reduce((sum, column) => sum + (column.width ?? 0), 0);
  let right = CONTENT.left;
  return columns.map((column) => {
    const width = column.width ?? CONTENT.width - fixedWidth;
    right += width;
    const x = column.align === 'right' ? right - CELL_PADDING : right - width + CELL_PADDING;
    return { ...column, x, textWidth: width - 2 * CELL_PADDING };
  });
}

/** Removes the leading lines that fit in `maxHeight` from `lines`, and returns them. */
function takeLines(lines, maxHeight) {
  let height = 0;
  const overflowIndex = lines.findIndex((line) => (height += line.style.lineHeight) > maxHeight);
  return lines.splice(0, overflowIndex === -1 ? lines.length : overflowIndex);
}

const measureRow = (cells) => Math.max(...cells.map(measureHeight));

/**
 * A table that repeats its header on each page.
 *
 * A column is `{ key, title, width?, align? }`; the one without a width takes the remainder.
 * A row maps column keys to cells. A cell is a list of `[text, style]` paragraphs, of which those
 * without text are skipped.
 */
export class Table {
  #flow;
  #columns;
  #headerCanvas = null;

  constructor(flow, columns) {
    this.#flow = flow;
    this.#columns = positionColumns(columns);
  }

  /** Draws rows that stay on one page if they can, under an optional `band` of `{ title, summary }`. */
  drawGroup(rows, band) {
    const flow = this.#flow;
    const wrappedRows = rows.map((row) => this.#wrapRow(row));
    const height = wrappedRows.reduce((sum, cells) => sum + measureRow(cells) + ROW_GAP, 0);
    // The first group stays with the heading above the table.
    const canSplit = height > MAX_UNSPLIT_HEIGHT || this.#headerCanvas === null;
    const unsplitHeight = canSplit ? Math.min(height, MIN_SPLIT_HEIGHT) : height;
    this.#ensureHeight(unsplitHeight + 2 * CELL_PADDING + (band ? BAND_HEIGHT : 0));

    if (band) this.#drawBand(band);
    flow.y += CELL_PADDING - ROW_GAP;
    for (const cells of wrappedRows) {
      flow.y += ROW_GAP;
      this.#drawRow(cells);
    }
    flow.y += CELL_PADDING;
    flow.canvas.fillBox(this.#getBox(0.5), COLORS.border);
  }

  #wrapRow(row) {
    const { wrapLines } = this.#flow.typesetter;
    return this.#columns.map(({ key, textWidth }) =>
      (row[key] ?? []).flatMap(([text, style]) => (text ? wrapLines(text, style, textWidth) : [])),
    );
  }

  #drawRow(cells) {
    const flow = this.#flow;
    while (cells.some((lines) => lines.length > 0)) {
      this.#ensureHeight(Math.min(measureRow(cells), MIN_SPLIT_HEIGHT));
      const pageCells = cells.map((lines) => takeLines(lines, flow.remainingHeight));
      this.#columns.forEach(({ x, align }, index) => {
        flow.canvas.drawLines(pageCells[index], { x, y: flow.y, align });
      });
      flow.y += measureRow(pageCells);
    }
  }

  #ensureHeight(height) {
    const flow = this.#flow;
    flow.ensureHeight(height + (this.#headerCanvas ? 0 : HEADER_HEIGHT));
    if (this.#headerCanvas !== flow.canvas) this.#drawHeader();
  }

  #drawHeader() {
    const flow = this.#flow;
    flow.canvas.fillBox(this.#getBox(HEADER_HEIGHT), COLORS.header);
    for (const { title, x, align } of this.#columns) {
      flow.drawText(title.toUpperCase(), TEXT.columnTitle, { x, y: flow.y + 5, align });
    }
    flow.y += HEADER_HEIGHT;
    this.#headerCanvas = flow.canvas;
  }

  #drawBand({ title, summary }) {
    const flow = this.#flow;
    flow.canvas.fillBox(this.#getBox(BAND_HEIGHT), COLORS.background);
    flow.drawText(title, TEXT.subheading, { x: CONTENT.left + CELL_PADDING, y: flow.y + 4 });
    flow.drawText(summary, TEXT.muted, {
      x: CONTENT.right - CELL_PADDING,
      y: flow.y + 5.5,
      align: 'right',
    });
    flow.y += BAND_HEIGHT;
  }

  #getBox(height) {
    return { x: CONTENT.left, y: this.#flow.y, width: CONTENT.width, height };
  }
}

/** Draws a table with one group of rows, and one step of progress, for each record. */
export async function drawRecordTable({ flow, tracker }, columns, records, buildRows) {
  const table = new Table(flow, columns);
  for (const record of records) {
    table.drawGroup(buildRows(record));
    await tracker.completeStep();
  }
}
