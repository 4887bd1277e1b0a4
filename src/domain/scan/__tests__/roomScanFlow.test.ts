import { INITIAL_ROOM_SCAN, reduceRoomScan } from '../roomScanFlow';

const FIND_WALL = { type: 'setCounts', counts: { wallCount: 1, doorCount: 0, windowCount: 0 } };
const FIRST_ROOM = [
  FIND_WALL,
  { type: 'finishRoom' },
  { type: 'addRoom', json: 'first' },
  { type: 'startRoom' },
];

const runEvents = (...events) => events.reduce(reduceRoomScan, INITIAL_ROOM_SCAN);

it('cannot finish before a wall is found', () => {
  expect(runEvents({ type: 'finishScan' }).step).toBe('scanning');
});

it('starts the next room with counts of zero', () => {
  expect(runEvents(...FIRST_ROOM)).toEqual({ ...INITIAL_ROOM_SCAN, rooms: ['first'] });
});

it('merges once the last room is captured', () => {
  const flow = runEvents(
    ...FIRST_ROOM,
    FIND_WALL,
    { type: 'finishScan' },
    { type: 'addRoom', json: 'second' },
  );

  expect(flow).toMatchObject({ step: 'merging', rooms: ['first', 'second'] });
});

it('leaves out a last room with no walls', () => {
  expect(runEvents(...FIRST_ROOM, { type: 'finishScan' })).toMatchObject({
    step: 'merging',
    rooms: ['first'],
  });
});

it('keeps the finished rooms after a failure', () => {
  const flow = runEvents(...FIRST_ROOM, FIND_WALL, { type: 'fail' }, { type: 'finishScan' });

  expect(flow).toMatchObject({ step: 'merging', rooms: ['first'] });
});
