import fc from 'fast-check';

import {
  createLayout,
  createLoopWalls,
  createOpening,
  createPlacement,
  createWall,
} from '../../../../dev/factories/roomPlan';
import { drawPlan, sortByStacking } from '../drawing/planDrawing';
import { formatSvgPath } from '../drawing/shapes';
import { computeFootprintDistance, getFootprintCorners } from '../footprint';
import { computeBounds, doBoundsOverlap, expandBounds } from '../geometry/bounds';
import { computeSignedArea, isPointInPolygon } from '../geometry/polygon';

const options = { unit: 'cm', pointsPerCm: 0.6, getObjectName: (object) => object.category };
const getTexts = (layout, overrides = {}) =>
  drawPlan(layout, { ...options, ...overrides }).labels.map((label) => label.text);

describe('drawPlan', () => {
  it('draws exterior walls entirely outside the room', () => {
    const { walls } = drawPlan(createLayout(), options);

    const areaCm2 = walls.reduce((sum, wall) => sum + computeSignedArea(wall.points), 0);

    expect(areaCm2).toBeCloseTo(432 * 532 - 400 * 500);
  });

  it('leaves a gap in the wall at a door', () => {
    const { walls } = drawPlan(createLayout({ openings: [createOpening()] }), options);
    const isCovered = (x) => walls.some((wall) => isPointInPolygon({ x, y: -8 }, wall.points));

    expect([99, 101, 189, 191].map(isCovered)).toEqual([true, false, false, true]);
  });

  it('draws a door swing as a quarter circle from its hinge', () => {
    const { doorSwings } = drawPlan(createLayout({ openings: [createOpening()] }), options);

    expect(formatSvgPath(doorSwings)).toBe('M190 0A90 90 0 0 1 100 90');
  });

  it('labels the room and each wall', () => {
    const layout = createLayout({ roomLabels: [{ id: 'label', name: 'Study', x: 50, y: 50 }] });

    expect(getTexts(layout)).toEqual(['Study', '20.0 m²', '500 cm', '500 cm', '400 cm', '400 cm']);
  });

  it('labels in inches and square feet', () => {
    expect(getTexts(createLayout(), { unit: 'in' }).slice(0, 2)).toEqual(['215.3 ft²', '196.9 in']);
  });

  it('marks an area that depends on a virtual wall', () => {
    const { walls } = createLayout();
    const layout = createLayout({ walls: walls.with(0, createWall({ kind: 'virtual' })) });

    expect(getTexts(layout)[0]).toBe('≈ 20.0 m²');
  });

  it('puts the length of a partition beside it on request', () => {
    const partition = createWall({ id: 'partition', y1: 200, y2: 200 });
    const layout = createLayout({ walls: [...createLayout().walls, partition] });

    const { labels } = drawPlan(layout, { ...options, partitionLabelPosition: 'besideWall' });

    const label = labels.find(({ targetId }) => targetId === 'partition');
    expect(computeFootprintDistance(label, { x: 200, y: 200 })).toBeCloseTo(4);
  });

  it('keeps the room label off the furniture', () => {
    const sofa = createPlacement();

    const [areaLabel] = drawPlan(createLayout({ placements: [sofa] }), options).labels;

    expect(computeFootprintDistance(sofa, areaLabel)).toBeGreaterThan(50);
  });

  describe('at any scale', () => {
    const corners = fc.array(fc.tuple(fc.nat(900), fc.nat(900)), { minLength: 3, maxLength: 9 });
    const labelLists = fc
      .tuple(corners, fc.double({ min: 0.05, max: 4, noNaN: true }))
      .map(([points, pointsPerCm]) => {
        const layout = createLayout({ walls: createLoopWalls(points) });
        return drawPlan(layout, { ...options, pointsPerCm }).labels;
      });

    it('keeps labels upright', () => {
      fc.assert(
        fc.property(labelLists, (labels) =>
          labels.every(({ rotationDeg }) => rotationDeg >= -95 && rotationDeg <= 85),
        ),
        { seed: 1 },
      );
    });

    it('overlaps no labels', () => {
      fc.assert(
        fc.property(labelLists, (labels) => {
          const boxes = labels.map((label) =>
            expandBounds(computeBounds(getFootprintCorners(label)), -0.001),
          );
          return boxes.every((a) => boxes.every((b) => a === b || !doBoundsOverlap(a, b)));
        }),
        { seed: 1 },
      );
    });
  });
});

describe('sortByStacking', () => {
  it('puts rugs lowest and chairs under tables', () => {
    const placements = ['table', 'chair', 'rug'].map((kind) => createPlacement({ kind }));

    expect(sortByStacking(placements).map(({ kind }) => kind)).toEqual(['rug', 'chair', 'table']);
  });
});
