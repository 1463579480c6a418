/**
 * A crop is `{ originX, originY, width, height }` and a size is `{ width, height }`, both in pixels
 * of the upright source image.
 */

import { MAX_PHOTO_EDGE_PIXELS } from '../limits.js';

/** The smallest crop edge, as a fraction of the image's short edge. */
const MIN_CROP_FRACTION = 0.2;

function clampNumber(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the factor that scales `size` to the largest size inside `bounds`. */
export function getFitScale(size, bounds) {
  return Math.min(bounds.width / size.width, bounds.height / size.height);
}

/** Returns the largest centered crop with `aspectRatio` (width / height); null selects it all. */
export function getCenteredCrop(imageSize, aspectRatio) {
  const width = Math.min(imageSize.width, imageSize.height * (aspectRatio ?? Infinity));
  const height = aspectRatio ? width / aspectRatio : imageSize.height;
  const originX = (imageSize.width - width) / 2;
  return { originX, originY: (imageSize.height - height) / 2, width, height };
}

/** Moves `crop` by `offset`, stopping at the image's edges. */
export function moveCrop(crop, offset, imageSize) {
  return {
    ...crop,
    originX: clampNumber(crop.originX + offset.x, 0, imageSize.width - crop.width),
    originY: clampNumber(crop.originY + offset.y, 0, imageSize.height - crop.height),
  };
}

/**
 * Moves one `corner` (`{ isLeft, isTop }`) of `crop` by `offset`. The opposite corner stays fixed,
 * the crop stays inside the image, and a non-null `aspectRatio` is kept.
 */
export function resizeCrop(crop, { corner, offset, imageSize, aspectRatio }) {
  const anchorX = corner.isLeft ? crop.originX + crop.width : crop.originX;
  const anchorY = corner.isTop ? crop.originY + crop.height : crop.originY;
  const maxWidth = corner.isLeft ? anchorX : imageSize.width - anchorX;
  const maxHeight = corner.isTop ? anchorY : imageSize.height - anchorY;
  const minEdge = Math.min(imageSize.width, imageSize.height) * MIN_CROP_FRACTION;

  let width = crop.width + (corner.isLeft ? -offset.x : offset.x);
  let height = crop.height + (corner.isTop ? -offset.y : offset.y);
  if (aspectRatio) {
    width = clampNumber(
      (width + height * aspectRatio) / 2,
      minEdge * Math.max(1, aspectRatio),
      Math.min(maxWidth, maxHeight * aspectRatio),
    );
    height = width / aspectRatio;
  } else {
    width = clampNumber(width, minEdge, maxWidth);
    height = clampNumber(height, minEdge, maxHeight);
  }

  return {
    originX: corner.isLeft ? anchorX - width : anchorX,
    originY: corner.isTop ? anchorY - height : anchorY,
    width,
    height,
  };
}

/** The native image manipulator rejects a crop that leaves the image by any fraction of a pixel. */
function roundCrop(crop, imageSize) {
  const originX = clampNumber(Math.round(crop.originX), 0, imageSize.width - 1);
  const originY = clampNumber(Math.round(crop.originY), 0, imageSize.height - 1);
  return {
    originX,
    originY,
    width: clampNumber(Math.round(crop.width), 1, imageSize.width - originX),
    height: clampNumber(Math.round(crop.height), 1, imageSize.height - originY),
  };
}

/**
 * Returns `{ crop, size }` in whole pixels. `size` is the crop scaled down to a long edge of
 * MAX_PHOTO_EDGE_PIXELS; a smaller crop is never scaled up.
 */
export function buildImageTransform(selectedCrop, imageSize) {
  const crop = roundCrop(selectedCrop, imageSize);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(crop.width, crop.height));
  const scaleEdge = (edge) => Math.max(1, Math.round(edge * scale));
  return { crop, size: { width: scaleEdge(crop.width), height: scaleEdge(crop.height) } };
}
