import { ALL_SECTIONS } from './sections.js';

// Evaluating pdf-lib or exceljs takes up to a second, so neither may be imported at start-up.
export const FORMATS = {
  pdf: {
    mimeType: 'application/pdf',
    sections: ALL_SECTIONS,
    loadWriter: async () => (await import('./pdf/writePdf.js')).writePdf,
  },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    sections: ALL_SECTIONS.filter((section) => section !== 'photos'),
    loadWriter: async () => (await import('./xlsx/writeXlsx.js')).writeXlsx,
  },
};
