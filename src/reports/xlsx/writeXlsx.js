// The package's default entry point replaces the global Promise with a polyfill.
import ExcelJS from 'exceljs/dist/exceljs.bare.min.js';
import { LIGHT_COLORS } from '../../theme/colors.js';
import { NO_RECORDS_TEXT } from '../sections.js';
import { createCellTypes, toArgb } from './cellTypes.js';
import { listSheets } from './sheets.js';

const HEADER_ROW_HEIGHT = 24;
// exceljs compresses without yielding, which blocks the screen for seconds at 1,000 entries.
const ZIP_OPTIONS = { compression: 'STORE' };

const HEADER_STYLE = {
  font: { name: 'Calibri', size: 11, bold: true, color: toArgb(LIGHT_COLORS.onHeader) },
  fill: { type: 'pattern', pattern: 'solid', fgColor: toArgb(LIGHT_COLORS.header) },
  border: { bottom: { style: 'medium', color: toArgb(LIGHT_COLORS.accent) } },
};

function addWorksheet(workbook, { name, columns, rows }, cellTypes) {
  const worksheet = workbook.addWorksheet(name, {
    views: [{ state: 'frozen', ySplit: 1 }],
    pageSetup: { orientation: 'landscape', fitToPage: true, fitToHeight: 0, printTitlesRow: '1:1' },
  });
  worksheet.columns = columns.map(({ header, width }) => ({ header, width }));
  worksheet.autoFilter = { from: 'A1', to: { row: rows.length + 1, column: columns.length } };

  const headerRow = worksheet.getRow(1);
  headerRow.height = HEADER_ROW_HEIGHT;
  columns.forEach(({ type }, index) => {
    const alignment = { ...cellTypes[type].style.alignment, vertical: 'middle' };
    headerRow.getCell(index + 1).style = { ...HEADER_STYLE, alignment };
  });
  if (rows.length === 0) worksheet.addRow([NO_RECORDS_TEXT]);
  return worksheet;
}

function addRow(worksheet, columns, record, cellTypes) {
  const row = worksheet.addRow([]);
  columns.forEach(({ key, type }, index) => {
    if (record[key] === null || record[key] === undefined) return;
    const cell = row.getCell(index + 1);
    cell.value = cellTypes[type].convertValue(record[key]);
    // exceljs serializes each distinct style object, so cells share theirs.
    cell.style = cellTypes[type].style;
  });
}

export async function writeXlsx(report, { tracker }) {
  const workbook = new ExcelJS.Workbook();
  workbook.creator = 'Pitcart';
  workbook.lastModifiedBy = 'Pitcart';
  workbook.title = report.title;

  const cellTypes = createCellTypes(report.currency);
  const sheets = listSheets(report);
  const rowCount = sheets.reduce((count, sheet) => count + sheet.rows.length, 0);
  await tracker.startStage({ endFraction: 0.6, stepCount: rowCount });
  for (const sheet of sheets) {
    const worksheet = addWorksheet(workbook, sheet, cellTypes);
    for (const record of sheet.rows) {
      addRow(worksheet, sheet.columns, record, cellTypes);
      await tracker.completeStep();
    }
  }

  await tracker.startStage({ endFraction: 1 });
  const buffer = await workbook.xlsx.writeBuffer({ zip: ZIP_OPTIONS });
  return { bytes: new Uint8Array(buffer), missingPhotoCount: 0 };
}
