import { buildServiceEntry } from '../../../tests/support/builders.js';
import { proposeMapping } from './mapping.js';
import { readTable } from './readTable.js';
import { SERVICE_FIELDS } from './serviceFields.js';
import { buildServicePreview } from './servicePreview.js';
import { buildTemplateBytes } from './template.js';

function previewFile(content, options) {
  const bytes = Uint8Array.from(Buffer.from(content));
  const table = readTable({ name: 'history.csv', bytes }, SERVICE_FIELDS);
  const mapping = proposeMapping(table.header.cells, SERVICE_FIELDS);
  return buildServicePreview(table, { mapping, mileageUnit: 'mi', currentYear: 2027, ...options });
}

function previewDates(dateTexts, answers) {
  const lines = dateTexts.map((text) => `${text};1000;Wash`);
  const preview = previewFile(['date;mileage;title', ...lines].join('\n'), { answers });
  return { ...preview, dates: preview.rows.map((row) => row.values.date) };
}

test('imports its own template with no questions', () => {
  const { rows, questions } = previewFile(buildTemplateBytes(SERVICE_FIELDS));

  expect(questions).toEqual([]);
  expect(rows[1]).toMatchObject({
    status: 'new',
    values: {
      date: '2025-06-21',
      mileage: 149050,
      type: 'brakes',
      title: 'Front pads and fluid',
      notes: null,
      laborCost: '120',
    },
  });
});

test.each([
  ['2024-01-31', '2024-01-31'],
  ['2024/1/31', '2024-01-31'],
  ['2024-01-31T23:30:00-08:00', '2024-01-31'],
  ['1/31/2024 12:00:00 AM', '2024-01-31'],
  ['31.01.24', '2024-01-31'],
  ['31-Jan-24', '2024-01-31'],
  ['Wednesday, January 31st, 2024', '2024-01-31'],
  ['Sept. 8, 2025', '2025-09-08'],
  ['1/31/72', '1972-01-31'],
  ['5/5/2024', '2024-05-05'],
])('reads the date %s without asking', (text, expectedDate) => {
  expect(previewDates([text])).toMatchObject({ dates: [expectedDate], questions: [] });
});

test.each([
  ['2023-02-29', 'Date “2023-02-29” is not a date'],
  ['0/5/2024', 'Date “0/5/2024” is not a date'],
  ['3 Foo 2024', 'Date “3 Foo 2024” is not a date'],
  ['last spring', 'Date “last spring” is not a date'],
  ['45322', 'Date “45322” is a day number. Format the column as dates'],
  ['', 'Date is missing'],
])('refuses the date "%s"', (text, expectedError) => {
  expect(previewDates([text]).rows[0].errors).toEqual([expectedError]);
});

describe('day and month that could be swapped', () => {
  test('follow the order that another date proves', () => {
    expect(previewDates(['03/04/2025', '25/12/2025'])).toMatchObject({
      dates: ['2025-04-03', '2025-12-25'],
      questions: [],
    });
  });

  test('are asked about once', () => {
    expect(previewDates(['03/04/2025', '05/06/2025']).questions).toEqual([
      {
        key: 'dateOrder',
        prompt: 'Which day is “03/04/2025”?',
        isRequired: true,
        options: [
          { value: 'monthFirst', label: 'Mar 4, 2025' },
          { value: 'dayFirst', label: 'Apr 3, 2025' },
        ],
      },
    ]);
  });

  test('follow the answer', () => {
    const { dates } = previewDates(['03/04/2025', '05/06/2025'], { dateOrder: 'dayFirst' });

    expect(dates).toEqual(['2025-04-03', '2025-06-05']);
  });
});

test.each([
  ['Tech prep', 'Annual', 'tech_prep'],
  ['tech_prep', 'Annual', 'tech_prep'],
  ['Other', 'Oil cooler duct', 'other'],
  ['', 'Engine oil change', 'oil'],
  ['', 'New coil pack', 'other'],
])('reads the type "%s" of "%s" as %s', (type, title, expectedType) => {
  const { rows } = previewFile(`date,mileage,type,title\n2025-01-01,1,${type},${title}`);

  expect(rows[0].values.type).toBe(expectedType);
});

test('keeps the line breaks of notes', () => {
  const { rows } = previewFile('date,mileage,title,notes\r\n2025-01-01,1,Wash,"One\r\nTwo"');

  expect(rows[0].values.notes).toBe('One\nTwo');
});

test('recognizes an entry that the vehicle already has', () => {
  const entries = [buildServiceEntry({ date: '2025-01-01', mileage: 100, title: 'Wash' })];

  const { rows } = previewFile('date,mileage,title\n2025-01-01,100,wash\n2025-01-02,100,Wash', {
    entries,
  });

  expect(rows.map((row) => row.status)).toEqual(['existing', 'new']);
});
