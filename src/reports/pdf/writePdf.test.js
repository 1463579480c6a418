import fontkit from '@pdf-lib/fontkit';
import { decodePDFRawStream, PDFDict, PDFDocument, PDFName, PDFRawStream } from 'pdf-lib';

import {
  buildChecklistRun,
  buildGarage,
  buildPart,
  buildPhoto,
  buildServiceEntry,
  buildServicePart,
  buildShoppingItem,
  buildTask,
  buildVehicle,
} from '../../../tests/support/builders.js';
import { readPdf } from '../../../tests/support/readReports.js';
import {
  buildHistory,
  exportRecords,
  JPEG_BYTES,
  LONG_NOTE,
} from '../../../tests/support/reports.js';

/** Exports the first vehicle, or the whole garage when there is none. */
async function exportPdf(collections, options, environment) {
  const vehicleId = collections.vehicles?.[0].id ?? null;
  const file = await exportRecords(
    collections,
    { format: 'pdf', vehicleId, ...options },
    environment,
  );
  return { ...file, ...(await readPdf(file.bytes)) };
}

async function listObjects(bytes, objectClass) {
  const { context } = await PDFDocument.load(bytes);
  const objects = context.enumerateIndirectObjects().map(([, object]) => object);
  return objects.filter((object) => object instanceof objectClass);
}

async function countImages(bytes) {
  const streams = await listObjects(bytes, PDFRawStream);
  return streams.filter(({ dict }) => dict.get(PDFName.of('Subtype')) === PDFName.of('Image'))
    .length;
}

async function readEmbeddedFont(bytes, fontName) {
  const descriptor = (await listObjects(bytes, PDFDict)).find((dict) =>
    dict.get(PDFName.of('FontName'))?.decodeText().startsWith(fontName),
  );
  return fontkit.create(decodePDFRawStream(descriptor.lookup(PDFName.of('FontFile2'))).decode());
}

describe('content', () => {
  const history = buildHistory({
    vehicle: { vin: 'JM1NB3533X0123456', specs: { Engine: '1.8 L BP-4W' } },
    entry: { laborCost: '60', notes: 'New crush washer' },
    parts: [{ name: '5W-30', quantity: '4', cost: '11.25' }],
  });

  test('the cover identifies the vehicle and lists the sections', async () => {
    const { pages } = await exportPdf(history);

    expect(pages[0].lines).toEqual(
      expect.arrayContaining([
        'BLUE STREAK',
        '1999 Mazda Miata',
        'VIN JM1NB3533X0123456',
        '150,000 mi',
        '$105',
      ]),
    );
    expect(pages[0].lines.join('|')).toContain('CONTENTS|Specs|2|Service history|2');
  });

  test('lists specs, and each entry with its parts and totals', async () => {
    const { text } = await exportPdf(history);

    expect(text).toContain('Engine\n1.8 L BP-4W');
    expect(text).toContain(
      'Oil change\nOil\nNew crush washer\n$105.00\n5W-30\n4\n$11.25\n$45.00\nLabor\n$60.00',
    );
    expect(text).toContain('Parts\n$45.00\nLabor\n$60.00\nTotal\n$105.00');
  });

  test('leaves out costs, notes and sections that are switched off', async () => {
    const { text } = await exportPdf(history, {
      hasCosts: false,
      hasNotes: false,
      sections: ['service'],
    });

    expect(text).toContain('Oil change');
    expect(text).not.toMatch(/\$|TOTAL|crush washer|Engine/);
  });

  test('says that a filtered history is incomplete', async () => {
    const { text } = await exportPdf(history, { serviceFilter: { type: 'oil' } });

    expect(text).toContain('Only entries that match: Oil');
  });

  test("shows a part's own date and mileage, and its wear", async () => {
    const part = buildPart({ lifeMileage: 2000, lifeUnit: 'mi' });
    const wornHistory = buildHistory({
      parts: [{ partId: part.id, date: '2025-08-30', mileage: 148300 }],
    });

    const { text } = await exportPdf({ ...wornHistory, parts: [part] });

    expect(text).toContain('Fitted Aug 30, 2025 at 148,300 mi');
    expect(text).toContain('85% used\n1,700 of 2,000 mi');
  });

  test("the garage's report has each vehicle and the team's lists", async () => {
    const vehicles = [
      buildVehicle({ nickname: 'Blue Streak' }),
      buildVehicle({ nickname: 'Tow rig' }),
    ];
    const garage = {
      vehicles,
      parts: [buildPart({ qtyOnHand: '-2', minQty: '1' })],
      tasks: [buildTask({ dueDate: '2026-03-12' })],
      shoppingItems: [buildShoppingItem({ status: 'picked_up' })],
      checklistRuns: [buildChecklistRun({ vehicleId: vehicles[0].id })],
    };

    const { text } = await exportPdf(garage, { vehicleId: null });

    expect(text.split('\n')).toEqual(
      expect.arrayContaining([
        'PIT CREW',
        'BLUE STREAK',
        'TOW RIG',
        '−2',
        'Need 3',
        'Mar 12, 2026',
        'Picked up',
        '0 of 2',
      ]),
    );
  });

  test('an empty garage is marked "No records"', async () => {
    expect((await exportPdf({}, { sections: ['service'] })).text).toContain('VEHICLES\nNo records');
  });

  test('a vehicle without entries is marked "No records"', async () => {
    expect((await exportPdf({ vehicles: [buildVehicle()] })).text).toContain(
      'SERVICE HISTORY\nNo records',
    );
  });
});

describe('text', () => {
  test.each([
    ['Łódź Жигули Ωμέγα', 'Łódź Жигули Ωμέγα'],
    ['toe ≤ 2 mm ✓', 'toe ≤ 2 mm ✓'],
    ['M10x20 -> fitting', 'M10x20 -> fitting'],
    ['O\u0308lwechsel', 'Ölwechsel'],
    ['贴片 resistor', '□□ resistor'],
    ['Race 🏎️ day', 'Race □ day'],
    ['Left\u200E side\tonly\u0007', 'Left side only'],
  ])('writes %j as %j', async (title, expectedText) => {
    const { text } = await exportPdf(buildHistory({ entry: { title } }));

    expect(text.split('\n')).toContain(expectedText);
  });

  test('sets a Cyrillic name on the cover in a font that has its letters', async () => {
    const { pages } = await exportPdf(buildHistory({ vehicle: { nickname: 'Жигули' } }));

    expect(pages[0].lines).toContain('ЖИГУЛИ');
  });

  test('embeds an outline for each letter, so that none renders blank', async () => {
    const { bytes } = await exportPdf(buildHistory({ entry: { notes: 'ŁódźЖигулиΩ' } }));

    const font = await readEmbeddedFont(bytes, 'Inter-Regular');

    const glyphs = font.glyphsForString('ŁódźЖигулиΩ');
    expect(glyphs.filter((glyph) => glyph.id > 0 && glyph.path.commands.length > 0)).toHaveLength(
      11,
    );
  });

  test('keeps a three-line note of 2,000 characters to its end', async () => {
    const { text } = await exportPdf(buildHistory({ entry: { notes: LONG_NOTE } }));

    expect(text.match(/Torqued\./g)).toHaveLength(100);
    expect(text.match(/^x+$/gm).join('')).toHaveLength(600);
    expect(text).toMatch(/\bEND$/m);
  });

  test('keeps the longest names, notes and amounts inside the margins', async () => {
    const [name, notes] = ['W'.repeat(200), 'W'.repeat(20_000)];
    const history = buildHistory({
      vehicle: {
        nickname: name,
        make: name,
        model: name,
        chassisNumber: name,
        specs: { [name]: name },
        notes,
        mileage: 2_000_000,
      },
      entry: { title: name, notes, laborCost: '9999999' },
      parts: [{ name, position: name, quantity: '9999999.9999', cost: '9999999' }],
    });

    const { pages } = await exportPdf(history, { garage: buildGarage({ name: 'W'.repeat(60) }) });

    const boxes = pages.flatMap((page) => page.boxes);
    expect(
      boxes.filter(({ left, right, top }) => left < 47.5 || right > 564.5 || top < 0 || top > 765),
    ).toEqual([]);
  });
});

describe('a history of several pages', () => {
  let historyPages;

  beforeAll(async () => {
    const vehicle = buildVehicle({ nickname: 'Blue Streak' });
    const serviceEntries = Array.from({ length: 30 }, (_, index) =>
      buildServiceEntry({ vehicleId: vehicle.id, title: `Job ${index}` }),
    );
    const serviceParts = serviceEntries.map(({ id, title }) =>
      buildServicePart({ serviceEntryId: id, name: `Part of ${title}` }),
    );
    const { pages } = await exportPdf(
      { vehicles: [vehicle], serviceEntries, serviceParts },
      { sections: ['service'] },
    );
    historyPages = pages.slice(1).map((page) => page.lines);
  });

  test('numbers each page', () => {
    expect(historyPages.map((lines) => lines.at(-1))).toEqual([
      'Page 2 of 4',
      'Page 3 of 4',
      'Page 4 of 4',
    ]);
  });

  test('repeats the running header and the column titles', () => {
    for (const lines of historyPages) {
      expect(lines).toEqual(
        expect.arrayContaining(['Blue Streak', 'Service history', 'WORK AND PARTS']),
      );
    }
  });

  test('keeps each entry on the same page as its parts', () => {
    const wholeEntries = historyPages.flatMap((lines) =>
      lines.filter((line) => lines.includes(`Part of ${line}`)),
    );

    expect(wholeEntries).toHaveLength(30);
  });
});

describe('photos', () => {
  const vehicle = buildVehicle({ raceNumber: '42' });
  const photo = buildPhoto({ vehicleId: vehicle.id, caption: 'On the grid' });
  const collections = { vehicles: [{ ...vehicle, coverPhotoId: photo.id }], photos: [photo] };

  test('embeds the cover photo once, for the cover and the gallery', async () => {
    const file = await exportPdf(collections, {}, { readPhotoBytes: async () => JPEG_BYTES });

    expect(await countImages(file.bytes)).toBe(1);
    expect(file.pages[0].lines).not.toContain('42');
    expect(file.text).toContain('On the grid');
  });

  test.each([
    ['is not on the phone', null],
    ['is damaged', JPEG_BYTES.subarray(0, 30)],
  ])('notes a photo that %s, and draws the car on the cover', async (_description, bytes) => {
    const file = await exportPdf(collections, {}, { readPhotoBytes: async () => bytes });

    expect(file.missingPhotoCount).toBe(1);
    expect(file.pages[0].lines).toContain('42');
    expect(file.text).toContain('Photo not available when this report was made');
  });
});
