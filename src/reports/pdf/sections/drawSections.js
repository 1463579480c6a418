import { NO_RECORDS_TEXT, SECTION_LABELS } from '../../sections.js';
import { COLORS, CONTENT, TEXT } from '../styles.js';
import { drawChecklists, drawInventory, drawShopping, drawTasks } from './garage.js';
import { drawInstalled } from './installed.js';
import { drawPhotos, PHOTO_ROW_HEIGHT } from './photos.js';
import { drawService } from './service.js';
import { CHARTS_HEIGHT } from './serviceCharts.js';
import { drawSpecs } from './specs.js';
import { drawVehicleList } from './vehicleList.js';

const EMPTY_BOX_HEIGHT = 40;
const FILTER_NOTICE_HEIGHT = 34;
const TABLE_START_HEIGHT = 100;

// `startHeight` is the room for the first block, which must be on the same page as the heading.
const SECTION_LAYOUTS = {
  vehicles: { drawBody: drawVehicleList, startHeight: TABLE_START_HEIGHT },
  specs: { drawBody: drawSpecs, startHeight: TABLE_START_HEIGHT },
  service: { drawBody: drawService, startHeight: FILTER_NOTICE_HEIGHT + CHARTS_HEIGHT },
  installed: { drawBody: drawInstalled, startHeight: TABLE_START_HEIGHT },
  photos: { drawBody: drawPhotos, startHeight: PHOTO_ROW_HEIGHT },
  inventory: { drawBody: drawInventory, startHeight: TABLE_START_HEIGHT },
  tasks: { drawBody: drawTasks, startHeight: TABLE_START_HEIGHT },
  shopping: { drawBody: drawShopping, startHeight: TABLE_START_HEIGHT },
  checklists: { drawBody: drawChecklists, startHeight: TABLE_START_HEIGHT },
};

function drawNoRecords(flow) {
  flow.ensureHeight(EMPTY_BOX_HEIGHT);
  const box = { x: CONTENT.left, y: flow.y, width: CONTENT.width, height: EMPTY_BOX_HEIGHT };
  flow.canvas.drawRoundedBox(box, { radius: 8, fill: COLORS.background });
  flow.drawText(NO_RECORDS_TEXT, TEXT.muted, {
    x: box.x + 14,
    y: box.y + (box.height - TEXT.muted.lineHeight) / 2,
  });
  flow.y += box.height;
}

async function drawSection(context, section, source) {
  const { flow, report } = context;
  const { drawBody, startHeight } = SECTION_LAYOUTS[section];
  // The specs section also has the vehicle's own fields, so it is never empty.
  const isEmpty = section !== 'specs' && source[section].length === 0;
  const contentsEntry = flow.startSection(
    SECTION_LABELS[section],
    isEmpty ? EMPTY_BOX_HEIGHT : startHeight,
  );

  if (section === 'service' && report.filterDescription) {
    flow.drawParagraph(`Only entries that match: ${report.filterDescription}`, TEXT.warning);
    flow.y += 10;
  }
  if (isEmpty) drawNoRecords(flow);
  else await drawBody(context, source);
  return contentsEntry;
}

/**
 * Draws those of `sections` that `source`, a vehicle's chapter or the report, includes. Resolves to
 * their entries for a table of contents.
 */
export async function drawSections(context, sections, source) {
  const contents = [];
  for (const section of sections.filter((name) => source[name] !== null)) {
    contents.push(await drawSection(context, section, source));
  }
  return contents;
}
