import {
  createArItem,
  createFloorHit,
  createTableHit,
  createWallHit,
} from '../../../../dev/factories/ar';
import { getCoaching } from '../coaching';
import { INITIAL_SESSION, reduceSession } from '../session';

const runActions = (...actions) =>
  actions.reduce(reduceSession, { ...INITIAL_SESSION, tracking: 'tracking' });
const createOffer = (kind) => ({ type: 'setPendingItem', item: createArItem({ kind }) });
const createTap = (hit) => ({ type: 'tapSurface', hit });
const createPlacementActions = (kind) => [createOffer(kind), createTap(createFloorHit())];

it.each([
  ['rug', 'a wall', createWallHit(), 'floor'],
  ['rug', 'a table top', createTableHit(), 'floor'],
  ['rug', 'the ceiling', createFloorHit({ position: { x: 0, y: 1, z: -2 } }), 'floor'],
  ['wallItem', 'the floor', createFloorHit(), 'wall'],
  ['object', 'a wall', createWallHit(), 'horizontal'],
  ['room', 'a table top', createTableHit(), 'floor'],
  ['object', 'no surface', null, 'no_surface'],
])('rejects a %s on %s', (kind, _surface, hit, rejection) => {
  expect(runActions(createOffer(kind), createTap(hit))).toMatchObject({
    placements: [],
    rejection,
  });
});

it('places nothing while tracking is lost', () => {
  expect(
    runActions({ type: 'setTracking', tracking: 'lost' }, ...createPlacementActions('object'))
      .placements,
  ).toEqual([]);
});

it('moves the selected item on a second tap', () => {
  const position = { x: 1, y: -1.4, z: -3 };

  const { placements } = runActions(
    ...createPlacementActions('object'),
    createTap(createFloorHit({ position })),
  );

  expect(placements).toMatchObject([{ contactPoint: position }]);
});

it('rotates only the selected item', () => {
  const { placements } = runActions(
    ...createPlacementActions('rug'),
    ...createPlacementActions('object'),
    {
      type: 'rotate',
      yawRad: 1,
    },
  );

  expect(placements.map(({ yawRad }) => yawRad)).toEqual([0, 1]);
});

it('leaves placed items alone while another is pending', () => {
  const { placements } = runActions(...createPlacementActions('rug'), createOffer('object'), {
    type: 'rotate',
    yawRad: 1,
  });

  expect(placements[0].yawRad).toBe(0);
});

it('selects the remaining item when the selected one is removed', () => {
  const session = runActions(
    ...createPlacementActions('rug'),
    ...createPlacementActions('object'),
    {
      type: 'remove',
      id: 'placement-2',
    },
  );

  expect(session.selectedId).toBe('placement-1');
});

it('never reuses the ID of a removed item', () => {
  const session = runActions(
    ...createPlacementActions('rug'),
    { type: 'remove', id: 'placement-1' },
    ...createPlacementActions('rug'),
  );

  expect(session.selectedId).toBe('placement-2');
});

it('picks up a placed room when its size changes', () => {
  const session = runActions(...createPlacementActions('tabletopRoom'), {
    type: 'setRoomKind',
    kind: 'room',
  });

  expect(session).toMatchObject({ placements: [], pendingItem: { kind: 'room' } });
});

it.each([
  ['find_surface', 'no surface is in view', [createOffer('rug')]],
  [
    'find_surface',
    'a rug is aimed at a table',
    [createOffer('rug'), { type: 'aim', hit: createTableHit() }],
  ],
  [
    'tap_to_place',
    'a rug is aimed at the floor',
    [createOffer('rug'), { type: 'aim', hit: createFloorHit() }],
  ],
  ['loading', 'a placed file is loading', createPlacementActions('rug')],
  [
    'adjust',
    'a placed file has loaded',
    [...createPlacementActions('rug'), { type: 'markLoaded', id: 'placement-1' }],
  ],
  [
    'tracking_lost',
    'a resumed session is relocalizing',
    [...createPlacementActions('rug'), { type: 'setTracking', tracking: 'initializing' }],
  ],
  [
    'empty',
    'the last item is removed',
    [...createPlacementActions('rug'), { type: 'remove', id: 'placement-1' }],
  ],
])('coaches %s when %s', (step, _condition, actions) => {
  expect(getCoaching(runActions(...actions)).step).toBe(step);
});
