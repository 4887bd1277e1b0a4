import { parse } from 'papaparse';

import { createTestPlanDocument } from '../../../../dev/factories/planDocument';
import {
  createLayout,
  createOpening,
  createPlacement,
  createRectangleWalls,
  createWall,
} from '../../../../dev/factories/roomPlan';
import { MAX_COORDINATE_CM } from '../../roomPlan/roomPlan';
import { formatScale, listPageLayouts } from '../pageLayout';
import { buildPlanCsv } from '../planCsv';
import { buildPlanDxf } from '../planDxf';
import { buildPlanPrintJob } from '../planPrintJob';

const nameRoom = (name) => ({ roomLabels: [{ id: 'label', name, x: 200, y: 250 }] });

function createWallsWithVirtualSide() {
  return createLayout().walls.map((wall, index) =>
    index === 2 ? { ...wall, kind: 'virtual' } : wall,
  );
}

describe('buildPlanDxf', () => {
  /** Returns each record as an object keyed by group code. */
  function readRecords(overrides = {}) {
    const lines = buildPlanDxf(createTestPlanDocument(overrides)).split('\n');
    const records = [];
    for (let index = 0; index + 1 < lines.length; index += 2) {
      const code = Number(lines[index]);
      if (code === 0 || code === 9) records.push({});
      records.at(-1)[code] = lines[index + 1];
    }
    return records;
  }

  const listTexts = (overrides) =>
    readRecords(overrides)
      .filter((record) => record[0] === 'TEXT')
      .map((record) => record[1]);

  it('declares millimeters', () => {
    expect(readRecords().find((record) => record[9] === '$INSUNITS')[70]).toBe('4');
  });

  it.each(['cm', 'in'])('writes a 400 cm wall as 4000 for a plan in %s', (unit) => {
    const lengths = readRecords({ unit })
      .filter((record) => record[8] === 'WALLS')
      .map((line) => Math.hypot(line[11] - line[10], line[21] - line[20]));

    expect(lengths).toEqual([4000, 5000, 4000, 5000]);
  });

  it('puts walls, openings, furniture and dimensions on their own layers', () => {
    const records = readRecords({ openings: [createOpening()], placements: [createPlacement()] });

    expect(records.map((record) => record[8])).toEqual(
      expect.arrayContaining(['WALLS', 'OPENINGS', 'FURNITURE', 'DIMENSIONS']),
    );
  });

  it("mirrors a door's swing with the y axis", () => {
    const arc = readRecords({ openings: [createOpening()] }).find((record) => record[0] === 'ARC');

    expect([arc[10], arc[40], arc[50], arc[51]].map(Number)).toEqual([1000, 900, 270, 0]);
  });

  it.each([
    ['Séjour "客厅" <1>', 'Séjour "客厅" <1>'],
    ['A\n0\nEOF', 'A 0 EOF'],
    ['5%%c ^J', '5%%%%%%c ^ J'],
  ])('writes the name %j as the text %j', (name, expected) => {
    expect(listTexts(nameRoom(name))).toContain(expected);
  });

  it('marks an area that depends on a virtual wall', () => {
    expect(listTexts({ walls: createWallsWithVirtualSide() })).toContain('≈ 20.0 m²');
  });
});

describe('buildPlanCsv', () => {
  const readRows = (overrides) =>
    parse(buildPlanCsv(createTestPlanDocument(overrides)), { header: true }).data;

  it('lists a room with its area and perimeter', () => {
    expect(readRows(nameRoom('Study'))[0]).toMatchObject({
      Type: 'Room',
      Name: 'Study',
      'Area (m²)': '20.00',
      'Perimeter (cm)': '1800',
    });
  });

  it('numbers rooms that share a name', () => {
    const walls = [
      ...createLayout().walls,
      createWall({ id: 'partition', x1: 0, y1: 300, x2: 400, y2: 300 }),
    ];
    const roomLabels = [100, 400].map((y) => ({ id: `label-${y}`, name: 'Bedroom', x: 200, y }));

    expect(readRows({ walls, roomLabels }).map((row) => row.Name)).toEqual([
      'Bedroom 1',
      'Bedroom 2',
    ]);
  });

  it('uses inches and square feet for a plan in inches', () => {
    expect(readRows({ unit: 'in' })[0]).toMatchObject({
      'Area (ft²)': '215.28',
      'Perimeter (in)': '708.7',
    });
  });

  it('counts identical items in one room on one row', () => {
    const placements = [createPlacement(), createPlacement({ id: 'second', y: 400 })];

    expect(readRows({ placements }).slice(1)).toMatchObject([
      { Name: 'Sofa', Room: 'Room 1', Count: '2', 'Width (cm)': '220' },
    ]);
  });

  it('keeps quotes, commas, accents and CJK in a name', () => {
    const name = 'Canapé "客厅", <3';

    expect(readRows({ placements: [createPlacement({ name })] })[1].Name).toBe(name);
  });

  it.each(['=1+1', '+1', '-1', '@A1', ' =1', '=1\n2'])(
    'prefixes the formula %j with an apostrophe',
    (name) => {
      expect(readRows({ placements: [createPlacement({ name })] })[1].Name).toBe(`'${name}`);
    },
  );

  it('notes an area that depends on a virtual wall', () => {
    expect(readRows({ walls: createWallsWithVirtualSide() })[0].Note).toMatch(/^Approximate/);
  });
});

describe('listPageLayouts', () => {
  const listPages = (size, unit = 'cm') =>
    listPageLayouts(createLayout({ walls: createRectangleWalls(size) }), unit, 'a4');

  it('offers 1:50 and 1:100 for a room', () => {
    expect(listPages({ widthCm: 400, depthCm: 500 }).map((page) => page.scaleDenominator)).toEqual([
      50, 100,
    ]);
  });

  it('leaves out a scale at which the plan does not fit', () => {
    expect(listPages({ widthCm: 1500, depthCm: 1800 })[0].scaleDenominator).toBe(100);
  });

  it('turns the page for a wide plan', () => {
    expect(listPages({ widthCm: 1200, depthCm: 500 })[0]).toEqual({
      scaleDenominator: 50,
      pageWidthPt: 842,
      pageHeightPt: 595,
    });
  });

  it.each(['cm', 'in'])('has a scale for the largest plan in %s', (unit) => {
    const sideCm = 2 * MAX_COORDINATE_CM;

    expect(listPages({ widthCm: sideCm, depthCm: sideCm }, unit)).toHaveLength(1);
  });
});

it.each([
  [50, 'cm', '1:50'],
  [48, 'in', `1/4" = 1'`],
  [1200, 'in', `1" = 100'`],
])('formats the scale 1:%d in %s as %s', (scaleDenominator, unit, expected) => {
  expect(formatScale(scaleDenominator, unit)).toBe(expected);
});

it('adds no element to the printed page for markup in a name', () => {
  const name = '<img src=x>';
  const document = createTestPlanDocument({
    name,
    ...nameRoom(name),
    placements: [createPlacement({ name })],
  });

  const { html } = buildPlanPrintJob(document, listPageLayouts(document.layout, 'cm', 'a4')[0]);

  expect(html).not.toContain('<img');
});
