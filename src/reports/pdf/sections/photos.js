import { formatFullDate } from '../../../domain/format.js';
import { COLORS, CONTENT, TEXT } from '../styles.js';
import { measureHeight } from '../typesetter.js';

const COLUMN_COUNT = 2;
const GAP = 12;
const CAPTION_GAP = 5;
const DATE_WIDTH = 62;
const FRAME = { width: (CONTENT.width - GAP) / COLUMN_COUNT, height: 189 };

/** A frame with a caption of several lines. */
export const PHOTO_ROW_HEIGHT = FRAME.height + 90;

function drawFrame(flow, image, x) {
  const box = { x, y: flow.y, ...FRAME };
  flow.canvas.fillBox(box, COLORS.background);
  if (image) {
    flow.canvas.drawImage(image, box, 'contain');
    return;
  }
  flow.drawText('Photo not available when this report was made', TEXT.detail, {
    x: x + FRAME.width / 2,
    y: flow.y + (FRAME.height - TEXT.detail.lineHeight) / 2,
    align: 'center',
  });
}

async function drawPhotoRow({ flow, tracker, photoLoader }, items) {
  const captions = items.map(({ caption }) =>
    flow.typesetter.wrapLines(caption, TEXT.body, FRAME.width - DATE_WIDTH),
  );
  const height = FRAME.height + CAPTION_GAP + Math.max(...captions.map(measureHeight));
  flow.ensureHeight(height);

  for (const [index, { photo, date }] of items.entries()) {
    const x = CONTENT.left + index * (FRAME.width + GAP);
    drawFrame(flow, await photoLoader.loadImage(photo), x);
    const y = flow.y + FRAME.height + CAPTION_GAP;
    flow.canvas.drawLines(captions[index], { x, y });
    flow.drawText(formatFullDate(date), TEXT.detail, {
      x: x + FRAME.width,
      y: y + 1,
      align: 'right',
    });
    await tracker.completeStep();
  }
  flow.y += height + GAP;
}

export async function drawPhotos(context, { photos }) {
  for (let index = 0; index < photos.length; index += COLUMN_COUNT) {
    await drawPhotoRow(context, photos.slice(index, index + COLUMN_COUNT));
  }
}
