import {
  beginText,
  clip,
  endPath,
  endText,
  fill,
  LineCapStyle,
  LineJoinStyle,
  moveText,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  rgb,
  setFillingColor,
  setFontAndSize,
  setLineJoin,
  showText,
} from './pdfLib.js';
import { PAGE } from './styles.js';

const CAP_HEIGHT_RATIO = 0.72;
const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };

// Short numbers keep the content streams small, and compressing those is the slowest step.
const roundNumber = (value) => Math.round(value * 1000) / 1000;

function parseColor(hexColor) {
  const parseChannel = (index) => roundNumber(parseInt(hexColor.slice(index, index + 2), 16) / 255);
  return rgb(parseChannel(1), parseChannel(3), parseChannel(5));
}

function buildRectangle({ x, y, width, height }) {
  return rectangle(...[x, PAGE.height - y - height, width, height].map(roundNumber));
}

/** Draws on one page, with the origin at the top left and colors as `#RRGGBB`. */
export class Canvas {
  #fontKeys = new Map();
  #fontSize = null;
  #typeface = null;
  #fillColor = null;

  /** @param {import('pdf-lib').PDFPage} page */
  constructor(page) {
    this.page = page;
    page.pushOperators(setLineJoin(LineJoinStyle.Round));
  }

  /** `x` is the left edge, center or right edge, by `align`. Returns the `y` below the last line. */
  drawLines(lines, { x, y, align }) {
    let top = y;
    for (const line of lines) {
      const { lineHeight, size } = line.style;
      this.drawLineAtBaseline(line, {
        x,
        y: top + (lineHeight + size * CAP_HEIGHT_RATIO) / 2,
        align,
      });
      top += lineHeight;
    }
    return top;
  }

  drawLineAtBaseline({ text, width, style, typeface }, { x, y, align = 'left' }) {
    this.#setFont(typeface, style.size);
    this.#setFillColor(style.color);
    this.page.pushOperators(
      beginText(),
      moveText(roundNumber(x - width * ALIGNMENT_RATIOS[align]), roundNumber(PAGE.height - y)),
      showText(typeface.encodeText(text)),
      endText(),
    );
  }

  fillBox(box, color) {
    this.#setFillColor(color);
    this.page.pushOperators(buildRectangle(box), fill());
  }

  drawRoundedBox({ x, y, width, height }, { radius, ...paint }) {
    const arc = `A${radius} ${radius} 0 0 1`;
    const path = [
      `M${radius} 0 H${width - radius} ${arc} ${width} ${radius}`,
      `V${height - radius} ${arc} ${width - radius} ${height}`,
      `H${radius} ${arc} 0 ${height - radius}`,
      `V${radius} ${arc} ${radius} 0 Z`,
    ].join(' ');
    this.drawPath(path, { x, y, ...paint });
  }

  /** Draws SVG path data. `paint` is `{ fill?, stroke?, strokeWidth?, opacity? }`. */
  drawPath(path, { x = 0, y = 0, scale = 1, ...paint }) {
    this.page.drawSvgPath(path, {
      x,
      y: PAGE.height - y,
      scale,
      color: paint.fill && parseColor(paint.fill),
      opacity: paint.opacity,
      borderColor: paint.stroke && parseColor(paint.stroke),
      borderWidth: paint.strokeWidth,
      borderOpacity: paint.opacity,
      borderLineCap: LineCapStyle.Round,
    });
  }

  /** `fit` is 'cover', which crops the image to fill `box`, or 'contain', which shows all of it. */
  drawImage(image, box, fit) {
    const scales = [box.width / image.width, box.height / image.height];
    const size = image.scale(fit === 'cover' ? Math.max(...scales) : Math.min(...scales));
    this.page.pushOperators(pushGraphicsState(), buildRectangle(box), clip(), endPath());
    this.page.drawImage(image, {
      x: box.x + (box.width - size.width) / 2,
      y: PAGE.height - box.y - (box.height + size.height) / 2,
      ...size,
    });
    this.page.pushOperators(popGraphicsState());
  }

  /** Makes `box` a link to `destination`, a `{ canvas, y }`. */
  addLink({ x, y, width, height }, destination) {
    const { context } = this.page.doc;
    const annotation = context.obj({
      Type: 'Annot',
      Subtype: 'Link',
      Rect: [x, PAGE.height - y - height, x + width, PAGE.height - y],
      Border: [0, 0, 0],
      Dest: [destination.canvas.page.ref, 'XYZ', 0, PAGE.height - destination.y, null],
    });
    this.page.node.addAnnot(context.register(annotation));
  }

  #setFont(typeface, fontSize) {
    if (typeface === this.#typeface && fontSize === this.#fontSize) return;
    if (!this.#fontKeys.has(typeface)) {
      this.#fontKeys.set(typeface, this.page.node.newFontDictionary('F', typeface.font.ref));
    }
    this.page.pushOperators(setFontAndSize(this.#fontKeys.get(typeface), fontSize));
    this.#typeface = typeface;
    this.#fontSize = fontSize;
  }

  #setFillColor(color) {
    if (color === this.#fillColor) return;
    this.page.pushOperators(setFillingColor(parseColor(color)));
    this.#fillColor = color;
  }
}
