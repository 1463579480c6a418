import { COLORS, CONTENT, PAGE, TEXT } from '../styles.js';
import { measureHeight } from '../typesetter.js';
import { ARTWORK_BOX } from './artwork.js';

const TITLE_BAND = { y: ARTWORK_BOX.y + ARTWORK_BOX.height, height: 132 };
const ACCENT_HEIGHT = 5;
const TILE = { y: 564, height: 58, gap: 10, padding: 11 };

function drawMasthead(canvas, { wrapLines }, { documentName, dateText }) {
  const [prefix] = wrapLines('PIT', TEXT.wordmark);
  const suffix = wrapLines('CART', { ...TEXT.wordmark, color: COLORS.accent });
  canvas.drawLines([prefix], { x: CONTENT.left, y: 32 });
  canvas.drawLines(suffix, { x: CONTENT.left + prefix.width, y: 32 });
  canvas.drawLines(
    [
      ...wrapLines(documentName.toUpperCase(), TEXT.coverLabel),
      ...wrapLines(dateText, TEXT.coverDetail),
    ],
    { x: CONTENT.right, y: 32, align: 'right' },
  );
}

function drawTitle(canvas, { fitLines }, { title, subtitle, detail }) {
  const { width } = CONTENT;
  const lines = [
    ...fitLines(title.toUpperCase(), TEXT.coverTitle, { width, height: 58 }),
    ...fitLines(subtitle, TEXT.coverSubtitle, { width, height: 32 }),
    ...(detail ? fitLines(detail, TEXT.coverDetail, { width, height: 20 }) : []),
  ];
  const y = TITLE_BAND.y + (TITLE_BAND.height - measureHeight(lines)) / 2;
  canvas.drawLines(lines, { x: CONTENT.left, y: y - 2 });
}

function drawFigures(canvas, { fitLines, wrapLines }, figures) {
  const width = (CONTENT.width + TILE.gap) / figures.length - TILE.gap;
  const valueBox = { width: width - 2 * TILE.padding, height: TEXT.figure.lineHeight };
  figures.forEach(({ value, label }, index) => {
    const box = {
      x: CONTENT.left + index * (width + TILE.gap),
      y: TILE.y,
      width,
      height: TILE.height,
    };
    const lines = [...fitLines(value, TEXT.figure, valueBox), ...wrapLines(label, TEXT.muted)];
    canvas.drawRoundedBox(box, { radius: 10, fill: COLORS.background });
    canvas.drawLines(lines, {
      x: box.x + TILE.padding,
      y: box.y + box.height - TILE.padding - measureHeight(lines),
    });
  });
}

/** Draws a cover, apart from its artwork and contents. `figures` are `{ value, label }` tiles. */
export function drawCoverLayout(canvas, typesetter, { figures, ...texts }) {
  const height = TITLE_BAND.y + TITLE_BAND.height;
  canvas.fillBox({ x: 0, y: 0, width: PAGE.width, height }, COLORS.header);
  canvas.fillBox({ x: 0, y: height, width: PAGE.width, height: ACCENT_HEIGHT }, COLORS.accent);
  drawMasthead(canvas, typesetter, texts);
  drawTitle(canvas, typesetter, texts);
  drawFigures(canvas, typesetter, figures);
}
