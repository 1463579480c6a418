import { Canvas } from './canvas.js';
import { COLORS, CONTENT, PAGE, TEXT } from './styles.js';
import { measureHeight } from './typesetter.js';

const SECTION_GAP = 30;
const HEADING_HEIGHT = 34;
const HEADER = { y: 30, height: 22, titleWidth: 390 };
const FOOTER = { y: 748, height: 22, textWidth: 420 };

/** Adds pages as content fills them. `canvas` is the current page and `y` the next free position. */
export class PageFlow {
  canvas = null;
  y = CONTENT.top;
  #contentPages = [];
  #runningTitle = '';
  #sectionTitle = '';

  constructor(document, typesetter) {
    this.document = document;
    this.typesetter = typesetter;
  }

  get remainingHeight() {
    return CONTENT.bottom - this.y;
  }

  /** Makes the next section start a page, and sets the title at the top of the following pages. */
  startChapter(runningTitle) {
    this.#runningTitle = runningTitle;
    this.y = CONTENT.bottom;
  }

  /** Adds a page with no header or footer. Returns its entry for a table of contents. */
  addCoverPage(title) {
    const canvas = new Canvas(this.document.addPage([PAGE.width, PAGE.height]));
    return { title, canvas, y: 0, pageNumber: this.document.getPageCount() };
  }

  addPage() {
    this.canvas = new Canvas(this.document.addPage([PAGE.width, PAGE.height]));
    this.#contentPages.push({ canvas: this.canvas, pageNumber: this.document.getPageCount() });
    this.y = CONTENT.top;
    this.#drawHeader();
  }

  ensureHeight(height) {
    if (height > this.remainingHeight) this.addPage();
  }

  /** Draws a heading with `bodyHeight` free below it. Returns its entry for a table of contents. */
  startSection(title, bodyHeight) {
    this.#sectionTitle = title;
    this.y += SECTION_GAP;
    this.ensureHeight(HEADING_HEIGHT + bodyHeight);

    const { canvas, y } = this;
    canvas.drawPath('M5 4 H11 L6 20 H0 Z M13.5 4 H16 L11 20 H8.5 Z', {
      x: CONTENT.left,
      y,
      fill: COLORS.accent,
    });
    this.drawText(title.toUpperCase(), TEXT.heading, { x: CONTENT.left + 22, y });
    this.y += HEADING_HEIGHT;
    return { title, canvas, y, pageNumber: this.document.getPageCount() };
  }

  /** Draws one line on the current page without moving `y`. */
  drawText(text, style, position) {
    this.canvas.drawLines(this.typesetter.wrapLines(text, style), position);
  }

  /** Draws full-width text, which continues on further pages as needed. */
  drawParagraph(text, style) {
    for (const line of this.typesetter.wrapLines(text, style, CONTENT.width)) {
      this.ensureHeight(style.lineHeight);
      this.y = this.canvas.drawLines([line], { x: CONTENT.left, y: this.y });
    }
  }

  /** Call after the last page is added, because each footer shows the page count. */
  drawFooters(text) {
    const { fitLines, wrapLines } = this.typesetter;
    const lines = fitLines(text, TEXT.detail, { width: FOOTER.textWidth, height: FOOTER.height });
    const pageCount = this.document.getPageCount();
    for (const { canvas, pageNumber } of this.#contentPages) {
      canvas.drawLines(lines, { x: CONTENT.left, y: FOOTER.y });
      canvas.drawLines(wrapLines(`Page ${pageNumber} of ${pageCount}`, TEXT.detail), {
        x: CONTENT.right,
        y: FOOTER.y,
        align: 'right',
      });
    }
  }

  #drawHeader() {
    const bottom = HEADER.y + HEADER.height;
    const lines = this.typesetter.fitLines(this.#runningTitle, TEXT.strong, {
      width: HEADER.titleWidth,
      height: HEADER.height,
    });
    this.canvas.drawLines(lines, { x: CONTENT.left, y: bottom - measureHeight(lines) });
    this.drawText(this.#sectionTitle, TEXT.muted, {
      x: CONTENT.right,
      y: bottom - TEXT.muted.lineHeight,
      align: 'right',
    });
    this.canvas.fillBox(
      { x: CONTENT.left, y: bottom + 5, width: CONTENT.width, height: 0.75 },
      COLORS.border,
    );
  }
}
