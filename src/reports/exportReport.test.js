import { execFileSync } from 'node:child_process';

import { listSheetRows, readPdf, readWorkbook } from '../../tests/support/readReports.js';
import { buildHistory, exportRecords } from '../../tests/support/reports.js';
import { ExportCancelledError } from './progressTracker.js';

// A process's time zone cannot be changed from inside Jest's sandbox.
function exportInTimeZone(format, timeZone) {
  const script = `
    import { buildHistory, exportRecords } from './tests/support/reports.js';
    const history = buildHistory({ entry: { date: '2025-09-08' } });
    process.stdout.write((await exportRecords(history, { format: '${format}' })).bytes);
  `;
  return execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
  });
}

describe.each(['America/New_York', 'Pacific/Auckland'])('in %s', (timeZone) => {
  test('the PDF shows 2025-09-08 as September 8', async () => {
    const { text } = await readPdf(exportInTimeZone('pdf', timeZone));

    expect(text).toContain('Sep 8, 2025');
  });

  test('the XLSX holds 2025-09-08 as September 8, with no time of day', async () => {
    const workbook = await readWorkbook(exportInTimeZone('xlsx', timeZone));

    expect(listSheetRows(workbook, 'Service')[0].Date).toEqual(new Date('2025-09-08T00:00:00Z'));
  });
});

describe.each([
  ['pdf', 'application/pdf'],
  ['xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
])('as %s', (format, mimeType) => {
  test('names the file after the vehicle and the day', async () => {
    const history = buildHistory();

    const file = await exportRecords(history, { format, vehicleId: history.vehicles[0].id });

    expect(file).toMatchObject({ name: `Blue-Streak-report-2026-03-06.${format}`, mimeType });
  });

  test('reports progress that rises from 0 to 1', async () => {
    const fractions = [];

    await exportRecords(
      buildHistory(),
      { format },
      { onProgress: (value) => fractions.push(value) },
    );

    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  });

  test('stops when it is aborted halfway', async () => {
    const controller = new AbortController();
    const onProgress = (fraction) => fraction >= 0.5 && controller.abort();

    const result = exportRecords(
      buildHistory(),
      { format },
      { signal: controller.signal, onProgress },
    );

    await expect(result).rejects.toThrow(ExportCancelledError);
  });
});

test.each(['pdf-lib', '@pdf-lib/fontkit', 'exceljs/dist/exceljs.bare.min.js'])(
  'does not load %s before an export starts',
  (packageName) => {
    const loadPackage = jest.fn();

    jest.isolateModules(() => {
      jest.doMock(packageName, loadPackage);
      jest.requireActual('./exportReport.js');
      jest.dontMock(packageName);
    });

    expect(loadPackage).not.toHaveBeenCalled();
  },
);
