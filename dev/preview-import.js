// Prints the app's import preview of a CSV file as JSON: { mapping, rows, errors }.
import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { checkFileMetadata } from '../src/domain/import/fileChecks.js';
import { installTextDecoder } from '../src/domain/import/installTextDecoder.js';
import { proposeMapping } from '../src/domain/import/mapping.js';
import { PART_FIELDS } from '../src/domain/import/partFields.js';
import { buildPartPreview } from '../src/domain/import/partPreview.js';
import { readTable } from '../src/domain/import/readTable.js';
import { SERVICE_FIELDS } from '../src/domain/import/serviceFields.js';
import { buildServicePreview } from '../src/domain/import/servicePreview.js';

const USAGE =
  'Usage: node dev/preview-import.js FILE [--service [--unit mi|km|h] [--date-order monthFirst|dayFirst]]';
const OPTIONS = {
  service: { type: 'boolean' },
  unit: { type: 'string', default: 'mi' },
  'date-order': { type: 'string' },
};

async function previewFile(path, options) {
  const [fields, buildPreview] = options.service
    ? [SERVICE_FIELDS, buildServicePreview]
    : [PART_FIELDS, buildPartPreview];
  checkFileMetadata({ name: path, size: (await stat(path)).size });
  const table = readTable({ name: path, bytes: await readFile(path) }, fields);
  const mapping = proposeMapping(table.header.cells, fields);
  const answers = { dateOrder: options['date-order'] };
  const { rows, questions } = buildPreview(table, {
    mapping,
    answers,
    mileageUnit: options.unit,
    currentYear: new Date().getFullYear(),
  });
  const openQuestion = questions.find(({ key, isRequired }) => isRequired && !answers[key]);
  if (openQuestion) throw new Error(`${openQuestion.prompt} Answer with --date-order.`);

  return {
    mapping: Object.fromEntries(
      fields.map(({ key }) => [key, table.header.cells[mapping[key]] ?? null]),
    ),
    rows: rows
      .filter((row) => row.status !== 'skipped')
      .map(({ rowNumber, values, warning }) => ({
        rowNumber,
        ...values,
        ...(warning && { warning }),
      })),
    errors: rows.flatMap(({ rowNumber, errors }) =>
      errors.map((message) => ({ rowNumber, message })),
    ),
  };
}

try {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (positionals.length !== 1) throw new Error(USAGE);
  installTextDecoder();
  console.log(JSON.stringify(await previewFile(positionals[0], values), null, 2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
