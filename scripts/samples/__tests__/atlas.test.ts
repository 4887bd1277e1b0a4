import fc from 'fast-check';
import { Box2, Vector2 } from 'three';

import { packAtlas } from '../atlas';
import { buildBox } from '../kit/box';
import { PAPER } from '../kit/materials';

function getChartBounds({ geometry }) {
  const uvs = geometry.getAttribute('uv');
  const points = Array.from({ length: uvs.count }, (_, index) =>
    new Vector2().fromBufferAttribute(uvs, index),
  );
  return new Box2().setFromPoints(points);
}

const lengthArbitrary = fc.integer({ min: 1, max: 250 });
const boxes = fc
  .array(fc.tuple(lengthArbitrary, lengthArbitrary, lengthArbitrary), {
    minLength: 1,
    maxLength: 5,
  })
  .map((sizes) => sizes.flatMap((size) => buildBox({ size, material: PAPER })));
const PROPERTY_OPTIONS = { seed: 1, numRuns: 25 };

it('keeps every chart inside the unit square', () => {
  const unitSquare = new Box2(new Vector2(0, 0), new Vector2(1, 1));
  fc.assert(
    fc.property(boxes, (part) => {
      packAtlas(part);
      return part.every((patch) => unitSquare.containsBox(getChartBounds(patch)));
    }),
    PROPERTY_OPTIONS,
  );
});

it('never overlaps two charts', () => {
  fc.assert(
    fc.property(boxes, (part) => {
      packAtlas(part);
      const charts = part.map(getChartBounds);
      return charts.every((chart, index) =>
        charts.slice(index + 1).every((other) => !chart.intersectsBox(other)),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
