import {
  buildImageTransform,
  getCenteredCrop,
  getFitScale,
  moveCrop,
  resizeCrop,
} from './geometry.js';

const imageSize = { width: 4000, height: 3000 };
const crop = { originX: 1000, originY: 1000, width: 1600, height: 1200 };
const TOP_LEFT = { isLeft: true, isTop: true };
const BOTTOM_RIGHT = { isLeft: false, isTop: false };

test('getFitScale is limited by the tighter edge', () => {
  expect(getFitScale(imageSize, { width: 400, height: 600 })).toBe(0.1);
  expect(getFitScale(imageSize, { width: 400, height: 150 })).toBe(0.05);
});

test.each([
  [null, { originX: 0, originY: 0, width: 4000, height: 3000 }],
  [1, { originX: 500, originY: 0, width: 3000, height: 3000 }],
  [16 / 9, { originX: 0, originY: 375, width: 4000, height: 2250 }],
])('getCenteredCrop centers the largest crop with aspect ratio %p', (aspectRatio, expected) => {
  expect(getCenteredCrop(imageSize, aspectRatio)).toEqual(expected);
});

test('moveCrop stops at the edges of the image', () => {
  expect(moveCrop(crop, { x: 9000, y: -9000 }, imageSize)).toEqual({
    ...crop,
    originX: 2400,
    originY: 0,
  });
});

describe('resizeCrop', () => {
  const dragCorner = (corner, offset, aspectRatio = null) =>
    resizeCrop(crop, { corner, offset, imageSize, aspectRatio });

  test('keeps the opposite corner fixed', () => {
    expect(dragCorner(TOP_LEFT, { x: 100, y: -200 })).toEqual({
      originX: 1100,
      originY: 800,
      width: 1500,
      height: 1400,
    });
  });

  test('stays inside the image', () => {
    expect(dragCorner(BOTTOM_RIGHT, { x: 9000, y: 9000 })).toEqual({
      ...crop,
      width: 3000,
      height: 2000,
    });
  });

  test('keeps a minimum size when a corner is dragged past its opposite', () => {
    expect(dragCorner(BOTTOM_RIGHT, { x: -9000, y: -9000 })).toEqual({
      ...crop,
      width: 600,
      height: 600,
    });
  });

  test('keeps the aspect ratio at the edge of the image', () => {
    expect(dragCorner(BOTTOM_RIGHT, { x: 9000, y: 0 }, 1)).toEqual({
      ...crop,
      width: 2000,
      height: 2000,
    });
  });
});

describe('buildImageTransform', () => {
  test.each([
    [3024, 4032, { width: 1536, height: 2048 }],
    [4032, 3024, { width: 2048, height: 1536 }],
    [800, 600, { width: 800, height: 600 }],
    [20000, 2, { width: 2048, height: 1 }],
  ])('limits a %i × %i image to a long edge of 2048 px', (width, height, expected) => {
    const size = { width, height };

    expect(buildImageTransform(getCenteredCrop(size, null), size).size).toEqual(expected);
  });

  test('rounds a fractional crop to whole pixels inside the image', () => {
    const fractionalCrop = { originX: 0.5, originY: 1000.5, width: 3999.5, height: 1999.5 };

    expect(buildImageTransform(fractionalCrop, imageSize).crop).toEqual({
      originX: 1,
      originY: 1001,
      width: 3999,
      height: 1999,
    });
  });
});
