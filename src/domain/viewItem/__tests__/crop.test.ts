import fc from 'fast-check';

import { CENTERED_CROP, computeCropRect, moveCrop, roundCropRect } from '../crop';

const PARAMETERS = { seed: 5 };
const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
const image = fc.record({
  widthPx: fc.integer({ min: 1, max: 2048 }),
  heightPx: fc.integer({ min: 1, max: 2048 }),
});
const aspectRatio = createNumber(1 / 1000, 1000);
const crop = fc.record({
  centerX: createNumber(-1, 2),
  centerY: createNumber(-1, 2),
  zoom: createNumber(0, 10),
});

it('has the aspect ratio of the item', () => {
  fc.assert(
    fc.property(image, aspectRatio, crop, (image, aspectRatio, crop) => {
      const { widthPx, heightPx } = computeCropRect(image, aspectRatio, crop);

      expect(widthPx / heightPx).toBeCloseTo(aspectRatio, 6);
    }),
    PARAMETERS,
  );
});

it('rounds to a non-empty rectangle inside the image', () => {
  fc.assert(
    fc.property(image, aspectRatio, crop, (image, aspectRatio, crop) => {
      const rect = roundCropRect(image, computeCropRect(image, aspectRatio, crop));

      expect(
        Math.min(rect.leftPx, rect.topPx, rect.widthPx - 1, rect.heightPx - 1),
      ).toBeGreaterThanOrEqual(0);
      expect(rect.leftPx + rect.widthPx).toBeLessThanOrEqual(image.widthPx);
      expect(rect.topPx + rect.heightPx).toBeLessThanOrEqual(image.heightPx);
    }),
    PARAMETERS,
  );
});

it('starts as the largest centered rectangle', () => {
  expect(computeCropRect({ widthPx: 400, heightPx: 300 }, 1, CENTERED_CROP)).toEqual({
    leftPx: 50,
    topPx: 0,
    widthPx: 300,
    heightPx: 300,
  });
});

it('moves back at once after a drag past the edge', () => {
  const size = { widthPx: 400, heightPx: 200 };
  const cropAtEdge = moveCrop(size, 1, CENTERED_CROP, { x: 5, y: 0 });

  const movedCrop = moveCrop(size, 1, cropAtEdge, { x: -0.25, y: 0 });

  expect(computeCropRect(size, 1, movedCrop).leftPx).toBe(150);
});
