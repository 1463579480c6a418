import { COLORS, CONTENT, TEXT } from '../styles.js';
import { measureHeight } from '../typesetter.js';

const TOP = 640;
const ROW_HEIGHT = 22;
const COLUMN_GAP = 28;
const COLUMN_WIDTH = (CONTENT.width - COLUMN_GAP) / 2;
const TITLE_BOX = { width: COLUMN_WIDTH - 28, height: ROW_HEIGHT - 2 };

export const MAX_CONTENTS_COUNT = 10;

/** Draws `entries` of `{ title, pageNumber, canvas, y }` as links, in two columns on a cover. */
export function drawContents(canvas, { wrapLines, fitLines }, entries) {
  if (entries.length === 0) return;
  const top = canvas.drawLines(wrapLines('CONTENTS', TEXT.label), { x: CONTENT.left, y: TOP });
  const rowCount = Math.ceil(entries.length / 2);

  entries.forEach((entry, index) => {
    const x = CONTENT.left + Math.floor(index / rowCount) * (COLUMN_WIDTH + COLUMN_GAP);
    const y = top + (index % rowCount) * ROW_HEIGHT;
    const getTop = (lines) => y + (ROW_HEIGHT - measureHeight(lines)) / 2;
    const title = fitLines(entry.title, TEXT.strong, TITLE_BOX);
    const pageNumber = wrapLines(String(entry.pageNumber), TEXT.muted);

    canvas.drawLines(title, { x, y: getTop(title) });
    canvas.drawLines(pageNumber, { x: x + COLUMN_WIDTH, y: getTop(pageNumber), align: 'right' });
    canvas.fillBox({ x, y: y + ROW_HEIGHT, width: COLUMN_WIDTH, height: 0.5 }, COLORS.border);
    canvas.addLink({ x, y, width: COLUMN_WIDTH, height: ROW_HEIGHT }, entry);
  });
}
