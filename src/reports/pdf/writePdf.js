import fontkit from '@pdf-lib/fontkit';
import { PDFDocument } from './pdfLib.js';
import { formatFullDate, joinDetails } from '../../domain/format.js';
import { GARAGE_SECTIONS, VEHICLE_SECTIONS } from '../sections.js';
import { drawContents, MAX_CONTENTS_COUNT } from './cover/contents.js';
import { drawGarageCover, drawVehicleCover } from './cover/covers.js';
import { PageFlow } from './pageFlow.js';
import { createPhotoLoader } from './photoLoader.js';
import { drawSections } from './sections/drawSections.js';
import { createTypesetter } from './typesetter.js';

// pdf-lib compresses pages while it saves, and yields to the event loop after this many objects.
const OBJECTS_PER_TICK = 5;

async function embedFonts(document, fontFiles) {
  document.registerFontkit(fontkit);
  const fonts = {};
  for (const [name, bytes] of Object.entries(fontFiles)) {
    // fontkit's subset of Inter renders most glyphs blank, although its text can still be extracted.
    fonts[name] = await document.embedFont(bytes, { subset: false });
  }
  return fonts;
}

function countSteps(report) {
  const countRecords = (source, sections) =>
    sections.reduce((count, section) => count + (source[section]?.length ?? 0), 0);
  return report.vehicles.reduce(
    (count, chapter) => count + countRecords(chapter, VEHICLE_SECTIONS),
    countRecords(report, GARAGE_SECTIONS),
  );
}

async function drawVehicleChapter(context, chapter) {
  const { vin, chassisNumber } = chapter.vehicle;
  const cover = await drawVehicleCover(context, chapter);
  context.flow.startChapter(joinDetails(chapter.name, vin ?? chassisNumber));
  return { cover, contents: await drawSections(context, VEHICLE_SECTIONS, chapter) };
}

async function drawVehicleReport(context) {
  const { flow, report } = context;
  const { cover, contents } = await drawVehicleChapter(context, report.vehicles[0]);
  const garageContents = await drawSections(context, GARAGE_SECTIONS, report);
  drawContents(cover.canvas, flow.typesetter, [...contents, ...garageContents]);
}

async function drawGarageReport(context) {
  const { flow, report } = context;
  const garageCover = drawGarageCover(context);
  flow.startChapter(report.garageName);
  const [vehicleList] = await drawSections(context, ['vehicles'], report);

  const vehicleCovers = [];
  for (const chapter of report.vehicles) {
    const { cover, contents } = await drawVehicleChapter(context, chapter);
    drawContents(cover.canvas, flow.typesetter, contents);
    vehicleCovers.push(cover);
  }

  flow.startChapter(report.garageName);
  const garageContents = await drawSections(context, GARAGE_SECTIONS, report);
  const fullContents = [vehicleList, ...vehicleCovers, ...garageContents];
  drawContents(
    garageCover.canvas,
    flow.typesetter,
    fullContents.length <= MAX_CONTENTS_COUNT ? fullContents : [vehicleList, ...garageContents],
  );
}

export async function writePdf(report, { tracker, loadFonts, readPhotoBytes }) {
  const document = await PDFDocument.create();
  document.setTitle(report.title, { showInWindowTitleBar: true });
  document.setAuthor(report.garageName);
  document.setCreator('Pitcart');
  document.setLanguage('en-US');

  const fonts = await embedFonts(document, await loadFonts());

  await tracker.startStage({ endFraction: 0.5, stepCount: countSteps(report) });
  const flow = new PageFlow(document, createTypesetter(fonts));
  const photoLoader = createPhotoLoader(document, readPhotoBytes);
  const drawReport = report.isWholeGarage ? drawGarageReport : drawVehicleReport;
  await drawReport({ report, flow, tracker, photoLoader });
  flow.drawFooters(
    `${report.garageName} · Exported from Pitcart on ${formatFullDate(report.date)}`,
  );

  // Otherwise save() compresses all fonts without yielding between them.
  await tracker.startStage({ endFraction: 0.8, stepCount: Object.keys(fonts).length });
  for (const font of Object.values(fonts)) {
    await font.embed();
    await tracker.completeStep();
  }

  await tracker.startStage({ endFraction: 1 });
  const bytes = await document.save({ objectsPerTick: OBJECTS_PER_TICK });
  return { bytes, missingPhotoCount: photoLoader.countMissingPhotos() };
}
