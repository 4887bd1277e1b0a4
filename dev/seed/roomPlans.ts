import { getPlacementDetails } from '@/domain/model/modelPlacementDetails';
import {
  EMPTY_LAYOUT,
  type Opening,
  type Placement,
  type PlanLayout,
} from '@/domain/roomPlan/roomPlan';
import { FileStorageError } from '@/services/fileStorage';

import {
  createDetectedObject,
  createLoopWalls,
  createOpening,
  createRectangleWalls,
  createWall,
} from '../factories/roomPlan';
import { saveSampleModel } from './models';
import { savePlan } from './savePlan';
import type { Seed, SeedContext } from './seed';

type Furniture = readonly (readonly [
  sampleId: string,
  x: number,
  y: number,
  rotationDeg: number,
])[];

const WINDOW = { kind: 'window', heightCm: 135, sillHeightCm: 85 } as const;

function createOpenings(openings: readonly Partial<Opening>[]): Opening[] {
  return openings.map((opening, index) => createOpening({ id: `opening-${index}`, ...opening }));
}

/** 660 × 920 cm: a bedroom and a study above a living and dining room. */
const FLAT: PlanLayout = {
  ...EMPTY_LAYOUT,
  walls: [
    ...createRectangleWalls({ widthCm: 660, depthCm: 920 }),
    createWall({ id: 'cross', x1: 0, y1: 400, x2: 660, y2: 400 }),
    createWall({ id: 'divider', x1: 380, y1: 0, x2: 380, y2: 400 }),
  ],
  openings: createOpenings([
    { wallId: 'cross', offsetCm: 285, widthCm: 80, swing: { hinge: 'end', side: 'left' } },
    { wallId: 'cross', offsetCm: 395, widthCm: 80, swing: { hinge: 'start', side: 'left' } },
    { wallId: 'wall-1', offsetCm: 420, widthCm: 90, swing: { hinge: 'start', side: 'right' } },
    { ...WINDOW, wallId: 'wall-0', offsetCm: 455, widthCm: 130 },
    { ...WINDOW, wallId: 'wall-1', offsetCm: 660, widthCm: 160 },
    { ...WINDOW, wallId: 'wall-2', offsetCm: 70, widthCm: 160 },
    { ...WINDOW, wallId: 'wall-2', offsetCm: 370, widthCm: 190 },
    { ...WINDOW, wallId: 'wall-3', offsetCm: 660, widthCm: 150 },
  ]),
  roomLabels: [
    { id: 'label-0', name: 'Bedroom', x: 190, y: 200 },
    { id: 'label-1', name: 'Study', x: 520, y: 200 },
    { id: 'label-2', name: 'Living room', x: 330, y: 660 },
  ],
};

const FLAT_FURNITURE: Furniture = [
  ['vesper-bed', 190, 111, 0],
  ['nook-nightstand', 68, 21, 0],
  ['nook-nightstand', 312, 21, 0],
  ['hollis-dresser', 75, 370, 180],
  ['quill-desk', 520, 32, 0],
  ['wren-chair', 520, 94, 180],
  ['folio-bookcase', 642, 190, 90],
  ['pebble-chair', 598, 334, 135],
  ['tessel-rug', 190, 690, 90],
  ['halden-sofa', 47, 690, 270],
  ['eddy-coffee-table', 175, 690, 90],
  ['alder-armchair', 295, 760, 110],
  ['trio-floor-lamp', 34, 540, 0],
  ['reed-sideboard', 150, 428, 0],
  ['fig-plant', 44, 874, 20],
  ['linden-table', 520, 740, 90],
  ['wren-chair', 448, 700, 270],
  ['wren-chair', 448, 780, 270],
  ['wren-chair', 592, 700, 90],
  ['wren-chair', 592, 780, 90],
];

/** An L-shaped kitchen as a scan leaves it: one side open, and its fittings detected. */
const SCANNED_KITCHEN: PlanLayout = {
  ...EMPTY_LAYOUT,
  walls: createLoopWalls([
    [0, 0],
    [486.4, 0],
    [486.4, 231.7],
    [318.2, 231.7],
    [318.2, 402.5],
    [0, 402.5],
  ]).map((wall) => (wall.id === 'wall-4' ? { ...wall, kind: 'virtual' } : wall)),
  openings: createOpenings([
    { ...WINDOW, wallId: 'wall-0', offsetCm: 128, widthCm: 142 },
    { wallId: 'wall-1', offsetCm: 122, widthCm: 82, swing: { hinge: 'end', side: 'right' } },
  ]),
  roomLabels: [{ id: 'label-0', name: 'Kitchen', x: 200, y: 150 }],
  detectedObjects: (
    [
      ['storage', 80, 31, 156, 60, 90],
      ['sink', 200, 31, 80, 60, 90],
      ['stove', 272, 31, 60, 60, 90],
      ['refrigerator', 440, 35, 76, 68, 186],
      ['table', 70, 280, 84, 140, 75],
    ] as const
  ).map(([category, x, y, widthCm, depthCm, heightCm]) =>
    createDetectedObject({ id: category, category, x, y, widthCm, depthCm, heightCm }),
  ),
};

export const seedFurnishedFlat: Seed = async (context) => {
  const placements: Placement[] = [];
  for (const [sampleId, x, y, rotationDeg] of FLAT_FURNITURE) {
    const model = await saveSampleModel(context.stores, sampleId);
    const id = `placement-${placements.length}`;
    placements.push({ id, modelId: model.id, ...getPlacementDetails(model), x, y, rotationDeg });
  }
  await savePlan(context, 'Garden flat', { ...FLAT, placements });
};

export const seedScannedKitchen: Seed = (context) =>
  savePlan(context, 'Kitchen scan', SCANNED_KITCHEN);

export const seedEmptyRoom: Seed = (context) =>
  savePlan(context, 'Spare room', {
    ...EMPTY_LAYOUT,
    walls: createRectangleWalls({ widthCm: 400, depthCm: 500 }),
  });

/** From the app's launch on, each listing of the room plan directory first awaits `intercept`. */
function interceptPlanListing({ services }: SeedContext, intercept: () => Promise<void>) {
  const listNames = services.fileStorage.listNames.bind(services.fileStorage);
  services.fileStorage.listNames = async (path) => {
    if (path.endsWith('/room-plans')) await intercept();
    return listNames(path);
  };
  return Promise.resolve();
}

export const seedLoadingPlans: Seed = (context) =>
  interceptPlanListing(context, () => new Promise(() => undefined));

/** Reading the plans fails while the scenario's storage is full. */
export const seedUnreadablePlans: Seed = (context) =>
  interceptPlanListing(context, () =>
    context.scenario.getState().isStorageFull
      ? Promise.reject(new FileStorageError('storage_failed', 'Simulated read failure'))
      : Promise.resolve(),
  );
