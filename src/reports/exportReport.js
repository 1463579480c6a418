import { buildFileName } from './fileName.js';
import { FORMATS } from './formats.js';
import { buildReport } from './model/buildReport.js';
import { createProgressTracker } from './progressTracker.js';

/**
 * Writes the records of `scope` (from selectScope) as a file. Rejects with ExportCancelledError
 * when `signal` is aborted.
 *
 * @param {object} scope
 * @param {object} options
 * @param {'pdf' | 'xlsx'} options.format
 * @param {string[]} options.sections
 * @param {boolean} options.hasCosts
 * @param {boolean} options.hasNotes
 * @param {string} options.date the day of the export, as `YYYY-MM-DD`
 * @param {object} environment
 * @param {() => Promise<Record<string, Uint8Array>>} environment.loadFonts TTF files by typeface name
 * @param {(photo: object) => Promise<Uint8Array | null>} environment.readPhotoBytes JPEG, if available
 * @param {AbortSignal} environment.signal
 * @param {(fraction: number) => void} environment.onProgress
 */
export async function exportReport(scope, options, { signal, onProgress, ...resources }) {
  const { mimeType, loadWriter } = FORMATS[options.format];
  const tracker = createProgressTracker({ signal, onProgress });

  await tracker.startStage({ endFraction: 0.05 });
  const report = buildReport(scope, options);

  await tracker.startStage({ endFraction: 0.15 });
  const writeReport = await loadWriter();

  const { bytes, missingPhotoCount } = await writeReport(report, { tracker, ...resources });
  await tracker.finish();

  const name = buildFileName({ title: report.title, date: report.date, extension: options.format });
  return { name, mimeType, bytes, missingPhotoCount };
}
