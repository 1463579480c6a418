import ExcelJS from 'exceljs/dist/exceljs.bare.min.js';

// pdf2json gives positions in units of 16 points, and moves text left by a quarter of a unit.
const POINTS_PER_UNIT = 16;
const X_OFFSET = 0.25;

async function parsePdf(bytes) {
  // pdf2json reads this when it loads. Without it, each link in a document prints a warning.
  process.env.PDF2JSON_DISABLE_LOGS = '1';
  const { default: PDFParser } = await import('pdf2json');
  return new Promise((resolve, reject) => {
    const parser = new PDFParser();
    parser.on('pdfParser_dataReady', resolve);
    parser.on('pdfParser_dataError', reject);
    parser.parseBuffer(Buffer.from(bytes));
  });
}

/** Resolves to the PDF's `text`, a line per string drawn, and `pages` of `{ lines, boxes }`. */
export async function readPdf(bytes) {
  const pages = (await parsePdf(bytes)).Pages.map((page) => ({
    lines: page.Texts.map((text) => text.R.map((run) => run.T).join('')),
    boxes: page.Texts.map(({ x, y, w: width }) => ({
      left: (x + X_OFFSET) * POINTS_PER_UNIT,
      right: (x + X_OFFSET) * POINTS_PER_UNIT + width,
      top: y * POINTS_PER_UNIT,
    })),
  }));
  return { pages, text: pages.flatMap((page) => page.lines).join('\n') };
}

export function readWorkbook(bytes) {
  return new ExcelJS.Workbook().xlsx.load(bytes);
}

export function listSheetNames(workbook) {
  return workbook.worksheets.map((worksheet) => worksheet.name);
}

/** Returns a sheet's data rows, each as an object keyed by the header row. */
export function listSheetRows(workbook, sheetName) {
  const [headers, ...rows] = workbook.getWorksheet(sheetName).getSheetValues().filter(Boolean);
  return rows.map((values) =>
    Object.fromEntries(values.flatMap((value, index) => [[headers[index], value]])),
  );
}
